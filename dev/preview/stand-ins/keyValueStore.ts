import { omit } from 'es-toolkit/object';

import type { KeyValueStore } from '../../../src/platform/keyValueStore';

/** All entries share one localStorage item, which makes each write atomic. */
const STORAGE_KEY = 'glowsign.keyValueStore';

function readEntries(): Record<string, string> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

function writeEntries(entries: Record<string, string>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
}

export const keyValueStore: KeyValueStore = {
  getAllKeys: async () => Object.keys(readEntries()),
  async getMany(keys) {
    const entries = readEntries();
    return Object.fromEntries(keys.map(key => [key, entries[key] ?? null]));
  },
  setMany: async entries => writeEntries({ ...readEntries(), ...entries }),
  removeMany: async keys => writeEntries(omit(readEntries(), keys)),
};
