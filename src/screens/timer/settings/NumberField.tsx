import { clamp } from 'es-toolkit/math';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { parseSetting } from '../../../domain/timer/parseSetting';
import { SETTING_RANGES, type NumericSetting } from '../../../domain/timer/timerConfig';
import { useDependencies } from '../../../hooks/useDependencies';
import { fonts } from '../../../theme/typography';

interface NumberFieldProps {
  setting: NumericSetting;
  label: string;
  hint: string;
  error: string | null;
  text: string;
  /** The buttons step from this value while `text` is invalid. */
  savedValue: number;
  onChangeText(text: string): void;
}

/** A number that can be typed or stepped. */
export function NumberField({
  setting,
  text,
  savedValue,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { min, max } = SETTING_RANGES[setting];
  const value = parseSetting(setting, text);

  function renderButton(step: 1 | -1): ReactElement {
    const nextValue = clamp((value ?? savedValue) + step, min, max);
    return (
      <IconButton
        variant="tinted"
        icon={step === 1 ? Plus : Minus}
        label={t(step === 1 ? 'stepper.increase' : 'stepper.decrease', { label: fieldProps.label })}
        isDisabled={nextValue === value}
        style={styles.button}
        onPress={() => {
          haptics.triggerSelection();
          fieldProps.onChangeText(String(nextValue));
        }}
      />
    );
  }

  return (
    <Field
      {...fieldProps}
      value={text}
      isLarge
      inputMode="numeric"
      selectTextOnFocus
      leading={renderButton(-1)}
      trailing={renderButton(1)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // The margin leaves the same gap to the frame on every side.
  button: { marginHorizontal: -8 },
  input: { textAlign: 'center', fontFamily: fonts.semiBold, letterSpacing: 0 },
});
