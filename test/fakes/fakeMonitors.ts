import type { AppStateMonitor } from '../../src/platform/appStateMonitor';
import type { NetworkMonitor } from '../../src/platform/networkMonitor';

export interface FakeAppStateMonitor extends AppStateMonitor {
  setForeground(isForeground: boolean): void;
  getListenerCount(): number;
}

export interface FakeNetworkMonitor extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
  getListenerCount(): number;
}

function createObservableFlag() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    getValue: () => currentValue,
    setValue(value: boolean) {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getListenerCount: () => listeners.size,
  };
}

export function createFakeAppStateMonitor(): FakeAppStateMonitor {
  const { getValue, setValue, subscribe, getListenerCount } = createObservableFlag();
  return { isForeground: getValue, setForeground: setValue, subscribe, getListenerCount };
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const { getValue, setValue, subscribe, getListenerCount } = createObservableFlag();
  return {
    setConnected: setValue,
    subscribe(listener) {
      listener(getValue());
      return subscribe(listener);
    },
    getListenerCount,
  };
}
