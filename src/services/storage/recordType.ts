import { z } from 'zod';

import { parseJson } from '../parseJson';

export interface RecordType<Value> {
  /** The second segment of the storage key. */
  name: string;
  schemaVersion: number;
  schema: z.ZodType<Value>;
}

export interface RecordAddress {
  /** `APP_SCOPE` for a record that belongs to no device. */
  deviceId: string;
  /** Omitted when a device has one record of the type. */
  recordId?: string;
}

/** Cannot collide with a device ID, which is upper case. */
export const APP_SCOPE = 'app';

const KEY_SEPARATOR = '/';

const envelopeSchema = z.object({ schemaVersion: z.int(), data: z.unknown() });

export function defineRecordType<Value>(
  name: string,
  schema: z.ZodType<Value>,
  schemaVersion: number = 1,
): RecordType<Value> {
  return { name, schemaVersion, schema };
}

/** Returns `<deviceId>/<typeName>` or `<deviceId>/<typeName>/<recordId>`. */
export function formatRecordKey(typeName: string, { deviceId, recordId }: RecordAddress): string {
  return [deviceId, typeName, ...(recordId === undefined ? [] : [recordId])].join(KEY_SEPARATOR);
}

export function parseRecordKey(key: string): RecordAddress & { typeName: string } {
  const [deviceId = '', typeName = '', recordId] = key.split(KEY_SEPARATOR);
  return { deviceId, typeName, recordId };
}

export function serializeRecord<Value>(type: RecordType<Value>, value: Value): string {
  return JSON.stringify({ schemaVersion: type.schemaVersion, data: value });
}

/** Returns null when `text` is corrupt or has another `schemaVersion`. */
export function parseRecord<Value>(type: RecordType<Value>, text: string): { value: Value } | null {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope?.schemaVersion !== type.schemaVersion) {
    return null;
  }
  const parsed = type.schema.safeParse(envelope.data);
  return parsed.success ? { value: parsed.data } : null;
}
