import { range, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { timerConfigArbitrary } from '../../../../test/support/timerArbitraries';
import { payloadSchemas } from '../../../contracts/commands';
import { MINUTE_MS } from '../../duration';
import { pauseRun, renewRun, resumeRun, skipPhase, startRun } from '../runTransitions';
import { getRound } from '../schedule';
import { DEFAULT_TIMER_CONFIG as DEFAULTS, type TimerConfig } from '../timerConfig';
import {
  advanceRun,
  createTimerPayload,
  getRemainingSec,
  listPhases,
  type ActiveRun,
} from '../timerRun';

const elapsedMsArbitrary = fc.nat(12 * 60 * MINUTE_MS);

function getRunAt(config: TimerConfig, time: number): ActiveRun {
  const run = advanceRun(startRun('run', config, 0), time);
  if (run === null) {
    throw new Error(`The run has ended before time ${time}.`);
  }
  return run;
}

/** Renews the schedule at each phase end, as the app does in the foreground. */
function listPhaseNames(config: TimerConfig, phaseCount: number): string[] {
  const names: string[] = [];
  let run: ActiveRun | null = startRun('run', config, 0);
  while (run?.status === 'running' && names.length < phaseCount) {
    names.push(run.phase);
    run = advanceRun(renewRun(run, config), run.phaseEndsAt);
  }
  return names;
}

describe('cycles', () => {
  it.each(range(2, 11))('runs three full cycles with longEvery %i', longEvery => {
    const cycle = [...range(longEvery - 1).flatMap(() => ['work', 'break']), 'work', 'longBreak'];

    const names = listPhaseNames({ ...DEFAULTS, longEvery }, 3 * cycle.length);

    expect(names).toEqual([...cycle, ...cycle, ...cycle]);
  });

  it('ends after the long break when that is set', () => {
    const names = listPhaseNames({ ...DEFAULTS, longEvery: 2, stopsAfterLongBreak: true }, 10);

    expect(names).toEqual(['work', 'break', 'work', 'longBreak']);
  });

  it('schedules the next 23 phases', () => {
    expect(startRun('run', DEFAULTS, 0).scheduledPhases).toHaveLength(23);
  });

  it('changes phase exactly at the phase end', () => {
    const phases = [25 * MINUTE_MS - 1, 25 * MINUTE_MS].map(time => getRunAt(DEFAULTS, time).phase);

    expect(phases).toEqual(['work', 'break']);
  });
});

describe('skip', () => {
  it('counts a skipped work phase as completed', () => {
    const secondRound = getRunAt({ ...DEFAULTS, longEvery: 2 }, 31 * MINUTE_MS);

    const run = skipPhase(secondRound, { ...DEFAULTS, longEvery: 2 }, 31 * MINUTE_MS);

    expect(run).toMatchObject({ phase: 'longBreak', completedWork: 2 });
  });

  it('ends the run from its last phase', () => {
    const config = { ...DEFAULTS, longEvery: 2, stopsAfterLongBreak: true };

    const run = skipPhase(getRunAt(config, 56 * MINUTE_MS), config, 56 * MINUTE_MS);

    expect(run).toEqual({ status: 'idle', runId: 'run' });
  });
});

describe('changed settings', () => {
  it('applies a duration from the next phase', () => {
    const run = renewRun(getRunAt(DEFAULTS, 0), { ...DEFAULTS, workMin: 50 });

    expect([run.durationSec, run.scheduledPhases[1]?.durationSec]).toEqual([1500, 3000]);
  });

  it('takes the long break next when longEvery drops below the current round', () => {
    const thirdRound = getRunAt(DEFAULTS, 61 * MINUTE_MS);

    const run = renewRun(thirdRound, { ...DEFAULTS, longEvery: 2 });

    expect(run.scheduledPhases[0]?.phase).toBe('longBreak');
  });

  it('never counts a round beyond the round count', () => {
    expect(getRound({ phase: 'work', completedWork: 2 }, 2)).toEqual({ round: 3, roundCount: 3 });
  });
});

describe('for any settings', () => {
  it('gives the same run whether time passes in one step or in two', () => {
    fc.assert(
      fc.property(timerConfigArbitrary, elapsedMsArbitrary, elapsedMsArbitrary, (config, a, b) => {
        const run = startRun('run', config, 0);

        expect(advanceRun(advanceRun(run, a) ?? undefined, a + b)).toEqual(advanceRun(run, a + b));
      }),
    );
  });

  it('is idle from the moment that its schedule runs out', () => {
    fc.assert(
      fc.property(timerConfigArbitrary, config => {
        const run = startRun('run', config, 0);
        const endTime = sumBy([run, ...run.scheduledPhases], phase => phase.durationSec * 1000);

        expect(advanceRun(run, endTime - 1)).not.toBeNull();
        expect(advanceRun(run, endTime)).toBeNull();
      }),
    );
  });

  it('moves no phase end when the schedule is renewed', () => {
    fc.assert(
      fc.property(timerConfigArbitrary, elapsedMsArbitrary, (config, time) => {
        const run = advanceRun(startRun('run', config, 0), time);
        const renewed = run && renewRun(run, config);
        if (run?.status === 'running' && renewed?.status === 'running') {
          const endTimes = listPhases(run).map(phase => phase.phaseEndsAt);
          const renewedEndTimes = listPhases(renewed).map(phase => phase.phaseEndsAt);

          expect(renewedEndTimes.slice(0, endTimes.length)).toEqual(endTimes);
        }
      }),
    );
  });

  it('loses no time during a pause', () => {
    fc.assert(
      fc.property(timerConfigArbitrary, fc.nat(MINUTE_MS), elapsedMsArbitrary, (config, at, ms) => {
        const run = getRunAt(config, at);

        const resumed = resumeRun(pauseRun(run, at), at + ms);

        expect(getRemainingSec(resumed, at + ms)).toBe(getRemainingSec(run, at));
      }),
    );
  });

  it('creates a payload that the protocol accepts', () => {
    fc.assert(
      fc.property(timerConfigArbitrary, fc.nat(3 * MINUTE_MS), (config, time) => {
        const payload = createTimerPayload(getRunAt(config, time), time);

        expect(payloadSchemas.timerPhase.safeParse(payload).error).toBeUndefined();
      }),
    );
  });
});
