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
import { getLedOpacity } from './useLedSteps';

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
  return (
    <Svg
      width={pitch * LED_COUNT}
      height={pitch}
      viewBox={`0 0 ${LED_COUNT} 1`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={onScreen} stopOpacity={0.2} />
          <Stop offset={0.48} stopColor={onScreen} stopOpacity={0.14} />
          <Stop offset={0.54} stopColor={bezel} stopOpacity={0.6} />
          <Stop offset={0.72} stopColor={bezel} stopOpacity={0.86} />
          <Stop offset={0.94} stopColor={bezel} />
        </RadialGradient>
      </Defs>
      {LED_INDEXES.map(index => (
        <Circle key={index} cx={index + 0.5} cy={0.5} r={0.5} fill={`url(#${gradientId})`} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  discs: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
