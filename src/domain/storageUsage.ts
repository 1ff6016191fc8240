import { sumBy } from 'es-toolkit/math';

import type { FileKind, StorageFile } from '../contracts/commands';

/** Used bytes that no listed file accounts for, such as file system overhead, count as `other`. */
export function getUsedBytesByKind(
  files: readonly StorageFile[],
  usedBytes: number,
): Record<FileKind, number> {
  const sumKind = (kind: FileKind): number =>
    sumBy(files, file => (file.kind === kind ? file.sizeBytes : 0));
  const gif = sumKind('gif');
  const image = sumKind('image');
  return { gif, image, other: Math.max(0, usedBytes - gif - image) };
}
