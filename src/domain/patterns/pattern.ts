import type { PatternStep } from '../../contracts/deviceState';

export const PATTERN_CATEGORIES = [
  'police',
  'running',
  'pulse',
  'blink',
  'rainbow',
  'other',
] as const;

export type PatternCategory = (typeof PATTERN_CATEGORIES)[number];

/** The name is translated: its key in the `patterns` namespace is `names.<id>`. */
export interface Pattern<Id extends string = string> {
  id: Id;
  category: PatternCategory;
  /** Played in a loop. The first step also serves as the still preview. */
  steps: readonly PatternStep[];
}
