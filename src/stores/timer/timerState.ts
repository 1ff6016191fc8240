import { createSyncState, type SyncState } from '../../domain/timer/syncState';
import { DEFAULT_TIMER_CONFIG, type TimerConfig } from '../../domain/timer/timerConfig';

export interface DeviceTimer extends SyncState {
  config: TimerConfig;
  /** Muting applies to one run, so the next run alerts again. */
  mutedRunId: string | null;
}

export interface TimerStoreState {
  timers: Record<string, DeviceTimer>;
}

const DEFAULT_TIMER: DeviceTimer = {
  ...createSyncState(),
  config: DEFAULT_TIMER_CONFIG,
  mutedRunId: null,
};

export function selectTimer(state: TimerStoreState, deviceId: string): DeviceTimer {
  return state.timers[deviceId] ?? DEFAULT_TIMER;
}

/** An automatic renewal is not shown as pending. */
export function selectIsSending({ pendingRequest }: DeviceTimer): boolean {
  return pendingRequest !== null && pendingRequest.action !== 'renew';
}
