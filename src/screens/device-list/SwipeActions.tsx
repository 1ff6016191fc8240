import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface SwipeActionsProps {
  /** 0 when the row is closed and 1 when it is open. */
  progress: SharedValue<number>;
  isOpen: boolean;
  children: ReactNode;
}

/** Fades the actions in with the swipe, because they would show through the translucent card. */
export function SwipeActions({ progress, isOpen, children }: SwipeActionsProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get()) ** 2 }));
  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.actions, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
