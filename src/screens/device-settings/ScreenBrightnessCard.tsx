import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedHeight } from '../../components/AnimatedHeight';
import { Card } from '../../components/Card';
import { CommandStatus } from '../../components/device/CommandStatus';
import { Slider } from '../../components/Slider';
import { isCommandFailure } from '../../domain/commandResult';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { useControlCommand } from '../../hooks/useControlCommand';
import { useDeviceState } from '../../hooks/useDeviceState';
import { spacing } from '../../theme/metrics';

export function ScreenBrightnessCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('deviceSettings');
  const { controls } = useAppRuntime();
  const command = useControlCommand(deviceId, 'screenBrightness');
  return (
    <Card style={styles.card}>
      <Slider
        icon={Sun}
        label={t('screenBrightness')}
        value={useDeviceState(deviceId, state => state.screenBrightness) ?? 0}
        isDisabled={!useCanSend(deviceId)}
        onChange={value => controls.changeBrightness(deviceId, 'screenBrightness', value)}
        onDragStart={() => controls.beginDrag(deviceId, 'screenBrightness')}
        onDragEnd={() => controls.endDrag(deviceId, 'screenBrightness')}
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
