import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { pluginColors } from '../../../theme/pluginColors';
import { CONTENT_WIDTH } from './ContentFrame';
import { ContentText } from './ContentText';

interface ContentValueProps {
  children: string;
  maxSize: number;
  maxWidth?: number;
}

const MIN_FONT_SIZE = 24;

/** The range starts at the CJK blocks, and includes the surrogates of emoji. */
const WIDE_CHARACTER = /[MWmw%\u2E80-\uFFEF]/;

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

/** The main value of a plugin, as large as fits on one line. */
export function ContentValue({
  children,
  maxSize,
  maxWidth = CONTENT_WIDTH,
}: ContentValueProps): ReactElement {
  const fittingSize = Math.floor(maxWidth / sumBy([...children], estimateCharacterWidth));
  const size = Math.min(maxSize, Math.max(MIN_FONT_SIZE, fittingSize));
  return (
    <ContentText size={size} weight="extraBold" color={pluginColors.text}>
      {children}
    </ContentText>
  );
}
