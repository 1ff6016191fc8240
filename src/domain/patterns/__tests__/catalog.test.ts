import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { uniqBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import { LED_COUNT, type PatternStep, patternStepSchema } from '../../../contracts/deviceState';
import { PATTERNS } from '../catalog';
import { getLedSteps, LED_OFF_COLOR } from '../ledSteps';
import { PATTERN_CATEGORIES } from '../pattern';
import { sampleSteps } from '../sampleSteps';

extend([a11yPlugin]);

const SAMPLE_INTERVAL_MS = 20;
/** WCAG 2.3.1: a flash is a pair of opposing changes of at least this relative luminance. */
const FLASH_LUMINANCE_CHANGE = 0.1;

/** Returns the times at which one LED reverses between getting brighter and getting darker. */
function findReversalTimes(steps: readonly PatternStep[], ledIndex: number): number[] {
  const getLuminance = (timeMs: number) =>
    colord(sampleSteps(steps, timeMs)[ledIndex]!).luminance();
  const times: number[] = [];
  let extreme = getLuminance(0);
  let direction = 0;
  for (const timeMs of range(0, sumBy(steps, step => step.durationMs) + 1000, SAMPLE_INTERVAL_MS)) {
    const change = getLuminance(timeMs) - extreme;
    if (Math.sign(change) === direction) {
      extreme += change;
    } else if (Math.abs(change) >= FLASH_LUMINANCE_CHANGE) {
      extreme += change;
      direction = Math.sign(change);
      times.push(timeMs);
    }
  }
  return times;
}

function getPeakFlashRate(steps: readonly PatternStep[]): number {
  const rates = range(LED_COUNT).flatMap(ledIndex => {
    const times = findReversalTimes(steps, ledIndex);
    return times.map(
      start => times.filter(time => time >= start && time < start + 1000).length / 2,
    );
  });
  return Math.max(0, ...rates);
}

function findPatternIds(predicate: (steps: readonly PatternStep[]) => boolean): string[] {
  return PATTERNS.filter(({ steps }) => predicate(steps)).map(({ id }) => id);
}

describe('pattern catalogue', () => {
  it('has at least 40 patterns with distinct IDs', () => {
    expect(uniqBy(PATTERNS, pattern => pattern.id)).toHaveLength(PATTERNS.length);
    expect(PATTERNS.length).toBeGreaterThanOrEqual(40);
  });

  it('covers every category', () => {
    expect(new Set(PATTERNS.map(pattern => pattern.category))).toEqual(new Set(PATTERN_CATEGORIES));
  });

  it('has only steps that the protocol accepts', () => {
    expect(
      findPatternIds(steps => !patternStepSchema.array().min(2).safeParse(steps).success),
    ).toEqual([]);
  });

  it('gives every pattern its own sequence of colours', () => {
    const distinctPatterns = uniqBy(PATTERNS, ({ steps }) => steps.map(step => step.colors).join());

    expect(distinctPatterns).toHaveLength(PATTERNS.length);
  });

  it('starts every pattern with a lit LED, for the still preview', () => {
    expect(
      findPatternIds(steps => sampleSteps(steps, 0).every(color => color === LED_OFF_COLOR)),
    ).toEqual([]);
  });

  it('flashes no LED more than three times a second', () => {
    expect(findPatternIds(steps => getPeakFlashRate(steps) > 3)).toEqual([]);
  });
});

describe('getLedSteps', () => {
  it('represents an unknown pattern by the last solid colour', () => {
    const steps = getLedSteps({
      mode: 'pattern',
      patternId: 'desktop-only',
      h: 120,
      s: 100,
      v: 100,
    });

    expect(sampleSteps(steps, 0)).toEqual(new Array(LED_COUNT).fill('#00FF00'));
  });
});
