import { DEVICE_ID } from '../../../../test/support/display';
import { COMMAND_TIMEOUT_MS } from '../../../services/relay/commandTracker';
import { startRunningTimer, startTimerHarness, type TimerHarness } from './startTimerHarness';

const FOREIGN_RUN = {
  runId: 'another-phone',
  phase: 'break',
  remainingSec: 200,
  color: '#00AAFF',
} as const;

async function startForeignRun(timer: TimerHarness): Promise<void> {
  timer.display.startTimer({ ...FOREIGN_RUN, scheduledPhases: [] });
  await timer.app.settle();
}

describe('a refused command', () => {
  it('leaves the timer idle, with no alerts, after a start', async () => {
    const timer = await startTimerHarness();
    timer.app.relay.setFaults({ refuse: ['timerPhase'] });

    await timer.sendControl('start');

    expect([timer.getView(), timer.getAlertMinutes()]).toEqual([null, []]);
  });

  it('keeps the run and its alerts after a stop', async () => {
    const timer = await startRunningTimer();
    timer.app.relay.setFaults({ refuse: ['timerPhase'] });

    await timer.sendControl('stop');

    expect([timer.getView()?.phase, timer.getAlertMinutes()[0]]).toEqual(['work', 2]);
  });

  it('is recomputed by Retry', async () => {
    const timer = await startRunningTimer();
    timer.app.relay.setFaults({ refuse: ['timerPhase'] });
    await timer.sendControl('pause');
    await timer.app.advanceTime(30_000);

    timer.app.relay.clearFaults();
    await timer.retry();

    expect(timer.getPayloads()[2]).toMatchObject({ phase: 'paused', remainingSec: 90 });
  });

  it('offers Retry when it was the renewal at a phase end', async () => {
    const timer = await startRunningTimer({ workMin: 1 });
    timer.app.relay.setFaults({ refuse: ['timerPhase'] });

    await timer.app.advanceTime(60_000);

    expect(timer.getTimer().failedRequest?.action).toBe('renew');
  });

  it('keeps its Retry after a later renewal succeeds', async () => {
    const timer = await startRunningTimer({ workMin: 1 });
    timer.app.relay.setFaults({ refuse: ['timerPhase'] });
    await timer.sendControl('pause');

    timer.app.relay.clearFaults();
    await timer.app.advanceTime(60_000);

    expect(timer.getTimer().failedRequest?.action).toBe('pause');
  });
});

describe('a command without a reply', () => {
  it.each([
    ['pause', 'paused'],
    ['skip', 'break'],
    ['stop', undefined],
  ] as const)('needs no Retry when the display executed the %s', async (control, phase) => {
    const timer = await startRunningTimer();
    timer.app.relay.setFaults({ dropReply: ['timerPhase'] });

    await timer.sendControl(control);
    await timer.app.advanceTime(COMMAND_TIMEOUT_MS);

    expect([timer.getView()?.phase, timer.getTimer().failedRequest]).toEqual([phase, null]);
  });

  it.each(['pause', 'skip', 'stop'] as const)(
    'returns to the running phase and its alerts when the display missed the %s',
    async control => {
      const timer = await startRunningTimer();
      timer.app.relay.setFaults({ silent: ['timerPhase'] });

      await timer.sendControl(control);
      await timer.app.advanceTime(COMMAND_TIMEOUT_MS);

      expect(timer.getView()).toMatchObject({ phase: 'work', remainingSec: 110 });
      expect(timer.getAlertMinutes()[0]).toBe(2);
    },
  );

  it('keeps the alerts of a start when the socket closes behind a locked screen', async () => {
    const timer = await startTimerHarness();
    timer.app.relay.setFaults({ dropReply: ['timerPhase'] });
    await timer.sendControl('start');
    await timer.app.setForeground(false);

    timer.app.relay.dropConnections();
    await timer.app.settle();

    expect(timer.getAlertMinutes()[0]).toBe(25);
  });

  it('owns the run after the app was killed before the ack', async () => {
    const timer = await startTimerHarness();
    timer.app.relay.setFaults({ dropReply: ['timerPhase'] });
    await timer.sendControl('start');

    timer.app.relay.clearFaults();
    await timer.app.relaunch({ downtimeMs: 60_000 });

    expect(timer.getView()?.run).toMatchObject({ status: 'running', phase: 'work' });
  });

  it('does not start a run that the display never received after a relaunch', async () => {
    const timer = await startTimerHarness();
    timer.app.relay.setFaults({ silent: ['timerPhase'] });
    await timer.sendControl('start');

    timer.app.relay.clearFaults();
    await timer.app.relaunch();

    expect([timer.display.getState().timerState, timer.getAlertMinutes()]).toEqual([null, []]);
  });
});

