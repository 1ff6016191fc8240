import {
  EXTENSION_INTRODUCER,
  GRAPHIC_CONTROL_LABEL,
  IMAGE_SEPARATOR,
  LOOP_EXTENSION,
  TRAILER,
} from './blocks';
import { DEFAULT_DELAY_MS, DELAY_UNIT_MS, MIN_DELAY_MS } from './limits';

export interface GifStructure {
  /** The size that contains the logical screen and every frame. */
  width: number;
  height: number;
  /** The time for which each frame is played. */
  delaysMs: number[];
  isLooping: boolean;
}

const HEADER_LENGTH = 13;
const IMAGE_DESCRIPTOR_LENGTH = 10;

function getColorTableLength(flags: number): number {
  return flags & 0x80 ? 3 * (2 << (flags & 0x07)) : 0;
}

/**
 * Reads the block structure of a GIF without decoding pixels, and returns null when it is broken.
 * Unlike omggif's reader, it skips unknown extensions, as Skia and browsers do.
 */
export function inspectGif(base64: string): GifStructure | null {
  // `atob` is native in Hermes, so even the largest file converts without a long block.
  const bytes = atob(base64);
  const readByte = (offset: number): number => bytes.charCodeAt(offset);
  const readWord = (offset: number): number => readByte(offset) | (readByte(offset + 1) << 8);

  /** Returns the offset after the terminator, which exceeds the length in a truncated file. */
  function skipSubBlocks(startOffset: number): number {
    let offset = startOffset;
    while (offset < bytes.length && readByte(offset) !== 0) {
      offset += readByte(offset) + 1;
    }
    return offset + 1;
  }

  const gif: GifStructure = {
    width: readWord(6),
    height: readWord(8),
    delaysMs: [],
    isLooping: false,
  };
  let offset = HEADER_LENGTH + getColorTableLength(readByte(10));
  let delayMs = 0;
  while (offset < bytes.length && readByte(offset) !== TRAILER) {
    if (readByte(offset) === EXTENSION_INTRODUCER) {
      if (readByte(offset + 1) === GRAPHIC_CONTROL_LABEL) {
        delayMs = readWord(offset + 4) * DELAY_UNIT_MS;
      }
      gif.isLooping ||= gif.delaysMs.length === 0 && bytes.startsWith(LOOP_EXTENSION, offset);
      offset = skipSubBlocks(offset + 2);
    } else if (readByte(offset) === IMAGE_SEPARATOR) {
      gif.width = Math.max(gif.width, readWord(offset + 1) + readWord(offset + 5));
      gif.height = Math.max(gif.height, readWord(offset + 3) + readWord(offset + 7));
      gif.delaysMs.push(delayMs < MIN_DELAY_MS ? DEFAULT_DELAY_MS : delayMs);
      delayMs = 0;
      offset += IMAGE_DESCRIPTOR_LENGTH + getColorTableLength(readByte(offset + 9));
      // The LZW code size precedes the sub-blocks.
      offset = skipSubBlocks(offset + 1);
    } else {
      return null;
    }
  }
  // Some encoders omit the trailer, so ending exactly after a block is valid.
  return offset > bytes.length ? null : gif;
}
