import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { timerConfigArbitrary } from '../../../../test/support/timerArbitraries';
import { MINUTE_MS } from '../../../domain/duration';
import { createSimulatedLink, type Fault, type SimulatedLink } from './simulatedLink';

async function startLink(): Promise<SimulatedLink> {
  const link = createSimulatedLink();
  void link.session.performAction('start');
  await link.deliverAll();
  return link;
}

describe('states in flight', () => {
  it('keeps a new run when a state from before the start arrives', async () => {
    const link = createSimulatedLink();
    link.publishState();

    void link.session.performAction('start');
    link.deliverToPhone();

    expect(link.getView()?.phase).toBe('work');
  });

  it('keeps a pause when a state from before it arrives', async () => {
    const link = await startLink();
    link.publishState();

    void link.session.performAction('pause');
    link.deliverToPhone();

    expect(link.getView()?.phase).toBe('paused');
  });

  it('does not restart a stopped run because of a state that waited in the socket', async () => {
    const link = await startLink();
    link.appStateMonitor.setForeground(false);
    link.publishState();
    link.stopOnDesktop();

    link.appStateMonitor.setForeground(true);
    await link.deliverAll();

    expect(link.sentPayloads).toHaveLength(1);
  });

  it('does not rewind the run to a state that waited in the socket', async () => {
    const link = await startLink();
    link.appStateMonitor.setForeground(false);
    link.publishState();
    link.clock.advance(10 * MINUTE_MS);

    link.appStateMonitor.setForeground(true);
    await link.deliverAll();

    expect(link.sentPayloads[1]).toMatchObject({ phase: 'work', remainingSec: 15 * 60 });
  });

  it('ends a run again when a renewal crosses a stop on the desktop', async () => {
    const link = await startLink();
    link.clock.advance(25 * MINUTE_MS);

    link.stopOnDesktop();
    await link.deliverAll();

    expect([link.display.getState(), link.getView()]).toEqual([null, null]);
  });
});

it('keeps the acked run behind a long burst of refused commands', async () => {
  const link = await startLink();
  link.settings.fault = 'refused';

  range(20).forEach(() => link.session.performAction('skip'));
  await link.deliverAll();

  expect(link.getView()).toMatchObject({ phase: 'work', run: { completedWork: 0 } });
});

describe('a lost reply', () => {
  it('skips once when Retry is pressed before any state has arrived', async () => {
    const link = await startLink();
    link.settings.fault = 'replyLost';
    void link.session.performAction('skip');
    link.deliverToDisplay();
    link.deliverToPhone();

    link.settings.fault = 'none';
    void link.session.retry();
    await link.deliverAll();

    expect(link.display.getState()?.phase).toBe('break');
  });

  it('keeps the run that a lost stop left behind when a later run is stopped', async () => {
    const link = await startLink();
    link.settings.fault = 'commandLost';
    void link.session.performAction('stop');
    void link.session.performAction('start');

    link.settings.fault = 'none';
    void link.session.performAction('stop');
    await link.deliverAll();

    expect(link.getView()?.run?.runId).toBe(link.sentPayloads[0]?.runId);
  });

  it('drops the Retry of a skip once the phase has ended by itself', async () => {
    const link = await startLink();
    link.settings.fault = 'commandLost';
    void link.session.performAction('skip');
    await link.deliverAll();

    link.settings.fault = 'none';
    link.clock.advance(25 * MINUTE_MS);
    await link.deliverAll();

    expect(link.getState().failedRequest).toBeNull();
  });
});

describe('the desktop app', () => {
  it('is followed when it pauses the run', async () => {
    const link = await startLink();
    const report = link.display.getState();

    link.session.handleReport(report && { ...report, phase: 'paused', remainingSec: 600 }, false);

    expect(link.getView()).toMatchObject({ phase: 'paused', remainingSec: 600 });
  });

  it('is told to end a run that has outlived its schedule on the phone', async () => {
    const link = await startLink();
    const report = link.display.getState();
    link.appStateMonitor.setForeground(false);
    link.clock.advance(24 * 60 * MINUTE_MS);
    await link.deliverAll();
    link.appStateMonitor.setForeground(true);

    link.display.startRun({ ...report!, scheduledPhases: [] });
    link.publishState();
    await link.deliverAll();

    expect(link.display.getState()).toBeNull();
  });
});

describe('for any sequence of actions, faults and delays', () => {
  type Step = (link: SimulatedLink) => unknown;

  function createStep(name: string, step: Step): Step {
    return Object.assign(step, { toString: () => name });
  }

  const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom('start', 'pause', 'resume', 'skip', 'stop').map(action =>
        createStep(action, link => {
          void link.session.performAction(action);
        }),
      ),
    },
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        createStep('retry', link => {
          void link.session.retry();
        }),
        createStep('deliverToDisplay', link => link.deliverToDisplay()),
        createStep('deliverToPhone', link => link.deliverToPhone()),
        createStep('deliverAll', link => link.deliverAll()),
        createStep('publishState', link => link.publishState()),
        createStep('stopOnDesktop', link => link.stopOnDesktop()),
      ),
    },
    fc
      .constantFrom<Fault>('none', 'refused', 'commandLost', 'replyLost')
      .map(fault => createStep(fault, link => (link.settings.fault = fault))),
    timerConfigArbitrary.map(config =>
      createStep(JSON.stringify(config), link => {
        link.settings.config = config;
        void link.session.performAction('update');
      }),
    ),
    fc.tuple(fc.nat(3 * 3600), fc.boolean()).map(([durationSec, isForeground]) =>
      createStep(`wait ${durationSec} s, foreground ${isForeground}`, async link => {
        await link.deliverAll();
        link.appStateMonitor.setForeground(isForeground);
        const endTime = link.clock.getTime() + durationSec * 1000;
        while (link.clock.fireNextTimer(endTime)) {
          if (isForeground) {
            await link.deliverAll();
          }
        }
        link.clock.advance(endTime - link.clock.getTime());
        link.appStateMonitor.setForeground(true);
      }),
    ),
  );
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

  /** Runs `steps`, then lets the phone resynchronise over a working link. */
  async function runSteps(steps: Step[]): Promise<SimulatedLink> {
    const link = createSimulatedLink();
    for (const step of steps) {
      await step(link);
    }
    link.settings.fault = 'none';
    await link.deliverAll();
    link.session.handleReport(link.display.getState(), true);
    await link.deliverAll();
    return link;
  }

  function expectAgreement(link: SimulatedLink): void {
    const view = link.getView();
    const phoneTimer = view && {
      runId: view.run?.runId,
      phase: view.phase,
      color: view.color,
      remainingSec: view.remainingSec,
    };
    expect(phoneTimer).toEqual(link.display.getState());
  }

  it('agrees with the display after a resync, and from then on with the phone locked', async () => {
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, fc.nat(12 * 3600), async (steps, lockedSec) => {
        const link = await runSteps(steps);
        expectAgreement(link);

        link.appStateMonitor.setForeground(false);
        link.clock.advance(lockedSec * 1000);

        expectAgreement(link);
      }),
      { numRuns: 300 },
    );
  });

  it('has no failure left after one Retry', async () => {
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps => {
        const link = await runSteps(steps);

        void link.session.retry();
        await link.deliverAll();

        expect(link.getState()).toMatchObject({ pendingRequest: null, failedRequest: null });
      }),
      { numRuns: 300 },
    );
  });
});
