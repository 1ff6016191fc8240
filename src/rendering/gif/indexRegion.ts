import { SCREEN_WIDTH } from '../../contracts/deviceState';
import type { Task } from '../task';
import type { Region } from './changedRegion';
import type { ColorMap } from './colorMap';
import { indexAllPixels, indexChangedPixels } from './indexRow';

/** Resolving new colours is slow, so the task pauses after this many rows. */
const ROWS_PER_STEP = 4;

/** Above this share of changed pixels, transparency saves nothing and takes twice the time. */
const FULL_MOTION_SHARE = 0.7;

/**
 * Returns the palette indices that draw the changed region of a frame over the previous frames.
 * `shownIndices` holds what a player shows for each pixel of the screen, and is updated.
 */
export function* indexRegion(
  pixels: Int32Array,
  { x, y, width, height }: Region,
  changedShare: number,
  shownIndices: Uint8Array,
  colorMap: ColorMap,
): Task<Uint8Array> {
  // Alternative indices shrink even full motion, and only `indexChangedPixels` uses them.
  const isPlainCopy = changedShare > FULL_MOTION_SHARE && !colorMap.isCoarse;
  const indexRow = isPlainCopy ? indexAllPixels : indexChangedPixels;
  const indices = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = (y + row) * SCREEN_WIDTH + x;
    // On Hermes, `subarray` takes time in proportion to its length, so each view is one row.
    const end = start + width;
    const output = indices.subarray(row * width, (row + 1) * width);
    indexRow(pixels.subarray(start, end), shownIndices.subarray(start, end), colorMap, output);
    if ((row + 1) % ROWS_PER_STEP === 0) {
      yield;
    }
  }
  return indices;
}
