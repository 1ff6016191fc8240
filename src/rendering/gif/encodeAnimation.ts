import { colord } from 'colord';
import { noop } from 'es-toolkit/function';

import type { Reductions } from '../../domain/designs/cachedImage';
import type { Task } from '../task';
import { createTimeline } from '../timeline';
import { buildPalette } from './buildPalette';
import { type ColorHistogram, sampleColors } from './colorHistogram';
import { createColorMap } from './colorMap';
import { encodeFrames } from './encodeFrames';
import { packColor } from './packedColor';
import { FULL_QUALITY, reduceQuality } from './quality';

export interface Animation {
  /** The frame delays of each GIF in the scene. */
  sourceDelaysMs: number[][];
  /** Hex colours that must appear in the output unchanged. */
  flatColors: string[];
  /** Returns a new array of the opaque RGBA pixels of the screen at `timeMs`. */
  renderPixels(timeMs: number): Task<Int32Array>;
}

/** The share of the progress for sampling, and of the remaining progress for each attempt. */
const SAMPLING_PROGRESS = 0.2;
const ATTEMPT_PROGRESS = 0.9;

/**
 * Encodes one looping GIF. Frames are rendered once to sample the palette and again to be encoded,
 * so only two are in memory at a time.
 */
export function* encodeAnimation(
  { sourceDelaysMs, flatColors, renderPixels }: Animation,
  onProgress: (fraction: number) => void = noop,
): Task<{ bytes: Uint8Array; reductions: Reductions }> {
  const exactColors = flatColors
    .map(hex => colord(hex).toRgb())
    .map(({ r, g, b }) => packColor(r, g, b));
  let quality = FULL_QUALITY;
  let progress = 0;

  function reportProgress(fraction: number): void {
    progress = fraction;
    onProgress(fraction);
  }

  const histogram: ColorHistogram = new Map();
  const sampledFrames = createTimeline(sourceDelaysMs, quality.maxFrameCount).frames;
  for (const [index, { timeMs }] of sampledFrames.entries()) {
    sampleColors(histogram, yield* renderPixels(timeMs), index, sampledFrames.length);
    reportProgress((SAMPLING_PROGRESS * (index + 1)) / sampledFrames.length);
    yield;
  }

  while (true) {
    const { frames, isFrameRateReduced } = createTimeline(sourceDelaysMs, quality.maxFrameCount);
    // One entry of the colour table is the transparent index.
    const maxColorCount = 2 ** quality.colorDepth - 1;
    const palette = yield* buildPalette(histogram, exactColors, maxColorCount);
    const startProgress = progress;
    const attempt = yield* encodeFrames(
      frames,
      renderPixels,
      createColorMap(palette, maxColorCount),
      fraction => reportProgress(startProgress + (1 - startProgress) * ATTEMPT_PROGRESS * fraction),
    );
    if (attempt.status === 'encoded') {
      const colors = quality.colorDepth < FULL_QUALITY.colorDepth && palette.meanError > 0;
      return { bytes: attempt.bytes, reductions: { colors, frameRate: isFrameRateReduced } };
    }
    quality = reduceQuality(quality, frames.length, attempt.excessRatio);
  }
}
