import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useIsReduceMotionOn } from './useIsReduceMotionOn';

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

/** Whether a looping animation should run: its screen is in front and Reduce Motion is off. */
export function useIsMotionEnabled(): boolean {
  const isScreenFocused = useIsScreenFocused();
  const isReduceMotionOn = useIsReduceMotionOn();
  return isScreenFocused && !isReduceMotionOn;
}
