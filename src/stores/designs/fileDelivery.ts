import type { LedState } from '../../contracts/deviceState';
import {
  getErrorCode,
  isCommandFailure,
  UNAVAILABLE_FAILURE,
  type CommandFailure,
  type CommandResult,
} from '../../domain/commandResult';
import type { Output } from '../../domain/designs/cachedImage';
import type { SendFailure, StorageShortage } from '../../domain/designs/sendState';
import { checkStorage, type SentFile } from '../../domain/designs/sentFile';
import { createChunkWindow, uploadFile } from '../../services/upload/uploadFile';
import type { AppCore } from '../core/appCore';
import type { SendJob } from './sendJob';
import type { SentFileStore } from './sentFileStore';

export interface ShowResult {
  file: CommandResult;
  /** Resolves to the failure of the LED restore, if any. */
  ledFailure: Promise<CommandFailure | null>;
}

/** The relay commands of a send. A null failure means success, unless the job has been aborted. */
export interface FileDelivery {
  uploadOutput(
    job: SendJob,
    output: Output,
    file: SentFile,
    onProgress: (fraction: number) => void,
  ): Promise<SendFailure | null>;
  showFile(job: SendJob, deviceFileName: string): Promise<ShowResult>;
  /** Whether `showFile` failed because the device lacks the file. */
  isFileMissing(
    deviceId: string,
    deviceFileName: string,
    failure: CommandFailure,
  ): Promise<boolean>;
}

export function createFileDelivery(core: AppCore, sentFiles: SentFileStore): FileDelivery {
  const { availability, controls, dependencies, deviceFiles, devices, sendCommand } = core;
  const chunkWindow = createChunkWindow();

  function getShortage(deviceId: string, { sizeBytes }: SentFile): StorageShortage {
    const { storageTotal = 0, storageUsed = 0 } = devices.getSnapshot(deviceId) ?? {};
    return { sizeBytes, freeBytes: Math.max(storageTotal - storageUsed, 0) };
  }

  function checkDeviceStorage(deviceId: string, file: SentFile): SendFailure | null {
    return checkStorage(
      getShortage(deviceId, file),
      sentFiles.listReplaceableFiles(deviceId, file),
    );
  }

  async function reserveStorage(job: SendJob, file: SentFile): Promise<SendFailure | null> {
    const shortage = checkDeviceStorage(job.deviceId, file);
    if (shortage?.type !== 'replacementRequired' || !job.request.replacesPrevious) {
      return shortage;
    }
    const failure = await sentFiles.deletePreviousRevisions(job.deviceId, file);
    return failure && { type: 'command', failure };
  }

  async function restoreLeds(
    deviceId: string,
    ledState?: LedState,
  ): Promise<CommandFailure | null> {
    const requested = ledState ?? controls.getRequestedLedState(deviceId);
    if (requested === null) {
      return null;
    }
    await controls.restoreLedState(deviceId, requested);
    // The control's own state, because a colour chosen meanwhile supersedes a failed restore.
    const command = controls.store.getState().controls[deviceId]?.led?.command;
    return command !== undefined && isCommandFailure(command) ? command : null;
  }

  return {
    async uploadOutput(job, output, file, onProgress) {
      const { deviceId, signal } = job;
      const shortage = await reserveStorage(job, file);
      if (shortage !== null) {
        return shortage;
      }
      // Recorded first: the last chunk can arrive even when its reply does not.
      const [base64] = await Promise.all([
        dependencies.fileStore.readFile(output.fileName),
        sentFiles.recordFile(deviceId, file),
      ]);
      const name = file.deviceFileName;
      const options = {
        deviceId,
        name,
        kind: output.kind,
        base64,
        signal,
        chunkWindow,
        onProgress,
      };
      const result = await uploadFile(sendCommand, options);
      if (result.status === 'uploaded' || result.status === 'cancelled') {
        return null;
      }
      // The desktop app can fill the storage after the check above.
      const lateShortage =
        getErrorCode(result) === 'storageFull' ? checkDeviceStorage(deviceId, file) : null;
      return lateShortage ?? { type: 'command', failure: result };
    },
    async showFile({ deviceId, getLedState }, name) {
      // The LEDs are untouched, so their control must not record a failed restore.
      if (availability.getAvailability(deviceId) !== 'online') {
        return { file: UNAVAILABLE_FAILURE, ledFailure: Promise.resolve(null) };
      }
      const reply = sendCommand(deviceId, 'showFile', { name });
      // `showFile` turns the LEDs off. Waiting for its reply would leave them off if the phone locks.
      const ledFailure = restoreLeds(deviceId, getLedState());
      return { file: await reply, ledFailure };
    },
    async isFileMissing(deviceId, name, failure) {
      if (failure.status !== 'failed' || failure.reason !== 'refused') {
        return false;
      }
      if (failure.code !== null) {
        return failure.code === 'fileNotFound';
      }
      // Error codes are optional, so only a new listing tells.
      const result = await deviceFiles.refreshFiles(deviceId);
      return result.status === 'acked' && !result.data.files.some(file => file.name === name);
    },
  };
}
