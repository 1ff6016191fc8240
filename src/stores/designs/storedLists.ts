import { omit } from 'es-toolkit/object';
import { Mutex } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ListPersistence } from '../../services/designs/listPersistence';
import { runExclusively } from '../../services/runExclusively';
import type { AppCore } from '../core/appCore';

export interface StoredListsState<Item> {
  /** By device ID. A list is absent until it has been loaded. */
  lists: Record<string, readonly Item[]>;
}

/** One list per paired device, loaded on first use. The state always equals what is stored. */
export interface StoredLists<Item> {
  store: StoreApi<StoredListsState<Item>>;
  /** Resolves to false when storage cannot be read; the next call tries again. */
  loadItems(deviceId: string): Promise<boolean>;
  isLoaded(deviceId: string): boolean;
  getItems(deviceId: string): readonly Item[];
  /** The items of every loaded list. */
  getAllItems(): Item[];
  /** Updates run in call order, each on the result of the last. Resolves to false on failure. */
  updateItems(
    deviceId: string,
    update: (items: readonly Item[]) => readonly Item[],
  ): Promise<boolean>;
}

export function createStoredLists<Item>(
  { devices, events }: AppCore,
  persistence: ListPersistence<Item>,
): StoredLists<Item> {
  const store = createStore<StoredListsState<Item>>(() => ({ lists: {} }));
  const mutex = new Mutex();

  const isLoaded = (deviceId: string): boolean => deviceId in store.getState().lists;
  const getItems = (deviceId: string): readonly Item[] => store.getState().lists[deviceId] ?? [];

  function setItems(deviceId: string, items: readonly Item[]): void {
    if (devices.isPaired(deviceId)) {
      store.setState(state => ({ lists: { ...state.lists, [deviceId]: items } }));
    }
  }

  function runWhenLoaded(deviceId: string, action: () => Promise<boolean>): Promise<boolean> {
    return runExclusively(mutex, async () => {
      if (!isLoaded(deviceId)) {
        setItems(deviceId, await persistence.readItems(deviceId));
      }
      return devices.isPaired(deviceId) && action();
    }).catch(() => false);
  }

  events.on('deviceRemoved', ({ deviceId }) => {
    store.setState(state => ({ lists: omit(state.lists, [deviceId]) }));
  });

  return {
    store,
    loadItems: async deviceId => isLoaded(deviceId) || runWhenLoaded(deviceId, async () => true),
    isLoaded,
    getItems,
    getAllItems: () => Object.values(store.getState().lists).flat(),
    updateItems: (deviceId, update) =>
      runWhenLoaded(deviceId, async () => {
        const previous = getItems(deviceId);
        const items = update(previous);
        if (
          items.length === previous.length &&
          items.every((item, index) => item === previous[index])
        ) {
          return true;
        }
        const isStored = await persistence.writeItems(deviceId, items, previous);
        if (isStored) {
          setItems(deviceId, items);
        }
        return isStored;
      }),
  };
}
