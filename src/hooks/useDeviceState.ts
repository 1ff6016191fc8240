import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DeviceSnapshot } from '../domain/device';
import { subscribeToStores } from '../stores/subscribeToStores';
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
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      // A screen under the current one skips the steps of a drag and catches up at its end.
      function handleChange(): void {
        if (navigation?.isFocused() !== false || !controls.isDragging(deviceId)) {
          onChange();
        }
      }
      return subscribeToStores([devices.store, controls.store], handleChange);
    },
    [controls, deviceId, devices, navigation],
  );
  const select = useShallow((state: DeviceSnapshot | null) => state && selector(state));
  return useSyncExternalStore(subscribe, () => select(controls.getDeviceState(deviceId)));
}
