import { z } from 'zod';

import { percentSchema, stateReportSchema } from './deviceState';

export const MAX_FRAME_BYTES = 1024 * 1024;

const errorCodeSchema = z.enum([
  'unknownDevice',
  'deviceOffline',
  'deviceBusy',
  'invalidPayload',
  'fileNotFound',
  'storageFull',
  'unknownSymbol',
  'unknownCity',
]);

/** The command envelope. `payloadSchemas[type]` validates its payload. */
export const commandFrameSchema = z.object({
  commandId: z.string(),
  deviceId: z.string(),
  type: z.string(),
  payload: z.unknown(),
  sentAt: z.iso.datetime(),
});

/** The reply envelope. `replyDataSchemas[type]` validates the data of an ok reply. */
export const replyFrameSchema = z.object({
  commandId: z.string(),
  status: z.enum(['ok', 'error']),
  error: z.string().nullish(),
  data: z.unknown().optional(),
});

export const errorDataSchema = z.object({ code: errorCodeSchema });

const firmwareProgressSchema = z.object({
  operation: z.literal('firmware'),
  status: z.enum(['running', 'completed', 'failed']),
  percent: percentSchema,
});

export const eventFrameSchema = z.discriminatedUnion('event', [
  z.object({ deviceId: z.string(), event: z.literal('state'), data: stateReportSchema }),
  z.object({ deviceId: z.string(), event: z.literal('progress'), data: firmwareProgressSchema }),
  z.object({
    deviceId: z.string(),
    event: z.enum(['online', 'offline']),
    data: z.unknown().optional(),
  }),
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type CommandFrame = z.infer<typeof commandFrameSchema>;
export type ReplyFrame = z.infer<typeof replyFrameSchema>;
export type EventFrame = z.infer<typeof eventFrameSchema>;
export type FirmwareProgress = z.infer<typeof firmwareProgressSchema>;
