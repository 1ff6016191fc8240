import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { faceColors } from '../../../theme/faceColors';
import { fonts } from '../../../theme/typography';
import { FACE_CONTENT_WIDTH } from './FaceFrame';

interface FaceTextProps {
  children: string;
  size?: number;
  weight?: 'medium' | 'semiBold' | 'extraBold';
  color?: string;
  lineCount?: number;
}

interface FaceFigureProps {
  children: string;
  maxSize: number;
  maxWidth?: number;
  color?: string;
}

const MIN_FIGURE_SIZE = 24;

/** The range starts at the CJK blocks, and includes the surrogates of emoji. */
const WIDE_CHARACTER = /[MWmw%\u2E80-\uFFEF]/;

/** Text in screen pixels. It is part of a picture, so the system text size does not apply. */
export function FaceText({
  children,
  size = 22,
  weight = 'medium',
  color = faceColors.secondaryText,
  lineCount = 1,
}: FaceTextProps): ReactElement {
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

/** An upper bound for the extra-bold font, in ems. */
function estimateCharacterWidth(character: string): number {
  if (/[.,: Iil]/.test(character)) {
    return 0.34;
  }
  if (WIDE_CHARACTER.test(character)) {
    return 1.04;
  }
  return /[A-Z]/.test(character) ? 0.78 : 0.68;
}

/** The main value of a face, as large as fits on one line. */
export function FaceFigure({
  children,
  maxSize,
  maxWidth = FACE_CONTENT_WIDTH,
  color = faceColors.text,
}: FaceFigureProps): ReactElement {
  const fittingSize = Math.floor(maxWidth / sumBy([...children], estimateCharacterWidth));
  const size = Math.min(maxSize, Math.max(MIN_FIGURE_SIZE, fittingSize));
  return (
    <FaceText size={size} weight="extraBold" color={color}>
      {children}
    </FaceText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', fontVariant: ['tabular-nums'], includeFontPadding: false },
});
