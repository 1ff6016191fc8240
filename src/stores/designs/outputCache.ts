import { noop } from 'es-toolkit/function';

import { limitCache, type CacheLimits, type Output } from '../../domain/designs/cachedImage';
import { isCachedFileIntact, moveToCache } from '../../services/designs/cacheFiles';
import type { Content } from '../../services/designs/templateContent';
import type { Renderer, RenderOptions } from '../../rendering/renderer';
import { withTemporaryFile } from '../../services/temporaryFiles';
import type { AppCore } from '../core/appCore';
import type { StoredLists } from './storedLists';

const OUTPUT_LIMITS: CacheLimits = { maxCount: 100, maxSizeBytes: 48 * 1024 * 1024 };

export interface OutputCache {
  /** Renders only when no device has this revision cached. Rejects as `renderScene` does. */
  getOutput(
    deviceId: string,
    ownerId: string,
    content: Content,
    options: RenderOptions,
  ): Promise<Output>;
  dropOtherRevisions(deviceId: string, output: Output): Promise<boolean>;
  dropOutputs(deviceId: string, ownerId: string): Promise<boolean>;
}

export function createOutputCache(
  { dependencies: { fileStore } }: AppCore,
  outputs: StoredLists<Output>,
  renderer: Renderer,
): OutputCache {
  const pendingOutputs = new Map<string, Promise<unknown>>();

  async function findOutput(revision: string): Promise<Output | undefined> {
    const output = outputs.getAllItems().find(candidate => candidate.revision === revision);
    return (await isCachedFileIntact(fileStore, output)) ? output : undefined;
  }

  function renderOutput(
    { revision, loadScene }: Content,
    options: RenderOptions,
  ): Promise<Omit<Output, 'ownerId'>> {
    return withTemporaryFile(fileStore, async temporaryName => {
      const result = await renderer.renderScene(await loadScene(), temporaryName, options);
      return { ...result, ...(await moveToCache(fileStore, temporaryName, result.kind)), revision };
    });
  }

  const ensureOutput: OutputCache['getOutput'] = async (deviceId, ownerId, content, options) => {
    await outputs.loadItems(deviceId);
    const cached = await findOutput(content.revision);
    const output = { ...(cached ?? (await renderOutput(content, options))), ownerId };
    const isSameEntry = (other: Output): boolean =>
      other.ownerId === ownerId && other.revision === output.revision;
    if (cached === undefined || !outputs.getItems(deviceId).some(isSameEntry)) {
      await outputs.updateItems(deviceId, items =>
        limitCache([output, ...items.filter(item => !isSameEntry(item))], OUTPUT_LIMITS),
      );
    }
    return output;
  };

  return {
    async getOutput(deviceId, ownerId, content, options) {
      // A status for several devices is rendered by the first send, and the others wait for it.
      while (pendingOutputs.has(content.revision)) {
        await pendingOutputs.get(content.revision)?.catch(noop);
      }
      const output = ensureOutput(deviceId, ownerId, content, options).finally(() =>
        pendingOutputs.delete(content.revision),
      );
      pendingOutputs.set(content.revision, output);
      return output;
    },
    dropOtherRevisions: (deviceId, { ownerId, revision }) =>
      outputs.updateItems(deviceId, items =>
        items.filter(item => item.ownerId !== ownerId || item.revision === revision),
      ),
    dropOutputs: (deviceId, ownerId) =>
      outputs.updateItems(deviceId, items => items.filter(item => item.ownerId !== ownerId)),
  };
}
