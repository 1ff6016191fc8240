import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    // Android sends no "will" events. On iOS they let the layout change along with the keyboard.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}
