import { useEffect } from 'react';

import { useDependencies } from './useDependencies';

/** Calls `callback` each time the app returns to the foreground, for example from Settings. */
export function useForegroundEffect(callback: () => void): void {
  const { appStateMonitor } = useDependencies();
  useEffect(
    () =>
      appStateMonitor.subscribe(isForeground => {
        if (isForeground) {
          callback();
        }
      }),
    [appStateMonitor, callback],
  );
}
