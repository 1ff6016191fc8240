import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Design } from '../../domain/designs/design';
import { sortNewestFirst } from '../../domain/designs/designList';
import { useAppRuntime } from '../useAppRuntime';

export interface DeviceDesigns {
  status: 'loading' | 'loaded' | 'failed';
  /** Newest first. */
  designs: readonly Design[];
  reload(): void;
}

export function useDesigns(deviceId: string): DeviceDesigns {
  const lists = useAppRuntime().designs.lists.designs;
  const items = useStore(lists.store, state => state.lists[deviceId]);
  const designs = useMemo(() => sortNewestFirst(items ?? []), [items]);
  const [hasFailed, setHasFailed] = useState(false);

  const reload = useCallback(() => {
    setHasFailed(false);
    void lists.loadItems(deviceId).then(isLoaded => isLoaded || setHasFailed(true));
  }, [deviceId, lists]);
  useEffect(reload, [reload]);

  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return { status: items === undefined ? pendingStatus : 'loaded', designs, reload };
}
