import { clamp } from 'es-toolkit/math';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DISABLED_OPACITY, sizes } from '../../theme/metrics';
import { getAdjustableProps } from '../adjustableProps';
import { HueRing } from './HueRing';
import { ShadeSquare } from './ShadeSquare';
import { useWheelGesture, type WheelProps } from './useWheelGesture';
import { createWheelGeometry } from './wheelGeometry';
import { WheelThumbs } from './WheelThumbs';

const MIN_SIZE = 200;
const MAX_SIZE = 276;
/** The height that the rest of a screen or sheet needs around the wheel. */
const RESERVED_HEIGHT = 360;
const HUE_STEP = 10;
const PERCENT_STEP = 10;

/** A hue ring around a saturation/value square. */
export function ColorWheel(props: WheelProps): ReactElement {
  const { value, onChange, isDisabled = false } = props;
  const { t } = useTranslation(['colorPicker', 'common']);
  const size = clamp(
    Math.round(useWindowDimensions().height) - RESERVED_HEIGHT,
    MIN_SIZE,
    MAX_SIZE,
  );
  const geometry = useMemo(() => createWheelGeometry(size), [size]);
  const { gesture, color } = useWheelGesture(geometry, props);
  const { ringThickness, squareSize, squareOffset } = geometry;

  const hueProps = getAdjustableProps({
    label: t('hue'),
    value: value.h,
    valueText: t('degrees', { value: Math.round(value.h) }),
    min: 0,
    max: 359,
    isDisabled,
    onAdjust: direction =>
      onChange({ ...value, h: (Math.round(value.h) + direction * HUE_STEP + 360) % 360 }),
  });

  function getPercentProps(component: 's' | 'v', label: string): ViewProps {
    const percent = Math.round(value[component]);
    return getAdjustableProps({
      label,
      value: percent,
      valueText: t('common:percent', { value: percent }),
      min: 0,
      max: 100,
      isDisabled,
      onAdjust: direction =>
        onChange({ ...value, [component]: clamp(percent + direction * PERCENT_STEP, 0, 100) }),
    });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.wheel, isDisabled && styles.disabled]}>
        <View {...hueProps}>
          <HueRing size={size} thickness={ringThickness} />
        </View>
        <View
          style={[
            styles.square,
            { left: squareOffset, top: squareOffset, width: squareSize, height: squareSize },
          ]}
        >
          <ShadeSquare color={color} size={squareSize} />
          <View {...getPercentProps('s', t('saturation'))} style={StyleSheet.absoluteFill} />
          <View {...getPercentProps('v', t('value'))} style={styles.valueTarget} />
        </View>
        <WheelThumbs color={color} geometry={geometry} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  square: { position: 'absolute' },
  valueTarget: { flex: 1, alignSelf: 'flex-end', width: sizes.touchTarget },
});
