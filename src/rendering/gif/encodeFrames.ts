import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { Task } from '../task';
import type { TimelineFrame } from '../timeline';
import { findChangedRegion, FULL_SCREEN } from './changedRegion';
import type { ColorMap } from './colorMap';
import { createGifWriter } from './gifWriter';
import { indexFrame } from './indexFrame';
import { MAX_GIF_SIZE_BYTES } from './limits';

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
  const writer = createGifWriter(colorMap.colors);
  const screenIndices = new Uint8Array(SCREEN_WIDTH * SCREEN_HEIGHT);
  let previousPixels: Int32Array | null = null;

  for (const [index, { timeMs, delayMs }] of frames.entries()) {
    const pixels: Int32Array = yield* renderPixels(timeMs);
    const region = previousPixels ? findChangedRegion(pixels, previousPixels) : FULL_SCREEN;
    previousPixels = pixels;
    if (region) {
      const indices = yield* indexFrame(pixels, region, screenIndices, colorMap);
      yield;
      writer.addFrame(indices, region, delayMs);
    } else {
      writer.extendFrame(delayMs);
    }

    const fraction = (index + 1) / frames.length;
    if (writer.getSize() > MAX_GIF_SIZE_BYTES) {
      return { status: 'tooLarge', excessRatio: writer.getSize() / fraction / MAX_GIF_SIZE_BYTES };
    }
    onProgress(fraction);
    yield;
  }
  return { status: 'encoded', bytes: writer.finish() };
}
