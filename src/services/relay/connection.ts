import type { ForegroundClock } from '../foregroundClock';
import { createRestartableTimer } from '../restartableTimer';
import { getBackoffDelayMs } from './backoff';
import { openSocket, type Socket } from './socketTransport';

/** React Native's WebSocket has no timeouts of its own. */
export const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 45_000;

export interface ConnectionHandlers {
  onOpen(): void;
  /** Called when the socket closes and when a connection attempt fails. */
  onClose(): void;
  onFrame(data: unknown): void;
  /** Called after `IDLE_TIMEOUT_MS` without a frame. */
  onIdle(): void;
}

export interface Connection {
  isOpen(): boolean;
  /** Requires an open connection. */
  send(text: string): void;
  /** Connects without waiting for the backoff delay. An open socket is replaced. */
  reconnect(): void;
  dispose(): void;
}

/** Keeps one socket open from the first `reconnect` until `dispose`. */
export function createConnection(
  url: string,
  clock: ForegroundClock,
  handlers: ConnectionHandlers,
): Connection {
  let socket: Socket | null = null;
  let isOpen = false;
  let failureCount = 0;

  const backoffTimer = createRestartableTimer(clock, reconnect);
  const connectTimer = createRestartableTimer(clock, handleClose);
  const idleTimer = createRestartableTimer(clock, handlers.onIdle);

  function closeSocket(): void {
    backoffTimer.cancel();
    connectTimer.cancel();
    idleTimer.cancel();
    socket?.close();
    socket = null;
    isOpen = false;
  }

  function handleOpen(): void {
    isOpen = true;
    connectTimer.cancel();
    idleTimer.restart(IDLE_TIMEOUT_MS);
    handlers.onOpen();
  }

  function handleFrame(data: unknown): void {
    // Reset here, not on open: a relay that accepts and then closes must still be backed off from.
    failureCount = 0;
    idleTimer.restart(IDLE_TIMEOUT_MS);
    handlers.onFrame(data);
  }

  function handleClose(): void {
    closeSocket();
    failureCount += 1;
    backoffTimer.restart(getBackoffDelayMs(failureCount, Math.random()));
    handlers.onClose();
  }

  function reconnect(): void {
    const wasOpen = isOpen;
    closeSocket();
    socket = openSocket(url, { onOpen: handleOpen, onFrame: handleFrame, onClose: handleClose });
    connectTimer.restart(CONNECT_TIMEOUT_MS);
    if (wasOpen) {
      handlers.onClose();
    }
  }

  return {
    isOpen: () => isOpen,
    send: text => socket?.send(text),
    reconnect,
    dispose: closeSocket,
  };
}
