import fc from 'fast-check';

import { formatDeviceId, formatDeviceIdEdit, parseDeviceId } from '../deviceId';

const deviceIdArbitrary = fc.stringMatching(/^[A-Z0-9]{12}$/);
const separatorArbitrary = fc.constantFrom(
  '',
  ' ',
  '-',
  '–',
  '—',
  '‑',
  '−',
  '－',
  '\u00a0',
  '\n',
  '\u200b',
);

describe('parseDeviceId', () => {
  test('ignores letter case and any separators', () => {
    const characterStyles = fc.array(fc.tuple(fc.boolean(), separatorArbitrary), {
      minLength: 12,
      maxLength: 12,
    });
    fc.assert(
      fc.property(deviceIdArbitrary, characterStyles, (deviceId, styles) => {
        const input = styles
          .map(([isLowerCase, separator], index) => {
            const character = deviceId.charAt(index);
            return separator + (isLowerCase ? character.toLowerCase() : character);
          })
          .join('');

        expect(parseDeviceId(input)).toEqual({ status: 'valid', deviceId });
      }),
    );
  });

  test('accepts full-width characters', () => {
    expect(parseDeviceId('ａｂｃｄ－１２３４－ＥＦＧＨ')).toEqual({
      status: 'valid',
      deviceId: 'ABCD1234EFGH',
    });
  });

  test('names a character from another script', () => {
    expect(parseDeviceId('ABCD-1234-EFGЖ')).toEqual({ status: 'invalidCharacter', character: 'Ж' });
  });

  test('reports an ID that is too long instead of truncating it', () => {
    expect(parseDeviceId('ABCD-1234-EFGH-5')).toEqual({ status: 'wrongLength', length: 13 });
  });

  test('returns only well-formed IDs for arbitrary input', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), input => {
        const result = parseDeviceId(input);
        return result.status !== 'valid' || /^[A-Z0-9]{12}$/.test(result.deviceId);
      }),
    );
  });
});

describe('formatDeviceId', () => {
  test('does not change how the input parses', () => {
    fc.assert(
      fc.property(fc.string(), input => {
        expect(parseDeviceId(formatDeviceId(input))).toEqual(parseDeviceId(input));
      }),
    );
  });
});

describe('formatDeviceIdEdit', () => {
  test.each([
    ['typing at the end', 'ABCD', 'ABCDe', 'ABCD-E', 6],
    ['typing in the middle', 'ABCD-EF', 'AxBCD-EF', 'AXBC-DEF', 2],
    ['typing before a dash', 'ABCD-EF', 'ABCDx-EF', 'ABCD-XEF', 6],
    ['deleting in the middle', 'ABCD-EF', 'ACD-EF', 'ACDE-F', 1],
    ['deleting a dash', 'ABCD-EF', 'ABCDEF', 'ABCD-EF', 4],
    ['deleting the first character of the last group', 'ABCD-E', 'ABCD-', 'ABCD', 4],
    ['pasting', '', 'abcd 1234 efgh', 'ABCD-1234-EFGH', 14],
  ])(
    'keeps the cursor at the edit when %s',
    (_edit, previousText, editedText, text, cursorIndex) => {
      expect(formatDeviceIdEdit(previousText, editedText)).toEqual({ text, cursorIndex });
    },
  );
});
