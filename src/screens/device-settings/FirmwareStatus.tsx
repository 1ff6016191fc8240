import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { InlineStatus } from '../../components/InlineStatus';
import { ProgressBar } from '../../components/ProgressBar';
import type { FirmwareUpdate } from '../../domain/firmware';
import { useDescribeFailure } from '../../hooks/useDescribeFailure';
import { spacing } from '../../theme/metrics';

interface FirmwareStatusProps {
  update: FirmwareUpdate;
  canRetry: boolean;
  onRetry: () => void;
}

export function FirmwareStatus({
  update,
  canRetry,
  onRetry,
}: FirmwareStatusProps): ReactElement | null {
  const { t } = useTranslation(['deviceSettings', 'common']);
  const describeFailure = useDescribeFailure();

  switch (update.status) {
    case 'running':
      return (
        <View style={styles.status}>
          <ProgressBar label={t('firmware.progress')} percent={update.percent} />
          <View style={styles.captions}>
            <AppText variant="caption" tone="secondary" style={styles.message}>
              {t(update.percent < 100 ? 'firmware.running' : 'firmware.restarting')}
            </AppText>
            <AppText variant="captionStrong">
              {t('common:percent', { value: Math.round(update.percent) })}
            </AppText>
          </View>
        </View>
      );
    case 'failed':
      return (
        <View style={styles.status}>
          <InlineStatus
            status="error"
            message={t('firmware.failed')}
            onRetry={onRetry}
            isRetryDisabled={!canRetry}
          />
          {update.commandFailure && (
            <AppText variant="caption" tone="secondary">
              {describeFailure(update.commandFailure)}
            </AppText>
          )}
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.md },
  captions: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
