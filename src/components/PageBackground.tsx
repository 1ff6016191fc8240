import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

/**
 * A phone draws each SVG into a bitmap on the CPU, which at full size takes over 10 MB per screen.
 * The gradient is drawn this many times smaller, and enlarged by the GPU.
 */
const ENLARGEMENT = 8;
/** Just over 100% after enlargement, so that pixel rounding leaves no gap at the edges. */
const DRAWN_SIZE = '13%';

/** Fills its parent with the 135° page gradient. */
export const PageBackground = memo(function PageBackgroundView(): ReactElement {
  const { pageGradient } = useTheme();
  const { width, height } = useWindowDimensions();
  const gradientId = useId();
  // A 135° gradient from the origin reaches the opposite corner at this offset on both axes.
  const endOffset = (width + height) / 2;

  return (
    <View aria-hidden style={styles.background}>
      <View style={styles.gradient}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="none"
        >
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
          <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  gradient: { width: DRAWN_SIZE, height: DRAWN_SIZE, transform: [{ scale: ENLARGEMENT }] },
});
