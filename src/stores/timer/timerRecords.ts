import { z } from 'zod';

import { timerConfigSchema } from '../../domain/timer/timerConfig';
import { timerRunSchema } from '../../domain/timer/timerRun';
import { defineRecordType } from '../../services/storage/recordType';

const runRecordSchema = z.object({
  candidates: z.array(timerRunSchema),
  mutedRunId: z.string().nullable(),
});

export const timerConfigRecordType = defineRecordType('timerConfig', timerConfigSchema);

export const timerRunRecordType = defineRecordType('timerRun', runRecordSchema);
