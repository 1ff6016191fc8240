import { compareVersions, validate } from 'compare-versions';

import type { FirmwareProgress } from '../contracts/frames';
import type { CommandFailure, CommandResult } from './commandResult';
import type { DeviceSnapshot } from './device';

export type FirmwareFields = Pick<
  DeviceSnapshot,
  'firmware' | 'latestFirmware' | 'firmwareProgress'
>;

/** `targetVersion` is null for an update that the desktop started without naming a version. */
export type FirmwareUpdate =
  | { status: 'idle' }
  | { status: 'requesting'; targetVersion: string }
  | { status: 'running'; targetVersion: string | null; percent: number }
  | { status: 'succeeded'; targetVersion: string }
  | {
      status: 'failed';
      targetVersion: string | null;
      /** The progress at which a started update failed. */
      percent: number | null;
      /** Set when the `firmwareUpdate` command itself failed. */
      commandFailure: CommandFailure | null;
    };

export type FirmwareInput =
  | { type: 'requested'; targetVersion: string }
  | { type: 'commandSettled'; result: CommandResult }
  | { type: 'onlineState'; state: FirmwareFields }
  | { type: 'progress'; progress: FirmwareProgress }
  | { type: 'stalled' };

export const NO_FIRMWARE_UPDATE: FirmwareUpdate = { status: 'idle' };

/** Compares numerically. Returns null when either version is unparseable. */
function compareFirmware(left: string, right: string | null): number | null {
  return right !== null && validate(left.trim()) && validate(right.trim())
    ? compareVersions(left.trim(), right.trim())
    : null;
}

export function getAvailableVersion({ firmware, latestFirmware }: FirmwareFields): string | null {
  return compareFirmware(firmware, latestFirmware) === -1 ? latestFirmware : null;
}

function failUpdate({
  targetVersion,
  percent,
}: FirmwareUpdate & { status: 'running' }): FirmwareUpdate {
  return { status: 'failed', targetVersion, percent, commandFailure: null };
}

function applyState(update: FirmwareUpdate, state: FirmwareFields): FirmwareUpdate {
  const percent = state.firmwareProgress;
  const isTracking = update.status !== 'idle' && update.status !== 'succeeded';
  const targetVersion = isTracking ? update.targetVersion : getAvailableVersion(state);

  if (targetVersion !== null && (compareFirmware(state.firmware, targetVersion) ?? -1) >= 0) {
    return { status: 'succeeded', targetVersion };
  }
  if (percent === null) {
    if (update.status !== 'running') {
      return update;
    }
    return targetVersion === null ? NO_FIRMWARE_UPDATE : failUpdate(update);
  }
  // The desktop keeps reporting the progress of a stalled update until it clears it.
  const isStillStalled = update.status === 'failed' && update.percent === percent;
  return isStillStalled ? update : { status: 'running', targetVersion, percent };
}

export function reduceFirmwareUpdate(update: FirmwareUpdate, input: FirmwareInput): FirmwareUpdate {
  switch (input.type) {
    case 'requested':
      return { status: 'requesting', targetVersion: input.targetVersion };
    case 'commandSettled': {
      if (update.status !== 'requesting') {
        return update;
      }
      const { targetVersion } = update;
      return input.result.status === 'acked'
        ? { status: 'running', targetVersion, percent: 0 }
        : { status: 'failed', targetVersion, percent: null, commandFailure: input.result };
    }
    case 'onlineState':
      return applyState(update, input.state);
    case 'progress':
      if (update.status !== 'running') {
        return update;
      }
      // `completed` is not success: only a state with the target version is.
      return input.progress.status === 'failed'
        ? failUpdate(update)
        : { ...update, percent: Math.max(update.percent, input.progress.percent) };
    case 'stalled':
      return update.status === 'running' ? failUpdate(update) : update;
  }
}
