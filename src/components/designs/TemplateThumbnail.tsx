import type { LucideIcon } from 'lucide-react-native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Utensils from 'lucide-react-native/icons/utensils';
import Video from 'lucide-react-native/icons/video';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import {
  HEADLINE_LINE_HEIGHT,
  ICON_GAP,
  TEMPLATE_FOREGROUND_COLOR,
  TEMPLATES,
  UNTIL_LINE_HEIGHT,
  type TemplateId,
} from '../../domain/designs/templates';
import { UNTIL_FONT_SIZE } from '../../domain/designs/untilLine';
import { fonts } from '../../theme/typography';

interface TemplateThumbnailProps {
  templateId: TemplateId;
  width: number;

  untilText?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The icons from which `src/assets/status-icons` is generated. */
const ICONS: Record<TemplateId, LucideIcon> = {
  busy: CircleMinus,
  free: Smile,
  meeting: Video,
  backSoon: Clock,
  lunch: Utensils,
};

/** Decorative. Made of views instead of a rendered file, so that it is there on the first frame. */
export const TemplateThumbnail = memo(function TemplateThumbnailView({
  templateId,
  width,

  untilText,
  style,
}: TemplateThumbnailProps): ReactElement {
  const { t } = useTranslation('apply');
  const { backgroundColor, iconSize, fontSize } = TEMPLATES[templateId];
  const Glyph = ICONS[templateId];
  const scale = width / SCREEN_WIDTH;
  const height = (width * SCREEN_HEIGHT) / SCREEN_WIDTH;
  const headlineStyle = {
    marginTop: ICON_GAP * scale,
    fontSize: fontSize * scale,
    lineHeight: fontSize * HEADLINE_LINE_HEIGHT * scale,
  };
  const untilStyle = { fontSize: UNTIL_FONT_SIZE * scale, lineHeight: UNTIL_LINE_HEIGHT * scale };

  return (
    <View aria-hidden style={[styles.frame, { width, height, backgroundColor }, style]}>
      <Glyph size={iconSize * scale} color={TEMPLATE_FOREGROUND_COLOR} />
      <Text allowFontScaling={false} style={[styles.text, styles.headline, headlineStyle]}>
        {t(`templates.${templateId}.headline`)}
      </Text>
      {untilText ? (
        <Text allowFontScaling={false} style={[styles.text, untilStyle]}>
          {untilText}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  text: {
    alignSelf: 'stretch',
    color: TEMPLATE_FOREGROUND_COLOR,
    fontFamily: fonts.regular,
    textAlign: 'center',
    includeFontPadding: false,
  },
  headline: { fontFamily: fonts.extraBold },
});
