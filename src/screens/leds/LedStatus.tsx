import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommandStatus } from '../../components/device/CommandStatus';
import { InlineStatus } from '../../components/InlineStatus';
import { isCommandFailure } from '../../domain/commandResult';
import { areLedsOff } from '../../domain/ledState';
import type { Pattern } from '../../domain/patterns/pattern';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { useControlCommand } from '../../hooks/useControlCommand';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useNickname } from '../../hooks/useDevices';
import { useRequestedPatternId } from './useRequestedPatternId';

interface LedStatusProps {
  deviceId: string;
  /** A listed pattern shows its own failure in its row. */
  listedPatterns: readonly Pattern[];
}

/** One line for the LED and brightness commands: a failure first, then progress, then success. */
export function LedStatus({ deviceId, listedPatterns }: LedStatusProps): ReactElement {
  const { t } = useTranslation('leds');
  const { controls } = useAppRuntime();
  const nickname = useNickname(deviceId);
  const canSend = useCanSend(deviceId);
  const ledCommand = useControlCommand(deviceId, 'led');
  const brightnessCommand = useControlCommand(deviceId, 'ledBrightness');
  const requestedId = useRequestedPatternId(deviceId);
  const isTimerRunning = useDeviceState(deviceId, state => state.timerState !== null);
  const isOff = useDeviceState(
    deviceId,
    ({ ledState, ledBrightness }) => ledBrightness === 0 || areLedsOff(ledState),
  );

  const commands = [ledCommand, brightnessCommand];
  const isListed = listedPatterns.some(pattern => pattern.id === requestedId);
  const activeCommand =
    (isListed ? [brightnessCommand] : commands).find(isCommandFailure) ??
    commands.find(command => command.status === 'pending');

  function retryFailedCommands(): void {
    controls.retry(deviceId, 'led');
    controls.retry(deviceId, 'ledBrightness');
  }

  if (activeCommand !== undefined) {
    return (
      <CommandStatus deviceId={deviceId} command={activeCommand} onRetry={retryFailedCommands} />
    );
  }
  if (isCommandFailure(ledCommand)) {
    return <InlineStatus status="idle" />;
  }
  if (canSend && isTimerRunning) {
    return <InlineStatus status="idle" message={t('status.timer')} />;
  }
  if (canSend && commands.some(command => command.status === 'acked')) {
    return (
      <InlineStatus
        status="success"
        message={t(isOff ? 'status.off' : 'status.showing', { nickname })}
      />
    );
  }
  return <InlineStatus status="idle" message={t(canSend ? 'status.idle' : 'status.unavailable')} />;
}
