import { Mutex } from 'es-toolkit/promise';

import type { CachedImage } from '../../domain/designs/cachedImage';
import type { Design, Scene } from '../../domain/designs/design';
import type { AppDependencies } from '../../platform/appDependencies';
import type { Renderer } from '../../rendering/renderer';
import { runExclusively } from '../runExclusively';
import { withTemporaryFile } from '../temporaryFiles';
import type { FileCollector } from './fileCollector';

export const THUMBNAIL_FILE_PREFIX = 'thumbnail-';

/** The first frame of `scene`, to be stored under `fileName`. */
export interface Thumbnail {
  fileName: string;
  scene: Scene;
}

export interface Thumbnails {
  /** Resolves to whether the file exists. A thumbnail that is aborted in the queue is skipped. */
  prepareThumbnail(thumbnail: Thumbnail, signal: AbortSignal): Promise<boolean>;
}

/** `updatedAt` changes with every save, so the name identifies one revision. */
export function getDesignThumbnail(design: Design): Thumbnail {
  const fileName = `${THUMBNAIL_FILE_PREFIX}${design.id}-${Date.parse(design.updatedAt)}.png`;
  return { fileName, scene: design };
}

export function getImageThumbnail({ fileName, kind }: CachedImage): Thumbnail {
  return {
    fileName: `${THUMBNAIL_FILE_PREFIX}${fileName}.png`,
    scene: { background: { type: 'image', kind, fileName }, elements: [] },
  };
}

export function createThumbnails(
  { clock, fileStore }: Pick<AppDependencies, 'clock' | 'fileStore'>,
  renderer: Renderer,
  collector: FileCollector,
): Thumbnails {
  const mutex = new Mutex();

  async function hasFile(fileName: string): Promise<boolean> {
    return (await fileStore.getSize(fileName)) !== null;
  }

  async function renderFile({ fileName, scene }: Thumbnail, signal: AbortSignal): Promise<void> {
    // Yields to the event loop, so that touches and frames are handled between two renders.
    await new Promise<void>(resolve => clock.startTimer(resolve, 0));
    if (signal.aborted || (await hasFile(fileName))) {
      return;
    }
    await withTemporaryFile(fileStore, async temporaryName => {
      await fileStore.writeFile(temporaryName, await renderer.renderThumbnail(scene));
      await fileStore.renameFile(temporaryName, fileName);
    });
  }

  async function ensureFile(thumbnail: Thumbnail, signal: AbortSignal): Promise<boolean> {
    if (await hasFile(thumbnail.fileName)) {
      return true;
    }
    await runExclusively(mutex, () => renderFile(thumbnail, signal));
    return hasFile(thumbnail.fileName);
  }

  return {
    prepareThumbnail: (thumbnail, signal) =>
      collector.protectFiles(() => ensureFile(thumbnail, signal)).catch(() => false),
  };
}
