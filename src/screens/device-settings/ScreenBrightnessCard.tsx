import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { CommandStatus } from '../../components/device/CommandStatus';
import { Slider } from '../../components/Slider';
import { isCommandFailure } from '../../domain/commandResult';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { useControlCommand } from '../../hooks/useControlCommand';
import { useDeviceState } from '../../hooks/useDeviceState';

export function ScreenBrightnessCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('deviceSettings');
  const { controls } = useAppRuntime();
  const command = useControlCommand(deviceId, 'screenBrightness');
  return (
    <Card>
      <Slider
        icon={Sun}
        label={t('screenBrightness')}
        value={useDeviceState(deviceId, state => state.screenBrightness) ?? 0}
        isDisabled={!useCanSend(deviceId)}
        onChange={value => controls.changeBrightness(deviceId, 'screenBrightness', value)}
        onDragStart={() => controls.beginDrag(deviceId, 'screenBrightness')}
        onDragEnd={() => controls.endDrag(deviceId, 'screenBrightness')}
      />
      {isCommandFailure(command) && (
        <CommandStatus
          deviceId={deviceId}
          command={command}
          onRetry={() => controls.retry(deviceId, 'screenBrightness')}
        />
      )}
    </Card>
  );
}
