import { useMemo } from 'react';

import type { PatternStep } from '../../contracts/deviceState';
import { createSolidSteps, LED_OFF_COLOR } from '../../domain/patterns/ledSteps';

/** A solid `#RRGGBB` colour, the steps of a pattern, or null for off. */
export type LedSource = string | readonly PatternStep[] | null;

export function useLedSteps(leds: LedSource): readonly PatternStep[] {
  return useMemo(
    () =>
      typeof leds === 'string' || leds === null ? createSolidSteps(leds ?? LED_OFF_COLOR) : leds,
    [leds],
  );
}
