import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../../domain/duration';
import { getLunarPhase, type LunarPhase } from '../../../domain/plugins/lunarPhase';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { pluginColors } from '../../../theme/pluginColors';
import { ContentFrame } from '../content/ContentFrame';
import { ContentText } from '../content/ContentText';
import { MoonDisc } from '../content/MoonDisc';
import type { Plugin } from '../plugin';

function describePhase(phase: LunarPhase, t: TFunction<'plugins'>): [string, string] {
  return [
    t(`lunar.phases.${phase.name}`),
    t('lunar.illumination', { percent: Math.round(phase.illumination * 100) }),
  ];
}

function LunarContent(): ReactElement {
  const { t } = useTranslation('plugins');
  const phase = getLunarPhase(useCurrentTime(MINUTE_MS));
  const [name, illumination] = describePhase(phase, t);
  return (
    <ContentFrame background="night">
      <MoonDisc phase={phase} />
      <ContentText size={24} weight="semiBold" color={pluginColors.text}>
        {name}
      </ContentText>
      <ContentText size={20}>{illumination}</ContentText>
    </ContentFrame>
  );
}

export const lunarPlugin: Plugin = {
  id: 'lunar',
  group: 'time',
  fields: {},
  getSummary: (_settings, { t, time }) => describePhase(getLunarPhase(time), t),
  Content: LunarContent,
};
