import { colord } from 'colord';
import { maxBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { PatternStep } from '../../contracts/deviceState';
import { LED_OFF_COLOR } from '../../domain/patterns/ledSteps';
import { durationsMs } from '../../theme/metrics';
import { getLedOpacity } from './getLedOpacity';

interface DeviceGlowProps {
  steps: readonly PatternStep[];
  brightness: number;
  deviceWidth: number;
  borderRadius: number;
}

const MAX_GLOW_ALPHA = 0.34;
const GLOW_TRANSITION = {
  transitionProperty: 'boxShadow',
  transitionDuration: durationsMs.normal,
} as const;

/** A darker LED casts less light, not a darker light, so its value becomes the alpha. */
function getGlowColor(ledColors: readonly string[], brightness: number): string {
  const brightestColor = maxBy(ledColors, color => colord(color).toHsv().v) ?? LED_OFF_COLOR;
  const { h, s, v } = colord(brightestColor).toHsv();
  return colord({
    h,
    s,
    v: 100,
    a: (v / 100) * getLedOpacity(brightness) * MAX_GLOW_ALPHA,
  }).toRgbString();
}

/** The light around the display. It follows a pattern's first step, as redrawing a blur is slow. */
export function DeviceGlow({
  steps,
  brightness,
  deviceWidth,
  borderRadius,
}: DeviceGlowProps): ReactElement {
  const ledColors = steps[0]?.colors ?? [];
  const offset = Math.round(deviceWidth * 0.04);
  const blurAndSpread = `${Math.round(deviceWidth * 0.4)}px ${Math.round(deviceWidth * 0.05)}px`;
  const leftShadow = `${-offset}px 0px ${blurAndSpread} ${getGlowColor(ledColors, brightness)}`;
  const rightShadow = `${offset}px 0px ${blurAndSpread} ${getGlowColor(
    [...ledColors].reverse(),
    brightness,
  )}`;

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { borderRadius, boxShadow: `${leftShadow}, ${rightShadow}` },
        GLOW_TRANSITION,
      ]}
    />
  );
}
