import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '../../platform/appDependencies';
import type { SendCommand } from '../../services/relay/relayClient';
import { createAppServices, type AppServices } from './appServices';
import { createAvailabilityStore, type AvailabilityStore } from './availabilityStore';
import { createControlStore, type ControlStore } from './controlStore';
import { createDeviceFileStore, type DeviceFileStore } from './deviceFileStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { startDeviceSync } from './deviceSync';
import { createStorageHealthStore, type StorageHealthState } from './storageHealthStore';

/** The services and stores on which every feature is built. */
export interface AppCore extends AppServices {
  availability: AvailabilityStore;
  controls: ControlStore;
  deviceFiles: DeviceFileStore;
  devices: DeviceStore;
  storageHealth: StoreApi<StorageHealthState>;
  /** Sends nothing while the device is offline or locked. Features use this, not `relay`. */
  sendCommand: SendCommand;
}

export function createAppCore(dependencies: AppDependencies, i18n: I18n): AppCore {
  const services = createAppServices(dependencies, i18n);
  const devices = createDeviceStore(services);
  const availability = createAvailabilityStore(services);
  startDeviceSync(services, devices, availability);

  return {
    ...services,
    availability,
    controls: createControlStore(services, devices, availability),
    deviceFiles: createDeviceFileStore(services, availability),
    devices,
    storageHealth: createStorageHealthStore(services),
    sendCommand: availability.sendCommand,
  };
}
