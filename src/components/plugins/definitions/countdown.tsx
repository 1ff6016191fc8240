import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../../domain/duration';
import { formatDate } from '../../../domain/plugins/calendarDate';
import { getDefaultTarget, getRemainingTime } from '../../../domain/plugins/countdown';
import { futureInstantRule } from '../../../domain/plugins/settingRules';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { pluginColors } from '../../../theme/pluginColors';
import { ContentFrame } from '../content/ContentFrame';
import { ContentText } from '../content/ContentText';
import { ContentValue } from '../content/ContentValue';
import { IconContent } from '../content/IconContent';
import type { PluginContentProps, Plugin } from '../plugin';
import { createLabelField } from '../sharedFields';

type CountdownSettings = { label: string; target: string };

function CountdownContent({
  settings: { label, target },
}: PluginContentProps<CountdownSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const remaining = getRemainingTime(target, useCurrentTime(SECOND_MS));
  if (remaining === null) {
    const title = t('countdown.ended');
    return <IconContent background="violet" icon={Flag} title={title} caption={label} />;
  }

  return (
    <ContentFrame background="violet">
      <ContentText size={24} weight="semiBold" color={pluginColors.text} lineCount={2}>
        {label || t('countdown.name')}
      </ContentText>
      <ContentValue maxSize={104}>
        {t(`countdown.${remaining.unit}`, { value: remaining.value })}
      </ContentValue>
      <ContentText size={28}>{remaining.clockText}</ContentText>
    </ContentFrame>
  );
}

export const countdownPlugin: Plugin<CountdownSettings> = {
  id: 'countdown',
  group: 'personal',
  fields: {
    label: createLabelField('countdown.labelPlaceholder'),
    target: {
      labelKey: 'countdown.target',
      control: { type: 'dateTime' },
      rule: futureInstantRule,
      getDefault: ({ time }) => getDefaultTarget(time),
    },
  },
  getSummary: ({ label, target }, { t, time }) => [
    label,
    getRemainingTime(target, time) ? formatDate(Date.parse(target)) : t('countdown.ended'),
  ],
  Content: CountdownContent,
};
