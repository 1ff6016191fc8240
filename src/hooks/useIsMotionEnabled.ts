import { NavigationContext } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Unlike `useIsFocused`, this also works outside the navigator, where sheets render. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Reanimated reads the setting once, at launch, so later changes come from AccessibilityInfo. */
function useIsReduceMotionOn(): boolean {
  const [isOn, setIsOn] = useState(useReducedMotion());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsOn, noop);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsOn);
    return () => subscription.remove();
  }, []);
  return isOn;
}

/** Whether a looping animation should run: its screen is in front and Reduce Motion is off. */
export function useIsMotionEnabled(): boolean {
  const isScreenFocused = useIsScreenFocused();
  const isReduceMotionOn = useIsReduceMotionOn();
  return isScreenFocused && !isReduceMotionOn;
}
