import type { Page } from '@playwright/test';

import type { MockRelay } from '../../../dev/mock-relay/startMockRelay';
import { TEST_DEVICE_IDS } from '../../../dev/mock-relay/testDevices';
import { STORAGE_KEY } from '../../../dev/preview/stand-ins/keyValueStore';
import type { Design } from '../../../src/domain/designs/design';
import { deviceSnapshotSchema } from '../../../src/domain/device';
import { designRecordType } from '../../../src/services/designs/recordTypes';
import {
  formatRecordKey,
  serializeRecord,
  type RecordAddress,
  type RecordType,
} from '../../../src/services/storage/recordType';
import { deviceRecordType } from '../../../src/stores/core/deviceRecords';

type Entry = [key: string, text: string];

export interface StoredData {
  /** One for each paired display, in the order of `TEST_DEVICE_IDS`. */
  nicknames?: string[];
  designs?: Design[];
  otherEntries?: Entry[];
}

const LAST_SEEN_AGE_MS = 4 * 60_000;

export function createEntry<Value>(
  type: RecordType<Value>,
  address: RecordAddress,
  value: Value,
): Entry {
  return [formatRecordKey(type.name, address), serializeRecord(type, value)];
}

/** Stores the records as an earlier launch would have. Call it before the page loads. */
export async function seedStorage(
  page: Page,
  relay: MockRelay,
  { nicknames = ['Office'], designs = [], otherEntries = [] }: StoredData,
): Promise<void> {
  const lastSeenTime = Date.now() - LAST_SEEN_AGE_MS;
  const deviceEntries = nicknames.map((nickname, index) => {
    const id = Object.values(TEST_DEVICE_IDS)[index]!;
    return createEntry(
      deviceRecordType,
      { deviceId: id },
      {
        id,
        nickname,
        addedAt: new Date(index).toISOString(),
        lastSeen: new Date(lastSeenTime).toISOString(),
        snapshot: deviceSnapshotSchema.parse(relay.getDisplay(id).getState()),
      },
    );
  });
  const designEntries = designs.map(design =>
    createEntry(designRecordType, { deviceId: design.deviceId, recordId: design.id }, design),
  );
  const entries = Object.fromEntries([...deviceEntries, ...designEntries, ...otherEntries]);
  await page.addInitScript(({ key, text }) => localStorage.setItem(key, text), {
    key: STORAGE_KEY,
    text: JSON.stringify(entries),
  });
}
