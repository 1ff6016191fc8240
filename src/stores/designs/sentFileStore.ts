import { isCommandFailure, type CommandFailure } from '../../domain/commandResult';
import type { Output } from '../../domain/designs/cachedImage';
import { isNameOfContent } from '../../domain/designs/deviceFileName';
import {
  findReplaceableFiles,
  isPreviousRevision,
  type SentFile,
} from '../../domain/designs/sentFile';
import type { AppCore } from '../core/appCore';
import type { StoredLists } from './storedLists';

/** Tracks which design each file on a device belongs to. */
export interface SentFileStore {
  loadFiles(deviceId: string): Promise<boolean>;
  /** The device's name for `output`, when it is believed to hold it. Sends no command. */
  findDeviceFileName(deviceId: string, output: Output): string | null;
  /** Makes `file` the newest entry. A file that another entry uploaded stays an own upload. */
  recordFile(deviceId: string, file: SentFile): Promise<boolean>;
  /** The previous revisions of `current` whose deletion would free storage. */
  listReplaceableFiles(deviceId: string, current: SentFile): SentFile[];
  /** Sends its commands synchronously. A file that could not be deleted stays on record. */
  deletePreviousRevisions(deviceId: string, current: SentFile): Promise<CommandFailure | null>;
  /** Leaves the owner's files on the device. */
  forgetFiles(deviceId: string, ownerId: string): Promise<boolean>;
}

export function createSentFileStore(
  { deviceFiles }: AppCore,
  sentFiles: StoredLists<SentFile>,
): SentFileStore {
  /** The listing lags one round trip behind an upload, so the record stands in for it meanwhile. */
  function listKnownFiles(deviceId: string): { name: string; sizeBytes: number }[] {
    const { listing, listCommand } = deviceFiles.store.getState().devices[deviceId] ?? {};
    const recordedFiles = sentFiles
      .getItems(deviceId)
      .map(({ deviceFileName, sizeBytes }) => ({ name: deviceFileName, sizeBytes }));
    return [...(listing?.files ?? []), ...(listCommand?.status === 'acked' ? [] : recordedFiles)];
  }

  return {
    loadFiles: sentFiles.loadItems,
    findDeviceFileName: (deviceId, output) =>
      listKnownFiles(deviceId).find(
        ({ name, sizeBytes }) => isNameOfContent(name, output) && sizeBytes === output.sizeBytes,
      )?.name ?? null,
    recordFile: (deviceId, file) =>
      sentFiles.updateItems(deviceId, items => {
        const sameFiles = items.filter(item => item.deviceFileName === file.deviceFileName);
        const isOwnUpload = [file, ...sameFiles].some(item => item.isOwnUpload);
        const replaced = sameFiles.find(item => item.ownerId === file.ownerId);
        return [{ ...file, isOwnUpload }, ...items.filter(item => item !== replaced)];
      }),
    listReplaceableFiles(deviceId, current) {
      const knownNames = listKnownFiles(deviceId).map(file => file.name);
      return findReplaceableFiles(sentFiles.getItems(deviceId), current).filter(file =>
        knownNames.includes(file.deviceFileName),
      );
    },
    async deletePreviousRevisions(deviceId, current) {
      const files = sentFiles.getItems(deviceId);
      const deletions = await Promise.all(
        findReplaceableFiles(files, current).map(async file => ({
          file,
          result: await deviceFiles.deleteFile(deviceId, file.deviceFileName),
        })),
      );
      const failures = deletions.filter(({ result }) => isCommandFailure(result));
      // Compared by identity: an entry that a later send has recorded again must stay.
      const obsoleteFiles = files.filter(
        file => isPreviousRevision(file, current) && !failures.some(item => item.file === file),
      );
      await sentFiles.updateItems(deviceId, items =>
        items.filter(item => !obsoleteFiles.includes(item)),
      );
      return failures.map(({ result }) => result).find(isCommandFailure) ?? null;
    },
    forgetFiles: (deviceId, ownerId) =>
      sentFiles.updateItems(deviceId, items => items.filter(item => item.ownerId !== ownerId)),
  };
}
