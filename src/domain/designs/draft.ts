import { z } from 'zod';

import { sceneSchema } from './design';

/** The editor's state. */
export const draftSchema = z.object({
  /** Null for a design that has never been saved. */
  designId: z.string().nullable(),
  name: z.string(),
  scene: sceneSchema,
});

export type DesignDraft = z.infer<typeof draftSchema>;
