import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectDeviceIds } from '../stores/core/deviceStore';
import { useAppRuntime } from './useAppRuntime';

/** In pairing order. */
export function useDeviceIds(): string[] {
  return useStore(useAppRuntime().devices.store, useShallow(selectDeviceIds));
}

/** Empty for a device that has just been removed. */
export function useNickname(deviceId: string): string {
  return useStore(useAppRuntime().devices.store, state => state.devices[deviceId]?.nickname ?? '');
}
