import { z } from 'zod';

import { pairedDeviceSchema, type PairedDevice } from '../../domain/device';
import type { RecordType } from '../../services/storage/recordType';

export const deviceRecordType: RecordType<PairedDevice> = {
  name: 'device',
  schemaVersion: 1,
  schema: pairedDeviceSchema,
};

export const preferencesRecordType: RecordType<{ lastUsedDeviceId: string | null }> = {
  name: 'preferences',
  schemaVersion: 1,
  schema: z.object({ lastUsedDeviceId: z.string().nullable() }),
};
