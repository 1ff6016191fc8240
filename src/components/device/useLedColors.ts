import { useCallback, useEffect } from 'react';
import {
  type DerivedValue,
  type FrameInfo,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import type { PatternStep } from '../../contracts/deviceState';
import { sampleSteps } from '../../domain/patterns/sampleSteps';
import { useIsMotionEnabled } from '../../hooks/useIsMotionEnabled';

/** All previews advance on the same ticks, so a list of them causes 20 updates a second in all. */
const TICK_INTERVAL_MS = 50;

/** Plays `steps` on the UI thread. While motion is off, it holds the first step. */
export function useLedColors(steps: readonly PatternStep[]): DerivedValue<string[]> {
  const isPlaying = useIsMotionEnabled() && steps.length > 1;
  const timeMs = useSharedValue(0);

  const advanceTime = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      timeMs.set(timestamp - (timestamp % TICK_INTERVAL_MS));
    },
    [timeMs],
  );
  const frameCallback = useFrameCallback(advanceTime, false);
  useEffect(() => frameCallback.setActive(isPlaying), [frameCallback, isPlaying]);

  return useDerivedValue(() => sampleSteps(steps, isPlaying ? timeMs.get() : 0));
}
