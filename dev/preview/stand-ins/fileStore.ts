import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStore } from '../../../src/platform/fileStore';
import { encodeBlob, fetchBlob } from './binaryData';

const MISSING_FILE_URI = 'data:,';

/** Files persist in IndexedDB and are mirrored in memory, because `getUri` is synchronous. */
export async function createFileStore(): Promise<FileStore> {
  const database = createStore('glowsign', 'files');
  const bytesByName = new Map(await entries<string, Uint8Array>(database));
  // The URLs are never revoked: a mounted image may still be loading a replaced file.
  const objectUrls = new WeakMap<Uint8Array, string>();

  function readBytes(fileName: string): Uint8Array {
    const bytes = bytesByName.get(fileName);
    if (bytes === undefined) {
      throw new Error(`The file ${fileName} does not exist.`);
    }
    return bytes;
  }

  async function writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    await set(fileName, bytes, database);
    bytesByName.set(fileName, bytes);
  }

  async function deleteFile(fileName: string): Promise<void> {
    await del(fileName, database);
    bytesByName.delete(fileName);
  }

  return {
    getUri(fileName) {
      const bytes = bytesByName.get(fileName);
      if (bytes === undefined) {
        return MISSING_FILE_URI;
      }
      const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, url);
      return url;
    },
    listFileNames: async () => [...bytesByName.keys()],
    getSize: async fileName => bytesByName.get(fileName)?.length ?? null,
    getHash: async fileName => bytesToHex(sha256(readBytes(fileName))),
    readFile: async fileName => fromByteArray(readBytes(fileName)),
    writeFile: async (fileName, base64) => writeBytes(fileName, toByteArray(base64)),
    async appendFile(fileName, base64) {
      const existingBytes = bytesByName.get(fileName) ?? new Uint8Array();
      await writeBytes(fileName, concatBytes(existingBytes, toByteArray(base64)));
    },
    async renameFile(sourceName, targetName) {
      await writeBytes(targetName, readBytes(sourceName));
      await deleteFile(sourceName);
    },
    deleteFile,
    getTemporaryFileSize: async uri => (await fetchBlob(uri)).size,
    readTemporaryFile: async (uri, maxBytes) =>
      encodeBlob((await fetchBlob(uri)).slice(0, maxBytes)),
    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
  };
}
