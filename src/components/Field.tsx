import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { countCharacters, truncateText } from '../domain/text';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/metrics';
import { fonts } from '../theme/typography';
import { AppText } from './AppText';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldLayout } from './FieldLayout';
import { InputFrame } from './InputFrame';

interface FieldProps extends BaseInputProps {
  /** The accessible name, also shown above the input unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string | null;
  /** In user-perceived characters; the native limit counts UTF-16 units and would split an emoji. */
  maxLength?: number;
  isCounterHidden?: boolean;
  isMono?: boolean;
  isLarge?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function Field({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  maxLength,
  isCounterHidden = false,
  isMono = false,
  isLarge = false,
  isDisabled = false,
  leading,
  trailing,
  containerStyle,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const { value, multiline } = inputProps;
  const visibleLabel = isOptional ? t('field.optional', { label }) : label;
  const counterValues = { length: countCharacters(value), maxLength };
  // With large text it goes under the frame, because it would take a third of the input's width.
  const counter = maxLength !== undefined && !isCounterHidden && (
    <AppText
      variant="caption"
      tone="secondary"
      align="right"
      aria-label={t('field.counterLabel', counterValues)}
      style={multiline && !isLargeText && styles.multilineCounter}
    >
      {t('field.counter', counterValues)}
    </AppText>
  );

  return (
    <FieldLayout
      label={isLabelHidden ? undefined : visibleLabel}
      hint={hint}
      error={error}
      style={containerStyle}
    >
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)} isDisabled={isDisabled}>
        {leading}
        <BaseInput
          aria-label={label}
          aria-disabled={isDisabled}
          accessibilityHint={error ?? hint}
          editable={!isDisabled}
          {...inputProps}
          onChangeText={text =>
            onChangeText(maxLength === undefined ? text : truncateText(text, maxLength))
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            isMono && styles.mono,
            isLarge && styles.large,
            multiline && styles.multiline,
            style,
          ]}
        />
        {!isLargeText && counter}
        {trailing}
      </InputFrame>
      {isLargeText && counter}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  mono: { fontFamily: fonts.mono },
  large: { minHeight: 56, fontSize: 22, letterSpacing: 1 },
  multiline: {
    minHeight: 88,
    maxHeight: 160,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  multilineCounter: { alignSelf: 'flex-end', marginBottom: spacing.md },
});
