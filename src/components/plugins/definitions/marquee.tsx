import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { getPixelsPerSecond } from '../../../domain/plugins/marqueeText';
import {
  MARQUEE_SPEED_RANGE,
  marqueeSpeedRule,
  messageRule,
} from '../../../domain/plugins/settingRules';
import { faceColors } from '../../../theme/faceColors';
import { FaceFrame } from '../faces/FaceFrame';
import { FaceText } from '../faces/FaceText';
import { ScrollingText } from '../faces/ScrollingText';
import type { FaceProps, Plugin } from '../plugin';

type MarqueeSettings = { text: string; speed: number };

function MarqueeFace({ settings }: FaceProps<MarqueeSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const isMotionReduced = useReducedMotion();
  const text = settings.text.trim() || t('marquee.facePlaceholder');
  return (
    <FaceFrame background="magenta">
      {isMotionReduced ? (
        <FaceText size={40} weight="extraBold" color={faceColors.text} lineCount={5}>
          {text}
        </FaceText>
      ) : (
        <ScrollingText text={text} pixelsPerSecond={getPixelsPerSecond(settings.speed)} />
      )}
    </FaceFrame>
  );
}

export const marqueePlugin: Plugin<MarqueeSettings> = {
  id: 'marquee',
  group: 'personal',
  fields: {
    text: {
      labelKey: 'marquee.text',
      control: { type: 'text', placeholderKey: 'marquee.textPlaceholder', isMultiline: true },
      rule: messageRule,
      getDefault: () => '',
    },
    speed: {
      labelKey: 'marquee.speed',
      control: { type: 'slider', ...MARQUEE_SPEED_RANGE },
      rule: marqueeSpeedRule,
      getDefault: () => 5,
    },
  },
  getSummary: ({ text }) => [text],
  Face: MarqueeFace,
};
