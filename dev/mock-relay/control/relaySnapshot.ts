import type { StorageFile } from '../../../src/contracts/commands';
import type { DeviceState, PatternStep } from '../../../src/contracts/deviceState';
import { describeFile } from '../display/fileStorage';
import type { FirmwareOutcome } from '../display/firmwareUpdater';
import type { Faults } from '../faults';
import type { MockRelay } from '../startMockRelay';
import { TEST_DEVICES } from '../testDevices';

const RECENT_COMMAND_COUNT = 4;

export interface DisplaySnapshot {
  deviceId: string;
  label: string;
  state: DeviceState;
  files: StorageFile[];
  ledColor: string | null;
  patternSteps: PatternStep[] | null;
  firmwareOutcome: FirmwareOutcome;
  recentCommandTypes: string[];
}

/** Everything that the control page shows. */
export interface RelaySnapshot {
  isRunning: boolean;
  connectionCount: number;
  faults: Faults;
  displays: DisplaySnapshot[];
}

export function createRelaySnapshot(relay: MockRelay): RelaySnapshot {
  return {
    isRunning: relay.isRunning(),
    connectionCount: relay.getConnectionCount(),
    faults: relay.getFaults(),
    displays: TEST_DEVICES.map(({ deviceId, label }) => {
      const display = relay.getDisplay(deviceId);
      return {
        deviceId,
        label,
        state: display.getState(),
        files: display.getFiles().map(describeFile),
        ledColor: display.getLedColor(),
        patternSteps: display.getPatternSteps(),
        firmwareOutcome: display.getFirmwareOutcome(),
        recentCommandTypes: relay.receivedCommands
          .filter(command => command.deviceId === deviceId)
          .slice(-RECENT_COMMAND_COUNT)
          .map(command => command.type),
      };
    }),
  };
}
