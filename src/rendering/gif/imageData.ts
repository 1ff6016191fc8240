import { MAX_CODE_COUNT } from './lzwCodes';

const MAX_SUB_BLOCK_LENGTH = 255;

/** Writes each code with as many bits as a decoder's dictionary needs at that point. */
function packCodes(codes: Uint16Array, colorDepth: number): Uint8Array {
  const words = new Uint16Array(codes.length);
  const clearCode = 1 << colorDepth;
  let codeSize = colorDepth + 1;
  let growthIndex = -1;
  let bits = 0;
  let bitCount = 0;
  let wordCount = 0;
  for (let index = 0, codeCount = codes.length; index < codeCount; index++) {
    const code = codes[index]!;
    bits |= code << bitCount;
    bitCount += codeSize;
    if (bitCount >= 16) {
      words[wordCount++] = bits;
      bits >>= 16;
      bitCount -= 16;
    }
    if (code === clearCode) {
      codeSize = colorDepth + 1;
      growthIndex = index + clearCode - 1;
    } else if (index === growthIndex && 1 << codeSize < MAX_CODE_COUNT) {
      // Each code adds one entry, and the dictionary has now filled the current code size.
      growthIndex += 1 << codeSize;
      codeSize += 1;
    }
  }
  words[wordCount] = bits;
  return new Uint8Array(words.buffer, 0, 2 * wordCount + Math.ceil(bitCount / 8));
}

/** Returns a frame's image data: the code size, the codes in sub-blocks, and a terminator. */
export function createImageData(codes: Uint16Array, colorDepth: number): Uint8Array {
  const bytes = packCodes(codes, colorDepth);
  const data = new Uint8Array(bytes.length + Math.ceil(bytes.length / MAX_SUB_BLOCK_LENGTH) + 2);
  let offset = 0;
  data[offset++] = colorDepth;
  for (let start = 0; start < bytes.length; start += MAX_SUB_BLOCK_LENGTH) {
    const subBlock = bytes.subarray(start, start + MAX_SUB_BLOCK_LENGTH);
    data[offset++] = subBlock.length;
    data.set(subBlock, offset);
    offset += subBlock.length;
  }
  return data;
}
