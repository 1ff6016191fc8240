import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    // A screen under the top one stays mounted and would repeat it. Overlays have no navigation.
    const isInFront = navigation?.isFocused() ?? true;
    if (message && isInFront) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
