import { timerConfigSchema, type NumericSetting } from './timerConfig';

/** The zeros of the Arabic, Persian, Devanagari and Bengali digits that a number pad can type. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Parses a typed value; returns null unless it is a whole number in the range of `setting`. */
export function parseSetting(setting: NumericSetting, input: string): number | null {
  const digits = input.normalize('NFKC').trim().replace(/\D/g, convertToAsciiDigit);
  if (!/^\d+$/.test(digits)) {
    return null;
  }
  return timerConfigSchema.shape[setting].safeParse(Number(digits)).data ?? null;
}
