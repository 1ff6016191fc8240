import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../theme/metrics';

interface AnimatedHeightProps {
  children: ReactNode;
  /** Space below the content, present only while there is content. */
  bottomGap?: number;
}

/** Follows the height of its children, so content that appears or disappears causes no jump. */
export function AnimatedHeight({ children, bottomGap = 0 }: AnimatedHeightProps): ReactElement {
  const height = useSharedValue(0);
  const hasMeasured = useRef(false);
  const animatedStyle = useAnimatedStyle(() => ({ height: height.get() }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const target = layout.height > 0 ? layout.height + bottomGap : 0;
    height.set(hasMeasured.current ? withTiming(target, { duration: durationsMs.normal }) : target);
    hasMeasured.current = true;
  }

  return (
    <Animated.View style={[styles.clip, animatedStyle]}>
      <View style={styles.content} onLayout={handleLayout}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
