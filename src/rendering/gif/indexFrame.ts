import { SCREEN_WIDTH } from '../../contracts/deviceState';
import type { Task } from '../task';
import type { Region } from './changedRegion';
import { type ColorMap, TRANSPARENT_INDEX } from './colorMap';

function indexRow(
  pixels: Int32Array,
  screenIndices: Uint8Array,
  { lookupTable, mask, resolveIndex }: ColorMap,
  output: Uint8Array,
): void {
  let lastIndex = TRANSPARENT_INDEX;
  for (let x = 0, width = output.length; x < width; x++) {
    const index = lookupTable[pixels[x]! & mask] || resolveIndex(pixels[x]!);
    if (index !== screenIndices[x]) {
      screenIndices[x] = output[x] = lastIndex = index;
    } else if (index === lastIndex) {
      output[x] = index;
    } else {
      lastIndex = TRANSPARENT_INDEX;
    }
  }
}

/** Returns the palette indices of `region`, and records them in `screenIndices`. */
export function* indexFrame(
  pixels: Int32Array,
  region: Region,
  screenIndices: Uint8Array,
  colorMap: ColorMap,
): Task<Uint8Array> {
  const { width, height } = region;
  const indices = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = (region.y + row) * SCREEN_WIDTH + region.x;
    const output = indices.subarray(row * width, (row + 1) * width);
    indexRow(pixels.subarray(start), screenIndices.subarray(start), colorMap, output);
    if (row % 8 === 7) {
      yield;
    }
  }
  return indices;
}
