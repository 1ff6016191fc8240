import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} size={18} tone="secondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('field.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
});
