import { z } from 'zod';

import {
  byteCountSchema,
  hexColorSchema,
  hsvSchema,
  jsonObjectSchema,
  patternStepSchema,
  percentSchema,
  stateReportSchema,
  timerPhaseSchema,
} from './deviceState';

export const MAX_CHUNK_BYTES = 32_768;
export const MAX_SCHEDULED_PHASE_COUNT = 23;

/** The commands that a display accepts during a firmware update. */
export const READ_ONLY_COMMAND_TYPES: readonly CommandType[] = ['hello', 'getInfo', 'listFiles'];

const fileKindSchema = z.enum(['image', 'gif', 'other']);

const storageFileSchema = z.object({
  name: z.string(),
  sizeBytes: byteCountSchema,
  kind: fileKindSchema.catch('other'),
});

export const scheduledPhaseSchema = z.object({
  phase: timerPhaseSchema,
  durationSec: z.number().positive(),
  color: hexColorSchema,
});

const emptyPayloadSchema = z.object({});
const fileNamePayloadSchema = z.object({ name: z.string().min(1) });
const preserveActiveMode = z.boolean().optional();

export const payloadSchemas = {
  hello: emptyPayloadSchema,
  getInfo: z.object({ screenImageOffset: byteCountSchema.optional() }),
  setSolid: hsvSchema.extend({ preserveActiveMode }),
  setPattern: z.object({
    patternId: z.string().min(1),
    steps: z.array(patternStepSchema).min(1).optional(),
    preserveActiveMode,
  }),
  setBrightness: z.object({ target: z.enum(['led', 'screen']), value: percentSchema }),
  uploadFile: z.object({
    uploadId: z.string().min(1),
    name: z.string().min(1),
    kind: fileKindSchema,
    sizeBytes: byteCountSchema,
    offset: byteCountSchema,
    chunkBase64: z.string(),
  }),
  showFile: fileNamePayloadSchema,
  deleteFile: fileNamePayloadSchema,
  listFiles: emptyPayloadSchema,
  timerPhase: z.discriminatedUnion('phase', [
    z.object({ runId: z.string(), phase: z.literal('idle') }),
    z.object({
      runId: z.string(),
      phase: z.enum([...timerPhaseSchema.options, 'paused']),
      phaseEndsAt: z.iso.datetime().nullable(),
      remainingSec: z.number().nonnegative(),
      color: hexColorSchema,
      scheduledPhases: z.array(scheduledPhaseSchema).max(MAX_SCHEDULED_PHASE_COUNT),
    }),
  ]),
  showPlugin: z.object({ plugin: z.string().min(1), settings: jsonObjectSchema }),
  firmwareUpdate: z.object({ version: z.string().min(1) }),
};

const screenImageSchema = z.object({
  name: z.string(),
  sizeBytes: byteCountSchema,
  chunkBase64: z.string(),
});

const ignoredDataSchema = z.unknown();

/** The `data` of an ok reply, by command type. */
export const replyDataSchemas = {
  hello: stateReportSchema,
  getInfo: z.intersection(
    stateReportSchema,
    z.object({ screenImage: screenImageSchema.nullish() }),
  ),
  setSolid: ignoredDataSchema,
  setPattern: ignoredDataSchema,
  setBrightness: ignoredDataSchema,
  uploadFile: z.object({ nextOffset: byteCountSchema }),
  showFile: ignoredDataSchema,
  deleteFile: ignoredDataSchema,
  listFiles: z.object({
    files: z.array(storageFileSchema),
    storageUsed: byteCountSchema,
    storageTotal: byteCountSchema,
  }),
  timerPhase: ignoredDataSchema,
  showPlugin: ignoredDataSchema,
  firmwareUpdate: ignoredDataSchema,
} satisfies Record<CommandType, z.ZodType>;

export type CommandType = keyof typeof payloadSchemas;
export type CommandPayload<Type extends CommandType> = z.infer<(typeof payloadSchemas)[Type]>;
export type ReplyData<Type extends CommandType> = z.infer<(typeof replyDataSchemas)[Type]>;
export type FileKind = z.infer<typeof fileKindSchema>;
export type StorageFile = z.infer<typeof storageFileSchema>;
export type ScheduledPhase = z.infer<typeof scheduledPhaseSchema>;
