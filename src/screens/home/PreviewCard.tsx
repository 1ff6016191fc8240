import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { LiveDevicePreview } from '../../components/device/LiveDevicePreview';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { LedPill } from './LedPill';
import { ModePill } from './ModePill';

const MAX_PREVIEW_WIDTH = 178;

/** Leaves the quick statuses visible without scrolling on a short screen. */
const PREVIEW_WIDTH_PER_WINDOW_HEIGHT = 0.22;

export function PreviewCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('home');
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const width = Math.min(MAX_PREVIEW_WIDTH, Math.round(height * PREVIEW_WIDTH_PER_WINDOW_HEIGHT));

  return (
    <Card style={styles.card}>
      <LiveDevicePreview deviceId={deviceId} width={width} label={t('preview')} />
      <View style={[styles.pills, isLargeText && styles.wrapped]}>
        <ModePill deviceId={deviceId} />
        <View style={styles.ledPill}>
          <LedPill deviceId={deviceId} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 18, paddingTop: spacing.xl, paddingBottom: 14 },
  pills: {
    alignSelf: 'stretch',
    marginHorizontal: -spacing.sm,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
  // A long design name is truncated, so that the card keeps its height when the status changes.
  ledPill: { flexShrink: 0, maxWidth: '100%' },
});
