import { noop } from 'es-toolkit/function';

import {
  limitCache,
  type CachedImage,
  type CacheLimits,
  type Download,
} from '../../domain/designs/cachedImage';
import { isNameOfContent } from '../../domain/designs/deviceFileName';
import { isCachedFileIntact } from '../../services/designs/cacheFiles';
import {
  downloadScreenImage,
  hashFirstChunk,
  requestChunk,
} from '../../services/designs/downloadScreenImage';
import type { FileCollector } from '../../services/designs/fileCollector';
import type { AppCore } from '../core/appCore';
import { subscribeToStores } from '../subscribeToStores';
import type { DesignLists } from './designLists';

const DOWNLOAD_LIMITS: CacheLimits = { maxCount: 20, maxSizeBytes: 16 * 1024 * 1024 };

interface Refresh {
  deviceFileName: string;
  hasStarted: boolean;
  completion: Promise<void>;
}

/** The phone's copies of the files on each display. */
export interface ScreenImageStore {
  loadImages(deviceId: string): Promise<void>;
  /** Calls `listener` whenever the result of `findImage` may have changed. */
  subscribe(listener: () => void): () => void;
  /** Undefined until the cache has been loaded; null when it has no copy. */
  findImage(deviceId: string, deviceFileName: string): CachedImage | null | undefined;
  /** Downloads the displayed file, unless the cached copy is current. Never rejects. */
  refreshImage(deviceId: string, deviceFileName: string): Promise<void>;
}

export function createScreenImageStore(
  { dependencies: { fileStore }, deviceFiles, sendCommand }: AppCore,
  { outputs, downloads }: DesignLists,
  collector: FileCollector,
): ScreenImageStore {
  // One device's refreshes run sequentially, and concurrent requests share one refresh.
  const latestRefreshes = new Map<string, Refresh>();

  async function loadImages(deviceId: string): Promise<void> {
    await Promise.all([outputs.loadItems(deviceId), downloads.loadItems(deviceId)]);
  }

  /** An output's name contains its hash, so only another size shows that it was replaced. */
  function findOutput(deviceId: string, name: string): CachedImage | undefined {
    const listedFile = deviceFiles.getListing(deviceId)?.files.find(file => file.name === name);
    return outputs
      .getItems(deviceId)
      .find(
        output =>
          isNameOfContent(name, output) &&
          output.sizeBytes === (listedFile?.sizeBytes ?? output.sizeBytes),
      );
  }

  function findDownload(deviceId: string, name: string): Download | undefined {
    return downloads.getItems(deviceId).find(download => download.deviceFileName === name);
  }

  async function downloadIfChanged(deviceId: string, deviceFileName: string): Promise<void> {
    await loadImages(deviceId);
    const output = findOutput(deviceId, deviceFileName);
    if (await isCachedFileIntact(fileStore, output)) {
      return;
    }
    await outputs.updateItems(deviceId, items => items.filter(item => item !== output));

    const options = { deviceId, deviceFileName, fileStore, sendCommand };
    const firstChunk = await requestChunk(options, 0);
    if (firstChunk === null) {
      return;
    }
    const cached = findDownload(deviceId, deviceFileName);
    const isCurrent =
      cached?.sizeBytes === firstChunk.sizeBytes &&
      cached.firstChunkHash === hashFirstChunk(firstChunk);
    if (isCurrent && (await isCachedFileIntact(fileStore, cached))) {
      return;
    }
    await collector.protectFiles(async () => {
      const image = await downloadScreenImage(options, firstChunk);
      // The cached copy is out of date even when the download has failed.
      await downloads.updateItems(deviceId, items => {
        const others = items.filter(item => item !== cached);
        return limitCache(image === null ? others : [image, ...others], DOWNLOAD_LIMITS);
      });
    });
    collector.requestCollection();
  }

  return {
    loadImages,
    subscribe: listener =>
      subscribeToStores([outputs.store, downloads.store, deviceFiles.store], listener),
    findImage(deviceId, name) {
      const isLoaded = outputs.isLoaded(deviceId) && downloads.isLoaded(deviceId);
      const image = findOutput(deviceId, name) ?? findDownload(deviceId, name);
      return image ?? (isLoaded ? null : undefined);
    },
    refreshImage(deviceId, deviceFileName) {
      const latest = latestRefreshes.get(deviceId);
      if (latest?.deviceFileName === deviceFileName && !latest.hasStarted) {
        return latest.completion;
      }
      const refresh: Refresh = {
        deviceFileName,
        hasStarted: false,
        completion: Promise.resolve(latest?.completion).then(() => {
          refresh.hasStarted = true;
          // After a failed write the preview shows its placeholder until the next refresh.
          return downloadIfChanged(deviceId, deviceFileName).catch(noop);
        }),
      };
      latestRefreshes.set(deviceId, refresh);
      return refresh.completion;
    },
  };
}
