export const MAX_CODE_COUNT = 4096;

/**
 * At `256 * code + index`, holds the code of that string extended by that palette index, or 0.
 * A direct table needs no hashing or probing, which is most of the time of gifenc's LZW on Hermes.
 */
export type LzwDictionary = Uint16Array;

export function createLzwDictionary(): LzwDictionary {
  return new Uint16Array(256 * MAX_CODE_COUNT);
}

/** Returns the codes from the first clear code to the end code, and leaves `dictionary` empty. */
export function findLzwCodes(
  indices: Uint8Array,
  colorDepth: number,
  dictionary: LzwDictionary,
): Uint16Array {
  const length = indices.length;
  // At worst there is one code per pixel, plus the clear codes and the end code.
  const codes = new Uint16Array(length + Math.ceil(length / 1024) + 2);
  const clearCode = 1 << colorDepth;
  const endCode = clearCode + 1;
  let nextCode = endCode + 1;
  let codeCount = 0;
  codes[codeCount++] = clearCode;

  let offset = 0;
  while (true) {
    let code = indices[offset]!;
    while (++offset < length) {
      const longerCode = dictionary[code * 256 + indices[offset]!]!;
      if (longerCode < 1) {
        break;
      }
      code = longerCode;
    }
    codes[codeCount++] = code;

    if (offset === length) {
      break;
    } else if (nextCode < MAX_CODE_COUNT) {
      dictionary[code * 256 + indices[offset]!] = nextCode++;
    } else {
      codes[codeCount++] = clearCode;
      dictionary.fill(0);
      nextCode = endCode + 1;
    }
  }

  codes[codeCount++] = endCode;
  dictionary.fill(0, 0, 256 * nextCode);
  return codes.subarray(0, codeCount);
}
