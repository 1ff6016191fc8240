import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Slider } from '../../components/Slider';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { useDeviceState } from '../../hooks/useDeviceState';

export function BrightnessCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('leds');
  const { controls } = useAppRuntime();
  const canSend = useCanSend(deviceId);
  const brightness = useDeviceState(deviceId, state => state.ledBrightness) ?? 0;

  return (
    <Card>
      <Slider
        label={t('brightness')}
        icon={Sun}
        value={brightness}
        isDisabled={!canSend}
        onChange={value => controls.changeBrightness(deviceId, 'ledBrightness', value)}
        onDragStart={() => controls.beginDrag(deviceId, 'ledBrightness')}
        onDragEnd={() => controls.endDrag(deviceId, 'ledBrightness')}
      />
    </Card>
  );
}
