import { noop } from 'es-toolkit/function';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { AppDependencies } from '../../platform/appDependencies';
import { cropToCanvas } from '../../rendering/compositing/cropToCanvas';
import type { ImageUsage, ImportRejection, PreparedImage } from './importResult';

export async function prepareStill(
  { fileStore, imageResizer }: Pick<AppDependencies, 'fileStore' | 'imageResizer'>,
  uri: string,
  usage: ImageUsage,
): Promise<PreparedImage | ImportRejection> {
  const mode = usage === 'background' ? 'cover' : 'contain';
  const resizedUri = await imageResizer
    .resizeImage(uri, { width: SCREEN_WIDTH, height: SCREEN_HEIGHT, mode })
    .catch(() => null);
  if (resizedUri === null) {
    return { status: 'rejected', reason: 'damaged' };
  }
  try {
    const sizeBytes = await fileStore.getTemporaryFileSize(resizedUri);
    // The resizer's `cover` does not crop, so a panorama would stay thousands of pixels wide.
    const image = await cropToCanvas(await fileStore.readTemporaryFile(resizedUri, sizeBytes));
    return image
      ? { status: 'prepared', kind: 'image', ...image }
      : { status: 'rejected', reason: 'damaged' };
  } finally {
    await fileStore.deleteTemporaryFile(resizedUri).catch(noop);
  }
}
