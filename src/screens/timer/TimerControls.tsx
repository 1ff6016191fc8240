import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedHeight } from '../../components/AnimatedHeight';
import { CommandStatus } from '../../components/device/CommandStatus';
import { getTimerStatus, type TimerView } from '../../domain/timer/timerView';
import { useTimer } from '../../hooks/timer/useTimer';
import { useTimerView } from '../../hooks/timer/useTimerView';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import type { TimerControl } from '../../stores/timer/timerStore';
import { spacing } from '../../theme/metrics';
import { ControlButton } from './ControlButton';
import { TimerNotice } from './TimerNotice';

const CONTROL_ICONS: Record<TimerControl, LucideIcon> = {
  start: Play,
  pause: Pause,
  resume: Play,
  skip: SkipForward,
  stop: Square,
};

const MAIN_CONTROLS = { idle: 'start', running: 'pause', paused: 'resume' } as const;

function isControlAvailable(control: TimerControl, view: TimerView | null): boolean {
  if (view === null) {
    return control === 'start';
  }
  // A foreign run can only be stopped.
  return control === 'stop' || view.run !== null;
}

/** The buttons, with a failed command and any notice beneath them. */
export function TimerControls({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('timer');
  const { dependencies, timer } = useAppRuntime();
  const canSend = useCanSend(deviceId);
  const view = useTimerView(deviceId, 'phase');
  const failure = useTimer(deviceId, ({ failedRequest }) => failedRequest?.failure);

  function renderButton(control: TimerControl, isMain: boolean = false): ReactElement {
    return (
      <ControlButton
        label={t(`controls.${control}`)}
        icon={CONTROL_ICONS[control]}
        isMain={isMain}
        isDisabled={!canSend || !isControlAvailable(control, view)}
        onPress={() => {
          dependencies.haptics.triggerSelection();
          void timer.sendControl(deviceId, control);
        }}
      />
    );
  }

  return (
    <View>
      <View style={styles.buttons}>
        {renderButton('stop')}
        {renderButton(MAIN_CONTROLS[getTimerStatus(view)], true)}
        {renderButton('skip')}
      </View>
      <AnimatedHeight bottomGap={spacing.sm}>
        {failure && (
          <CommandStatus
            deviceId={deviceId}
            command={failure}
            onRetry={() => timer.retry(deviceId)}
          />
        )}
      </AnimatedHeight>
      <AnimatedHeight>
        <TimerNotice deviceId={deviceId} view={view} />
      </AnimatedHeight>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
