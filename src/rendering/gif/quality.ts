import { MAX_GIF_FRAME_COUNT } from './limits';

export interface Quality {
  /** The colour table has at most 2 to this power entries. */
  colorDepth: number;
  maxFrameCount: number;
}

export const FULL_QUALITY: Quality = { colorDepth: 8, maxFrameCount: MAX_GIF_FRAME_COUNT };

const MIN_COLOR_DEPTH = 5;

/** Projections are inexact, and another attempt costs more than a few frames. */
const FRAME_COUNT_MARGIN = 0.95;

/**
 * Returns the quality to try after `frameCount` frames came out `excessRatio` times too large.
 * Repeating this always ends, because a single frame is far below the limit.
 */
export function reduceQuality(quality: Quality, frameCount: number, excessRatio: number): Quality {
  if (quality.colorDepth > MIN_COLOR_DEPTH) {
    // The size is at worst proportional to the colour depth.
    const colorDepth = Math.max(Math.floor(quality.colorDepth / excessRatio), MIN_COLOR_DEPTH);
    return { ...quality, colorDepth };
  }
  const maxFrameCount = Math.floor((frameCount / excessRatio) * FRAME_COUNT_MARGIN);
  return { ...quality, maxFrameCount: Math.max(maxFrameCount, 1) };
}
