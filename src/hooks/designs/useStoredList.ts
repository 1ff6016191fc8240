import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { StoredLists } from '../../stores/designs/storedLists';

/** Loads the device's list on first use and selects from it. `items` is undefined until then. */
export function useStoredList<Item, Selection>(
  lists: StoredLists<Item>,
  deviceId: string,
  selector: (items: readonly Item[] | undefined) => Selection,
): Selection {
  useEffect(() => {
    void lists.loadItems(deviceId);
  }, [deviceId, lists]);
  return useStore(lists.store, state => selector(state.lists[deviceId]));
}
