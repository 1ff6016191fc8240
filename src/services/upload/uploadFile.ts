import { byteLength } from 'base64-js';
import { Semaphore } from 'es-toolkit/promise';
import { v4 as createUuid } from 'uuid';

import { MAX_CHUNK_BYTES, type FileKind } from '../../contracts/commands';
import type { CommandFailure, CommandResult } from '../../domain/commandResult';
import type { SendCommand } from '../relay/relayClient';

const MAX_PENDING_CHUNK_COUNT = 4;

/** A multiple of 3 bytes is a whole number of base64 characters, so chunks are plain slices. */
export const CHUNK_SIZE_BYTES = MAX_CHUNK_BYTES - (MAX_CHUNK_BYTES % 3);
const CHUNK_LENGTH = (CHUNK_SIZE_BYTES / 3) * 4;

export interface UploadOptions {
  deviceId: string;
  name: string;
  kind: FileKind;
  base64: string;
  signal: AbortSignal;
  /** From `createChunkWindow`. */
  chunkWindow: Semaphore;
  /** Receives the acknowledged fraction of the file. */
  onProgress(fraction: number): void;
}

export type UploadResult = { status: 'uploaded' } | { status: 'cancelled' } | CommandFailure;

/**
 * Uploads that share a socket must share one window: a chunk's timeout also runs while it waits
 * behind the chunks of other uploads, including cancelled ones.
 */
export function createChunkWindow(): Semaphore {
  return new Semaphore(MAX_PENDING_CHUNK_COUNT);
}

/** Uploads under a new `uploadId`, with a sliding window of unacknowledged chunks. */
export async function uploadFile(
  sendCommand: SendCommand,
  options: UploadOptions,
): Promise<UploadResult> {
  const { deviceId, name, kind, base64, signal, chunkWindow, onProgress } = options;
  const uploadId = createUuid();
  const sizeBytes = byteLength(base64);
  const chunkCount = Math.ceil(sizeBytes / CHUNK_SIZE_BYTES);
  const replies: Promise<CommandResult<{ nextOffset: number }>>[] = [];

  function sendNextChunk(): void {
    const index = replies.length;
    const offset = index * CHUNK_SIZE_BYTES;
    const chunkBase64 = base64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    const payload = { uploadId, name, kind, sizeBytes, offset, chunkBase64 };
    replies.push(sendCommand(deviceId, 'uploadFile', payload).finally(() => chunkWindow.release()));
  }

  for (let index = 0; index < chunkCount && !signal.aborted; index += 1) {
    while (replies.length < Math.min(index + MAX_PENDING_CHUNK_COUNT, chunkCount)) {
      await chunkWindow.acquire();
      if (signal.aborted) {
        chunkWindow.release();
        return { status: 'cancelled' };
      }
      sendNextChunk();
    }
    const reply = await replies[index];
    const expectedOffset = Math.min((index + 1) * CHUNK_SIZE_BYTES, sizeBytes);
    if (reply !== undefined && reply.status !== 'acked') {
      return reply;
    }
    if (reply?.data.nextOffset !== expectedOffset) {
      return { status: 'failed', reason: 'refused', code: 'invalidPayload', message: null };
    }
    onProgress(expectedOffset / sizeBytes);
  }
  return { status: signal.aborted ? 'cancelled' : 'uploaded' };
}
