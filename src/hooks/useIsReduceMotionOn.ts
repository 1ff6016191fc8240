import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated reads the setting once, at launch, so later changes come from AccessibilityInfo. */
export function useIsReduceMotionOn(): boolean {
  const [isOn, setIsOn] = useState(useReducedMotion());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsOn, noop);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsOn);
    return () => subscription.remove();
  }, []);
  return isOn;
}
