import type { DeviceState } from '../../../src/contracts/deviceState';
import type { FirmwareProgress } from '../../../src/contracts/frames';
import type { CancelTimer, Clock } from '../../../src/platform/clock';
import { CommandError } from '../commandError';

export const FIRMWARE_OUTCOMES = ['success', 'failedEvent', 'oldVersion', 'stall'] as const;
const FIRMWARE_STEP_MS = 1000;
const FIRMWARE_RESTART_MS = 3000;
export const FIRMWARE_STALL_TIMEOUT_MS = 120_000;

const STEP_PERCENT = 10;
const STALL_PERCENT = 40;
const FAILURE_PERCENT = 60;

export type FirmwareOutcome = (typeof FIRMWARE_OUTCOMES)[number];
export type FirmwareVersions = Pick<DeviceState, 'firmware' | 'latestFirmware'>;

export interface FirmwareUpdater {
  getState(): FirmwareVersions & Pick<DeviceState, 'firmwareProgress'>;
  isRestarting(): boolean;
  getOutcome(): FirmwareOutcome;
  setOutcome(outcome: FirmwareOutcome): void;
  setVersions(versions: Partial<FirmwareVersions>): void;
  startUpdate(version: string): void;
  dispose(): void;
}

interface FirmwareUpdaterOptions {
  clock: Clock;
  initialVersions: FirmwareVersions;
  onProgress(progress: FirmwareProgress): void;
  onChange(): void;
}

export function createFirmwareUpdater(options: FirmwareUpdaterOptions): FirmwareUpdater {
  const { clock, initialVersions, onProgress, onChange } = options;
  let versions = initialVersions;
  let outcome: FirmwareOutcome = 'success';
  let firmwareProgress: number | null = null;
  let isRestarting = false;
  let cancelTimer: CancelTimer | undefined;

  function finishUpdate(firmware: string): void {
    versions = { ...versions, firmware };
    firmwareProgress = null;
    isRestarting = false;
    onChange();
  }

  function advanceUpdate(version: string, percent: number): void {
    if (outcome === 'failedEvent' && percent >= FAILURE_PERCENT) {
      onProgress({ operation: 'firmware', status: 'failed', percent });
      finishUpdate(versions.firmware);
      return;
    }
    firmwareProgress = percent;
    isRestarting = percent === 100;
    onProgress({ operation: 'firmware', status: isRestarting ? 'completed' : 'running', percent });
    onChange();

    if (isRestarting) {
      const installedVersion = outcome === 'success' ? version : versions.firmware;
      cancelTimer = clock.startTimer(() => finishUpdate(installedVersion), FIRMWARE_RESTART_MS);
    } else if (outcome === 'stall' && percent >= STALL_PERCENT) {
      cancelTimer = clock.startTimer(
        () => finishUpdate(versions.firmware),
        FIRMWARE_STALL_TIMEOUT_MS,
      );
    } else {
      cancelTimer = clock.startTimer(
        () => advanceUpdate(version, percent + STEP_PERCENT),
        FIRMWARE_STEP_MS,
      );
    }
  }

  return {
    getState: () => ({ ...versions, firmwareProgress }),
    isRestarting: () => isRestarting,
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setVersions(changedVersions) {
      versions = { ...versions, ...changedVersions };
      onChange();
    },
    startUpdate(version) {
      if (version !== versions.latestFirmware) {
        throw new CommandError('invalidPayload', `Firmware ${version} is not available.`);
      }
      advanceUpdate(version, 0);
    },
    dispose: () => cancelTimer?.(),
  };
}
