import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../../domain/duration';
import {
  countDaysSince,
  formatDate,
  formatCalendarDate,
  getLocalNoon,
} from '../../../domain/plugins/calendarDate';
import { formatInteger } from '../../../domain/plugins/numberFormat';
import { pastDateRule } from '../../../domain/plugins/settingRules';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { pluginColors } from '../../../theme/pluginColors';
import { ContentFrame } from '../content/ContentFrame';
import { ContentText } from '../content/ContentText';
import { ContentValue } from '../content/ContentValue';
import type { PluginContentProps, Plugin } from '../plugin';
import { createLabelField } from '../sharedFields';

type DaysSinceSettings = { label: string; start: string };

/** A start date that is today on the PC can still be tomorrow on the phone; it counts as 0. */
function getCounter(
  { label, start }: DaysSinceSettings,
  time: number,
): { count: number; subject: string } {
  return {
    count: Math.max(0, countDaysSince(start, time)),
    subject: label || formatDate(getLocalNoon(start)),
  };
}

function DaysSinceContent({ settings }: PluginContentProps<DaysSinceSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const { count, subject } = getCounter(settings, useCurrentTime(MINUTE_MS));
  return (
    <ContentFrame background="green">
      <ContentValue maxSize={112}>{formatInteger(count)}</ContentValue>
      <ContentText>{t('daysSince.caption', { count })}</ContentText>
      <ContentText size={26} weight="semiBold" color={pluginColors.text} lineCount={2}>
        {subject}
      </ContentText>
    </ContentFrame>
  );
}

export const daysSincePlugin: Plugin<DaysSinceSettings> = {
  id: 'daysSince',
  group: 'personal',
  fields: {
    label: createLabelField('daysSince.labelPlaceholder'),
    start: {
      labelKey: 'daysSince.start',
      control: { type: 'date' },
      rule: pastDateRule,
      getDefault: ({ time }) => formatCalendarDate(time),
    },
  },
  getSummary(settings, { t, time }) {
    const { count, subject } = getCounter(settings, time);
    return [subject, t('daysSince.dayCount', { count, formattedCount: formatInteger(count) })];
  },
  Content: DaysSinceContent,
};
