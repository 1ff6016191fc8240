import { clamp } from 'es-toolkit/math';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../hooks/useDependencies';
import { getAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;

  onChange: (value: number) => void;
}

type Direction = 1 | -1;

const REPEAT_INTERVAL_MS = 70;

/** Holding a button repeats its step. */
export function Stepper({
  label,
  value,
  min,
  max,

  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { clock, haptics } = useDependencies();
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);
  const valueText = String(value);

  function adjustValue(direction: Direction): void {
    const nextValue = clamp(value + direction, min, max);
    if (nextValue === value) {
      setHeldDirection(null);
      return;
    }
    haptics.triggerSelection();
    onChange(nextValue);
  }

  const repeatStep = useEffectEvent(adjustValue);
  // Each new `value` schedules the next repetition.
  useEffect(() => {
    if (heldDirection !== null) {
      return clock.startTimer(() => repeatStep(heldDirection), REPEAT_INTERVAL_MS);
    }
  }, [clock, heldDirection, value]);

  function renderButton(direction: Direction): ReactElement {
    const isIncrease = direction === 1;
    return (
      <IconButton
        variant="plain"
        icon={isIncrease ? Plus : Minus}
        label={t(isIncrease ? 'stepper.increase' : 'stepper.decrease', { label })}
        isDisabled={isIncrease ? value >= max : value <= min}
        onPress={() => adjustValue(direction)}
        onLongPress={() => setHeldDirection(direction)}
        onPressOut={() => setHeldDirection(null)}
      />
    );
  }

  return (
    <InputFrame style={styles.frame}>
      {renderButton(-1)}
      <View
        {...getAdjustableProps({
          label,
          value,
          valueText,
          min,
          max,
          onAdjust: adjustValue,
        })}
        style={styles.value}
      >
        <AppText variant="bodyStrong" align="center" style={styles.digits}>
          {valueText}
        </AppText>
      </View>
      {renderButton(1)}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingHorizontal: 0 },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 24 },
  digits: { fontVariant: ['tabular-nums'] },
});
