import type { KeyValueStore } from '../../src/platform/keyValueStore';

export interface FakeKeyValueStore extends KeyValueStore {
  entries: Map<string, string>;
  writeCount: number;
  /** While true, every write and removal rejects. */
  failsWrites: boolean;
  /** Called after each completed write or removal. */
  onWrite?: () => void;
}

export function createFakeKeyValueStore(
  initialEntries: Iterable<readonly [string, string]> = [],
): FakeKeyValueStore {
  function runWrite(mutate: () => void): void {
    if (store.failsWrites) {
      throw new Error('The key-value store is configured to fail writes.');
    }
    mutate();
    store.writeCount += 1;
    store.onWrite?.();
  }

  const store: FakeKeyValueStore = {
    entries: new Map(initialEntries),
    writeCount: 0,
    failsWrites: false,
    getAllKeys: async () => [...store.entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, store.entries.get(key) ?? null])),
    setMany: async entries =>
      runWrite(() =>
        Object.entries(entries).forEach(([key, value]) => store.entries.set(key, value)),
      ),
    removeMany: async keys => runWrite(() => keys.forEach(key => store.entries.delete(key))),
  };
  return store;
}
