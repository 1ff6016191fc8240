import { useEffect, useState } from 'react';

import { createRestartableTimer } from '../services/restartableTimer';
import { useDependencies } from './useDependencies';
import { useIsForeground } from './useIsForeground';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * The current time, updated at each multiple of `intervalMs` while the screen is visible. Call it in
 * the smallest component that shows the time. A null interval stops the updates.
 */
export function useCurrentTime(intervalMs: number | null): number {
  const { clock } = useDependencies();
  const isForeground = useIsForeground();
  const isScreenFocused = useIsScreenFocused();
  const [, setTickTime] = useState(clock.getTime);

  useEffect(() => {
    if (intervalMs === null || !isForeground || !isScreenFocused) {
      return;
    }
    const timer = createRestartableTimer(clock, handleTick);
    const scheduleTick = (): void => timer.restart(intervalMs - (clock.getTime() % intervalMs));
    function handleTick(): void {
      setTickTime(clock.getTime());
      scheduleTick();
    }
    scheduleTick();
    return timer.cancel;
  }, [clock, intervalMs, isForeground, isScreenFocused]);

  return clock.getTime();
}
