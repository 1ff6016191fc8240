/** A prime, so that the probes do not line up in columns. */
const PROBE_STRIDE = 251;

/** Estimates the share of positions at which two pixel arrays differ. */
export function estimateDifference(pixels: Int32Array, otherPixels: Int32Array): number {
  const length = Math.min(pixels.length, otherPixels.length);
  let differenceCount = 0;
  for (let offset = 0; offset < length; offset += PROBE_STRIDE) {
    differenceCount += pixels[offset] === otherPixels[offset] ? 0 : 1;
  }
  return differenceCount / Math.ceil(length / PROBE_STRIDE);
}
