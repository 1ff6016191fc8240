import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SendStage } from '../../domain/designs/sendState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

interface SendingCardProps {
  deviceId: string;
  name: string;
  stage: SendStage;
  percent: number;
}

export function SendingCard({ deviceId, name, stage, percent }: SendingCardProps): ReactElement {
  const { t } = useTranslation(['apply', 'common']);
  const { sender } = useAppRuntime().designs;
  const title = t('progress.title', { name });
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <ProgressBar label={t('progress.label')} percent={percent} />
        <View style={styles.figures}>
          <AppText variant="caption" tone="secondary" style={styles.stage}>
            {t(`progress.${stage}`)}
          </AppText>
          <AppText variant="captionStrong" tone="blue" style={styles.percent}>
            {t('common:percent', { value: percent })}
          </AppText>
        </View>
      </View>
      <Button
        label={t('common:cancel')}
        variant="secondary"
        isCompact
        isDisabled={stage === 'showing'}
        onPress={() => sender.cancelSend(deviceId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
  details: { flex: 1, gap: 6 },
  figures: { flexDirection: 'row', gap: spacing.sm },
  stage: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
});
