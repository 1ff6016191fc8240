import { range } from 'es-toolkit/math';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { LED_COUNT, type PatternStep } from '../../contracts/deviceState';
import { LED_OFF_COLOR } from '../../domain/patterns/ledSteps';
import { hardwareColors } from '../../theme/colors';
import { durationsMs } from '../../theme/metrics';
import { useLedColors } from './useLedColors';
import { getLedOpacity } from './getLedOpacity';

interface LedRowProps {
  steps: readonly PatternStep[];
  brightness: number;
  /** The distance between the centres of two LEDs, and the height of the row. */
  pitch: number;
}

interface LedProps {
  colors: DerivedValue<string[]>;
  index: number;
  pitch: number;
  isSolid: boolean;
}

const LED_INDEXES = range(LED_COUNT);
/** As a fraction of the pitch. It covers the edge of a disc that pixel rounding has shifted. */
const MASK_BLEED = 0.08;

/**
 * Seven LEDs for a bezel-coloured background. Each is one animated disc under a static mask that
 * shapes its core and halo, which costs far less than animating seven shadows.
 */
export function LedRow({ steps, brightness, pitch }: LedRowProps): ReactElement {
  const colors = useLedColors(steps);
  return (
    <View aria-hidden style={{ width: pitch * LED_COUNT, height: pitch }}>
      <View style={[styles.discs, { opacity: getLedOpacity(brightness) }]}>
        {LED_INDEXES.map(index => (
          <Led
            key={index}
            colors={colors}
            index={index}
            pitch={pitch}
            isSolid={steps.length === 1}
          />
        ))}
      </View>
      <LedMask pitch={pitch} />
    </View>
  );
}

function Led({ colors, index, pitch, isSolid }: LedProps): ReactElement {
  const colorStyle = useAnimatedStyle(() => {
    const color = colors.get()[index] ?? LED_OFF_COLOR;
    return {
      backgroundColor: isSolid ? withTiming(color, { duration: durationsMs.normal }) : color,
    };
  });
  const size = pitch * 0.94;
  return (
    <Animated.View
      testID="led"
      style={[{ width: size, height: size, borderRadius: size / 2 }, colorStyle]}
    />
  );
}

const LedMask = memo(function LedMaskView({ pitch }: { pitch: number }): ReactElement {
  const gradientId = useId();
  const { bezel, onScreen } = hardwareColors;
  const maskWidth = LED_COUNT + 2 * MASK_BLEED;
  const maskHeight = 1 + 2 * MASK_BLEED;
  return (
    <Svg
      width={pitch * maskWidth}
      height={pitch * maskHeight}
      viewBox={`${-MASK_BLEED} ${-MASK_BLEED} ${maskWidth} ${maskHeight}`}
      style={[styles.mask, { margin: -pitch * MASK_BLEED }]}
    >
      <Defs>
        <RadialGradient id={gradientId} r={`${50 / maskHeight}%`}>
          <Stop offset={0} stopColor={onScreen} stopOpacity={0.2} />
          <Stop offset={0.46} stopColor={onScreen} stopOpacity={0.14} />
          <Stop offset={0.5} stopColor={onScreen} stopOpacity={0} />
          <Stop offset={0.51} stopColor={bezel} stopOpacity={0.35} />
          <Stop offset={0.6} stopColor={bezel} stopOpacity={0.64} />
          <Stop offset={0.76} stopColor={bezel} stopOpacity={0.86} />
          <Stop offset={0.94} stopColor={bezel} />
        </RadialGradient>
      </Defs>
      {LED_INDEXES.map(index => (
        <Circle
          key={index}
          cx={index + 0.5}
          cy={0.5}
          r={0.5 + MASK_BLEED}
          fill={`url(#${gradientId})`}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  mask: { position: 'absolute', top: 0, left: 0 },
  discs: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
