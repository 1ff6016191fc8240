import { noop } from 'es-toolkit/function';
import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../platform/fileStore';

export const TEMPORARY_FILE_PREFIX = 'temporary-';

/** Passes `operation` an unused file name, and deletes whatever it leaves under that name. */
export async function withTemporaryFile<Result>(
  fileStore: FileStore,
  operation: (temporaryName: string) => Promise<Result>,
): Promise<Result> {
  const temporaryName = `${TEMPORARY_FILE_PREFIX}${createUuid()}`;
  try {
    return await operation(temporaryName);
  } finally {
    await fileStore.deleteFile(temporaryName).catch(noop);
  }
}
