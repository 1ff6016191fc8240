import type { FileStore } from '../../platform/fileStore';
import { withTemporaryFile } from '../temporaryFiles';

const SOURCE_FILE_PREFIX = 'source-';

const HASH_LENGTH = 32;

/** Stores an image atomically under a name derived from its content, and returns that name. */
export function storeSourceFile(
  fileStore: FileStore,
  base64: string,
  extension: 'png' | 'gif',
): Promise<string> {
  return withTemporaryFile(fileStore, async temporaryName => {
    await fileStore.writeFile(temporaryName, base64);
    const hash = await fileStore.getHash(temporaryName);
    const fileName = `${SOURCE_FILE_PREFIX}${hash.slice(0, HASH_LENGTH)}.${extension}`;
    // Replacing a file is not atomic on iOS, and other designs may already use this one.
    if ((await fileStore.getSize(fileName)) === null) {
      await fileStore.renameFile(temporaryName, fileName);
    }
    return fileName;
  });
}
