import type { ReactElement } from 'react';

import type { TimerState } from '../../../src/contracts/deviceState';
import { formatCountdown } from '../../../src/domain/timer/timerView';
import type { DisplaySnapshot } from '../control/relaySnapshot';
import { PluginScreen } from './PluginScreen';
import { TextScreen } from './TextScreen';

const PHASE_LABELS: Record<TimerState['phase'], string> = {
  work: 'Focus',
  break: 'Break',
  longBreak: 'Long break',
  paused: 'Paused',
};

export function DisplayScreen({ display }: { display: DisplaySnapshot }): ReactElement | null {
  const { firmwareProgress, timerState, screenContent } = display.state;
  if (firmwareProgress !== null) {
    return <TextScreen title="Updating" value={`${firmwareProgress}%`} />;
  }
  if (timerState !== null) {
    const { phase, remainingSec, color } = timerState;
    return (
      <TextScreen title={PHASE_LABELS[phase]} value={formatCountdown(remainingSec)} color={color} />
    );
  }
  switch (screenContent.type) {
    case 'blank':
      return null;
    case 'plugin':
      return <PluginScreen content={screenContent} />;
    case 'file': {
      const { name } = screenContent;
      // The size makes the browser reload a file that was replaced under the same name.
      const size = String(display.files.find(file => file.name === name)?.sizeBytes);
      const query = new URLSearchParams({ deviceId: display.deviceId, name, size });
      return <img src={`/api/file?${query}`} alt={name} />;
    }
  }
}
