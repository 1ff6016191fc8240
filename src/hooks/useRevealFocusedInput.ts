import { type RefObject, useEffect, useEffectEvent } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** Leaves room for the error message under the input. */
const CLEARANCE = 56;

/** Scrolls the focused input into view once the keyboard has shrunk the scroll view; iOS does not. */
export function useRevealFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
  getOffset: () => number,
): void {
  const revealInput = useEffectEvent(() => {
    const viewport = scrollRef.current?.getNativeScrollRef();
    const input = TextInput.State.currentlyFocusedInput();
    if (!viewport || !input || !viewport.contains(input)) {
      return;
    }
    const overflow =
      input.getBoundingClientRect().bottom + CLEARANCE - viewport.getBoundingClientRect().bottom;
    if (overflow > 0) {
      scrollRef.current?.scrollTo({ y: getOffset() + overflow });
    }
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealInput());
    return () => subscription.remove();
  }, []);
}
