import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import type { TimerPhase } from '../../../contracts/deviceState';
import { spacing } from '../../../theme/metrics';

interface DurationPresetsProps {
  phase: TimerPhase;
  value: number | null;
  onSelect(minutes: number): void;
}

const PRESET_MINUTES: Record<TimerPhase, readonly number[]> = {
  work: [15, 25, 50],
  break: [3, 5, 10],
  longBreak: [15, 20, 30],
};

export function DurationPresets({ phase, value, onSelect }: DurationPresetsProps): ReactElement {
  const { t } = useTranslation('timer');
  return (
    <View style={styles.row}>
      {PRESET_MINUTES[phase].map(minutes => (
        <View key={minutes} style={styles.preset}>
          <Chip
            label={t('settings.minutes', { minutes })}
            isSelected={minutes === value}
            onPress={() => onSelect(minutes)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: -spacing.sm,
  },
  preset: { flexGrow: 1 },
});
