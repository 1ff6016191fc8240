import { TEST_DEVICE_IDS } from '../../../../dev/mock-relay/testDevices';
import configFixture from '../../../../test/fixtures/storage/v1/timerConfig.json';
import runFixture from '../../../../test/fixtures/storage/v1/timerRun.json';
import { setTimeZone } from '../../../../test/support/timeZone';
import { MINUTE_MS } from '../../../domain/duration';
import { PATTERNS } from '../../../domain/patterns/catalog';
import { DEFAULT_TIMER_CONFIG } from '../../../domain/timer/timerConfig';
import { startRunningTimer, startTimerHarness } from './startTimerHarness';

describe('controls', () => {
  it('sends the first phase and its schedule on start', async () => {
    const timer = await startTimerHarness();

    await timer.sendControl('start');

    expect(timer.getPayloads()).toEqual([
      {
        runId: expect.any(String),
        phase: 'work',
        phaseEndsAt: '2027-01-11T10:06:00.000Z',
        remainingSec: 1500,
        color: DEFAULT_TIMER_CONFIG.colors.work,
        scheduledPhases: expect.objectContaining({ length: 23 }),
      },
    ]);
  });

  it('holds the time on both sides while paused', async () => {
    const timer = await startRunningTimer();
    await timer.app.advanceTime(30_000);

    await timer.sendControl('pause');
    await timer.app.advanceTime(3 * MINUTE_MS);

    const expected = { phase: 'paused', remainingSec: 90 };
    expect([timer.getView(), timer.display.getState().timerState]).toMatchObject([
      expected,
      expected,
    ]);
  });

  it('starts the next phase on a skip while paused', async () => {
    const timer = await startRunningTimer();
    await timer.sendControl('pause');

    await timer.sendControl('skip');

    expect(timer.display.getState().timerState).toMatchObject({ phase: 'break', remainingSec: 60 });
  });

  it('sends one timerPhase at each phase end in the foreground', async () => {
    const timer = await startRunningTimer();

    await timer.app.advanceTime(3 * MINUTE_MS);

    expect(timer.getPayloads().map(({ phase }) => phase)).toEqual(['work', 'break', 'work']);
  });

  it('ends on both sides after the long break when that is set', async () => {
    const timer = await startRunningTimer({ longEvery: 2, stopsAfterLongBreak: true });

    await timer.app.advanceTime(8 * MINUTE_MS);

    expect([timer.getView(), timer.display.getState().timerState]).toEqual([null, null]);
  });

  it('gives each device its own timer', async () => {
    const { normal, nearlyFull } = TEST_DEVICE_IDS;
    const timer = await startTimerHarness({ pairedDeviceIds: [normal, nearlyFull] });
    await timer.sendControl('start', normal);
    await timer.sendControl('start', nearlyFull);

    await timer.sendControl('stop', nearlyFull);

    expect(timer.getView()?.phase).toBe('work');
  });
});

describe('stop', () => {
  it('sends idle and then the previous colour', async () => {
    const timer = await startRunningTimer();

    await timer.sendControl('stop');

    expect(timer.app.getSentCommands().slice(-2)).toMatchObject([
      { type: 'timerPhase', payload: { phase: 'idle' } },
      { type: 'setSolid', payload: { h: 210, s: 90, v: 100, preserveActiveMode: true } },
    ]);
  });

  it('restores a previous pattern', async () => {
    const timer = await startTimerHarness();
    const { id: patternId, steps } = PATTERNS[0]!;
    timer.display.setPattern(patternId, [...steps]);
    await timer.sendControl('start');

    await timer.sendControl('stop');

    expect(timer.app.relay.getPayloads('setPattern')).toEqual([
      { patternId, steps, preserveActiveMode: true },
    ]);
  });
});

describe('settings', () => {
  it('sends a changed duration for the next phase and keeps the current countdown', async () => {
    const timer = await startRunningTimer();

    await timer.updateConfig({ workMin: 9, breakMin: 7 });

    expect(timer.getPayloads()[1]).toMatchObject({
      remainingSec: 120,
      scheduledPhases: expect.arrayContaining([expect.objectContaining({ durationSec: 420 })]),
    });
  });

  it('shows a changed colour at once', async () => {
    const timer = await startRunningTimer();

    await timer.updateConfig({ colors: { ...DEFAULT_TIMER_CONFIG.colors, work: '#123456' } });

    expect(timer.display.getLedColor()).toBe('#123456');
  });

  it('sends nothing while no timer runs', async () => {
    const timer = await startTimerHarness();

    await timer.updateConfig({ workMin: 50 });

    expect(timer.getPayloads()).toEqual([]);
  });

  it('keeps the previous settings when they cannot be stored', async () => {
    const timer = await startTimerHarness();
    timer.app.dependencies.keyValueStore.failsWrites = true;

    await timer.updateConfig({ workMin: 50 });

    expect(timer.getTimer().config.workMin).toBe(25);
  });
});

