import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DeviceSnapshot } from '../domain/device';
import { useAppRuntime } from './useAppRuntime';

/**
 * Selects from the device's confirmed state with the user's pending changes applied. The result is
 * compared shallowly. It is null while the device has never reported a state.
 */
export function useDeviceState<Selection>(
  deviceId: string,
  selector: (state: DeviceSnapshot) => Selection,
): Selection | null {
  const { controls, devices } = useAppRuntime();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [devices.store.subscribe(onChange), controls.store.subscribe(onChange)];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [controls, devices],
  );
  const select = useShallow((state: DeviceSnapshot | null) => state && selector(state));
  return useSyncExternalStore(subscribe, () => select(controls.getDeviceState(deviceId)));
}
