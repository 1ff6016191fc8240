import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { pluginColors } from '../../../theme/pluginColors';
import { fonts } from '../../../theme/typography';

interface ContentTextProps {
  children: string;
  size?: number;
  weight?: 'medium' | 'semiBold' | 'extraBold';
  color?: string;
  lineCount?: number;
}

/** Text in screen pixels. It is part of a picture, so the system text size does not apply. */
export function ContentText({
  children,
  size = 22,
  weight = 'medium',
  color = pluginColors.secondaryText,
  lineCount = 1,
}: ContentTextProps): ReactElement {
  const lineHeight = Math.round(size * 1.22);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[styles.text, { fontFamily: fonts[weight], fontSize: size, lineHeight, color }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', fontVariant: ['tabular-nums'], includeFontPadding: false },
});
