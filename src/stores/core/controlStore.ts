import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LedState } from '../../contracts/deviceState';
import {
  type CommandResult,
  isCommandFailure,
  UNAVAILABLE_FAILURE,
} from '../../domain/commandResult';
import type { DeviceSnapshot } from '../../domain/device';
import { areLedsOff } from '../../domain/ledState';
import {
  createDeviceControls,
  type ControlKey,
  type ControlStates,
  type DeviceControls,
} from '../../services/relay/deviceControls';
import type { AppServices } from './appServices';
import type { AvailabilityStore } from './availabilityStore';
import type { DeviceStore } from './deviceStore';

export interface ControlStoreState {
  controls: Record<string, ControlStates>;
}

export interface ControlStore {
  store: StoreApi<ControlStoreState>;
  /** The confirmed state with the user's pending changes applied. */
  getDeviceState(deviceId: string): DeviceSnapshot | null;
  changeLedState(deviceId: string, ledState: LedState): void;
  changeBrightness(deviceId: string, key: Exclude<ControlKey, 'led'>, value: number): void;
  /** Sends at once with `preserveActiveMode`, and hides other LED states until it is confirmed. */
  restoreLedState(deviceId: string, ledState: LedState): Promise<CommandResult>;
  /** The LED state to restore after `showFile`. After a failed restore, it is the unsent value. */
  getRequestedLedState(deviceId: string): LedState | null;
  beginDrag(deviceId: string, key: ControlKey): void;
  endDrag(deviceId: string, key: ControlKey): void;
  isDragging(deviceId: string): boolean;
  retry(deviceId: string, key: ControlKey): void;
  flush(deviceId: string): void;
}

export function createControlStore(
  services: AppServices,
  devices: DeviceStore,
  availability: AvailabilityStore,
): ControlStore {
  const { dependencies, events } = services;
  const store = createStore<ControlStoreState>(() => ({ controls: {} }));
  const controlsByDevice = new Map<string, DeviceControls>();

  function getDeviceState(deviceId: string): DeviceSnapshot | null {
    const snapshot = devices.getSnapshot(deviceId);
    const { led, ledBrightness, screenBrightness } = store.getState().controls[deviceId] ?? {};
    return (
      snapshot && {
        ...snapshot,
        ...(led?.isOverriding && { ledState: led.value.ledState }),
        ...(ledBrightness?.isOverriding && { ledBrightness: ledBrightness.value }),
        ...(screenBrightness?.isOverriding && { screenBrightness: screenBrightness.value }),
      }
    );
  }

  function listControls(deviceId: string): DeviceControls[ControlKey][] {
    return Object.values(controlsByDevice.get(deviceId) ?? {});
  }

  function flush(deviceId: string): void {
    listControls(deviceId).forEach(control => control.flush());
  }

  function disposeControls(deviceId: string): void {
    listControls(deviceId).forEach(control => control.dispose());
    controlsByDevice.delete(deviceId);
    store.setState(state => ({ controls: omit(state.controls, [deviceId]) }));
  }

  events.on('deviceAdded', ({ deviceId }) => {
    const controls = createDeviceControls(deviceId, availability.sendCommand, changes => {
      store.setState(state => ({
        controls: { ...state.controls, [deviceId]: { ...state.controls[deviceId], ...changes } },
      }));
    });
    controlsByDevice.set(deviceId, controls);
  });
  events.on('deviceRemoved', ({ deviceId }) => disposeControls(deviceId));
  events.on('stateReceived', ({ deviceId }) => {
    listControls(deviceId).forEach(control => control.handleDeviceState());
  });

  // A flush while the device is unavailable sends nothing: the change fails and offers Retry.
  availability.store.subscribe(() => {
    [...controlsByDevice.keys()]
      .filter(deviceId => availability.getAvailability(deviceId) !== 'online')
      .forEach(flush);
  });
  services.addCleanup(
    dependencies.appStateMonitor.subscribe(() => [...controlsByDevice.keys()].forEach(flush)),
  );
  services.addCleanup(() => [...controlsByDevice.keys()].forEach(disposeControls));

  return {
    store,
    getDeviceState,
    changeLedState(deviceId, ledState) {
      controlsByDevice.get(deviceId)?.led.changeValue({ ledState, preserveActiveMode: false });
    },
    changeBrightness: (deviceId, key, value) =>
      controlsByDevice.get(deviceId)?.[key].changeValue(value),
    async restoreLedState(deviceId, ledState) {
      const control = controlsByDevice.get(deviceId)?.led;
      return control === undefined
        ? UNAVAILABLE_FAILURE
        : control.sendValue({ ledState, preserveActiveMode: true });
    },
    getRequestedLedState(deviceId) {
      const led = store.getState().controls[deviceId]?.led;
      const ledState = getDeviceState(deviceId)?.ledState ?? null;
      const hasFailedRestore = led?.value.preserveActiveMode && isCommandFailure(led.command);
      // LEDs that are on again were set from the desktop after the failure, and that choice is newer.
      const isStillOff = ledState !== null && areLedsOff(ledState);
      return hasFailedRestore && isStillOff ? led.value.ledState : ledState;
    },
    beginDrag(deviceId, key) {
      const controls = controlsByDevice.get(deviceId);
      const state = getDeviceState(deviceId);
      if (controls === undefined || state === null) {
        return;
      }
      if (key === 'led') {
        controls.led.beginDrag({ ledState: state.ledState, preserveActiveMode: false });
      } else {
        controls[key].beginDrag(state[key]);
      }
    },
    endDrag: (deviceId, key) => controlsByDevice.get(deviceId)?.[key].endDrag(),
    isDragging: deviceId => listControls(deviceId).some(control => control.isDragging()),
    retry: (deviceId, key) => controlsByDevice.get(deviceId)?.[key].retry(),
    flush,
  };
}
