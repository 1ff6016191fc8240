import { z } from 'zod';

import { hexColorSchema, type LedState } from '../../contracts/deviceState';
import { convertHexToHsv } from '../color';
import { createSolidLedState } from '../ledState';
import type { Design } from './design';
import type { TemplateId } from './templates';

export const pinnedStatusSchema = z.object({ designId: z.string(), color: hexColorSchema });

export type PinnedStatus = z.infer<typeof pinnedStatusSchema>;

/** A design plus the `color` of the LEDs. */
export type QuickStatus =
  | { type: 'builtIn'; id: TemplateId; label: string; color: string }
  | { type: 'pinned'; id: string; label: string; color: string; design: Design };

export function getStatusLedState({ color }: Pick<QuickStatus, 'color'>): LedState {
  return createSolidLedState(convertHexToHsv(color));
}
