import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SCREEN_WIDTH } from '../../../contracts/deviceState';
import { isRightToLeft, splitIntoSegments } from '../../../domain/plugins/marqueeText';
import { useIsMotionEnabled } from '../../../hooks/useIsMotionEnabled';
import { pluginColors } from '../../../theme/pluginColors';
import { ContentText } from './ContentText';

interface ScrollingTextProps {
  text: string;
  pixelsPerSecond: number;
}

const FONT_SIZE = 68;
const START_INSET = 16;
const NO_BREAK_SPACE = '\u00A0';

/** Wider than the longest message, so that the row takes its natural width. */
const TRACK_WIDTH = 40_000;

/** Loops on the UI thread. Each change restarts it with the start of the text in view. */
export function ScrollingText({ text, pixelsPerSecond }: ScrollingTextProps): ReactElement {
  const [textWidth, setTextWidth] = useState(0);
  const isMotionEnabled = useIsMotionEnabled();
  const progress = useSharedValue(0);
  const loopWidth = textWidth + SCREEN_WIDTH;
  const isReversed = isRightToLeft(text);

  useEffect(() => {
    if (isMotionEnabled && textWidth > 0) {
      const duration = (loopWidth / pixelsPerSecond) * 1000;
      progress.set(0);
      progress.set(withRepeat(withTiming(1, { duration, easing: Easing.linear }), -1));
      return () => cancelAnimation(progress);
    }
  }, [isMotionEnabled, loopWidth, pixelsPerSecond, progress, textWidth]);

  const scrollStyle = useAnimatedStyle(() => {
    const distance = (progress.get() * loopWidth + SCREEN_WIDTH - START_INSET) % loopWidth;
    const translateX = isReversed ? distance - textWidth : SCREEN_WIDTH - distance;
    return { transform: [{ translateX }] };
  });

  return (
    <View style={styles.track}>
      <Animated.View
        testID="scrolling-text"
        onLayout={event => setTextWidth(event.nativeEvent.layout.width)}
        style={[isReversed ? styles.reversedRow : styles.row, scrollStyle]}
      >
        {splitIntoSegments(text).map((segment, index) => (
          <ContentText key={index} size={FONT_SIZE} weight="extraBold" color={pluginColors.text}>
            {/* Text layout drops an ordinary space at the end of a segment. */}
            {segment.replace(/ /g, NO_BREAK_SPACE)}
          </ContentText>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: TRACK_WIDTH,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
});
