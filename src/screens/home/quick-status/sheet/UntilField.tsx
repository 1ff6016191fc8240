import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Chip } from '../../../../components/Chip';
import { DateTimeField } from '../../../../components/date-time/DateTimeField';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useFormatTime } from '../../../../hooks/useFormatTime';
import { spacing } from '../../../../theme/metrics';
import { DURATIONS_MIN, getUntilTime, type UntilChoice, type UntilOption } from './untilTime';

interface UntilFieldProps {
  value: UntilChoice;
  onChange: (value: UntilChoice) => void;
}

const OPTIONS: readonly UntilOption[] = [...DURATIONS_MIN, 'chosen', 'none'];
const MINUTE_MS = 60_000;

export function UntilField({ value, onChange }: UntilFieldProps): ReactElement {
  const { t } = useTranslation('quickStatus');
  const formatTime = useFormatTime();
  const currentTime = useCurrentTime(MINUTE_MS);

  function describeChoice(): string {
    const untilTime = getUntilTime(value, currentTime);
    if (untilTime === undefined) {
      return t('until.noneHint');
    }
    const isToday = moment(untilTime).isSame(currentTime, 'day');
    return t(isToday ? 'until.today' : 'until.tomorrow', { time: formatTime(untilTime) });
  }

  function getOptionLabel(option: UntilOption): string {
    return typeof option === 'number'
      ? t('until.minutes', { count: option })
      : t(`until.${option}`);
  }

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" tone="secondary">
        {t('until.label')}
      </AppText>
      <View role="radiogroup" aria-label={t('until.label')} style={styles.options}>
        {OPTIONS.map(option => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === value.option}
            onPress={() => onChange({ ...value, option })}
          />
        ))}
      </View>
      {value.option === 'chosen' && (
        <DateTimeField
          mode="time"
          label={t('until.field')}
          value={value.chosenTime}
          onChange={chosenTime => onChange({ ...value, chosenTime })}
        />
      )}
      <AppText variant="caption" tone="secondary">
        {describeChoice()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
