import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/useTheme';
import { getTextColor, type TextTone } from './AppText';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, tone = 'default' }: IconProps): ReactElement {
  const minimumSize = { minWidth: size, minHeight: size };
  return (
    <Glyph aria-hidden size={size} color={getTextColor(useTheme(), tone)} style={minimumSize} />
  );
}
