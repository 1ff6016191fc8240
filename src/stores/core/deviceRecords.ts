import { z } from 'zod';

import { pairedDeviceSchema } from '../../domain/device';
import { defineRecordType } from '../../services/storage/recordType';

export const deviceRecordType = defineRecordType('device', pairedDeviceSchema);

export const preferencesRecordType = defineRecordType(
  'preferences',
  z.object({ lastUsedDeviceId: z.string().nullable() }),
);
