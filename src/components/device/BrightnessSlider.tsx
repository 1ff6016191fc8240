import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { useDeviceState } from '../../hooks/useDeviceState';
import { Slider } from '../Slider';

interface BrightnessSliderProps {
  deviceId: string;
  controlKey: 'ledBrightness' | 'screenBrightness';
  label: string;
}

export function BrightnessSlider({
  deviceId,
  controlKey,
  label,
}: BrightnessSliderProps): ReactElement {
  const { controls } = useAppRuntime();
  const canSend = useCanSend(deviceId);
  const brightness = useDeviceState(deviceId, state => state[controlKey]) ?? 0;

  return (
    <Slider
      icon={Sun}
      label={label}
      value={brightness}
      isDisabled={!canSend}
      onChange={value => controls.changeBrightness(deviceId, controlKey, value)}
      onDragStart={() => controls.beginDrag(deviceId, controlKey)}
      onDragEnd={() => controls.endDrag(deviceId, controlKey)}
    />
  );
}
