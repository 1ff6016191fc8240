import type { Clock } from '../../src/platform/clock';

export interface FakeClock extends Clock {
  /** Fires the earliest timer that is due by `endTime`. Returns false when there is none. */
  fireNextTimer(endTime: number): boolean;
  /** Fires every timer that becomes due, in order and synchronously. */
  advance(durationMs: number): void;
  getTimerCount(): number;
}

interface Timer {
  dueTime: number;
  callback(): void;
}

export const DEFAULT_START_TIME = Date.UTC(2027, 0, 11, 9, 41);

/**
 * Time stands still until a test advances it. A timer with no delay only yields to the event loop,
 * so it fires by itself.
 */
export function createFakeClock(startTime: number = DEFAULT_START_TIME): FakeClock {
  const timers = new Set<Timer>();
  let currentTime = startTime;

  function fireTimer(timer: Timer): void {
    if (timers.delete(timer)) {
      currentTime = Math.max(currentTime, timer.dueTime);
      timer.callback();
    }
  }

  function fireNextTimer(endTime: number): boolean {
    const [nextTimer] = [...timers].sort((left, right) => left.dueTime - right.dueTime);
    if (nextTimer === undefined || nextTimer.dueTime > endTime) {
      return false;
    }
    fireTimer(nextTimer);
    return true;
  }

  return {
    getTime: () => currentTime,
    startTimer(callback, delayMs) {
      const timer = { dueTime: currentTime + delayMs, callback };
      timers.add(timer);
      if (delayMs <= 0) {
        setTimeout(() => fireTimer(timer), 0);
      }
      return () => {
        timers.delete(timer);
      };
    },
    fireNextTimer,
    advance(durationMs) {
      const endTime = currentTime + durationMs;
      while (fireNextTimer(endTime)) {
        // Each call fires one timer, which may start another.
      }
      currentTime = endTime;
    },
    getTimerCount: () => timers.size,
  };
}