describe('an offline display', () => {
  it('has its schedule renewed once when it returns', async () => {
    const timer = await startRunningTimer();
    timer.display.setOnline(false);
    await timer.app.advanceTime(150_000);

    timer.display.setOnline(true);
    await timer.app.settle();

    expect(timer.getPayloads().slice(1)).toMatchObject([{ phase: 'break', remainingSec: 30 }]);
  });

  it('causes no failure at a phase end', async () => {
    const timer = await startRunningTimer();
    timer.display.setOnline(false);

    await timer.app.advanceTime(150_000);

    expect(timer.getTimer().failedRequest).toBeNull();
  });
});

describe('a run from another phone', () => {
  it('replaces this phone’s run and cancels its alerts', async () => {
    const timer = await startRunningTimer();

    await startForeignRun(timer);

    expect(timer.getView()).toMatchObject({ phase: 'break', remainingSec: 200, run: null });
    expect(timer.getAlertMinutes()).toEqual([]);
  });

  it('is stopped by its own runId', async () => {
    const timer = await startTimerHarness();
    await startForeignRun(timer);

    await timer.sendControl('stop');

    expect(timer.getPayloads()).toEqual([{ runId: FOREIGN_RUN.runId, phase: 'idle' }]);
  });

  it('is not renewed after a relaunch', async () => {
    const timer = await startRunningTimer();
    await startForeignRun(timer);

    await timer.app.relaunch();

    expect(timer.getPayloads()).toHaveLength(1);
  });

  it('keeps counting after a relaunch while the display is offline', async () => {
    const timer = await startTimerHarness();
    await startForeignRun(timer);
    timer.app.runtime.dispose();
    timer.display.setOnline(false);

    await timer.app.relaunch({ downtimeMs: 50_000 });

    expect(timer.getView()?.remainingSec).toBe(150);
  });
});

describe('the guard', () => {
  function createPrompts(answer: boolean) {
    return { confirmStop: jest.fn(async () => answer), reportFailure: jest.fn() };
  }

  it('passes without a prompt when no timer runs', async () => {
    const { app } = await startTimerHarness();

    expect(await app.runtime.timer.guardChange(DEVICE_ID, createPrompts(false))).toBe(true);
  });

  it('keeps the timer when the user declines', async () => {
    const timer = await startRunningTimer();

    const canProceed = await timer.app.runtime.timer.guardChange(DEVICE_ID, createPrompts(false));

    expect([canProceed, timer.getView()?.phase]).toEqual([false, 'work']);
  });

  it('shares one prompt between concurrent calls', async () => {
    const { app } = await startRunningTimer();
    const prompts = createPrompts(true);

    const answers = await Promise.all(
      [1, 2, 3].map(() => app.runtime.timer.guardChange(DEVICE_ID, prompts)),
    );

    expect([answers, prompts.confirmStop.mock.calls.length]).toEqual([[true, true, true], 1]);
  });

  it('lets the colour that is chosen next win over the restored one', async () => {
    const { app, display } = await startRunningTimer();

    await app.runtime.timer.guardChange(DEVICE_ID, createPrompts(true));
    const green = { mode: 'solid', h: 120, s: 100, v: 100, patternId: null } as const;
    app.runtime.controls.changeLedState(DEVICE_ID, green);
    await app.waitForDebounce();

    expect(display.getLedColor()).toBe('#00FF00');
  });

  it('refuses and reports when the stop fails', async () => {
    const { app } = await startRunningTimer();
    const prompts = createPrompts(true);
    app.relay.setFaults({ refuse: ['timerPhase'] });

    const canProceed = await app.runtime.timer.guardChange(DEVICE_ID, prompts);

    expect([canProceed, prompts.reportFailure.mock.calls.length]).toEqual([false, 1]);
  });
});
