import fc from 'fast-check';

import { countCharacters } from '../../text';
import { isRightToLeft, MAX_SEGMENT_LENGTH, splitIntoSegments } from '../marqueeText';

describe('splitIntoSegments', () => {
  const messages = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });

  it('loses no text', () => {
    fc.assert(fc.property(messages, text => splitIntoSegments(text).join('') === text));
  });

  it('keeps every segment within the maximum length', () => {
    fc.assert(
      fc.property(messages, text =>
        splitIntoSegments(text).every(segment => countCharacters(segment) <= MAX_SEGMENT_LENGTH),
      ),
    );
  });

  it('ends segments between words', () => {
    expect(splitIntoSegments('In a planning meeting until three')).toEqual([
      'In a planning ',
      'meeting until ',
      'three',
    ]);
  });

  it('does not split an emoji sequence', () => {
    expect(splitIntoSegments('👩‍💻'.repeat(MAX_SEGMENT_LENGTH + 1))[1]).toBe('👩‍💻');
  });
});

it.each([
  ['3 בפגישה עד', true],
  ['في اجتماع', true],
  ['Hello שלום', false],
  ['会議中', false],
])('isRightToLeft("%s") is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
