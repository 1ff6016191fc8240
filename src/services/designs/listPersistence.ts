import { difference, differenceBy } from 'es-toolkit/array';

import type { RecordStore } from '../storage/recordStore';
import type { RecordType } from '../storage/recordType';

/** How one device's list of items maps to stored records. */
export interface ListPersistence<Item> {
  /** Rejects when storage cannot be read. */
  readItems(deviceId: string): Promise<Item[]>;
  /** Resolves to false on failure. */
  writeItems(deviceId: string, items: readonly Item[], previous: readonly Item[]): Promise<boolean>;
}

/** Stores the whole list, and its order, in one record. */
export function persistAsOneRecord<Item>(
  records: RecordStore,
  type: RecordType<Item[]>,
): ListPersistence<Item> {
  return {
    readItems: async deviceId => (await records.readRecords(type, deviceId))[0]?.value ?? [],
    writeItems: (deviceId, items) => records.writeRecord(type, { deviceId }, [...items]),
  };
}

/** Stores each item in its own record, so that a corrupt one does not affect the others. */
export function persistAsRecordPerItem<Item>(
  records: RecordStore,
  type: RecordType<Item>,
  getRecordId: (item: Item) => string | undefined,
): ListPersistence<Item> {
  return {
    readItems: async deviceId =>
      (await records.readRecords(type, deviceId)).map(record => record.value),
    async writeItems(deviceId, items, previous) {
      const changedItems = difference(items, previous);
      // An invalid value, such as a NaN position, would replace a good record with an unreadable one.
      if (changedItems.some(item => !type.schema.safeParse(item).success)) {
        return false;
      }
      const results = await Promise.all([
        ...changedItems.map(item =>
          records.writeRecord(type, { deviceId, recordId: getRecordId(item) }, item),
        ),
        ...differenceBy(previous, items, getRecordId).map(item =>
          records.removeRecord(type, { deviceId, recordId: getRecordId(item) }),
        ),
      ]);
      return results.every(Boolean);
    },
  };
}
