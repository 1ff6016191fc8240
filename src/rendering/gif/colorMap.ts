import { uniqBy } from 'es-toolkit/array';

import type { Palette } from './buildPalette';
import { createColorSearch } from './colorSearch';
import { type PackedColor, packColor, RGB_MASK } from './packedColor';

/** Index 0 is never a colour, so it also marks an empty entry of the lookup table. */
export const TRANSPARENT_INDEX = 0;

/**
 * Maps a pixel to an entry with `lookupTable[pixel & mask] || resolveEntry(pixel)`. The low byte of
 * an entry is the nearest palette index, and the high byte is one that is almost as near.
 */
export interface ColorMap {
  /** The GIF's colour table. It grows when a frame has a colour that the samples missed. */
  colors: PackedColor[];
  lookupTable: Uint16Array;
  mask: number;
  /** The palette's error is large enough for similar colours to share an entry. */
  isCoarse: boolean;
  resolveEntry(pixel: number): number;
}

// These are multiples of the palette's mean error, so a lossless palette stays lossless.
/** The error that similar colours may add by sharing one entry. */
const CELL_TOLERANCE = 0.3;
/** The error that one pixel may add by taking its alternative index. */
const ALTERNATIVE_TOLERANCE = 2.5;

function getCellMask(cellSize: number): number {
  return RGB_MASK - packColor(cellSize - 1, cellSize - 1, cellSize - 1);
}

/** Returns the side of the largest colour cube that is precise enough and separates exact colours. */
function chooseCellSize({ meanError, exactColors }: Palette): number {
  const isAcceptable = (cellSize: number): boolean =>
    (cellSize ** 2 - 1) / 4 <= meanError * CELL_TOLERANCE &&
    uniqBy(exactColors, color => color & getCellMask(cellSize)).length === exactColors.length;
  return [8, 4, 2].find(isAcceptable) ?? 1;
}

function packEntry(index: number, alternativeIndex: number = index): number {
  return index | (alternativeIndex << 8);
}

export function createColorMap(palette: Palette, maxColorCount: number): ColorMap {
  const cellSize = chooseCellSize(palette);
  const mask = getCellMask(cellSize);
  const cellCenter = packColor(cellSize >> 1, cellSize >> 1, cellSize >> 1);
  const tolerance = palette.meanError * ALTERNATIVE_TOLERANCE;
  // Indexing by the masked pixel needs no arithmetic. Only the pages in use take up memory.
  const lookupTable = new Uint16Array(RGB_MASK + 1);
  const colors = [0];
  const search = createColorSearch();

  function addColor(color: PackedColor): number {
    search.add(color, colors.length);
    return colors.push(color) - 1;
  }

  function addExactColor(color: PackedColor): number {
    return (lookupTable[color & mask] = packEntry(addColor(color)));
  }

  function resolveEntry(pixel: number): number {
    if (colors.length <= maxColorCount) {
      return addExactColor(pixel & RGB_MASK);
    }
    const { index, alternativeIndex } = search.findMatch((pixel & mask) + cellCenter, tolerance);
    return (lookupTable[pixel & mask] = packEntry(index, alternativeIndex));
  }

  palette.exactColors.forEach(addExactColor);
  palette.averagedColors.forEach(addColor);
  return { colors, lookupTable, mask, isCoarse: cellSize > 1, resolveEntry };
}
