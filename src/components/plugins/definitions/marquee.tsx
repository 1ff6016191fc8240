import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../contracts/deviceState';
import { getPixelsPerSecond } from '../../../domain/plugins/marqueeText';
import {
  MARQUEE_SPEED_RANGE,
  marqueeSpeedRule,
  messageRule,
} from '../../../domain/plugins/settingRules';
import { useIsReduceMotionOn } from '../../../hooks/useIsReduceMotionOn';
import { faceColors } from '../../../theme/faceColors';
import { FaceFrame } from '../faces/FaceFrame';
import { FaceText } from '../faces/FaceText';
import { ScrollingText } from '../faces/ScrollingText';
import type { FaceProps, Plugin } from '../plugin';

type MarqueeSettings = { text: string; speed: number };

const BULB_PITCH = 30;
const BULB_INSET = 34;

/** The two rows of bulbs of a theatre marquee. */
function Bulbs(): ReactElement {
  return (
    <Svg width={SCREEN_WIDTH} height={SCREEN_HEIGHT} style={StyleSheet.absoluteFill}>
      {[BULB_INSET, SCREEN_HEIGHT - BULB_INSET].flatMap(y =>
        range(BULB_PITCH, SCREEN_WIDTH, BULB_PITCH).map(x => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={6} fill={faceColors.amber} />
        )),
      )}
    </Svg>
  );
}

function MarqueeFace({ settings }: FaceProps<MarqueeSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const isReduceMotionOn = useIsReduceMotionOn();
  const text = settings.text.trim() || t('marquee.facePlaceholder');
  return (
    <FaceFrame background="magenta">
      <Bulbs />
      {isReduceMotionOn ? (
        <FaceText size={36} weight="extraBold" color={faceColors.text} lineCount={4}>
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
