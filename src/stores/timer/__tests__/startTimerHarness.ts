import { DEVICE_ID, getDisplay } from '../../../../test/support/display';
import type { HarnessOptions } from '../../../../test/support/harness';
import { startRuntime } from '../../../../test/support/startRuntime';
import { MINUTE_MS } from '../../../domain/duration';
import type { TimerConfig } from '../../../domain/timer/timerConfig';
import { getTimerView } from '../../../domain/timer/timerView';
import { selectTimer } from '../timerState';
import type { TimerControl } from '../timerStore';

/** Keeps the number of heartbeats in a test low. */
const SHORT_PHASES = { workMin: 2, breakMin: 1, longBreakMin: 3 };

/** The runtime with shortcuts to one device's timer, its display and its notifications. */
export async function startTimerHarness(options?: HarnessOptions) {
  const app = await startRuntime(options);
  const { clock, notifier } = app.dependencies;
  const startTime = clock.getTime();
  const getTimer = () => selectTimer(app.runtime.timer.store.getState(), DEVICE_ID);

  return {
    app,
    notifier,
    display: getDisplay(app),
    getTimer,
    getView: () => getTimerView(getTimer(), clock.getTime()),
    getPayloads: () => app.relay.getPayloads('timerPhase'),
    /** The pending notifications, in minutes since the launch. */
    getAlertMinutes: () =>
      notifier.getScheduled().map(({ triggerTime }) => (triggerTime - startTime) / MINUTE_MS),
    async sendControl(control: TimerControl, deviceId: string = DEVICE_ID): Promise<void> {
      void app.runtime.timer.sendControl(deviceId, control);
      await app.settle();
    },
    async updateConfig(changes: Partial<TimerConfig>): Promise<void> {
      await app.runtime.timer.updateConfig(DEVICE_ID, changes);
      await app.settle();
    },
    async retry(): Promise<void> {
      app.runtime.timer.retry(DEVICE_ID);
      await app.settle();
    },
  };
}

export type TimerHarness = Awaited<ReturnType<typeof startTimerHarness>>;

/** Starts a run with `SHORT_PHASES` and `config`. */
export async function startRunningTimer(config: Partial<TimerConfig> = {}): Promise<TimerHarness> {
  const timer = await startTimerHarness();
  await timer.updateConfig({ ...SHORT_PHASES, ...config });
  await timer.sendControl('start');
  return timer;
}
