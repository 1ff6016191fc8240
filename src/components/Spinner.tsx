import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { getTextColor, type TextTone } from './AppText';

interface SpinnerProps {
  tone?: TextTone;
}

/** Decorative: the adjacent text or the control's busy state tells a screen reader the same. */
export function Spinner({ tone = 'secondary' }: SpinnerProps): ReactElement {
  // ActivityIndicator ignores `aria-hidden` on both platforms.
  return (
    <View aria-hidden>
      <ActivityIndicator color={getTextColor(useTheme(), tone)} />
    </View>
  );
}
