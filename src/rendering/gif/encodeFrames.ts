import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { Task } from '../task';
import type { TimelineFrame } from '../timeline';
import { findChangedRegion, FULL_SCREEN } from './changedRegion';
import type { ColorMap } from './colorMap';
import { estimateDifference } from './estimateDifference';
import { createGifFile, type EncodedFrame, getColorDepth, getMaxFileSize } from './gifFile';
import { createImageData } from './imageData';
import { indexRegion } from './indexRegion';
import { MAX_GIF_SIZE_BYTES } from './limits';
import { createLzwDictionary, findLzwCodes } from './lzwCodes';

export type EncodingAttempt =
  | { status: 'encoded'; bytes: Uint8Array }
  /** `excessRatio` is the projected size of the whole file divided by the limit. */
  | { status: 'tooLarge'; excessRatio: number };

/** Encodes what changes from frame to frame, and stops as soon as the size limit is exceeded. */
export function* encodeFrames(
  frames: TimelineFrame[],
  renderPixels: (timeMs: number) => Task<Int32Array>,
  colorMap: ColorMap,
  onProgress: (fraction: number) => void,
): Task<EncodingAttempt> {
  const shownIndices = new Uint8Array(SCREEN_WIDTH * SCREEN_HEIGHT);
  const dictionary = createLzwDictionary();
  const encodedFrames: EncodedFrame[] = [];
  let previousPixels: Int32Array | null = null;

  for (const [index, { timeMs, delayMs }] of frames.entries()) {
    const pixels: Int32Array = yield* renderPixels(timeMs);
    const region = previousPixels ? findChangedRegion(pixels, previousPixels) : FULL_SCREEN;
    const changedShare = previousPixels ? estimateDifference(pixels, previousPixels) : 1;
    previousPixels = pixels;
    if (region) {
      const indices = yield* indexRegion(pixels, region, changedShare, shownIndices, colorMap);
      const colorDepth = getColorDepth(colorMap.colors);
      const codes = findLzwCodes(indices, colorDepth, dictionary);
      yield;
      encodedFrames.push({ region, delayMs, imageData: createImageData(codes, colorDepth) });
    } else {
      encodedFrames[encodedFrames.length - 1]!.delayMs += delayMs;
    }

    const fraction = (index + 1) / frames.length;
    const sizeRatio = getMaxFileSize(encodedFrames) / MAX_GIF_SIZE_BYTES;
    if (sizeRatio > 1) {
      return { status: 'tooLarge', excessRatio: sizeRatio / fraction };
    }
    onProgress(fraction);
    yield;
  }
  return { status: 'encoded', bytes: createGifFile(colorMap.colors, encodedFrames) };
}
