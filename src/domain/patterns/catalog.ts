import { blinkSteps } from './definitions/blink';
import { otherSteps } from './definitions/other';
import { policeSteps } from './definitions/police';
import { pulseSteps } from './definitions/pulse';
import { rainbowSteps } from './definitions/rainbow';
import { runningSteps } from './definitions/running';
import { type Pattern, PATTERN_CATEGORIES, type PatternCategory } from './pattern';

const STEPS_BY_CATEGORY = {
  police: policeSteps,
  running: runningSteps,
  pulse: pulseSteps,
  blink: blinkSteps,
  rainbow: rainbowSteps,
  other: otherSteps,
};

/** Displays store the ID of their pattern, so an ID must never change. */
export type PatternId = {
  [Category in PatternCategory]: keyof (typeof STEPS_BY_CATEGORY)[Category];
}[PatternCategory];

export const PATTERNS: ReadonlyArray<Pattern<PatternId>> = PATTERN_CATEGORIES.flatMap(category =>
  Object.entries(STEPS_BY_CATEGORY[category]).map(([id, steps]) => ({
    id: id as PatternId,
    category,
    steps,
  })),
);

/** The desktop application can set a pattern that is not in the catalogue. */
export function findPattern(id: string | null): Pattern<PatternId> | undefined {
  return PATTERNS.find(pattern => pattern.id === id);
}
