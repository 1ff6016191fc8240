import { AppState } from 'react-native';

import type { AppStateMonitor } from '../appStateMonitor';

function isForegroundState(state: string | null | undefined): boolean {
  return state !== 'background';
}

export const nativeAppStateMonitor: AppStateMonitor = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
