import { useStore } from 'zustand';

import type { Availability } from '../domain/availability';
import { selectAvailability } from '../stores/core/availabilityStore';
import { useAppRuntime } from './useAppRuntime';

export function useAvailability(deviceId: string): Availability {
  return useStore(useAppRuntime().availability.store, state => selectAvailability(state, deviceId));
}

/** False while the device is offline, reconnecting or updating its firmware. */
export function useCanSend(deviceId: string): boolean {
  return useAvailability(deviceId) === 'online';
}
