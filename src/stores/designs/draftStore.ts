import type { DesignDraft } from '../../domain/designs/draft';
import type { FileCollector } from '../../services/designs/fileCollector';
import type { StoredLists } from './storedLists';

/** The editor's unsaved state, one per device. Calls run in order; writes are false on failure. */
export interface DraftStore {
  readDraft(deviceId: string): Promise<DesignDraft | null>;
  writeDraft(deviceId: string, draft: DesignDraft): Promise<boolean>;
  clearDraft(deviceId: string): Promise<boolean>;
}

export function createDraftStore(
  drafts: StoredLists<DesignDraft>,
  collector: FileCollector,
): DraftStore {
  function updateDrafts(
    deviceId: string,
    update: (items: readonly DesignDraft[]) => readonly DesignDraft[],
  ): Promise<boolean> {
    return collector.protectFiles(() => drafts.updateItems(deviceId, update));
  }

  return {
    async readDraft(deviceId) {
      // An update that changes nothing loads the draft and waits for the writes before it.
      await updateDrafts(deviceId, items => items);
      return drafts.getItems(deviceId)[0] ?? null;
    },
    writeDraft: (deviceId, draft) => updateDrafts(deviceId, () => [draft]),
    async clearDraft(deviceId) {
      const isCleared = await updateDrafts(deviceId, () => []);
      collector.requestCollection();
      return isCleared;
    },
  };
}
