import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseRecordKey } from '../../services/storage/recordType';
import type { AppServices } from './appServices';

export interface StorageHealthState {
  /** Keys of the records that were kept but skipped because they are corrupt or too new. */
  unreadableKeys: string[];
}

export function createStorageHealthStore({
  events,
  records,
}: AppServices): StoreApi<StorageHealthState> {
  const store = createStore<StorageHealthState>(() => ({ unreadableKeys: [] }));

  records.events.on('unreadableRecord', ({ key }) => {
    const { unreadableKeys } = store.getState();
    if (!unreadableKeys.includes(key)) {
      store.setState({ unreadableKeys: [...unreadableKeys, key] });
    }
  });

  events.on('deviceRemoved', ({ deviceId }) => {
    store.setState(state => ({
      unreadableKeys: state.unreadableKeys.filter(key => parseRecordKey(key).deviceId !== deviceId),
    }));
  });

  return store;
}
