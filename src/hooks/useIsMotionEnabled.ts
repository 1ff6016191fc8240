import { useIsReduceMotionOn } from './useIsReduceMotionOn';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Whether a looping animation should run: its screen is in front and Reduce Motion is off. */
export function useIsMotionEnabled(): boolean {
  const isScreenFocused = useIsScreenFocused();
  const isReduceMotionOn = useIsReduceMotionOn();
  return isScreenFocused && !isReduceMotionOn;
}
