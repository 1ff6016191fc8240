import NativeSlider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../hooks/useDependencies';
import { DISABLED_OPACITY, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { getAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SLIDER_THUMB_SIZE, SliderTrack } from './SliderTrack';

interface SliderProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  onDragStart?: () => void;
  onDragEnd?: (value: number) => void;
  icon?: LucideIcon;
  min?: number;
  max?: number;
  /** Formats a percentage by default. */
  formatValue?: (value: number) => string;
  isDisabled?: boolean;
}

/** The range has this many haptic ticks and screen reader steps. */
const TICK_COUNT = 20;

/** An integer slider. While it is dragged, it ignores `value` and re-renders only itself. */
export function Slider({
  label,
  value,
  onChange,
  onDragStart,
  onDragEnd,
  icon,
  min = 0,
  max = 100,
  formatValue,
  isDisabled = false,
}: SliderProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { transparent } = useTheme().colors;
  const [dragValue, setDragValue] = useState<number | null>(null);
  const shownValue = dragValue ?? Math.round(value);
  const valueText = formatValue?.(shownValue) ?? t('percent', { value: shownValue });
  const tickSize = Math.ceil((max - min) / TICK_COUNT);

  function changeValue(requestedValue: number): void {
    const nextValue = clamp(Math.round(requestedValue), min, max);
    if (Math.floor(nextValue / tickSize) !== Math.floor(shownValue / tickSize)) {
      haptics.triggerSelection();
    }
    setDragValue(current => (current === null ? null : nextValue));
    onChange(nextValue);
  }

  function startDrag(): void {
    setDragValue(shownValue);
    onDragStart?.();
  }

  function endDrag(finalValue: number): void {
    setDragValue(null);
    onDragEnd?.(Math.round(finalValue));
  }

  // A native slider that is disabled or unmounted during a drag reports no end of that drag.
  const cancelDrag = useEffectEvent(() => {
    if (dragValue !== null) {
      endDrag(dragValue);
    }
  });
  useEffect(() => () => cancelDrag(), [isDisabled]);

  const adjustableProps = getAdjustableProps({
    label,
    value: shownValue,
    valueText,
    min,
    max,
    isDisabled,
    onAdjust: direction => changeValue(shownValue + direction * tickSize),
  });

  return (
    // Android otherwise fades each child separately, and the track shows through the thumb.
    <View needsOffscreenAlphaCompositing style={isDisabled && styles.disabled}>
      <View style={styles.labels}>
        {icon && <Icon icon={icon} size={18} />}
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" tone="secondary" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <View {...adjustableProps} style={styles.control}>
        {/* The platforms draw different tracks and thumbs, so the native slider only takes input. */}
        <SliderTrack fraction={(shownValue - min) / (max - min)} />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <NativeSlider
            value={shownValue}
            minimumValue={min}
            maximumValue={max}
            step={1}
            tapToSeek
            disabled={isDisabled}
            thumbSize={SLIDER_THUMB_SIZE}
            thumbTintColor={transparent}
            minimumTrackTintColor={transparent}
            maximumTrackTintColor={transparent}
            onSlidingStart={startDrag}
            onValueChange={changeValue}
            onSlidingComplete={endDrag}
            style={styles.input}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
  control: { height: sizes.touchTarget, justifyContent: 'center', marginBottom: -spacing.sm },
  input: { height: sizes.touchTarget },
});
