import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';

export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const FULL_SCREEN: Region = { x: 0, y: 0, width: SCREEN_WIDTH, height: SCREEN_HEIGHT };

/** Returns the first offset from `start` towards `end` at which the frames differ, or `end`. */
function findDifference(
  pixels: Int32Array,
  previousPixels: Int32Array,
  start: number,
  end: number,
  step: 1 | -1,
): number {
  let offset = start;
  while (offset !== end && pixels[offset] === previousPixels[offset]) {
    offset += step;
  }
  return offset;
}

/** Returns the smallest region that contains every changed pixel. No pixel inside it is read. */
export function findChangedRegion(pixels: Int32Array, previousPixels: Int32Array): Region | null {
  const firstOffset = findDifference(pixels, previousPixels, 0, pixels.length, 1);
  if (firstOffset === pixels.length) {
    return null;
  }
  const lastOffset = findDifference(pixels, previousPixels, pixels.length - 1, firstOffset, -1);
  const top = Math.floor(firstOffset / SCREEN_WIDTH);
  const bottom = Math.floor(lastOffset / SCREEN_WIDTH);

  let left = firstOffset % SCREEN_WIDTH;
  let right = left;
  for (let row = top * SCREEN_WIDTH; row <= lastOffset; row += SCREEN_WIDTH) {
    left = findDifference(pixels, previousPixels, row, row + left, 1) - row;
    right = findDifference(pixels, previousPixels, row + SCREEN_WIDTH - 1, row + right, -1) - row;
  }
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
