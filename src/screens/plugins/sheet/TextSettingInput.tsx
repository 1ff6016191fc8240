import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import type { TextControl } from '../../../components/plugins/plugin';
import { spacing } from '../../../theme/metrics';

interface TextSettingInputProps {
  label: string;
  hint?: string;
  error: string | null;
  isErrorUrgent: boolean;
  control: TextControl;
  maxLength?: number;
  value: string;
  onChange: (value: string) => void;
}

export function TextSettingInput({
  control,
  error,
  isErrorUrgent,
  onChange,
  ...fieldProps
}: TextSettingInputProps): ReactElement {
  const { t } = useTranslation('plugins');
  const [isTyping, setIsTyping] = useState(false);
  const { capitalization = 'sentences', placeholderKey, suggestions } = control;
  const { label, value } = fieldProps;
  // An empty or half-typed value is not a mistake yet.
  const isErrorVisible = isErrorUrgent || (!isTyping && value !== '');

  function handleChangeText(text: string): void {
    setIsTyping(true);
    onChange(text);
  }

  return (
    <View style={styles.input}>
      <Field
        {...fieldProps}
        error={isErrorVisible ? error : null}
        placeholder={placeholderKey && t(placeholderKey)}
        isOptional={control.isOptional}
        isMono={capitalization === 'characters' && value !== ''}
        isCounterHidden={capitalization !== 'sentences'}
        multiline={control.isMultiline}
        autoCapitalize={capitalization}
        autoCorrect={capitalization === 'sentences'}
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={handleChangeText}
        onBlur={() => setIsTyping(false)}
      />
      {suggestions && (
        <View role="radiogroup" aria-label={t('suggestions', { label })} style={styles.suggestions}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === value.trim().toUpperCase()}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: spacing.xs },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
