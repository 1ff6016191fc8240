import type { AppStateMonitor } from '../../../src/platform/appStateMonitor';
import type { NetworkMonitor } from '../../../src/platform/networkMonitor';
import type { Unsubscribe } from '../../../src/platform/subscription';
import type { PreviewControls } from '../previewControls';

const BROWSER_EVENT_TYPES = ['online', 'offline', 'visibilitychange'];

/** Calls `listener` when a phone setting or a browser event changes the result of `getValue`. */
function subscribeToValue(
  { settings }: PreviewControls,
  getValue: () => boolean,
  listener: (value: boolean) => void,
): Unsubscribe {
  let value = getValue();

  function checkValue(): void {
    if (getValue() !== value) {
      value = !value;
      listener(value);
    }
  }

  const unsubscribeFromSettings = settings.subscribe(checkValue);
  BROWSER_EVENT_TYPES.forEach(type => window.addEventListener(type, checkValue));
  return () => {
    unsubscribeFromSettings();
    BROWSER_EVENT_TYPES.forEach(type => window.removeEventListener(type, checkValue));
  };
}

export function createAppStateMonitor(controls: PreviewControls): AppStateMonitor {
  const isForeground = (): boolean =>
    !document.hidden && controls.settings.getState().appState === 'foreground';
  return {
    isForeground,
    subscribe: listener => subscribeToValue(controls, isForeground, listener),
  };
}

export function createNetworkMonitor(controls: PreviewControls): NetworkMonitor {
  const isConnected = (): boolean =>
    navigator.onLine && controls.settings.getState().network === 'online';
  return {
    subscribe(listener) {
      listener(isConnected());
      return subscribeToValue(controls, isConnected, listener);
    },
  };
}
