import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getAvailableVersion,
  NO_FIRMWARE_UPDATE,
  reduceFirmwareUpdate,
  type FirmwareInput,
  type FirmwareUpdate,
} from '../../domain/firmware';
import { createRestartableTimer, type RestartableTimer } from '../../services/restartableTimer';
import type { AppCore } from '../core/appCore';

export const FIRMWARE_STALL_TIMEOUT_MS = 120_000;

export interface FirmwareStoreState {
  updates: Record<string, FirmwareUpdate>;
}

export interface FirmwareStore {
  store: StoreApi<FirmwareStoreState>;
  /** Resumes tracking of the updates that were running when the app last ran. */
  load(): Promise<void>;
  startUpdate(deviceId: string): void;
}

export function selectFirmwareUpdate(state: FirmwareStoreState, deviceId: string): FirmwareUpdate {
  return state.updates[deviceId] ?? NO_FIRMWARE_UPDATE;
}

export function createFirmwareStore(core: AppCore): FirmwareStore {
  const { availability, devices, events, foregroundClock } = core;
  const store = createStore<FirmwareStoreState>(() => ({ updates: {} }));
  const stallTimers = new Map<string, RestartableTimer>();

  function dispatchInput(deviceId: string, input: FirmwareInput): void {
    const stallTimer = stallTimers.get(deviceId);
    const previous = selectFirmwareUpdate(store.getState(), deviceId);
    const update = reduceFirmwareUpdate(previous, input);
    if (stallTimer === undefined || isEqual(update, previous)) {
      return;
    }
    store.setState(state => ({ updates: { ...state.updates, [deviceId]: update } }));
    availability.setFirmwareLock(deviceId, update.status === 'running');
    if (update.status === 'running') {
      stallTimer.restart(FIRMWARE_STALL_TIMEOUT_MS);
    } else {
      stallTimer.cancel();
    }
  }

  function handleStallTimeout(deviceId: string): void {
    if (availability.getAvailability(deviceId) === 'updating') {
      dispatchInput(deviceId, { type: 'stalled' });
    } else {
      // Without a connection, the lack of progress says nothing about the device.
      stallTimers.get(deviceId)?.restart(FIRMWARE_STALL_TIMEOUT_MS);
    }
  }

  events.on('deviceAdded', ({ deviceId }) => {
    const timer = createRestartableTimer(foregroundClock, () => handleStallTimeout(deviceId));
    stallTimers.set(deviceId, timer);
  });
  events.on('deviceRemoved', ({ deviceId }) => {
    stallTimers.get(deviceId)?.cancel();
    stallTimers.delete(deviceId);
    store.setState(state => ({ updates: omit(state.updates, [deviceId]) }));
  });
  events.on('stateReceived', ({ deviceId, report }) => {
    if (report.online) {
      dispatchInput(deviceId, { type: 'onlineState', state: report });
    }
  });
  events.on('firmwareProgress', ({ deviceId, progress }) => {
    dispatchInput(deviceId, { type: 'progress', progress });
  });

  return {
    store,
    async load() {
      for (const { id, snapshot } of devices.listDevices()) {
        if (snapshot !== null) {
          dispatchInput(id, { type: 'onlineState', state: snapshot });
        }
      }
    },
    startUpdate(deviceId) {
      const snapshot = devices.getSnapshot(deviceId);
      const targetVersion = snapshot && getAvailableVersion(snapshot);
      // The desktop app can start the update while the confirmation is open.
      const { status } = selectFirmwareUpdate(store.getState(), deviceId);
      if (targetVersion === null || status === 'requesting' || status === 'running') {
        return;
      }
      dispatchInput(deviceId, { type: 'requested', targetVersion });
      void core.sendCommand(deviceId, 'firmwareUpdate', { version: targetVersion }, result =>
        dispatchInput(deviceId, { type: 'commandSettled', result }),
      );
    },
  };
}
