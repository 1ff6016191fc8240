import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { PATTERN_CATEGORIES, type PatternCategory } from '../../domain/patterns/pattern';
import { spacing } from '../../theme/metrics';

interface CategoryChipsProps {
  value: PatternCategory | null;
  onChange: (category: PatternCategory | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation(['leds', 'patterns']);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {[null, ...PATTERN_CATEGORIES].map(category => (
        <Chip
          key={category ?? 'all'}
          label={category === null ? t('allCategories') : t(`patterns:categories.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and their touch targets reach into the gaps.
  scroll: { flexGrow: 0, marginHorizontal: -spacing.page, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
