import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

/** Fills its parent with the 135° page gradient. */
export const PageBackground = memo(function PageBackgroundView(): ReactElement {
  const { pageGradient } = useTheme();
  const { width, height } = useWindowDimensions();
  const gradientId = useId();
  // A 135° gradient from the origin reaches the opposite corner at this offset on both axes.
  const endOffset = (width + height) / 2;

  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={endOffset}
            y2={endOffset}
          >
            {pageGradient.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
