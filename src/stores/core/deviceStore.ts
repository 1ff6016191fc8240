import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StateReport } from '../../contracts/deviceState';
import {
  hasSignificantChange,
  mergeStateReport,
  type DeviceSnapshot,
  type PairedDevice,
} from '../../domain/device';
import { APP_SCOPE } from '../../services/storage/recordType';
import type { AppServices } from './appServices';
import { deviceRecordType, preferencesRecordType } from './deviceRecords';

/** A state that changes only `lastSeen` is written at most this often. */
const LAST_SEEN_WRITE_INTERVAL_MS = 60_000;

export interface DeviceStoreState {
  devices: Record<string, PairedDevice>;
  lastUsedDeviceId: string | null;
}

/** The promises resolve to false when the change could not be stored. */
export interface DeviceStore {
  store: StoreApi<DeviceStoreState>;
  load(): Promise<void>;
  isPaired(deviceId: string): boolean;
  getDevice(deviceId: string): PairedDevice | undefined;
  listDevices(): PairedDevice[];
  getSnapshot(deviceId: string): DeviceSnapshot | null;
  addDevice(deviceId: string, nickname: string, report: StateReport): Promise<boolean>;
  renameDevice(deviceId: string, nickname: string): Promise<boolean>;
  removeDevice(deviceId: string): Promise<boolean>;
  setLastUsedDevice(deviceId: string): void;
  applyStateReport(deviceId: string, report: StateReport): void;
}

/** Sorts by pairing time. */
export function selectDeviceIds(state: DeviceStoreState): string[] {
  return Object.values(state.devices)
    .sort((left, right) => Date.parse(left.addedAt) - Date.parse(right.addedAt))
    .map(device => device.id);
}

export function createDeviceStore({ dependencies, events, records }: AppServices): DeviceStore {
  const { clock } = dependencies;
  const store = createStore<DeviceStoreState>(() => ({ devices: {}, lastUsedDeviceId: null }));
  const lastWriteTimes = new Map<string, number>();

  function getDevice(deviceId: string): PairedDevice | undefined {
    return store.getState().devices[deviceId];
  }

  function setDevice(device: PairedDevice): void {
    store.setState(state => ({ devices: { ...state.devices, [device.id]: device } }));
  }

  function updateDevice(deviceId: string, changes: Partial<PairedDevice>): void {
    const device = getDevice(deviceId);
    if (device !== undefined) {
      setDevice({ ...device, ...changes });
    }
  }

  function writeDevice(device: PairedDevice): Promise<boolean> {
    lastWriteTimes.set(device.id, clock.getTime());
    return records.writeRecord(deviceRecordType, { deviceId: device.id }, device);
  }

  function writeLastUsedDevice(lastUsedDeviceId: string | null): void {
    store.setState({ lastUsedDeviceId });
    void records.writeRecord(preferencesRecordType, { deviceId: APP_SCOPE }, { lastUsedDeviceId });
  }

  function mergeReport(device: PairedDevice, report: StateReport): PairedDevice {
    return {
      ...device,
      lastSeen: report.online ? new Date(clock.getTime()).toISOString() : device.lastSeen,
      snapshot: mergeStateReport(device.snapshot, report),
    };
  }

  return {
    store,
    async load() {
      const [devices, preferences] = await Promise.all([
        records.readRecords(deviceRecordType),
        records.readRecords(preferencesRecordType),
      ]);
      store.setState({
        devices: Object.fromEntries(devices.map(({ value }) => [value.id, value])),
        lastUsedDeviceId: preferences[0]?.value.lastUsedDeviceId ?? null,
      });
      devices.forEach(({ value }) => events.emit('deviceAdded', { deviceId: value.id }));
    },
    isPaired: deviceId => deviceId in store.getState().devices,
    getDevice,
    listDevices: () => Object.values(store.getState().devices),
    getSnapshot: deviceId => getDevice(deviceId)?.snapshot ?? null,
    async addDevice(deviceId, nickname, report) {
      const addedAt = new Date(clock.getTime()).toISOString();
      const device = mergeReport(
        { id: deviceId, nickname, addedAt, lastSeen: null, snapshot: null },
        report,
      );
      const isStored = await writeDevice(device);
      if (isStored) {
        setDevice(device);
        events.emit('deviceAdded', { deviceId });
      }
      return isStored;
    },
    async renameDevice(deviceId, nickname) {
      const device = getDevice(deviceId);
      if (device === undefined) {
        return false;
      }
      // Updated before the write, so that a state arriving meanwhile does not store the old name.
      updateDevice(deviceId, { nickname });
      const isStored = await writeDevice({ ...device, nickname });
      if (!isStored) {
        updateDevice(deviceId, { nickname: device.nickname });
      }
      return isStored;
    },
    async removeDevice(deviceId) {
      if (!(await records.removeDeviceRecords(deviceId))) {
        return false;
      }
      store.setState(state => ({ devices: omit(state.devices, [deviceId]) }));
      if (store.getState().lastUsedDeviceId === deviceId) {
        writeLastUsedDevice(null);
      }
      events.emit('deviceRemoved', { deviceId });
      // Deletes any record that was queued for writing while the first deletion ran.
      return records.removeDeviceRecords(deviceId);
    },
    setLastUsedDevice(deviceId) {
      if (store.getState().lastUsedDeviceId !== deviceId) {
        writeLastUsedDevice(deviceId);
      }
    },
    applyStateReport(deviceId, report) {
      const previous = getDevice(deviceId);
      if (previous === undefined) {
        return;
      }
      const device = mergeReport(previous, report);
      setDevice(device);
      const timeSinceWriteMs = clock.getTime() - (lastWriteTimes.get(deviceId) ?? 0);
      const isLastSeenDue = report.online && timeSinceWriteMs >= LAST_SEEN_WRITE_INTERVAL_MS;
      if (isLastSeenDue || hasSignificantChange(previous.snapshot, device.snapshot)) {
        void writeDevice(device);
      }
    },
  };
}
