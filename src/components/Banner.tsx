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
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(title);

  const actionButton = action && (
    <Touchable
      label={action.label}
      onPress={action.onPress}
      style={[styles.action, isLargeText ? styles.stackedAction : styles.trailingAction]}
    >
      <View style={[styles.actionPill, { backgroundColor: colors.bannerButton }]}>
        <AppText variant="captionStrong" tone={tone} align="center">
          {action.label}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <View role="status" style={[styles.banner, { backgroundColor: tones[tone].background }]}>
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
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  texts: { flex: 1, gap: 1, paddingVertical: 11 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  stackedAction: { alignSelf: 'flex-start', marginTop: spacing.xs },
  // A long label wraps instead of squeezing the message.
  trailingAction: { maxWidth: '32%', marginHorizontal: -spacing.xs },
  actionPill: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: radius.iconBox },
});
