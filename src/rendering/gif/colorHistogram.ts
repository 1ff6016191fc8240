import { type PackedColor, RGB_MASK } from './packedColor';

/** The number of samples of each colour. */
export type ColorHistogram = Map<PackedColor, number>;

/** Primes, so that the samples do not line up in columns. */
const SAMPLE_STRIDES = [13, 29, 59, 127, 199];
const TARGET_SAMPLE_COUNT = 36_000;

/** Adds evenly spaced pixels of one frame. Each frame is sampled at different positions. */
export function sampleColors(
  histogram: ColorHistogram,
  pixels: Int32Array,
  frameIndex: number,
  frameCount: number,
): void {
  const pixelCount = pixels.length;
  const minStride = (pixelCount * frameCount) / TARGET_SAMPLE_COUNT;
  const stride = SAMPLE_STRIDES.find(value => value >= minStride) ?? Math.ceil(minStride);
  let offset = (frameIndex * 7) % stride;
  while (offset < pixelCount) {
    // Counting a run at once saves most map operations on flat artwork.
    const pixel = pixels[offset]!;
    let runLength = 0;
    while (pixels[offset] === pixel) {
      runLength += 1;
      offset += stride;
    }
    const color = pixel & RGB_MASK;
    histogram.set(color, (histogram.get(color) ?? 0) + runLength);
  }
}
