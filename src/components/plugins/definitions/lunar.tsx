import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLunarPhase, type LunarPhase } from '../../../domain/plugins/lunarPhase';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { faceColors } from '../../../theme/faceColors';
import { FaceFrame } from '../faces/FaceFrame';
import { FaceText } from '../faces/FaceText';
import { MoonDisc } from '../faces/MoonDisc';
import type { Plugin } from '../plugin';

function describePhase(phase: LunarPhase, t: TFunction<'plugins'>): [string, string] {
  return [
    t(`lunar.phases.${phase.name}`),
    t('lunar.illumination', { percent: Math.round(phase.illumination * 100) }),
  ];
}

function LunarFace(): ReactElement {
  const { t } = useTranslation('plugins');
  const phase = getLunarPhase(useCurrentTime(60_000));
  const [name, illumination] = describePhase(phase, t);
  return (
    <FaceFrame background="night">
      <MoonDisc phase={phase} />
      <FaceText size={24} weight="semiBold" color={faceColors.text}>
        {name}
      </FaceText>
      <FaceText size={20}>{illumination}</FaceText>
    </FaceFrame>
  );
}

export const lunarPlugin: Plugin = {
  id: 'lunar',
  group: 'time',
  fields: {},
  getSummary: (_settings, { t, time }) => describePhase(getLunarPhase(time), t),
  Face: LunarFace,
};
