const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export interface ByteSize {
  value: number;
  unit: 'bytes' | 'kilobytes' | 'megabytes';
}

/** Rounds to whole kilobytes, or to tenths of a megabyte. */
export function convertToByteSize(sizeBytes: number): ByteSize {
  if (sizeBytes < KILOBYTE) {
    return { value: sizeBytes, unit: 'bytes' };
  }
  const kilobytes = Math.round(sizeBytes / KILOBYTE);
  return kilobytes < 1000
    ? { value: kilobytes, unit: 'kilobytes' }
    : { value: Math.round((sizeBytes / MEGABYTE) * 10) / 10, unit: 'megabytes' };
}
