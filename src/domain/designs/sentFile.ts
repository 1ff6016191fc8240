import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';

import type { StorageFile } from '../../contracts/commands';
import { byteCountSchema } from '../../contracts/deviceState';
import type { SendFailure, SendRequest, StorageShortage } from './sendState';

/** All timed statuses share this owner, so each timed file replaces the previous one. */
const TIMED_STATUS_OWNER_ID = 'timedStatus';

/** Links a file on a device to the design or status that it shows. */
export const sentFileSchema = z.object({
  deviceFileName: z.string(),
  sizeBytes: byteCountSchema,
  /** Files with the same owner are revisions of each other. */
  ownerId: z.string(),
  contentId: z.string(),
  name: z.string(),
  untilText: z.string().nullable(),
  revision: z.string(),
  /** False for a file that was already there, which this phone must never delete unasked. */
  isOwnUpload: z.boolean(),
});

export type SentFile = z.infer<typeof sentFileSchema>;

export function getOwnerId({ contentId, untilText }: SendRequest): string {
  return untilText === undefined ? contentId : TIMED_STATUS_OWNER_ID;
}

export function isPreviousRevision(file: SentFile, current: SentFile): boolean {
  return file.ownerId === current.ownerId && file.deviceFileName !== current.deviceFileName;
}

/** The previous revisions of `current` that this phone uploaded and that no other owner uses. */
export function findReplaceableFiles(files: readonly SentFile[], current: SentFile): SentFile[] {
  const isShared = ({ deviceFileName, ownerId }: SentFile): boolean =>
    files.some(other => other.deviceFileName === deviceFileName && other.ownerId !== ownerId);
  return files.filter(
    file => isPreviousRevision(file, current) && file.isOwnUpload && !isShared(file),
  );
}

/** Returns null when the file fits. */
export function checkStorage(
  shortage: StorageShortage,
  replaceableFiles: readonly Pick<StorageFile, 'sizeBytes'>[],
): SendFailure | null {
  const missingBytes = shortage.sizeBytes - shortage.freeBytes;
  if (missingBytes <= 0) {
    return null;
  }
  const fitsAsReplacement = missingBytes <= sumBy(replaceableFiles, file => file.sizeBytes);
  return { type: fitsAsReplacement ? 'replacementRequired' : 'storageFull', ...shortage };
}
