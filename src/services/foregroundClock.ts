import type { AppStateMonitor } from '../platform/appStateMonitor';
import type { CancelTimer, Clock } from '../platform/clock';

export interface ForegroundClock extends Pick<Clock, 'startTimer'> {
  dispose(): void;
}

interface ForegroundTimer {
  callback(): void;
  remainingMs: number;
  /** Set while the timer is counting down. */
  run: { startTime: number; cancel: CancelTimer } | null;
}

/**
 * Timers that count foreground time only. A suspended app receives no frames, so a deadline that
 * kept running would expire on resume without the relay having had a chance to reply.
 */
export function createForegroundClock(
  clock: Clock,
  appStateMonitor: AppStateMonitor,
): ForegroundClock {
  const timers = new Set<ForegroundTimer>();

  function resumeTimer(timer: ForegroundTimer): void {
    timer.run ??= {
      startTime: clock.getTime(),
      cancel: clock.startTimer(() => {
        timers.delete(timer);
        timer.callback();
      }, timer.remainingMs),
    };
  }

  function pauseTimer(timer: ForegroundTimer): void {
    if (timer.run !== null) {
      timer.run.cancel();
      timer.remainingMs -= Math.max(0, clock.getTime() - timer.run.startTime);
      timer.run = null;
    }
  }

  const unsubscribe = appStateMonitor.subscribe(isForeground => {
    timers.forEach(isForeground ? resumeTimer : pauseTimer);
  });

  return {
    startTimer(callback, delayMs) {
      const timer: ForegroundTimer = { callback, remainingMs: delayMs, run: null };
      timers.add(timer);
      if (appStateMonitor.isForeground()) {
        resumeTimer(timer);
      }
      return () => {
        pauseTimer(timer);
        timers.delete(timer);
      };
    },
    dispose() {
      unsubscribe();
      timers.forEach(pauseTimer);
      timers.clear();
    },
  };
}
