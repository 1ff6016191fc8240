import { estimateDifference } from './estimateDifference';
import { type PackedColor, RGB_MASK } from './packedColor';

/** The estimated number of pixels of each colour over all frames. */
export type ColorHistogram = Map<PackedColor, number>;

/** Primes, so that the samples do not line up in columns. */
const STRIDES = [3, 7, 13, 29, 59, 127, 199];

/** A frame in which fewer pixels than this share differ from their neighbour is flat artwork. */
const FLAT_EDGE_SHARE = 0.25;

/**
 * The colours of anti-aliased edges are rare, so flat artwork needs many more samples than a
 * photograph. They are cheap, because most continue a run.
 */
const FLAT_SAMPLING = { minStride: 3, sampleCount: 200_000 };
const PHOTO_SAMPLING = { minStride: 13, sampleCount: 36_000 };

function chooseStride(pixels: Int32Array, frameCount: number): number {
  const isFlat = estimateDifference(pixels, pixels.subarray(1)) < FLAT_EDGE_SHARE;
  const { minStride, sampleCount } = isFlat ? FLAT_SAMPLING : PHOTO_SAMPLING;
  const idealStride = Math.max((pixels.length * frameCount) / sampleCount, minStride);
  return STRIDES.find(stride => stride >= idealStride) ?? Math.max(...STRIDES);
}

/** Adds evenly spaced pixels of one frame. Successive frames are sampled at different positions. */
export function sampleColors(
  histogram: ColorHistogram,
  pixels: Int32Array,
  frameIndex: number,
  frameCount: number,
): void {
  const pixelCount = pixels.length;
  const stride = chooseStride(pixels, frameCount);
  let offset = (frameIndex * 5) % stride;
  while (offset < pixelCount) {
    const pixel = pixels[offset]!;
    const runStart = offset;
    do {
      offset += stride;
    } while (pixels[offset] === pixel);
    const color = pixel & RGB_MASK;
    histogram.set(color, (histogram.get(color) ?? 0) + offset - runStart);
  }
}
