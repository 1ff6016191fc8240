import type { AppStateMonitor } from '../../../src/platform/appStateMonitor';
import type { NetworkMonitor } from '../../../src/platform/networkMonitor';
import type { Unsubscribe } from '../../../src/platform/subscription';
import type { PhoneSettings, PreviewControls } from '../previewControls';

const isForeground = ({ appState }: PhoneSettings): boolean => appState === 'foreground';
const isConnected = ({ network }: PhoneSettings): boolean => network === 'online';

function subscribeToValue(
  { settings }: PreviewControls,
  selectValue: (state: PhoneSettings) => boolean,
  listener: (value: boolean) => void,
): Unsubscribe {
  return settings.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState)) {
      listener(selectValue(state));
    }
  });
}

export function createAppStateMonitor(controls: PreviewControls): AppStateMonitor {
  document.addEventListener('visibilitychange', () =>
    controls.settings.setState({ appState: document.hidden ? 'background' : 'foreground' }),
  );
  return {
    isForeground: () => isForeground(controls.settings.getState()),
    subscribe: listener => subscribeToValue(controls, isForeground, listener),
  };
}

export function createNetworkMonitor(controls: PreviewControls): NetworkMonitor {
  // `navigator.onLine` is false on a machine without a network, where the mock relay still works,
  // so only its changes count.
  for (const network of ['online', 'offline'] as const) {
    window.addEventListener(network, () => controls.settings.setState({ network }));
  }
  return {
    subscribe(listener) {
      listener(isConnected(controls.settings.getState()));
      return subscribeToValue(controls, isConnected, listener);
    },
  };
}
