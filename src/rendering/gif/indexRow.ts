import { type ColorMap, TRANSPARENT_INDEX } from './colorMap';

/**
 * Writes the palette indices of one row of `pixels` to `output`, which starts out transparent.
 * `shownIndices` holds what a player shows in that row, and is updated.
 */
export type IndexRow = (
  pixels: Int32Array,
  shownIndices: Uint8Array,
  colorMap: ColorMap,
  output: Uint8Array,
) => void;

/** From this length, two native `fill` calls are faster than a loop. */
const MIN_FILL_LENGTH = 4;

/** Writes every pixel as its nearest colour. */
export const indexAllPixels: IndexRow = (pixels, shownIndices, colorMap, output) => {
  const { lookupTable, mask, resolveEntry } = colorMap;
  for (let x = 0, width = output.length; x < width; x++) {
    // The array keeps only the entry's low byte.
    output[x] = lookupTable[pixels[x]! & mask] || resolveEntry(pixels[x]!);
  }
  shownIndices.set(output);
};

/**
 * Leaves pixels transparent where the player already shows them well enough. Continuing the
 * current colour is preferred even there, because it compresses better than scattered transparency.
 */
export const indexChangedPixels: IndexRow = (pixels, shownIndices, colorMap, output) => {
  const { lookupTable, mask, resolveEntry } = colorMap;
  const width = output.length;
  let index = TRANSPARENT_INDEX;
  let x = 0;
  while (x < width) {
    const pixel = pixels[x]!;
    let runEnd = x + 1;
    while (runEnd < width && pixels[runEnd] === pixel) {
      runEnd++;
    }

    const entry = lookupTable[pixel & mask] || resolveEntry(pixel);
    const nearest = entry & 0xff;
    const alternative = entry >> 8;
    if (index !== nearest && index !== alternative) {
      while (x < runEnd && (shownIndices[x] === nearest || shownIndices[x] === alternative)) {
        x++;
      }
      index = x < runEnd ? nearest : TRANSPARENT_INDEX;
    }

    if (runEnd - x >= MIN_FILL_LENGTH) {
      output.fill(index, x, runEnd);
      shownIndices.fill(index, x, runEnd);
      x = runEnd;
    }
    for (; x < runEnd; x++) {
      output[x] = index;
      shownIndices[x] = index;
    }
  }
};
