import { once } from 'es-toolkit/function';

import { createRenderer, type Renderer } from '../../rendering/renderer';
import { createFileCollector } from '../../services/designs/fileCollector';
import { createThumbnails, type Thumbnails } from '../../services/designs/thumbnails';
import { warmUpRenderer } from '../../services/designs/warmUpRenderer';
import type { AppCore } from '../core/appCore';
import { createDesignLibrary, type DesignLibrary } from './designLibrary';
import { createDesignLists, type DesignLists } from './designLists';
import { createDesignSender, type DesignSender } from './designSender';
import { createDraftStore, type DraftStore } from './draftStore';
import { createFileDelivery } from './fileDelivery';
import { createFileLease, type FileLease } from './fileLease';
import { createFileReferences } from './fileReferences';
import { createOutputCache } from './outputCache';
import { createQuickStatusStore, type QuickStatusStore } from './quickStatusStore';
import { resolveContent } from './resolveContent';
import { createScreenImageStore, type ScreenImageStore } from './screenImageStore';
import { createSendPipeline } from './sendPipeline';
import { createSentFileStore } from './sentFileStore';

/** Collecting reads every design of every device, so it waits until the first screen is up. */
export const LAUNCH_COLLECTION_DELAY_MS = 3_000;

export interface DesignFeature {
  drafts: DraftStore;
  library: DesignLibrary;
  /** For subscriptions. Change them through the other members. */
  lists: DesignLists;
  quickStatuses: QuickStatusStore;
  renderer: Renderer;
  screenImages: ScreenImageStore;
  sender: DesignSender;
  thumbnails: Thumbnails;
  createFileLease(): FileLease;
  /** Also removes the design's draft, pin and cached files. Files on the display stay. */
  deleteDesign(designId: string): Promise<boolean>;
  load(): Promise<void>;
  /** Only the first call does any work. */
  warmUpRenderer(): Promise<void>;
}

export function createDesignFeature(core: AppCore): DesignFeature {
  const { dependencies, events, foregroundClock } = core;
  const renderer = createRenderer(dependencies);
  const lists = createDesignLists(core);
  const leases = new Set<ReadonlySet<string>>();
  const references = createFileReferences(core, lists, leases);
  const collector = createFileCollector(dependencies.fileStore, references);

  const library = createDesignLibrary(core, lists, collector);
  const quickStatuses = createQuickStatusStore(lists.pinnedStatuses);
  const outputCache = createOutputCache(core, lists.outputs, renderer);
  const sentFiles = createSentFileStore(core, lists.sentFiles);
  const delivery = createFileDelivery(core, sentFiles);
  const sender = createDesignSender(
    core,
    createSendPipeline({ collector, delivery, library, outputCache, sentFiles }),
    request => resolveContent(core, library, request),
  );

  async function deleteDesign(designId: string): Promise<boolean> {
    const deviceId = library.findDesign(designId)?.deviceId;
    if (deviceId === undefined || !(await library.removeDesign(designId))) {
      return false;
    }
    if (sender.store.getState().sends[deviceId]?.contentId === designId) {
      sender.cancelSend(deviceId);
    }
    await Promise.all([
      lists.drafts.updateItems(deviceId, items => items.filter(item => item.designId !== designId)),
      quickStatuses.unpinDesign(deviceId, designId),
      outputCache.dropOutputs(deviceId, designId),
      sentFiles.forgetFiles(deviceId, designId),
    ]);
    collector.requestCollection();
    return true;
  }

  events.on('deviceRemoved', collector.requestCollection);
  core.addCleanup(collector.dispose);

  return {
    drafts: createDraftStore(lists.drafts, collector),
    library,
    lists,
    quickStatuses,
    renderer,
    screenImages: createScreenImageStore(core, lists, collector),
    sender,
    thumbnails: createThumbnails(dependencies, renderer, collector),
    createFileLease: () => createFileLease(core, collector, leases),
    deleteDesign,
    warmUpRenderer: once(() => warmUpRenderer(renderer)),
    async load() {
      core.addCleanup(
        foregroundClock.startTimer(collector.requestCollection, LAUNCH_COLLECTION_DELAY_MS),
      );
    },
  };
}
