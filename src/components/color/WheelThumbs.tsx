import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Hsv } from '../../contracts/deviceState';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/metrics';
import { formatHsv } from './formatHsv';
import { getHuePoint, type WheelGeometry } from './wheelGeometry';

interface WheelThumbsProps {
  color: SharedValue<Hsv>;
  geometry: WheelGeometry;
}

const SHADE_THUMB_SIZE = 26;
const HUE_THUMB_OVERHANG = 7;

function centerOnOrigin(size: number): ViewStyle {
  return { width: size, height: size, left: -size / 2, top: -size / 2 };
}

export function WheelThumbs({ color, geometry }: WheelThumbsProps): ReactElement {
  const styles = useStyles();
  const { size, ringThickness, squareSize, squareOffset } = geometry;

  const hueStyle = useAnimatedStyle(() => {
    const { h } = color.get();
    const { x, y } = getHuePoint(size, ringThickness, h);
    return {
      backgroundColor: formatHsv({ h, s: 100, v: 100 }),
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  const shadeStyle = useAnimatedStyle(() => {
    const { s, v } = color.get();
    return {
      backgroundColor: formatHsv(color.get()),
      transform: [
        { translateX: squareOffset + (squareSize * s) / 100 },
        { translateY: squareOffset + squareSize * (1 - v / 100) },
      ],
    };
  });

  return (
    <>
      <Animated.View
        style={[styles.thumb, centerOnOrigin(ringThickness + HUE_THUMB_OVERHANG), hueStyle]}
      />
      <Animated.View style={[styles.thumb, centerOnOrigin(SHADE_THUMB_SIZE), shadeStyle]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  thumb: {
    position: 'absolute',
    borderWidth: 4,
    borderColor: colors.thumb,
    borderRadius: radius.pill,
    boxShadow: shadows.thumb,
    pointerEvents: 'none',
  },
}));
