import { type RefObject, useEffect, useRef } from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  TextInput,
} from 'react-native';

/** Leaves room for the error message under the input. */
const CLEARANCE = 56;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/**
 * Scrolls the focused input into view once the keyboard has shrunk the scroll view, which iOS does
 * not do itself. Returns the scroll view's `onScroll` handler.
 */
export function useRevealFocusedInput(scrollRef: RefObject<ScrollView | null>): ScrollHandler {
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const viewport = scrollRef.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!viewport || !input || !viewport.contains(input)) {
        return;
      }
      const overflow =
        input.getBoundingClientRect().bottom + CLEARANCE - viewport.getBoundingClientRect().bottom;
      if (overflow > 0) {
        scrollRef.current?.scrollTo({ y: scrollOffset.current + overflow });
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return event => {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  };
}
