import type { StateReport } from '../../contracts/deviceState';
import type { EventFrame } from '../../contracts/frames';
import type { Presence } from '../../domain/availability';
import { getErrorCode, type CommandResult } from '../../domain/commandResult';
import type { ForegroundClock } from '../foregroundClock';
import { createRestartableTimer } from '../restartableTimer';
import type { RelayClient } from './relayClient';

const STATE_TIMEOUT_MS = 60_000;
const HELLO_RETRY_MS = 30_000;

export interface DeviceSessionHandlers {
  onPresenceChange(presence: Presence): void;
  /** `isResync` marks the first online state after a gap in which states may have been missed. */
  onState(report: StateReport, isResync: boolean): void;
}

export interface DeviceSession {
  handleEvent(frame: EventFrame): void;
  handleSocketClose(): void;
  sendHello(): void;
  /** Sends `hello` and marks the next online state as a resync. */
  resynchronize(): void;
  dispose(): void;
}

/** Keeps one device subscribed and tracks its presence. */
export function createDeviceSession(
  deviceId: string,
  relay: RelayClient,
  clock: ForegroundClock,
  handlers: DeviceSessionHandlers,
): DeviceSession {
  let presence: Presence = 'unconfirmed';
  let needsResync = true;
  let isDisposed = false;

  const helloTimer = createRestartableTimer(clock, sendHello);
  const stateTimer = createRestartableTimer(clock, () => {
    if (presence === 'online' || presence === 'unconfirmed') {
      setPresence('noResponse');
      sendHello();
    }
  });
  stateTimer.restart(STATE_TIMEOUT_MS);

  function setPresence(nextPresence: Presence): void {
    needsResync ||= nextPresence !== 'online';
    if (nextPresence !== presence) {
      presence = nextPresence;
      handlers.onPresenceChange(presence);
    }
  }

  function handleHelloResult(result: CommandResult): void {
    const isSocketFailure = result.status === 'failed' && result.reason !== 'refused';
    if (isDisposed || result.status === 'acked' || isSocketFailure) {
      return;
    }
    helloTimer.restart(HELLO_RETRY_MS);
    // A dead socket says nothing about the device: it is replaced, and `stateTimer` still runs.
    if (result.status === 'timedOut' && presence === 'online') {
      return;
    }
    const code = getErrorCode(result);
    setPresence(code === 'unknownDevice' || code === 'deviceOffline' ? code : 'noResponse');
  }

  function sendHello(): void {
    helloTimer.cancel();
    void relay.sendCommand(deviceId, 'hello', {}, handleHelloResult);
  }

  function handleState(report: StateReport): void {
    const isResync = report.online && needsResync;
    needsResync = false;
    helloTimer.cancel();
    stateTimer.restart(STATE_TIMEOUT_MS);
    setPresence(report.online ? 'online' : 'deviceOffline');
    handlers.onState(report, isResync);
  }

  return {
    handleEvent(frame) {
      if (frame.event === 'state') {
        handleState(frame.data);
      } else if (frame.event === 'offline') {
        setPresence('deviceOffline');
      }
    },
    handleSocketClose() {
      if (presence === 'online') {
        setPresence('unconfirmed');
      }
    },
    sendHello,
    resynchronize() {
      needsResync = true;
      sendHello();
    },
    dispose() {
      isDisposed = true;
      helloTimer.cancel();
      stateTimer.cancel();
    },
  };
}
