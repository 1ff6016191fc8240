import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Place it in the `banner` slot of Screen, or in AnimatedHeight, to animate its appearance. */
export function Banner({
  title,
  message,
  tone = 'amber',
  icon,
  isBusy = false,
  action,
  children,
}: BannerProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  const isLargeText = useIsLargeText();
  useAnnouncement(title);

  const actionButton = action && (
    <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
      <AppText variant="label" tone={tone} style={styles.actionLabel}>
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View role="status" style={[styles.banner, { backgroundColor }]}>
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        ) : null}
        {children}
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  texts: { flex: 1, gap: 1, paddingVertical: 11 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
