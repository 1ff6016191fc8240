import { fromByteArray } from 'base64-js';

import type { FileStore } from '../platform/fileStore';
import { throwIfCancelled } from './task';

/** A multiple of 3, so that no piece is padded, and small enough to convert in a short block. */
const PIECE_SIZE_BYTES = 3 * 32 * 1024;

export async function writeBytes(
  fileStore: Pick<FileStore, 'writeFile' | 'appendFile'>,
  fileName: string,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<void> {
  await fileStore.writeFile(fileName, '');
  for (let offset = 0; offset < bytes.length; offset += PIECE_SIZE_BYTES) {
    throwIfCancelled(signal);
    const piece = bytes.subarray(offset, offset + PIECE_SIZE_BYTES);
    await fileStore.appendFile(fileName, fromByteArray(piece));
  }
}
