import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReplyData } from '../../contracts/commands';
import {
  getErrorCode,
  PENDING_COMMAND,
  type CommandResult,
  type CommandState,
} from '../../domain/commandResult';
import type { AppServices } from './appServices';
import type { AvailabilityStore } from './availabilityStore';

export type FileListing = ReplyData<'listFiles'>;

export interface DeviceFiles {
  /** The latest listing of this launch, or null before the first. */
  listing: FileListing | null;
  listCommand: CommandState;
}

export interface DeviceFileStore {
  store: StoreApi<{ devices: Record<string, DeviceFiles> }>;
  getListing(deviceId: string): FileListing | null;
  refreshFiles(deviceId: string): Promise<CommandResult<FileListing>>;
  /** Deletes a file from the device, then refreshes the listing. A missing file counts as deleted. */
  deleteFile(deviceId: string, name: string): Promise<CommandResult>;
}

/** The files that are stored on each display. */
export function createDeviceFileStore(
  { events }: AppServices,
  { sendCommand }: AvailabilityStore,
): DeviceFileStore {
  const store = createStore<{ devices: Record<string, DeviceFiles> }>(() => ({ devices: {} }));

  function getListing(deviceId: string): FileListing | null {
    return store.getState().devices[deviceId]?.listing ?? null;
  }

  function setFiles(deviceId: string, files: DeviceFiles): void {
    store.setState(state => ({ devices: { ...state.devices, [deviceId]: files } }));
  }

  function refreshFiles(deviceId: string): Promise<CommandResult<FileListing>> {
    setFiles(deviceId, { listing: getListing(deviceId), listCommand: PENDING_COMMAND });
    return sendCommand(deviceId, 'listFiles', {}, result => {
      const isStillPaired = deviceId in store.getState().devices;
      if (isStillPaired) {
        const listing = result.status === 'acked' ? result.data : getListing(deviceId);
        setFiles(deviceId, { listing, listCommand: result });
      }
    });
  }

  events.on('deviceRemoved', ({ deviceId }) => {
    store.setState(state => ({ devices: omit(state.devices, [deviceId]) }));
  });

  // A changed `storageUsed` means that the files changed, possibly from the desktop app.
  events.on('stateReceived', ({ deviceId, report, isResync }) => {
    const files = store.getState().devices[deviceId];
    if (files === undefined || files.listCommand.status === 'pending' || !report.online) {
      return;
    }
    if (isResync || report.storageUsed !== files.listing?.storageUsed) {
      void refreshFiles(deviceId);
    }
  });

  return {
    store,
    getListing,
    refreshFiles,
    async deleteFile(deviceId, name) {
      const result = await sendCommand(deviceId, 'deleteFile', { name });
      if (result.status !== 'acked' && getErrorCode(result) !== 'fileNotFound') {
        return result;
      }
      await refreshFiles(deviceId);
      return { status: 'acked', data: undefined };
    },
  };
}
