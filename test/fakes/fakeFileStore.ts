import { createHash } from 'node:crypto';

import type { FileStore } from '../../src/platform/fileStore';

export interface FakeFileStore extends FileStore {
  files: Map<string, Buffer>;
  temporaryFiles: Map<string, Buffer>;
  /** Changes the URIs, as an iOS app update does. */
  directoryUri: string;
  /** While true, writes, appends and renames reject. */
  failsWrites: boolean;
  /** Called after each completed write, append, rename or deletion. */
  onWrite?: () => void;
  /** Stores `bytes` as a picker would and returns the URI. */
  addTemporaryFile(bytes: Uint8Array, fileName?: string): string;
}

function getContent(files: Map<string, Buffer>, name: string): Buffer {
  const content = files.get(name);
  if (content === undefined) {
    throw new Error(`File ${name} does not exist.`);
  }
  return content;
}

export function createFakeFileStore(
  initialFiles: Iterable<readonly [string, Buffer]> = [],
): FakeFileStore {
  const files = new Map(initialFiles);
  const temporaryFiles = new Map<string, Buffer>();
  let temporaryFileCount = 0;

  function runWrite(mutate: () => void): void {
    if (store.failsWrites) {
      throw new Error('The file store is configured to fail writes.');
    }
    mutate();
    store.onWrite?.();
  }

  const store: FakeFileStore = {
    files,
    temporaryFiles,
    directoryUri: 'file:///documents',
    failsWrites: false,
    addTemporaryFile(bytes, fileName = 'picked') {
      temporaryFileCount += 1;
      const uri = `file:///temporary/${temporaryFileCount}/${fileName}`;
      temporaryFiles.set(uri, Buffer.from(bytes));
      return uri;
    },
    getUri: fileName => `${store.directoryUri}/${fileName}`,
    listFileNames: async () => [...files.keys()],
    getSize: async fileName => files.get(fileName)?.length ?? null,
    getHash: async fileName =>
      createHash('sha256').update(getContent(files, fileName)).digest('hex'),
    readFile: async fileName => getContent(files, fileName).toString('base64'),
    writeFile: async (fileName, base64) =>
      runWrite(() => files.set(fileName, Buffer.from(base64, 'base64'))),
    appendFile: async (fileName, base64) =>
      runWrite(() => {
        const content = files.get(fileName) ?? Buffer.alloc(0);
        files.set(fileName, Buffer.concat([content, Buffer.from(base64, 'base64')]));
      }),
    renameFile: async (sourceName, targetName) =>
      runWrite(() => {
        const content = getContent(files, sourceName);
        files.delete(sourceName);
        files.set(targetName, content);
      }),
    async deleteFile(fileName) {
      files.delete(fileName);
      store.onWrite?.();
    },
    getTemporaryFileSize: async uri => getContent(temporaryFiles, uri).length,
    readTemporaryFile: async (uri, maxBytes) =>
      getContent(temporaryFiles, uri).subarray(0, maxBytes).toString('base64'),
    async deleteTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
  };
  return store;
}
