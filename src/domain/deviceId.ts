const DEVICE_ID_LENGTH = 12;

const GROUP_LENGTH = 4;

/** White space, every Unicode dash, and the invisible characters that copied text can carry. */
const SEPARATOR_PATTERN =
  /[\s\-_\u00ad\u058a\u05be\u1806\u200b-\u2015\u202a-\u202e\u2043\u2060-\u2069\u2212\u2e17\u2e3a\u2e3b\u301c\u30a0\u30fc]/g;

export type DeviceIdParseResult =
  | { status: 'valid'; deviceId: string }
  | { status: 'invalidCharacter'; character: string }
  | { status: 'wrongLength'; length: number };

/** Removes separators and upper-cases ASCII letters. NFKC maps full-width characters to ASCII. */
function normalizeDeviceId(input: string): string {
  return input
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .replace(/[a-z]/g, letter => letter.toUpperCase());
}

export function parseDeviceId(input: string): DeviceIdParseResult {
  const deviceId = normalizeDeviceId(input);
  const character = [...deviceId].find(candidate => !/^[A-Z0-9]$/.test(candidate));
  if (character !== undefined) {
    return { status: 'invalidCharacter', character };
  }
  return deviceId.length === DEVICE_ID_LENGTH
    ? { status: 'valid', deviceId }
    : { status: 'wrongLength', length: deviceId.length };
}

/** Formats a whole or partial ID as `XXXX-XXXX-XXXX`. It drops no character except separators. */
export function formatDeviceId(input: string): string {
  return [...normalizeDeviceId(input)]
    .map((character, index) =>
      index > 0 && index % GROUP_LENGTH === 0 ? `-${character}` : character,
    )
    .join('');
}

export interface FormattedEdit {
  text: string;
  cursorIndex: number;
}

function countCommonPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length += 1;
  }
  return length;
}

/** Formats `editedText`, and keeps the cursor behind the character that was typed last. */
export function formatDeviceIdEdit(previousText: string, editedText: string): FormattedEdit {
  // An edit ends where the text that it left unchanged begins.
  const prefixLength = countCommonPrefix(previousText, editedText);
  const previousTail = previousText.slice(prefixLength);
  let editEndIndex = prefixLength;
  while (!previousTail.endsWith(editedText.slice(editEndIndex))) {
    editEndIndex += 1;
  }
  return {
    text: formatDeviceId(editedText),
    cursorIndex: formatDeviceId(editedText.slice(0, editEndIndex)).length,
  };
}
