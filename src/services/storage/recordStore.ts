import { chunk } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';
import mitt, { type Emitter } from 'mitt';
import { v4 as createUuid } from 'uuid';

import type { KeyValueStore } from '../../platform/keyValueStore';
import { runExclusively } from '../runExclusively';
import {
  formatRecordKey,
  parseRecord,
  parseRecordKey,
  serializeRecord,
  type RecordAddress,
  type RecordType,
} from './recordType';

/** Touches and frames are handled between two batches; parsing 500 designs at once blocks them. */
export const READ_BATCH_SIZE = 50;

export interface StoredRecord<Value> extends RecordAddress {
  value: Value;
}

export type RecordStoreEvents = {
  unreadableRecord: { key: string };
  writeFailed: undefined;
};

/** Operations run in call order. Writes resolve to false, and emit `writeFailed`, on failure. */
export interface RecordStore {
  events: Emitter<RecordStoreEvents>;
  /**
   * Reads one device's records of `type`, or every device's. Rejects when storage cannot be read.
   * An unreadable record is skipped, stays in storage and emits `unreadableRecord`.
   */
  readRecords<Value>(type: RecordType<Value>, deviceId?: string): Promise<StoredRecord<Value>[]>;
  writeRecord<Value>(
    type: RecordType<Value>,
    address: RecordAddress,
    value: Value,
  ): Promise<boolean>;
  removeRecord(type: RecordType<unknown>, address: RecordAddress): Promise<boolean>;
  removeDeviceRecords(deviceId: string): Promise<boolean>;
}

export function createRecordStore(keyValueStore: KeyValueStore): RecordStore {
  const events = mitt<RecordStoreEvents>();
  const mutex = new Mutex();
  const unreadableTexts = new Map<string, string>();

  async function runWrite(operation: () => Promise<void>): Promise<boolean> {
    try {
      await runExclusively(mutex, operation);
      return true;
    } catch {
      events.emit('writeFailed');
      return false;
    }
  }

  async function findKeys(filter: { typeName?: string; deviceId?: string }): Promise<string[]> {
    return (await keyValueStore.getAllKeys()).filter(key => {
      const { typeName, deviceId } = parseRecordKey(key);
      return (
        typeName === (filter.typeName ?? typeName) && deviceId === (filter.deviceId ?? deviceId)
      );
    });
  }

  /** Returns null, and reports the key, when `text` is unreadable. */
  function parseStoredText<Value>(
    type: RecordType<Value>,
    key: string,
    text: string,
  ): StoredRecord<Value> | null {
    const record = parseRecord(type, text);
    if (record === null) {
      unreadableTexts.set(key, text);
      events.emit('unreadableRecord', { key });
      return null;
    }
    const { deviceId, recordId } = parseRecordKey(key);
    return { deviceId, recordId, ...record };
  }

  async function readRecords<Value>(
    type: RecordType<Value>,
    deviceId?: string,
  ): Promise<StoredRecord<Value>[]> {
    const keys = await findKeys({ typeName: type.name, deviceId });
    const records: StoredRecord<Value>[] = [];
    for (const batchKeys of chunk(keys, READ_BATCH_SIZE)) {
      const texts = await keyValueStore.getMany(batchKeys);
      for (const key of batchKeys) {
        const record = parseStoredText(type, key, texts[key] ?? '');
        if (record !== null) {
          records.push(record);
        }
      }
    }
    return records;
  }

  /** An unreadable record at `key` moves to a new key of the same type in the same transaction. */
  async function writeText(key: string, text: string): Promise<void> {
    const unreadableText = unreadableTexts.get(key);
    await keyValueStore.setMany(
      unreadableText === undefined
        ? { [key]: text }
        : { [key]: text, [`${key}/unreadable-${createUuid()}`]: unreadableText },
    );
    unreadableTexts.delete(key);
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await keyValueStore.removeMany(keys);
      keys.forEach(key => unreadableTexts.delete(key));
    }
  }

  return {
    events,
    readRecords: (type, deviceId) => runExclusively(mutex, () => readRecords(type, deviceId)),
    writeRecord: (type, address, value) =>
      runWrite(() => writeText(formatRecordKey(type.name, address), serializeRecord(type, value))),
    removeRecord: (type, address) =>
      runWrite(() => {
        const key = formatRecordKey(type.name, address);
        return removeKeys(unreadableTexts.has(key) ? [] : [key]);
      }),
    removeDeviceRecords: deviceId => runWrite(async () => removeKeys(await findKeys({ deviceId }))),
  };
}
