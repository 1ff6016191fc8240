import type { AppDependencies } from '../../platform/appDependencies';
import { verifyGif } from '../../rendering/compositing/verifyGif';
import { inspectGif } from '../../rendering/gif/inspectGif';
import {
  MAX_GIF_FRAME_COUNT,
  MAX_GIF_SIDE_LENGTH,
  MAX_GIF_SIZE_BYTES,
} from '../../rendering/gif/limits';
import type { ImportRejection, PreparedImage } from './importResult';

/** Checks every limit before any pixel is decoded, then decodes every frame to detect damage. */
export async function prepareGif(
  { fileStore, clock }: Pick<AppDependencies, 'fileStore' | 'clock'>,
  uri: string,
): Promise<PreparedImage | ImportRejection> {
  const status = 'rejected';
  const sizeBytes = await fileStore.getTemporaryFileSize(uri);
  if (sizeBytes > MAX_GIF_SIZE_BYTES) {
    return { status, reason: 'fileTooLarge', sizeBytes, maxSizeBytes: MAX_GIF_SIZE_BYTES };
  }

  const base64 = await fileStore.readTemporaryFile(uri, sizeBytes);
  const gif = inspectGif(base64);
  if (!gif) {
    return { status, reason: 'damaged' };
  }
  const { width, height } = gif;
  const maxSideLength = MAX_GIF_SIDE_LENGTH;
  if (Math.max(width, height) > maxSideLength) {
    return { status, reason: 'dimensionsTooLarge', width, height, maxSideLength };
  }
  const frameCount = gif.delaysMs.length;
  if (frameCount > MAX_GIF_FRAME_COUNT) {
    return { status, reason: 'tooManyFrames', frameCount, maxFrameCount: MAX_GIF_FRAME_COUNT };
  }

  const size = await verifyGif(base64, gif, clock);
  return size
    ? { status: 'prepared', kind: 'gif', base64, ...size }
    : { status, reason: 'damaged' };
}
