import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppRuntime } from './useAppRuntime';

/** Sends the device's debounced changes when the user leaves the screen. */
export function useFlushOnBlur(deviceId: string): void {
  const { controls } = useAppRuntime();
  useFocusEffect(useCallback(() => () => controls.flush(deviceId), [controls, deviceId]));
}
