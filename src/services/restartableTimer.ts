import type { CancelTimer, Clock } from '../platform/clock';

export interface RestartableTimer {
  /** Cancels the previous countdown, if any, and starts a new one. */
  restart(delayMs: number): void;
  cancel(): void;
}

export function createRestartableTimer(
  clock: Pick<Clock, 'startTimer'>,
  callback: () => void,
): RestartableTimer {
  let cancelTimer: CancelTimer | undefined;
  return {
    restart(delayMs) {
      cancelTimer?.();
      cancelTimer = clock.startTimer(callback, delayMs);
    },
    cancel: () => cancelTimer?.(),
  };
}
