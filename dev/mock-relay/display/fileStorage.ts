import { sumBy } from 'es-toolkit/math';

import type { FileKind, StorageFile } from '../../../src/contracts/commands';
import { CommandError } from '../commandError';

export interface StoredFile {
  name: string;
  kind: FileKind;
  bytes: Buffer;
}

export interface FileStorage {
  getFiles(): StoredFile[];
  getFile(name: string): StoredFile | undefined;
  getUsage(): { storageUsed: number; storageTotal: number };
  setTotal(totalBytes: number): void;
  /** Throws `storageFull`. A file that `name` would replace counts as free space. */
  assertFileFits(name: string, sizeBytes: number): void;
  writeFile(file: StoredFile): void;
  deleteFile(name: string): void;
}

export function describeFile({ name, kind, bytes }: StoredFile): StorageFile {
  return { name, kind, sizeBytes: bytes.length };
}

export function createFileStorage(initialFiles: StoredFile[], initialTotal: number): FileStorage {
  const filesByName = new Map(initialFiles.map(file => [file.name, file]));
  let storageTotal = initialTotal;

  const getFiles = (): StoredFile[] => [...filesByName.values()];
  const getUsedBytes = (): number => sumBy(getFiles(), file => file.bytes.length);

  function assertFileFits(name: string, sizeBytes: number): void {
    const replacedBytes = filesByName.get(name)?.bytes.length ?? 0;
    if (getUsedBytes() - replacedBytes + sizeBytes > storageTotal) {
      throw new CommandError('storageFull', 'There is not enough free storage on the device.');
    }
  }

  return {
    getFiles,
    getFile: name => filesByName.get(name),
    getUsage: () => ({ storageUsed: getUsedBytes(), storageTotal }),
    setTotal(totalBytes) {
      storageTotal = totalBytes;
    },
    assertFileFits,
    writeFile(file) {
      assertFileFits(file.name, file.bytes.length);
      filesByName.set(file.name, file);
    },
    deleteFile(name) {
      filesByName.delete(name);
    },
  };
}
