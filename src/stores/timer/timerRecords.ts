import { z } from 'zod';

import { timerConfigSchema, type TimerConfig } from '../../domain/timer/timerConfig';
import { timerRunSchema } from '../../domain/timer/timerRun';
import type { RecordType } from '../../services/storage/recordType';

const runRecordSchema = z.object({
  candidates: z.array(timerRunSchema),
  mutedRunId: z.string().nullable(),
});

export const timerConfigRecordType: RecordType<TimerConfig> = {
  name: 'timerConfig',
  schemaVersion: 1,
  schema: timerConfigSchema,
};

export const timerRunRecordType: RecordType<z.infer<typeof runRecordSchema>> = {
  name: 'timerRun',
  schemaVersion: 1,
  schema: runRecordSchema,
};
