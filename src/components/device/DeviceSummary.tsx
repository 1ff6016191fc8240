import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNickname } from '../../hooks/useDevices';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { LiveDevicePreview } from './LiveDevicePreview';
import { PresenceLine } from './PresenceLine';

interface DeviceSummaryProps {
  deviceId: string;
  previewWidth: number;
  trailing?: ReactNode;
}

/** A device in a list: its preview, nickname and online state. */
export function DeviceSummary({
  deviceId,
  previewWidth,
  trailing,
}: DeviceSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View aria-hidden>
        <LiveDevicePreview deviceId={deviceId} width={previewWidth} />
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {useNickname(deviceId)}
        </AppText>
        <PresenceLine deviceId={deviceId} textStyle="list" />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
