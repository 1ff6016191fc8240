import { useMemo, type ReactElement } from 'react';

import { isOffline } from '../../domain/availability';
import { getLedSteps } from '../../domain/patterns/ledSteps';
import { useAvailability } from '../../hooks/useAvailability';
import { useDeviceState } from '../../hooks/useDeviceState';
import { FileScreenContent } from '../designs/FileScreenContent';
import { PluginScreenContent } from '../plugins/PluginScreenContent';
import { TimerScreenContent } from '../timer/TimerScreenContent';
import { DevicePreview } from './DevicePreview';

interface LiveDevicePreviewProps {
  deviceId: string;
  width: number;
  label?: string;
}

function LiveScreenContent({ deviceId }: { deviceId: string }): ReactElement | null {
  const hasTimer = useDeviceState(deviceId, state => state.timerState !== null);
  const content = useDeviceState(deviceId, state => state.screenContent);

  if (hasTimer) {
    return <TimerScreenContent deviceId={deviceId} />;
  }
  if (content?.type === 'file') {
    return <FileScreenContent deviceId={deviceId} fileName={content.name} />;
  }
  return content?.type === 'plugin' ? <PluginScreenContent deviceId={deviceId} /> : null;
}

/** The display with its current screen and LEDs; dimmed, with the last known ones, while offline. */
export function LiveDevicePreview({
  deviceId,
  width,
  label,
}: LiveDevicePreviewProps): ReactElement {
  const isDimmed = isOffline(useAvailability(deviceId));
  const ledState = useDeviceState(deviceId, state => state.ledState);
  const timerColor = useDeviceState(deviceId, state => state.timerState?.color);
  const brightness = useDeviceState(deviceId, state => state.ledBrightness) ?? 0;
  const ledSteps = useMemo(() => ledState && getLedSteps(ledState), [ledState]);

  return (
    <DevicePreview
      width={width}
      label={label}
      leds={timerColor ?? ledSteps}
      brightness={brightness}
      isDimmed={isDimmed}
    >
      <LiveScreenContent deviceId={deviceId} />
    </DevicePreview>
  );
}
