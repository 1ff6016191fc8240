import { z } from 'zod';

import { CommandError } from './commandError';

/** Throws `invalidPayload` with a message that names each invalid field. */
export function parsePayload<Payload>(schema: z.ZodType<Payload>, value: unknown): Payload {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new CommandError('invalidPayload', z.prettifyError(result.error));
  }
  return result.data;
}
