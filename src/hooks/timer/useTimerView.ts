import { pick } from 'es-toolkit/object';
import { useEffect, useReducer } from 'react';

import { getTimerView, type TimerView } from '../../domain/timer/timerView';
import { useAppRuntime } from '../useAppRuntime';
import { useForegroundEffect } from '../useForegroundEffect';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useTimer } from './useTimer';

/**
 * The device's timer, or null when none runs. While it counts down, the component renders again
 * each second, or only at each phase end with `resolution` set to `phase` or on a covered screen.
 */
export function useTimerView(
  deviceId: string,
  resolution: 'second' | 'phase' = 'second',
): TimerView | null {
  const { dependencies, foregroundClock } = useAppRuntime();
  const { clock } = dependencies;
  const runs = useTimer(deviceId, timer => pick(timer, ['candidates', 'foreignRun']));
  const [tickCount, handleTick] = useReducer((count: number) => count + 1, 0);
  const view = getTimerView(runs, clock.getTime());
  const isTickingEachSecond = useIsScreenFocused() && resolution === 'second';

  // Ticks are counted back from the phase end, so the digits change exactly when the phase does.
  const secondsAfterTick = view !== null && isTickingEachSecond ? view.remainingSec - 1 : 0;
  const isCounting = view !== null && view.remainingSec > 0;
  const tickTime =
    isCounting && view.phaseEndsAt !== null ? view.phaseEndsAt - secondsAfterTick * 1000 : null;

  // `tickCount` restarts a timer that fired early and left `tickTime` unchanged.
  useEffect(() => {
    if (tickTime !== null) {
      return foregroundClock.startTimer(handleTick, tickTime - clock.getTime());
    }
  }, [clock, foregroundClock, tickCount, tickTime]);
  useForegroundEffect(handleTick);

  return view;
}
