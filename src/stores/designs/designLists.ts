import type { Download, Output } from '../../domain/designs/cachedImage';
import type { Design } from '../../domain/designs/design';
import type { DesignDraft } from '../../domain/designs/draft';
import type { PinnedStatus } from '../../domain/designs/quickStatus';
import type { SentFile } from '../../domain/designs/sentFile';
import { persistAsOneRecord, persistAsRecordPerItem } from '../../services/designs/listPersistence';
import {
  designRecordType,
  downloadsRecordType,
  draftRecordType,
  outputsRecordType,
  pinnedStatusesRecordType,
  sentFilesRecordType,
} from '../../services/designs/recordTypes';
import type { AppCore } from '../core/appCore';
import { createStoredLists, type StoredLists } from './storedLists';

/** Everything that the design feature stores. */
export interface DesignLists {
  designs: StoredLists<Design>;
  /** At most one per device. */
  drafts: StoredLists<DesignDraft>;
  pinnedStatuses: StoredLists<PinnedStatus>;
  /** Newest first, as are `downloads` and `sentFiles`. */
  outputs: StoredLists<Output>;
  downloads: StoredLists<Download>;
  sentFiles: StoredLists<SentFile>;
}

export function createDesignLists(core: AppCore): DesignLists {
  const { records } = core;
  return {
    designs: createStoredLists(
      core,
      persistAsRecordPerItem(records, designRecordType, design => design.id),
    ),
    drafts: createStoredLists(
      core,
      persistAsRecordPerItem(records, draftRecordType, () => undefined),
    ),
    pinnedStatuses: createStoredLists(core, persistAsOneRecord(records, pinnedStatusesRecordType)),
    outputs: createStoredLists(core, persistAsOneRecord(records, outputsRecordType)),
    downloads: createStoredLists(core, persistAsOneRecord(records, downloadsRecordType)),
    sentFiles: createStoredLists(core, persistAsOneRecord(records, sentFilesRecordType)),
  };
}
