import { type RefObject, useEffect } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** Leaves room for the error message under the input. */
const CLEARANCE = 56;

function revealFocusedInput(scrollView: ScrollView | null): void {
  const viewport = scrollView?.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!viewport || !input || !viewport.contains(input)) {
    return;
  }
  const overflow =
    input.getBoundingClientRect().bottom + CLEARANCE - viewport.getBoundingClientRect().bottom;
  if (overflow > 0) {
    scrollView?.scrollTo({ y: viewport.scrollTop + overflow });
  }
}

/** Scrolls the focused input into view once the keyboard has shrunk the scroll view; iOS does not. */
export function useRevealFocusedInput(scrollRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollRef.current),
    );
    return () => subscription.remove();
  }, [scrollRef]);
}
