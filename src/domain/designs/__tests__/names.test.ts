import fc from 'fast-check';

import { countCharacters } from '../../text';
import { createCopyName, normalizeDesignName } from '../designName';
import { formatDeviceFileName, isNameOfContent } from '../deviceFileName';

const CONTENT = { contentHash: '0123abcd'.repeat(4), kind: 'gif' } as const;

describe('formatDeviceFileName', () => {
  test.each([
    ['In a meeting', 'in-a-meeting-0123abcd.gif'],
    ['Café ../ Zürich', 'cafe-zurich-0123abcd.gif'],
    ['Занят', 'zanyat-0123abcd.gif'],
    ['会議中 🎧', 'design-0123abcd.gif'],
  ])('names "%s" %s', (designName, expected) => {
    expect(formatDeviceFileName(designName, CONTENT)).toBe(expected);
  });

  test('gives at most 40 ASCII characters that identify the content, for any name', () => {
    const names = fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(names, designName => {
        const fileName = formatDeviceFileName(designName, CONTENT);
        expect(fileName).toMatch(/^[a-z0-9][a-z0-9-]{0,26}-0123abcd\.gif$/);
        expect(isNameOfContent(fileName, CONTENT)).toBe(true);
      }),
    );
  });
});

test('normalizeDesignName collapses whitespace', () => {
  expect(normalizeDesignName('  Deep \n work ')).toBe('Deep work');
});

test('normalizeDesignName truncates between characters', () => {
  expect(normalizeDesignName('👩‍💻'.repeat(41))).toBe('👩‍💻'.repeat(40));
});

test('createCopyName shortens the name, not the suffix', () => {
  const copyName = createCopyName('x'.repeat(40), [], () => 'copy');

  expect([countCharacters(copyName), copyName.endsWith(' copy')]).toEqual([40, true]);
});
