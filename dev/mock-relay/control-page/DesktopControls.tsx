import type { ReactElement } from 'react';

import type { FirmwareOutcome } from '../display/firmwareUpdater';
import { TEST_FIRMWARE_VERSIONS } from '../testDevices';
import { Select, Switch, ValueInput } from './controls';
import type { DisplayCardProps } from './DisplayCard';

const FIRMWARE_LABELS: Record<string, string> = {
  [TEST_FIRMWARE_VERSIONS.outdated]: `${TEST_FIRMWARE_VERSIONS.outdated} (outdated)`,
  [TEST_FIRMWARE_VERSIONS.latest]: `${TEST_FIRMWARE_VERSIONS.latest} (latest)`,
};

const OUTCOME_LABELS: Record<FirmwareOutcome, string> = {
  success: 'Succeeds',
  failedEvent: 'Fails at 60%',
  oldVersion: 'Keeps the old version',
  stall: 'Stalls at 40%',
};

export function DesktopControls({ display, onChange }: DisplayCardProps): ReactElement {
  const { state, ledColor, firmwareOutcome } = display;
  return (
    <div className="group">
      <Switch
        label="PC online"
        isOn={state.online}
        onChange={isOnline => onChange({ type: 'setOnline', isOnline })}
      />
      <ValueInput
        label="LED colour"
        type="color"
        value={ledColor ?? '#000000'}
        onChange={color => onChange({ type: 'setColor', color })}
      />
      <ValueInput
        label="LED brightness"
        type="range"
        value={String(state.ledBrightness)}
        onChange={value => onChange({ type: 'setBrightness', target: 'led', value: Number(value) })}
      />
      <ValueInput
        label="Screen brightness"
        type="range"
        value={String(state.screenBrightness)}
        onChange={value =>
          onChange({ type: 'setBrightness', target: 'screen', value: Number(value) })
        }
      />
      <Select
        label="Firmware"
        value={state.firmware}
        optionLabels={FIRMWARE_LABELS}
        onChange={firmware => onChange({ type: 'setFirmware', firmware })}
      />
      <Select
        label="Next update"
        value={firmwareOutcome}
        optionLabels={OUTCOME_LABELS}
        onChange={outcome => onChange({ type: 'setFirmwareOutcome', outcome })}
      />
      <div className="row">
        Focus timer
        <button
          disabled={state.timerState === null}
          onClick={() => onChange({ type: 'stopTimer' })}
        >
          Stop timer
        </button>
      </div>
    </div>
  );
}
