import type { i18n as I18n } from 'i18next';
import mitt, { type Emitter } from 'mitt';

import type { StateReport } from '../../contracts/deviceState';
import type { FirmwareProgress } from '../../contracts/frames';
import type { AppDependencies } from '../../platform/appDependencies';
import { createForegroundClock, type ForegroundClock } from '../../services/foregroundClock';
import { createRelayClient, type RelayClient } from '../../services/relay/relayClient';
import { createRecordStore, type RecordStore } from '../../services/storage/recordStore';

export type AppEvents = {
  /** Emitted for each stored device at launch, and after pairing. */
  deviceAdded: { deviceId: string };
  /** The device's records are already deleted. Drop what is in memory and write nothing more. */
  deviceRemoved: { deviceId: string };
  /**
   * Emitted after the device store has been updated. `isResync` marks the first online state after
   * a launch, a reconnect, a return to the foreground or an offline period.
   */
  stateReceived: { deviceId: string; report: StateReport; isResync: boolean };
  firmwareProgress: { deviceId: string; progress: FirmwareProgress };
};

export interface AppServices {
  dependencies: AppDependencies;
  events: Emitter<AppEvents>;
  foregroundClock: ForegroundClock;
  i18n: I18n;
  records: RecordStore;
  relay: RelayClient;
  /** Registers a function to run when the app instance is disposed. */
  addCleanup(cleanup: () => void): void;
  dispose(): void;
}

export function createAppServices(dependencies: AppDependencies, i18n: I18n): AppServices {
  const { appStateMonitor, clock, keyValueStore, relayUrl } = dependencies;
  const events = mitt<AppEvents>();
  const foregroundClock = createForegroundClock(clock, appStateMonitor);
  const relay = createRelayClient(relayUrl, clock, foregroundClock);
  const cleanups: (() => void)[] = [];

  return {
    dependencies,
    events,
    foregroundClock,
    i18n,
    records: createRecordStore(keyValueStore),
    relay,
    addCleanup(cleanup) {
      cleanups.push(cleanup);
    },
    dispose() {
      events.all.clear();
      cleanups.splice(0).forEach(cleanup => cleanup());
      relay.dispose();
      foregroundClock.dispose();
    },
  };
}
