import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '../../../../components/date-time/DateTimeField';
import { FieldLayout } from '../../../../components/FieldLayout';
import { MINUTE_MS } from '../../../../domain/duration';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useFormatTime } from '../../../../hooks/useFormatTime';
import { spacing } from '../../../../theme/metrics';
import { UntilOptionButton } from './UntilOptionButton';
import { addMinutes, DURATIONS_MIN, getUntilTime, type UntilChoice } from './untilTime';

interface UntilFieldProps {
  value: UntilChoice;
  onChange: (value: UntilChoice) => void;
}

const OTHER_OPTIONS = ['chosen', 'none'] as const;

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

  return (
    <FieldLayout label={t('until.label')} hint={describeChoice()}>
      <View role="radiogroup" aria-label={t('until.label')} style={styles.options}>
        {DURATIONS_MIN.map(option => (
          <UntilOptionButton
            key={option}
            label={t('until.minutes', { count: option })}
            endTime={formatTime(addMinutes(currentTime, option))}
            isSelected={option === value.option}
            onPress={() => onChange({ ...value, option })}
          />
        ))}
        {OTHER_OPTIONS.map(option => (
          <UntilOptionButton
            key={option}
            label={t(`until.${option}`)}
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
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
