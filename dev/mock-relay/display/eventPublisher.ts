import type { DeviceState } from '../../../src/contracts/deviceState';
import type { EventFrame, FirmwareProgress } from '../../../src/contracts/frames';
import type { CancelTimer, Clock } from '../../../src/platform/clock';

/** The longest interval between states that the protocol allows. */
export const HEARTBEAT_INTERVAL_MS = 20_000;

export interface EventPublisher {
  /** Publishes `online` or `offline` if that changed, then the state if the device is online. */
  publishState(): void;
  publishProgress(progress: FirmwareProgress): void;
  dispose(): void;
}

interface EventPublisherOptions {
  deviceId: string;
  clock: Clock;
  getState(): DeviceState;
  onEvent(event: EventFrame): void;
}

export function createEventPublisher(options: EventPublisherOptions): EventPublisher {
  const { deviceId, clock, getState, onEvent } = options;
  let isOnline = true;
  let cancelHeartbeat: CancelTimer = clock.startTimer(publishState, HEARTBEAT_INTERVAL_MS);

  function publishState(): void {
    cancelHeartbeat();
    cancelHeartbeat = clock.startTimer(publishState, HEARTBEAT_INTERVAL_MS);
    if (getState().online !== isOnline) {
      isOnline = !isOnline;
      onEvent({ deviceId, event: isOnline ? 'online' : 'offline', data: {} });
    }
    if (isOnline) {
      onEvent({ deviceId, event: 'state', data: { ...getState(), online: true } });
    }
  }

  return {
    publishState,
    publishProgress(progress) {
      if (isOnline) {
        onEvent({ deviceId, event: 'progress', data: progress });
      }
    },
    dispose: () => cancelHeartbeat(),
  };
}