describe('with the phone locked or the app killed', () => {
  it('sends nothing at a phase end in the background', async () => {
    const timer = await startRunningTimer();
    await timer.app.setForeground(false);

    await timer.app.advanceTime(2.5 * MINUTE_MS);

    expect(timer.getPayloads()).toHaveLength(1);
  });

  it('renews the schedule once on return to the foreground', async () => {
    const timer = await startRunningTimer();
    await timer.app.setForeground(false);
    await timer.app.advanceTime(2.5 * MINUTE_MS);

    await timer.app.setForeground(true);
    await timer.app.advanceTime(25_000);

    expect(timer.getPayloads().slice(1)).toMatchObject([{ phase: 'break', remainingSec: 30 }]);
  });

  it('has the right phase after a relaunch three phases later', async () => {
    const timer = await startRunningTimer();

    await timer.app.relaunch({ downtimeMs: 5.5 * MINUTE_MS });

    expect(timer.getView()).toMatchObject({
      phase: 'break',
      remainingSec: 30,
      run: { completedWork: 2 },
    });
  });

  it('sends one timerPhase after a relaunch three phases later', async () => {
    const timer = await startRunningTimer();

    await timer.app.relaunch({ downtimeMs: 5.5 * MINUTE_MS });

    expect(timer.getPayloads().slice(1)).toMatchObject([{ phase: 'break', remainingSec: 30 }]);
  });

  it('stays paused across a relaunch', async () => {
    const timer = await startRunningTimer();
    await timer.sendControl('pause');

    await timer.app.relaunch({ downtimeMs: 60 * MINUTE_MS });

    expect(timer.getView()).toMatchObject({ phase: 'paused', remainingSec: 120 });
  });

  it('does not restart a run that was stopped on the desktop', async () => {
    const timer = await startRunningTimer();
    timer.app.runtime.dispose();
    timer.display.stopTimer();

    await timer.app.relaunch({ downtimeMs: MINUTE_MS });
    await timer.app.advanceTime(2 * MINUTE_MS);

    expect([timer.getView(), timer.display.getState().timerState]).toEqual([null, null]);
  });

  it('is idle on both sides once the schedule has run out', async () => {
    const timer = await startRunningTimer();

    await timer.app.relaunch({ downtimeMs: 42 * MINUTE_MS });

    expect([timer.getView(), timer.display.getState().timerState]).toEqual([null, null]);
  });

  it('keeps the countdown across a change of time zone', async () => {
    setTimeZone('Europe/London');
    const timer = await startRunningTimer();

    setTimeZone('Pacific/Auckland');
    await timer.app.relaunch({ downtimeMs: MINUTE_MS });

    expect(timer.getView()).toMatchObject({ phase: 'work', remainingSec: 60 });
  });

  it('keeps the countdown across the start of daylight saving', async () => {
    setTimeZone('Europe/London');
    const timer = await startTimerHarness({
      pairedDeviceIds: [TEST_DEVICE_IDS.normal],
      prepare({ dependencies: { clock }, relay }) {
        // Offline displays send no heartbeats, which makes the long jump quick.
        const displays = Object.values(TEST_DEVICE_IDS).map(id => relay.getDisplay(id));
        displays.forEach(display => display.setOnline(false));
        clock.advance(Date.UTC(2027, 2, 28, 0, 50) - clock.getTime());
        displays.forEach(display => display.setOnline(true));
      },
    });
    await timer.sendControl('start');

    await timer.app.relaunch({ downtimeMs: 20 * MINUTE_MS });

    expect(timer.getView()).toMatchObject({ phase: 'work', remainingSec: 300 });
  });
});

it('reads the settings and the run of schema version 1', async () => {
  const timer = await startTimerHarness({
    prepare({ dependencies, relay }) {
      relay.getDisplay(TEST_DEVICE_IDS.normal).setOnline(false);
      for (const [key, value] of Object.entries({ ...configFixture, ...runFixture })) {
        dependencies.keyValueStore.entries.set(key, JSON.stringify(value));
      }
    },
  });

  expect([timer.getTimer().config.workMin, timer.getView()?.remainingSec]).toEqual([50, 19 * 60]);
});
