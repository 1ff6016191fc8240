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
import { pluginColors } from '../../../theme/pluginColors';
import { ContentFrame } from '../content/ContentFrame';
import { ContentText } from '../content/ContentText';
import { ScrollingText } from '../content/ScrollingText';
import type { PluginContentProps, Plugin } from '../plugin';

type MarqueeSettings = { text: string; speed: number };

const BULB_PITCH = 30;
const BULB_INSET = 34;

/** The two rows of bulbs of a theatre marquee. */
function Bulbs(): ReactElement {
  return (
    <Svg width={SCREEN_WIDTH} height={SCREEN_HEIGHT} style={StyleSheet.absoluteFill}>
      {[BULB_INSET, SCREEN_HEIGHT - BULB_INSET].flatMap(y =>
        range(BULB_PITCH, SCREEN_WIDTH, BULB_PITCH).map(x => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={6} fill={pluginColors.amber} />
        )),
      )}
    </Svg>
  );
}

function MarqueeContent({ settings }: PluginContentProps<MarqueeSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const isReduceMotionOn = useIsReduceMotionOn();
  const text = settings.text.trim() || t('marquee.contentPlaceholder');
  return (
    <ContentFrame background="magenta">
      <Bulbs />
      {isReduceMotionOn ? (
        <ContentText size={36} weight="extraBold" color={pluginColors.text} lineCount={4}>
          {text}
        </ContentText>
      ) : (
        <ScrollingText text={text} pixelsPerSecond={getPixelsPerSecond(settings.speed)} />
      )}
    </ContentFrame>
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
  Content: MarqueeContent,
};
