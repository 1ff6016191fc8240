import { TEST_DEVICE_IDS } from '../../../../dev/mock-relay/testDevices';
import { DEVICE_ID } from '../../../../test/support/display';
import { MINUTE_MS } from '../../../domain/duration';
import { selectAlertProblem } from '../timerAlerts';
import { startRunningTimer, startTimerHarness, type TimerHarness } from './startTimerHarness';

async function startThreeTimers(): Promise<TimerHarness> {
  const pairedDeviceIds = Object.values(TEST_DEVICE_IDS);
  const timer = await startTimerHarness({ pairedDeviceIds });
  await timer.updateConfig({ workMin: 1, breakMin: 1, longBreakMin: 1 });
  for (const deviceId of pairedDeviceIds) {
    await timer.sendControl('start', deviceId);
  }
  return timer;
}

describe('scheduling', () => {
  it('schedules every phase end ahead', async () => {
    const timer = await startRunningTimer({ longEvery: 2, stopsAfterLongBreak: true });

    expect(timer.getAlertMinutes()).toEqual([2, 3, 5, 8]);
  });

  it('says which phase ended and what follows', async () => {
    const timer = await startRunningTimer({ longEvery: 2, stopsAfterLongBreak: true });

    expect(timer.notifier.getScheduled().map(({ title, body }) => [title, body])).toEqual([
      ['Focus round complete', 'Take a break for 1 minute.'],
      ['Break’s over', 'Time to focus for 2 minutes.'],
      ['Focus round complete', 'You’ve earned a long break of 3 minutes.'],
      ['Long break’s over', 'The timer has finished. Open Glowsign to start another.'],
    ]);
  });

  it('delivers one notification per phase end while the app is killed', async () => {
    const timer = await startRunningTimer();

    await timer.app.relaunch({ downtimeMs: 5.5 * MINUTE_MS });

    expect(timer.notifier.getDelivered()).toHaveLength(3);
  });

  it.each(['pause', 'stop'] as const)('cancels them on %s', async control => {
    const timer = await startRunningTimer();

    await timer.sendControl(control);

    expect(timer.getAlertMinutes()).toEqual([]);
  });

  it('moves them by the length of a pause', async () => {
    const timer = await startRunningTimer();
    await timer.sendControl('pause');
    await timer.app.advanceTime(MINUTE_MS / 2);

    await timer.sendControl('resume');

    expect(timer.getAlertMinutes().slice(0, 2)).toEqual([2.5, 3.5]);
  });

  it('reschedules them on a skip', async () => {
    const timer = await startRunningTimer();

    await timer.sendControl('skip');

    expect(timer.getAlertMinutes().slice(0, 3)).toEqual([1, 3, 4]);
  });

  it('reschedules them on a settings change', async () => {
    const timer = await startRunningTimer();

    await timer.updateConfig({ breakMin: 10 });

    expect(timer.getAlertMinutes().slice(0, 3)).toEqual([2, 12, 14]);
  });

  it('cancels them when the run is stopped on the desktop', async () => {
    const timer = await startRunningTimer();

    timer.display.stopTimer();
    await timer.app.settle();

    expect(timer.getAlertMinutes()).toEqual([]);
  });

  it('cancels them when the device is removed', async () => {
    const timer = await startRunningTimer();

    await timer.app.runtime.devices.removeDevice(DEVICE_ID);
    await timer.app.settle();

    expect(timer.getAlertMinutes()).toEqual([]);
  });

  it('leaves a due notification for the system to deliver late', async () => {
    const timer = await startRunningTimer({ workMin: 1 });
    const pendingIds = await timer.notifier.getScheduledIds();
    jest.spyOn(timer.notifier, 'getScheduledIds').mockResolvedValue(pendingIds);
    const cancelNotifications = jest.spyOn(timer.notifier, 'cancelNotifications');

    await timer.app.advanceTime(MINUTE_MS);

    expect(cancelNotifications).not.toHaveBeenCalled();
  });

  it('submits none again for a heartbeat', async () => {
    const timer = await startRunningTimer();
    const scheduleNotification = jest.spyOn(timer.notifier, 'scheduleNotification');

    await timer.app.advanceTime(MINUTE_MS);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('turns the sound off without sending a command', async () => {
    const timer = await startRunningTimer();

    await timer.updateConfig({ hasSound: false });

    expect(timer.notifier.getScheduled().some(({ hasSound }) => hasSound)).toBe(false);
    expect(timer.getPayloads()).toHaveLength(1);
  });
});

describe('several devices', () => {
  it('schedules the earliest 48 phase ends', async () => {
    const timer = await startThreeTimers();

    const deviceIds = timer.notifier.getScheduled().map(({ deviceId }) => deviceId);

    expect([deviceIds.length, deviceIds.filter(id => id === DEVICE_ID).length]).toEqual([48, 24]);
  });

  it('replenishes them at a phase end, also while offline', async () => {
    const timer = await startThreeTimers();
    timer.display.setOnline(false);

    await timer.app.advanceTime(MINUTE_MS);

    expect(timer.notifier.getScheduled()).toHaveLength(48);
  });

  it('names the device', async () => {
    const timer = await startThreeTimers();

    expect(timer.notifier.getScheduled()[0]?.title).toBe('Focus round complete · Office');
  });

  it('follows a rename', async () => {
    const timer = await startThreeTimers();

    await timer.app.runtime.devices.renameDevice(DEVICE_ID, 'R&D {{lab}}');
    await timer.app.settle();

    expect(timer.notifier.getScheduled()[0]?.title).toBe('Focus round complete · R&D {{lab}}');
  });
});

describe('muting', () => {
  it('lasts across a relaunch', async () => {
    const timer = await startRunningTimer();

    timer.app.runtime.timer.setMuted(DEVICE_ID, true);
    await timer.app.relaunch();

    expect(timer.getAlertMinutes()).toEqual([]);
  });

  it('does not apply to the next run', async () => {
    const timer = await startRunningTimer();
    timer.app.runtime.timer.setMuted(DEVICE_ID, true);

    await timer.sendControl('stop');
    await timer.sendControl('start');

    expect(timer.getAlertMinutes()).toHaveLength(24);
  });
});

describe('permissions', () => {
  it('are not requested before the first start', async () => {
    const timer = await startTimerHarness();

    expect(timer.notifier.permissions.notifications).toBe('notDetermined');
  });

  it('are requested at the first start', async () => {
    const timer = await startRunningTimer();

    expect(timer.notifier.permissions.notifications).toBe('granted');
  });

  it('cause every notification to be submitted again when they change', async () => {
    const timer = await startRunningTimer();
    const scheduleNotification = jest.spyOn(timer.notifier, 'scheduleNotification');
    await timer.app.setForeground(false);

    timer.notifier.permissions = { notifications: 'granted', canScheduleExactAlarms: false };
    await timer.app.setForeground(true);

    expect(scheduleNotification).toHaveBeenCalledTimes(24);
  });
});

it('reports a notification that the system refuses', async () => {
  const timer = await startTimerHarness();
  jest.spyOn(timer.notifier, 'scheduleNotification').mockRejectedValue(new Error('Refused.'));

  await timer.sendControl('start');

  expect(selectAlertProblem(timer.app.runtime.timer.alerts.store.getState())).toBe('failed');
});
