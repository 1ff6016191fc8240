import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconBox } from './IconBox';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconBox icon={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="tinted" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  action: { paddingHorizontal: spacing.page },
});
