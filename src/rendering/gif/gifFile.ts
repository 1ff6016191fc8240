import { sumBy } from 'es-toolkit/math';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import {
  EXTENSION_INTRODUCER,
  GRAPHIC_CONTROL_LABEL,
  IMAGE_SEPARATOR,
  LOOP_EXTENSION,
  TRAILER,
} from './blocks';
import type { Region } from './changedRegion';
import { TRANSPARENT_INDEX } from './colorMap';
import { DELAY_UNIT_MS, MAX_DELAY_MS } from './limits';
import { type PackedColor, unpackColor } from './packedColor';

export interface EncodedFrame {
  region: Region;
  delayMs: number;
  imageData: Uint8Array;
}

/** The header, a full colour table, the loop extension and the trailer. */
const MAX_FILE_OVERHEAD_BYTES = 13 + 3 * 256 + 19 + 1;
const FRAME_OVERHEAD_BYTES = 18;

const GLOBAL_COLOR_TABLE_FLAGS = 0xf0;
const KEEP_FRAME_FLAG = 0x04;
const TRANSPARENCY_FLAG = 0x01;

function encodeWords(...values: number[]): number[] {
  return values.flatMap(value => [value & 0xff, value >> 8]);
}

function encodeText(text: string): number[] {
  return Array.from(text, character => character.charCodeAt(0));
}

/** The number of bits of a palette index. The format's minimum LZW code size is 2. */
export function getColorDepth(colors: PackedColor[]): number {
  return Math.max(Math.ceil(Math.log2(colors.length)), 2);
}

function createFileHeader(colors: PackedColor[]): number[] {
  const colorDepth = getColorDepth(colors);
  const unusedColors = new Array<PackedColor>(2 ** colorDepth - colors.length).fill(0);
  return encodeText('GIF89a').concat(
    encodeWords(SCREEN_WIDTH, SCREEN_HEIGHT),
    [GLOBAL_COLOR_TABLE_FLAGS | (colorDepth - 1), 0, 0],
    colors.concat(unusedColors).flatMap(unpackColor),
    // A loop count of 0 repeats forever.
    encodeText(`${LOOP_EXTENSION}\0\0\0`),
  );
}

function createFrameHeader({ region, delayMs }: EncodedFrame, isFirst: boolean): number[] {
  const flags = isFirst ? KEEP_FRAME_FLAG : KEEP_FRAME_FLAG | TRANSPARENCY_FLAG;
  return [EXTENSION_INTRODUCER, GRAPHIC_CONTROL_LABEL, 4, flags].concat(
    encodeWords(Math.min(delayMs, MAX_DELAY_MS) / DELAY_UNIT_MS),
    [TRANSPARENT_INDEX, 0, IMAGE_SEPARATOR],
    encodeWords(region.x, region.y, region.width, region.height),
    [0],
  );
}

export function getMaxFileSize(frames: EncodedFrame[]): number {
  const frameBytes = sumBy(frames, frame => FRAME_OVERHEAD_BYTES + frame.imageData.length);
  return MAX_FILE_OVERHEAD_BYTES + frameBytes;
}

/** Assembles a looping GIF with one colour table, in which each frame is drawn over the last. */
export function createGifFile(colors: PackedColor[], frames: EncodedFrame[]): Uint8Array {
  const bytes = new Uint8Array(getMaxFileSize(frames));
  let length = 0;

  function append(part: ArrayLike<number>): void {
    bytes.set(part, length);
    length += part.length;
  }

  append(createFileHeader(colors));
  frames.forEach((frame, index) => {
    append(createFrameHeader(frame, index === 0));
    append(frame.imageData);
  });
  append([TRAILER]);
  return bytes.subarray(0, length);
}
