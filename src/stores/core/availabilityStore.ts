import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CommandType, READ_ONLY_COMMAND_TYPES } from '../../contracts/commands';
import { deriveAvailability, type Availability, type Presence } from '../../domain/availability';
import { UNAVAILABLE_FAILURE } from '../../domain/commandResult';
import type { SendCommand } from '../../services/relay/relayClient';
import type { AppServices } from './appServices';

export interface AvailabilityState {
  hasNetwork: boolean;
  hasDisconnected: boolean;
  isSocketOpen: boolean;
  presences: Record<string, Presence>;
  firmwareLocks: Record<string, boolean>;
}

export interface AvailabilityStore {
  store: StoreApi<AvailabilityState>;
  getAvailability(deviceId: string): Availability;
  setPresence(deviceId: string, presence: Presence): void;
  setFirmwareLock(deviceId: string, isLocked: boolean): void;
  /** Fails with `unavailable`, and sends nothing, unless the device can take the command now. */
  sendCommand: SendCommand;
}

export function selectAvailability(state: AvailabilityState, deviceId: string): Availability {
  return deriveAvailability({
    hasNetwork: state.hasNetwork,
    hasDisconnected: state.hasDisconnected,
    isSocketOpen: state.isSocketOpen,
    presence: state.presences[deviceId] ?? 'unconfirmed',
    isFirmwareLocked: state.firmwareLocks[deviceId] ?? false,
  });
}

export function createAvailabilityStore(services: AppServices): AvailabilityStore {
  const { dependencies, events, relay } = services;
  const store = createStore<AvailabilityState>(() => ({
    hasNetwork: true,
    hasDisconnected: false,
    isSocketOpen: false,
    presences: {},
    firmwareLocks: {},
  }));

  relay.events.on('open', () => store.setState({ isSocketOpen: true }));
  relay.events.on('close', () => store.setState({ isSocketOpen: false, hasDisconnected: true }));
  services.addCleanup(
    dependencies.networkMonitor.subscribe(hasNetwork => store.setState({ hasNetwork })),
  );
  events.on('deviceRemoved', ({ deviceId }) => {
    store.setState(state => ({
      presences: omit(state.presences, [deviceId]),
      firmwareLocks: omit(state.firmwareLocks, [deviceId]),
    }));
  });

  function getAvailability(deviceId: string): Availability {
    return selectAvailability(store.getState(), deviceId);
  }

  function canSendCommand(deviceId: string, type: CommandType): boolean {
    const availability = getAvailability(deviceId);
    return (
      availability === 'online' ||
      (availability === 'updating' && READ_ONLY_COMMAND_TYPES.includes(type))
    );
  }

  return {
    store,
    getAvailability,
    setPresence(deviceId, presence) {
      store.setState(state => ({ presences: { ...state.presences, [deviceId]: presence } }));
    },
    setFirmwareLock(deviceId, isLocked) {
      store.setState(state => ({
        firmwareLocks: { ...state.firmwareLocks, [deviceId]: isLocked },
      }));
    },
    async sendCommand(deviceId, type, payload, onResult) {
      if (canSendCommand(deviceId, type)) {
        return relay.sendCommand(deviceId, type, payload, onResult);
      }
      onResult?.(UNAVAILABLE_FAILURE);
      return UNAVAILABLE_FAILURE;
    },
  };
}
