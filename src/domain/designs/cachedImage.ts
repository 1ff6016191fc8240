import { z } from 'zod';

import { byteCountSchema } from '../../contracts/deviceState';

const cachedImageSchema = z.object({
  /** A name in the `FileStore`. */
  fileName: z.string(),
  kind: z.enum(['image', 'gif']),
  sizeBytes: byteCountSchema,
});

/** What the GIF encoder reduced to keep within the size and frame count limits. */
const reductionsSchema = z.object({ colors: z.boolean(), frameRate: z.boolean() });

/** One revision of a design, flattened for the display. */
export const outputSchema = cachedImageSchema.extend({
  ownerId: z.string(),
  revision: z.string(),
  contentHash: z.string(),
  reductions: reductionsSchema,
});

/** A copy of a file that this phone did not render. */
export const downloadSchema = cachedImageSchema.extend({
  deviceFileName: z.string(),
  /** Detects another file of the same name and size without downloading all of it. */
  firstChunkHash: z.string(),
});

export type CachedImage = z.infer<typeof cachedImageSchema>;
export type Reductions = z.infer<typeof reductionsSchema>;
export type Output = z.infer<typeof outputSchema>;
export type Download = z.infer<typeof downloadSchema>;

export interface CacheLimits {
  maxCount: number;
  maxSizeBytes: number;
}

/** Keeps the longest prefix of `images` (newest first) that is within `limits`. */
export function limitCache<Image extends CachedImage>(
  images: readonly Image[],
  { maxCount, maxSizeBytes }: CacheLimits,
): Image[] {
  let totalBytes = 0;
  return images.slice(0, maxCount).filter(image => {
    totalBytes += image.sizeBytes;
    return totalBytes <= maxSizeBytes;
  });
}
