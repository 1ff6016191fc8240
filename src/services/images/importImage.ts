import { noop } from 'es-toolkit/function';

import type { AppDependencies } from '../../platform/appDependencies';
import { detectImageFormat, SIGNATURE_LENGTH } from './imageFormat';
import type { ImageUsage, ImportRejection, ImportResult, PreparedImage } from './importResult';
import { prepareGif } from './prepareGif';
import { prepareStill } from './prepareStill';
import { storeSourceFile } from './sourceFiles';

type ImportDependencies = Pick<AppDependencies, 'fileStore' | 'imageResizer' | 'clock'>;

async function prepareImage(
  dependencies: ImportDependencies,
  uri: string,
  usage: ImageUsage,
): Promise<PreparedImage | ImportRejection> {
  const { fileStore } = dependencies;
  if ((await fileStore.getTemporaryFileSize(uri)) < SIGNATURE_LENGTH) {
    return { status: 'rejected', reason: 'damaged' };
  }
  const format = detectImageFormat(await fileStore.readTemporaryFile(uri, SIGNATURE_LENGTH));
  if (format === null) {
    return { status: 'rejected', reason: 'unsupportedFormat' };
  }
  return format === 'gif' ? prepareGif(dependencies, uri) : prepareStill(dependencies, uri, usage);
}

/** Copies the picked temporary file at `uri` into app storage and deletes it. Never rejects. */
export async function importImage(
  dependencies: ImportDependencies,
  uri: string,
  usage: ImageUsage,
): Promise<ImportResult> {
  const { fileStore } = dependencies;
  const image = await prepareImage(dependencies, uri, usage).catch(
    (): ImportRejection => ({ status: 'rejected', reason: 'readFailed' }),
  );
  // The system also clears temporary files, so a failed deletion does not fail the import.
  await fileStore.deleteTemporaryFile(uri).catch(noop);
  if (image.status === 'rejected') {
    return image;
  }

  const { kind, base64, width, height } = image;
  try {
    const fileName = await storeSourceFile(fileStore, base64, kind === 'gif' ? 'gif' : 'png');
    return { status: 'imported', kind, fileName, width, height };
  } catch {
    return { status: 'rejected', reason: 'writeFailed' };
  }
}
