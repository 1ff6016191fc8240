import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countDaysSince,
  formatDate,
  toCalendarDate,
  toLocalNoon,
} from '../../../domain/plugins/calendarDate';
import { formatInteger } from '../../../domain/plugins/numberFormat';
import { pastDateRule } from '../../../domain/plugins/settingRules';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { faceColors } from '../../../theme/faceColors';
import { FaceFrame } from '../faces/FaceFrame';
import { FaceFigure, FaceText } from '../faces/FaceText';
import type { FaceProps, Plugin } from '../plugin';
import { createLabelField } from '../sharedFields';

type DaysSinceSettings = { label: string; start: string };

/** A start date that is today on the PC can still be tomorrow on the phone; it counts as 0. */
function getCounter(
  { label, start }: DaysSinceSettings,
  time: number,
): { count: number; subject: string } {
  return {
    count: Math.max(0, countDaysSince(start, time)),
    subject: label || formatDate(toLocalNoon(start)),
  };
}

function DaysSinceFace({ settings }: FaceProps<DaysSinceSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const { count, subject } = getCounter(settings, useCurrentTime(60_000));
  return (
    <FaceFrame background="green">
      <FaceFigure maxSize={112}>{formatInteger(count)}</FaceFigure>
      <FaceText>{t('daysSince.caption', { count })}</FaceText>
      <FaceText size={26} weight="semiBold" color={faceColors.text} lineCount={2}>
        {subject}
      </FaceText>
    </FaceFrame>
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
      getDefault: ({ time }) => toCalendarDate(time),
    },
  },
  getSummary(settings, { t, time }) {
    const { count, subject } = getCounter(settings, time);
    return [subject, t('daysSince.dayCount', { count, formattedCount: formatInteger(count) })];
  },
  Face: DaysSinceFace,
};
