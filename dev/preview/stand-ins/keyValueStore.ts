import { omit } from 'es-toolkit/object';

import type { KeyValueStore } from '../../../src/platform/keyValueStore';
import type { PreviewControls } from '../previewControls';

/** All entries share one localStorage item, which makes each write atomic. */
export const STORAGE_KEY = 'glowsign.keyValueStore';

/** Parsing the whole item for every read would make each read as slow as the store is large. */
let parsedItem: { text: string; entries: Record<string, string> } | undefined;

function readEntries(): Record<string, string> {
  const text = localStorage.getItem(STORAGE_KEY) ?? '{}';
  if (parsedItem?.text !== text) {
    parsedItem = { text, entries: JSON.parse(text) };
  }
  return parsedItem.entries;
}

function writeEntries(entries: Record<string, string>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
}

export function createKeyValueStore({ settings }: PreviewControls): KeyValueStore {
  function waitForSettingsChange(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = settings.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** Waits while the `storage` setting is `stalled`, and rejects when it is `failing`. */
  async function runOperation<Result>(operation: () => Result): Promise<Result> {
    while (settings.getState().storage === 'stalled') {
      await waitForSettingsChange();
    }
    if (settings.getState().storage === 'failing') {
      throw new Error('The storage setting of the preview is "failing".');
    }
    return operation();
  }

  return {
    getAllKeys: () => runOperation(() => Object.keys(readEntries())),
    async getMany(keys) {
      const entries = await runOperation(readEntries);
      return Object.fromEntries(keys.map(key => [key, entries[key] ?? null]));
    },
    setMany: entries => runOperation(() => writeEntries({ ...readEntries(), ...entries })),
    removeMany: keys => runOperation(() => writeEntries(omit(readEntries(), keys))),
  };
}
