import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { fonts } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
  isMono?: boolean;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  leading,
  isMono = false,
  style,
  ...viewProps
}: PillProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  const lineCount = useIsLargeText() ? 2 : 1;
  return (
    <View {...viewProps} style={[styles.pill, { backgroundColor }, style]}>
      {icon ? <Icon icon={icon} size={14} tone={tone} /> : leading}
      <AppText
        variant="smallStrong"
        tone={tone}
        numberOfLines={lineCount}
        style={[styles.label, isMono && styles.mono]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  mono: { fontFamily: fonts.mono },
});
