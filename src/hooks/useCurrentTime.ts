import { useEffect, useState } from 'react';

import { createRestartableTimer } from '../services/restartableTimer';
import { useDependencies } from './useDependencies';

/**
 * The current time, updated at each multiple of `intervalMs` and on return to the foreground. Call
 * it in the smallest component that shows the time. A null interval stops the updates.
 */
export function useCurrentTime(intervalMs: number | null): number {
  const { appStateMonitor, clock } = useDependencies();
  const [, setTickTime] = useState(clock.getTime);

  useEffect(() => {
    if (intervalMs === null) {
      return;
    }
    const timer = createRestartableTimer(clock, handleTick);
    const scheduleTick = (): void => timer.restart(intervalMs - (clock.getTime() % intervalMs));
    function handleTick(): void {
      setTickTime(clock.getTime());
      scheduleTick();
    }
    scheduleTick();
    const unsubscribe = appStateMonitor.subscribe(isForeground =>
      isForeground ? handleTick() : timer.cancel(),
    );
    return () => {
      unsubscribe();
      timer.cancel();
    };
  }, [appStateMonitor, clock, intervalMs]);

  return clock.getTime();
}
