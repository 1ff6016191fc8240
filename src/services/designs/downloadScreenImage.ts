import { byteLength } from 'base64-js';
import { range } from 'es-toolkit/math';

import type { ReplyData } from '../../contracts/commands';
import type { Download } from '../../domain/designs/cachedImage';
import type { FileStore } from '../../platform/fileStore';
import type { SendCommand } from '../relay/relayClient';
import { withTemporaryFile } from '../temporaryFiles';
import { moveToCache } from './cacheFiles';
import { inspectImageHeader } from './imageHeader';
import { hashText } from './revision';

export const MAX_DOWNLOAD_SIZE_BYTES = 4 * 1024 * 1024;

const MAX_PENDING_CHUNK_COUNT = 4;
const HASH_SAMPLE_LENGTH = 4096;

/** Bounds the number of requests when a relay returns tiny chunks. */
const MAX_CHUNK_COUNT = 1024;

export type ScreenImageChunk = NonNullable<ReplyData<'getInfo'>['screenImage']>;

export interface DownloadOptions {
  deviceId: string;
  deviceFileName: string;
  fileStore: FileStore;
  sendCommand: SendCommand;
}

/** Returns null when the request fails, the reply has no image, or another file is displayed. */
export async function requestChunk(
  { deviceId, deviceFileName, sendCommand }: DownloadOptions,
  screenImageOffset: number,
): Promise<ScreenImageChunk | null> {
  const result = await sendCommand(deviceId, 'getInfo', { screenImageOffset });
  const chunk = result.status === 'acked' ? result.data.screenImage : null;
  return chunk?.name === deviceFileName ? chunk : null;
}

/** Hashes both ends of the chunk only, because hashing all of it would block the UI on Hermes. */
export function hashFirstChunk({ chunkBase64 }: ScreenImageChunk): string {
  return hashText(
    chunkBase64.slice(0, HASH_SAMPLE_LENGTH) + chunkBase64.slice(-HASH_SAMPLE_LENGTH),
  );
}

/** Every chunk but the last is expected to be as long as `firstChunk`. */
async function appendRemainingChunks(
  options: DownloadOptions,
  firstChunk: ScreenImageChunk,
  fileName: string,
): Promise<boolean> {
  const { sizeBytes } = firstChunk;
  const chunkSizeBytes = byteLength(firstChunk.chunkBase64);
  let receivedBytes = chunkSizeBytes;
  let chunkCount = 1;
  while (receivedBytes < sizeBytes && chunkCount < MAX_CHUNK_COUNT) {
    const offsets = range(receivedBytes, sizeBytes, chunkSizeBytes).slice(
      0,
      MAX_PENDING_CHUNK_COUNT,
    );
    const chunks = await Promise.all(offsets.map(offset => requestChunk(options, offset)));
    chunkCount += chunks.length;
    for (const [index, chunk] of chunks.entries()) {
      if (chunk?.sizeBytes !== sizeBytes) {
        return false;
      }
      // After a chunk of another length, the rest of this batch has the wrong offsets.
      if (offsets[index] === receivedBytes) {
        await options.fileStore.appendFile(fileName, chunk.chunkBase64);
        receivedBytes += byteLength(chunk.chunkBase64);
      }
    }
  }
  return receivedBytes === sizeBytes;
}

/**
 * Stores the displayed file under a name derived from its content. Resolves to null when it is
 * too large, is not a PNG or GIF, or changes meanwhile. Rejects when the file cannot be written.
 */
export async function downloadScreenImage(
  options: DownloadOptions,
  firstChunk: ScreenImageChunk,
): Promise<Download | null> {
  const { deviceFileName, fileStore } = options;
  const { sizeBytes, chunkBase64 } = firstChunk;
  const kind = inspectImageHeader(chunkBase64);
  if (kind === null || sizeBytes > MAX_DOWNLOAD_SIZE_BYTES) {
    return null;
  }
  return withTemporaryFile(fileStore, async temporaryName => {
    await fileStore.writeFile(temporaryName, chunkBase64);
    if (!(await appendRemainingChunks(options, firstChunk, temporaryName))) {
      return null;
    }
    const { fileName } = await moveToCache(fileStore, temporaryName, kind);
    return {
      fileName,
      kind,
      sizeBytes,
      deviceFileName,
      firstChunkHash: hashFirstChunk(firstChunk),
    };
  });
}
