import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SendFailure } from '../../domain/designs/sendState';
import { useDescribeSendFailure } from '../../hooks/designs/useDescribeSendFailure';
import { useSendDesign } from '../../hooks/designs/useSendDesign';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconBox } from '../IconBox';

interface SendFailureCardProps {
  deviceId: string;
  name: string;
  failure: SendFailure;
}

/** The card is pinned, so a message that large text makes taller than this scrolls. */
const MAX_SUMMARY_HEIGHT_RATIO = 0.35;

export function SendFailureCard({ deviceId, name, failure }: SendFailureCardProps): ReactElement {
  const { t } = useTranslation(['apply', 'common']);
  const { sender } = useAppRuntime().designs;
  const { retrySend } = useSendDesign(deviceId);
  const canSend = useCanSend(deviceId);
  const maxHeight = useWindowDimensions().height * MAX_SUMMARY_HEIGHT_RATIO;
  const message = useDescribeSendFailure()(failure);
  const title =
    failure.type === 'ledRestore' ? t('failure.ledRestoreTitle') : t('failure.title', { name });
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar style={{ maxHeight }}>
        <View accessible role="alert" style={styles.summary}>
          <IconBox icon={CircleAlert} tone="red" />
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {message}
            </AppText>
          </View>
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={t('failure.dismiss')}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => sender.cancelSend(deviceId)}
        />
        <Button
          label={t('common:retry')}
          variant="tinted"
          isCompact
          isDisabled={!canSend}
          style={styles.action}
          onPress={retrySend}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: 10 },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1 },
});
