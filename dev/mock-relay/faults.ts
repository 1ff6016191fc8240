import { z } from 'zod';

import { payloadSchemas } from '../../src/contracts/commands';

export const REFUSAL_MESSAGE = 'The desktop app refused the request.';

export const commandTypeSchema = z.object(payloadSchemas).keyof();

/** `true` selects every command type and `false` none. */
const commandSelectorSchema = z.union([z.boolean(), z.array(commandTypeSchema)]);

export const faultsSchema = z.object({
  /** The command is not executed and gets an error reply without a code. */
  refuse: commandSelectorSchema,
  /** The command is not executed and gets no reply. */
  silent: commandSelectorSchema,
  /** The command is executed and gets no reply. */
  dropReply: commandSelectorSchema,
  /** Every command gets `unknownDevice`. */
  unknownId: z.boolean(),
  /** The delay between the receipt of a command and its execution. */
  latencyMs: z.number().nonnegative(),
  /** Frames lack `pluginData`, `screenImage` and `data.code`. */
  omitOptionalData: z.boolean(),
  /** The number of chunks to accept before the connection is dropped, once. */
  dropAfterUploadChunks: z.int().nonnegative().nullable(),
});

export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = {
  refuse: false,
  silent: false,
  dropReply: false,
  unknownId: false,
  latencyMs: 0,
  omitOptionalData: false,
  dropAfterUploadChunks: null,
};

export function matchesCommandType(selector: boolean | string[], type: string): boolean {
  return typeof selector === 'boolean' ? selector : selector.includes(type);
}
