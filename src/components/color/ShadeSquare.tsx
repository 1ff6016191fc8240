import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Hsv } from '../../contracts/deviceState';
import { radius } from '../../theme/metrics';
import { pickerColors } from '../../theme/pickerColors';
import { formatHsv } from './formatHsv';

interface ShadeSquareProps {
  color: SharedValue<Hsv>;
  size: number;
}

/** Static saturation and value gradients over a background that follows the hue. */
export const ShadeSquare = memo(function ShadeSquareView({
  color,
  size,
}: ShadeSquareProps): ReactElement {
  const saturationId = useId();
  const valueId = useId();
  const hueStyle = useAnimatedStyle(() => ({
    backgroundColor: formatHsv({ h: color.get().h, s: 100, v: 100 }),
  }));

  return (
    <>
      <Animated.View style={[styles.hue, hueStyle]} />
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={saturationId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset={0} stopColor={pickerColors.white} />
            <Stop offset={1} stopColor={pickerColors.white} stopOpacity={0} />
          </LinearGradient>
          <LinearGradient id={valueId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={pickerColors.black} stopOpacity={0} />
            <Stop offset={1} stopColor={pickerColors.black} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} rx={radius.iconBox} fill={`url(#${saturationId})`} />
        <Rect width={size} height={size} rx={radius.iconBox} fill={`url(#${valueId})`} />
      </Svg>
    </>
  );
});

const styles = StyleSheet.create({
  // Rounder than the gradients, so that no pure hue shows at their anti-aliased corners.
  hue: { ...StyleSheet.absoluteFill, borderRadius: radius.iconBox + 1 },
});
