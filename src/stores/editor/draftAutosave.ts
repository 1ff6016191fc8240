import { throttle } from 'es-toolkit/function';

import type { AppRuntime } from '../appRuntime';
import { selectDraft, selectHasUnsavedChanges, type EditorStore } from './editorState';

export interface DraftAutosave {
  /** Makes the stored draft match the editor now. */
  flush(): Promise<void>;
  stop(): void;
}

/** The first change is written at once; a run of typing is written at this interval. */
const WRITE_INTERVAL_MS = 500;

/** Keeps a stored draft exactly while the editor has unsaved changes. */
export function startDraftAutosave(
  { designs, dependencies }: AppRuntime,
  deviceId: string,
  store: EditorStore,
): DraftAutosave {
  // A restored draft can equal the saved design, if the app was killed while saving.
  let isStale = true;

  async function flush(): Promise<void> {
    if (!isStale) {
      return;
    }
    isStale = false;
    const state = store.getState();
    const isWritten = selectHasUnsavedChanges(state)
      ? await designs.drafts.writeDraft(deviceId, selectDraft(state))
      : await designs.drafts.clearDraft(deviceId);
    isStale ||= !isWritten;
  }

  const scheduleFlush = throttle(flush, WRITE_INTERVAL_MS);
  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (
      state.history.document !== previous.history.document ||
      state.baseline !== previous.baseline
    ) {
      isStale = true;
      scheduleFlush();
    }
  });
  // Timers stop in the background, where the system may kill the app without notice.
  const unsubscribeFromAppState = dependencies.appStateMonitor.subscribe(flush);

  return {
    flush,
    stop() {
      isStale = false;
      scheduleFlush.cancel();
      unsubscribeFromStore();
      unsubscribeFromAppState();
    },
  };
}
