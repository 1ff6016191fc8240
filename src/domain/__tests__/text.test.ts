import fc from 'fast-check';

import { countCharacters, truncateText } from '../text';

test('an emoji sequence counts as one character', () => {
  expect(countCharacters('👨‍👩‍👧🇬🇧e\u0301')).toBe(3);
});

test('truncateText keeps an emoji sequence whole', () => {
  expect(truncateText('a👨‍👩‍👧b', 2)).toBe('a👨‍👩‍👧');
});

test('truncateText returns as many characters as the limit allows', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(12), (text, maxLength) => {
      expect(countCharacters(truncateText(text, maxLength))).toBe(
        Math.min(maxLength, countCharacters(text)),
      );
    }),
  );
});
