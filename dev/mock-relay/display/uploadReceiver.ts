import { MAX_CHUNK_BYTES, type CommandPayload } from '../../../src/contracts/commands';
import type { Clock } from '../../../src/platform/clock';
import { CommandError } from '../commandError';
import type { FileStorage, StoredFile } from './fileStorage';

/** Counted from the latest chunk: a 2 MB upload at 256 kbit/s takes longer than this in total. */
const UPLOAD_TIMEOUT_MS = 30_000;

type UploadChunk = CommandPayload<'uploadFile'>;

interface PartialUpload {
  firstChunk: UploadChunk;
  parts: Buffer[];
  nextOffset: number;
  expiryTime: number;
}

export interface UploadReceiver {
  receiveChunk(chunk: UploadChunk): { nextOffset: number };
}

interface UploadReceiverOptions {
  clock: Clock;
  storage: FileStorage;
  onComplete(file: StoredFile): void;
}

function decodeChunk({ chunkBase64, offset, sizeBytes }: UploadChunk): Buffer {
  const bytes = Buffer.from(chunkBase64, 'base64');
  // Buffer.from skips invalid characters, so only a round trip detects them.
  if (bytes.toString('base64') !== chunkBase64) {
    throw new CommandError('invalidPayload', 'chunkBase64 is not valid base64.');
  }
  const maxLength = Math.min(MAX_CHUNK_BYTES, sizeBytes - offset);
  if (bytes.length > maxLength) {
    throw new CommandError(
      'invalidPayload',
      `chunkBase64 holds ${bytes.length} bytes; expected at most ${maxLength}.`,
    );
  }
  return bytes;
}

function assertChunkContinues({ firstChunk, nextOffset }: PartialUpload, chunk: UploadChunk): void {
  if (chunk.offset !== nextOffset) {
    throw new CommandError('invalidPayload', `offset is ${chunk.offset}; expected ${nextOffset}.`);
  }
  if (chunk.name !== firstChunk.name || chunk.sizeBytes !== firstChunk.sizeBytes) {
    throw new CommandError('invalidPayload', 'name or sizeBytes differs from the first chunk.');
  }
}

export function createUploadReceiver(options: UploadReceiverOptions): UploadReceiver {
  const { clock, storage, onComplete } = options;
  let partialUpload: PartialUpload | null = null;

  function getOrStartUpload(chunk: UploadChunk): PartialUpload {
    if (
      partialUpload?.firstChunk.uploadId === chunk.uploadId &&
      clock.getTime() < partialUpload.expiryTime
    ) {
      return partialUpload;
    }
    partialUpload = null;
    if (chunk.offset === 0) {
      storage.assertFileFits(chunk.name, chunk.sizeBytes);
    }
    return { firstChunk: chunk, parts: [], nextOffset: 0, expiryTime: 0 };
  }

  return {
    receiveChunk(chunk) {
      const upload = getOrStartUpload(chunk);
      assertChunkContinues(upload, chunk);
      const bytes = decodeChunk(chunk);
      upload.parts.push(bytes);
      upload.nextOffset += bytes.length;
      upload.expiryTime = clock.getTime() + UPLOAD_TIMEOUT_MS;

      const isComplete = upload.nextOffset === chunk.sizeBytes;
      partialUpload = isComplete ? null : upload;
      if (isComplete) {
        onComplete({ name: chunk.name, kind: chunk.kind, bytes: Buffer.concat(upload.parts) });
      }
      return { nextOffset: upload.nextOffset };
    },
  };
}
