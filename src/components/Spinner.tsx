import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { getTextColor, type TextTone } from './AppText';

interface SpinnerProps {
  tone?: TextTone;
  size?: 'small' | 'large';
}

/** Decorative: the adjacent text or the control's busy state tells a screen reader the same. */
export function Spinner({ tone = 'secondary', size = 'small' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-hidden size={size} color={getTextColor(useTheme(), tone)} />;
}
