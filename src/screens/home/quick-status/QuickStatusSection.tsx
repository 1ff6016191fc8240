import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { QuickStatus } from '../../../domain/designs/quickStatus';
import { useDisplayedContent } from '../../../hooks/designs/useDisplayedContent';
import { useQuickStatuses } from '../../../hooks/designs/useQuickStatuses';
import { useCanSend } from '../../../hooks/useAvailability';
import { spacing } from '../../../theme/metrics';
import { StatusSheet } from './sheet/StatusSheet';
import { StatusTiles } from './StatusTiles';

export function QuickStatusSection({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('quickStatus');
  const statuses = useQuickStatuses(deviceId);
  const displayedId = useDisplayedContent(deviceId)?.contentId;
  const canSend = useCanSend(deviceId);
  const [sheetStatus, setSheetStatus] = useState<QuickStatus>();

  function openSheet(): void {
    setSheetStatus(statuses.find(({ id }) => id === displayedId) ?? statuses[0]);
  }

  return (
    <>
      <View style={styles.section}>
        <View style={styles.header}>
          <AppText role="heading" variant="captionStrong" tone="secondary" style={styles.title}>
            {t('title')}
          </AppText>
          <Button
            variant="link"
            icon={Clock}
            label={t('openOptions')}
            isDisabled={!canSend}
            onPress={openSheet}
          />
        </View>
        <StatusTiles deviceId={deviceId} statuses={statuses} onOpenOptions={setSheetStatus} />
      </View>
      {sheetStatus && (
        <StatusSheet
          deviceId={deviceId}
          statuses={statuses}
          initialStatus={sheetStatus}
          onClose={() => setSheetStatus(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.md },
  // The link's 44-point target already provides the space around the title.
  header: {
    marginBottom: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
