import type { NavigationState, PartialState } from '@react-navigation/native';

import { selectDeviceIds, type DeviceStoreState } from '../stores/core/deviceStore';
import type { RouteParams } from './routes';

export type StackState = PartialState<NavigationState<RouteParams>>;

/** A device's Home, above the Device List. */
export function createHomeState(deviceId: string): StackState {
  return { index: 1, routes: [{ name: 'DeviceList' }, { name: 'Home', params: { deviceId } }] };
}

/** The Device List, or Welcome when no device is paired. */
export function createRootState(state: DeviceStoreState): StackState {
  const hasDevices = Object.keys(state.devices).length > 0;
  return { index: 0, routes: [{ name: hasDevices ? 'DeviceList' : 'Welcome' }] };
}

export function createLaunchState(state: DeviceStoreState): StackState {
  const deviceIds = selectDeviceIds(state);
  const deviceId = deviceIds.find(id => id === state.lastUsedDeviceId) ?? deviceIds[0];
  return deviceId === undefined ? createRootState(state) : createHomeState(deviceId);
}
