import { useSyncExternalStore } from 'react';

import { useDependencies } from './useDependencies';

export function useIsForeground(): boolean {
  const { appStateMonitor } = useDependencies();
  return useSyncExternalStore(appStateMonitor.subscribe, appStateMonitor.isForeground);
}
