import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

export interface InlineStatusProps {
  status: 'idle' | 'pending' | 'success' | 'error';
  message?: string;
  onRetry?: () => void;
  isRetryDisabled?: boolean;
}

const TEXT_TONES = {
  idle: 'secondary',
  pending: 'secondary',
  success: 'green',
  error: 'red',
} as const;

/** Has the same height in every status, so the layout around it does not move. */
export function InlineStatus({
  status,
  message,
  onRetry,
  isRetryDisabled,
}: InlineStatusProps): ReactElement {
  const { t } = useTranslation();
  const isError = status === 'error';
  const canRetry = isError && onRetry !== undefined;
  useAnnouncement(isError || status === 'success' ? message : null);

  return (
    <View role="status" style={styles.status}>
      {status === 'pending' && <Spinner />}
      {status === 'success' && <Icon icon={Check} size={16} tone="green" />}
      {isError && <Icon icon={CircleAlert} size={16} tone="red" />}
      {message ? (
        <AppText
          variant="caption"
          tone={TEXT_TONES[status]}
          align={status === 'idle' ? 'center' : undefined}
          style={canRetry ? styles.fullMessage : styles.message}
        >
          {message}
        </AppText>
      ) : null}
      {canRetry && (
        <Button
          variant="destructive"
          isCompact
          label={t('retry')}
          isDisabled={isRetryDisabled}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  message: { flexShrink: 1 },
  fullMessage: { flex: 1 },
});
