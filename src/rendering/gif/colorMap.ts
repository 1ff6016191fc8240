import type { Palette } from './buildPalette';
import { createColorSearch } from './colorSearch';
import { type PackedColor, packColor, RGB_MASK } from './packedColor';

/** Index 0 is never a colour, so it also marks an empty entry of the lookup table. */
export const TRANSPARENT_INDEX = 0;

/** Maps pixels to palette indices: `lookupTable[pixel & mask] || resolveIndex(pixel)`. */
export interface ColorMap {
  /** The GIF's colour table. It can grow while frames are mapped. */
  colors: PackedColor[];
  lookupTable: Uint8Array;
  mask: number;
  resolveIndex(pixel: number): number;
}

/** How much error a shared table entry may add, relative to the palette's own error. */
const CELL_ERROR_SHARE = 0.15;

/** A colour that the samples missed gets a free entry when its error is this far above the mean. */
const OUTLIER_ERROR_FACTOR = 30;

/** Photographs share one table entry per cube of similar colours; flat artwork is mapped exactly. */
function chooseCellSize(meanError: number): number {
  return [8, 4, 2].find(size => (size * size - 1) / 4 <= meanError * CELL_ERROR_SHARE) ?? 1;
}

export function createColorMap(palette: Palette, maxColorCount: number): ColorMap {
  const cellSize = chooseCellSize(palette.meanError);
  const mask = RGB_MASK - packColor(cellSize - 1, cellSize - 1, cellSize - 1);
  const cellCenter = packColor(cellSize >> 1, cellSize >> 1, cellSize >> 1);
  // Indexing by the masked pixel needs no arithmetic. Only the pages in use take up memory.
  const lookupTable = new Uint8Array(RGB_MASK + 1);
  const colors = [0];
  const search = createColorSearch();

  function addColor(color: PackedColor): number {
    search.add(color, colors.length);
    return colors.push(color) - 1;
  }

  palette.colors.forEach(addColor);
  palette.exactColors.forEach((color, index) => (lookupTable[color & mask] ||= index + 1));

  function resolveIndex(pixel: number): number {
    const cell = pixel & mask;
    const nearest = search.findNearest(cell + cellCenter);
    const isOutlier = nearest.error > palette.meanError * OUTLIER_ERROR_FACTOR;
    const hasFreeEntry = colors.length <= maxColorCount;
    lookupTable[cell] = isOutlier && hasFreeEntry ? addColor(pixel & RGB_MASK) : nearest.index;
    return lookupTable[cell]!;
  }

  return { colors, lookupTable, mask, resolveIndex };
}
