import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedHeight } from '../../components/AnimatedHeight';
import { Card } from '../../components/Card';
import { BrightnessSlider } from '../../components/device/BrightnessSlider';
import { CommandStatus } from '../../components/device/CommandStatus';
import { isCommandFailure } from '../../domain/commandResult';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useControlCommand } from '../../hooks/useControlCommand';
import { spacing } from '../../theme/metrics';

export function ScreenBrightnessCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('deviceSettings');
  const { controls } = useAppRuntime();
  const command = useControlCommand(deviceId, 'screenBrightness');
  return (
    <Card style={styles.card}>
      <BrightnessSlider
        deviceId={deviceId}
        controlKey="screenBrightness"
        label={t('screenBrightness')}
      />
      <AnimatedHeight>
        {isCommandFailure(command) && (
          <View style={styles.status}>
            <CommandStatus
              deviceId={deviceId}
              command={command}
              onRetry={() => controls.retry(deviceId, 'screenBrightness')}
            />
          </View>
        )}
      </AnimatedHeight>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  status: { paddingTop: spacing.md },
});
