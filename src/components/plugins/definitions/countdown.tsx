import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../domain/plugins/calendarDate';
import { getDefaultTarget, getRemainingTime } from '../../../domain/plugins/countdown';
import { futureInstantRule } from '../../../domain/plugins/settingRules';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { faceColors } from '../../../theme/faceColors';
import { FaceFrame } from '../faces/FaceFrame';
import { FaceFigure, FaceText } from '../faces/FaceText';
import { IconFace } from '../faces/IconFace';
import type { FaceProps, Plugin } from '../plugin';
import { createLabelField } from '../sharedFields';

type CountdownSettings = { label: string; target: string };

function CountdownFace({
  settings: { label, target },
}: FaceProps<CountdownSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const remaining = getRemainingTime(target, useCurrentTime(1000));
  if (remaining === null) {
    const title = t('countdown.ended');
    return <IconFace background="violet" icon={Flag} title={title} caption={label} />;
  }

  return (
    <FaceFrame background="violet">
      <FaceText size={24} weight="semiBold" color={faceColors.text} lineCount={2}>
        {label || t('countdown.name')}
      </FaceText>
      <FaceFigure maxSize={104}>
        {t(`countdown.${remaining.unit}`, { value: remaining.value })}
      </FaceFigure>
      <FaceText size={28}>{remaining.clockText}</FaceText>
    </FaceFrame>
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
  Face: CountdownFace,
};
