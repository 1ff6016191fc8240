import { listSceneFileNames } from '../../domain/designs/sceneFiles';
import { CACHE_FILE_PREFIX } from '../../services/designs/cacheFiles';
import type { FileReferences } from '../../services/designs/fileCollector';
import { designRecordType, draftRecordType } from '../../services/designs/recordTypes';
import {
  getDesignThumbnail,
  getImageThumbnail,
  THUMBNAIL_FILE_PREFIX,
} from '../../services/designs/thumbnails';
import { parseRecordKey } from '../../services/storage/recordType';
import { TEMPORARY_FILE_PREFIX } from '../../services/temporaryFiles';
import type { AppCore } from '../core/appCore';
import { deviceRecordType } from '../core/deviceRecords';
import type { DesignLists } from './designLists';

/** An unreadable device record hides that device's designs. */
const IMAGE_OWNING_TYPE_NAMES = [designRecordType, draftRecordType, deviceRecordType].map(
  type => type.name,
);

/** Files that can be created again, so no unreadable record depends on them. */
const DERIVED_FILE_PREFIXES = [CACHE_FILE_PREFIX, THUMBNAIL_FILE_PREFIX, TEMPORARY_FILE_PREFIX];

/** Decides which files are in use. `leases` holds the file names of each open editor session. */
export function createFileReferences(
  { devices, storageHealth }: AppCore,
  { designs, drafts, outputs, downloads }: DesignLists,
  leases: ReadonlySet<ReadonlySet<string>>,
): FileReferences {
  const referencingLists = [designs, drafts, outputs, downloads];
  const listDeviceIds = (): string[] => devices.listDevices().map(({ id }) => id);

  function hasUnknownReferences(): boolean {
    const hasUnloadedList = referencingLists.some(lists => !listDeviceIds().every(lists.isLoaded));
    const hasUnreadableRecord = storageHealth
      .getState()
      .unreadableKeys.some(key => IMAGE_OWNING_TYPE_NAMES.includes(parseRecordKey(key).typeName));
    return hasUnloadedList || hasUnreadableRecord;
  }

  function listReferencedFileNames(): string[] {
    const allDesigns = designs.getAllItems();
    const images = [...outputs.getAllItems(), ...downloads.getAllItems()];
    return [
      ...allDesigns.flatMap(listSceneFileNames),
      ...drafts.getAllItems().flatMap(draft => listSceneFileNames(draft.scene)),
      ...allDesigns.map(design => getDesignThumbnail(design).fileName),
      ...images.flatMap(image => [image.fileName, getImageThumbnail(image).fileName]),
      ...[...leases].flatMap(fileNames => [...fileNames]),
    ];
  }

  return {
    async load() {
      // One list at a time, so that parsing many designs does not block the UI in one piece.
      for (const deviceId of listDeviceIds()) {
        for (const lists of referencingLists) {
          await lists.loadItems(deviceId);
        }
      }
    },
    createPredicate() {
      const referencedNames = new Set(listReferencedFileNames());
      const keepsSourceFiles = hasUnknownReferences();
      return fileName =>
        referencedNames.has(fileName) ||
        (keepsSourceFiles && !DERIVED_FILE_PREFIXES.some(prefix => fileName.startsWith(prefix)));
    },
  };
}
