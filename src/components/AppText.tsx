import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from '../theme/colors';
import type { Theme } from '../theme/theme';
import { MAX_FONT_SCALE, type TextVariant, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export type TextTone = Tone | 'default' | 'secondary' | 'onPrimary';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: TextStyle['textAlign'];
}

export function getTextColor({ colors, tones }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onPrimary':
      return colors.onPrimary;
    default:
      return tones[tone].foreground;
  }
}

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = getTextColor(useTheme(), tone);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
