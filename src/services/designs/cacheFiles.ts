import type { CachedImage } from '../../domain/designs/cachedImage';
import { getFileExtension, type FileContent } from '../../domain/designs/deviceFileName';
import type { FileStore } from '../../platform/fileStore';

export const CACHE_FILE_PREFIX = 'cache-';

const HASH_LENGTH = 32;

/** Names a complete file by its content, so that a URI never shows a stale decoded image. */
export async function moveToCache(
  fileStore: FileStore,
  temporaryName: string,
  kind: FileContent['kind'],
): Promise<{ fileName: string; contentHash: string }> {
  const contentHash = (await fileStore.getHash(temporaryName)).slice(0, HASH_LENGTH);
  const fileName = `${CACHE_FILE_PREFIX}${contentHash}.${getFileExtension(kind)}`;
  // Replacing a file is not atomic on iOS, so an intact one that a preview may be reading stays.
  if ((await fileStore.getSize(fileName)) !== (await fileStore.getSize(temporaryName))) {
    await fileStore.renameFile(temporaryName, fileName);
  }
  return { fileName, contentHash };
}

/** False when `image` is undefined, or its file is missing or truncated. */
export async function isCachedFileIntact(
  fileStore: FileStore,
  image: CachedImage | undefined,
): Promise<boolean> {
  return image !== undefined && (await fileStore.getSize(image.fileName)) === image.sizeBytes;
}
