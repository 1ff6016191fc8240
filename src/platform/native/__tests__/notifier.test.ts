import type { ScheduledNotification } from '../../notifier';
import { ALARM, loadNotifier, STATUS } from './loadNotifier';

const FUTURE_TIME = Date.UTC(2100, 0, 1);
const ALARM_TYPE_ALARM_CLOCK = 4;
const NOTIFICATION_TYPE_TRIGGER = 2;

async function scheduleNotification(
  { notifier, nativeModule }: ReturnType<typeof loadNotifier>,
  overrides: Partial<ScheduledNotification> = {},
) {
  await notifier.scheduleNotification({
    id: 'phase-1',
    deviceId: 'device-a',
    title: 'Time for a break',
    body: 'Office',
    triggerTime: FUTURE_TIME,
    hasSound: true,
    ...overrides,
  });
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.calls[0] ?? [];
  const channels: { id: string; name: string; sound?: string }[] =
    nativeModule.createChannels.mock.calls[0]?.[0] ?? [];
  const channel = channels.find(({ id }) => id === notification?.android.channelId);
  return { notification, trigger, channel };
}

describe('on iOS', () => {
  it('rounds the trigger time up to a whole second', async () => {
    const { trigger } = await scheduleNotification(loadNotifier('ios'), {
      triggerTime: FUTURE_TIME + 1,
    });
    expect(trigger.timestamp).toBe(FUTURE_TIME + 1000);
  });

  it('skips a trigger time that has passed', async () => {
    const context = loadNotifier('ios');
    await scheduleNotification(context, { triggerTime: context.clock.getTime() });
    expect(context.nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'default'],
    [false, undefined],
  ])('maps hasSound %s to the sound %s', async (hasSound, expectedSound) => {
    const { notification } = await scheduleNotification(loadNotifier('ios'), { hasSound });
    expect(notification.ios.sound).toBe(expectedSound);
  });

  it('passes markup characters unchanged', async () => {
    const { notification } = await scheduleNotification(loadNotifier('ios'), { body: 'R&D <2>' });
    expect(notification.body).toBe('R&D <2>');
  });

  it('rejects when native scheduling fails', async () => {
    const context = loadNotifier('ios');
    context.nativeModule.createTriggerNotification.mockRejectedValue(new Error('unknown'));
    await expect(scheduleNotification(context)).rejects.toThrow('unknown');
  });

  it("opens the app's page in Settings for notification settings", async () => {
    const { notifier, reactNative } = loadNotifier('ios');
    await notifier.openNotificationSettings();
    expect(reactNative.Linking.openSettings).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  it('uses an alarm clock when exact alarms are allowed', async () => {
    const { trigger } = await scheduleNotification(loadNotifier('android'));
    expect(trigger.alarmManager).toEqual({ type: ALARM_TYPE_ALARM_CLOCK });
  });

  it('schedules without AlarmManager when exact alarms are denied', async () => {
    const context = loadNotifier('android');
    context.setSettings(STATUS.authorized, ALARM.disabled);
    const { trigger } = await scheduleNotification(context);
    expect(trigger).not.toHaveProperty('alarmManager');
  });

  it.each([
    [true, 'Focus timer with sound', 'default'],
    [false, 'Focus timer without sound', undefined],
  ])('maps hasSound %s to the channel "%s"', async (hasSound, expectedName, expectedSound) => {
    const { channel } = await scheduleNotification(loadNotifier('android'), { hasSound });
    expect([channel?.name, channel?.sound]).toEqual([expectedName, expectedSound]);
  });

  it('opens the app on a tap', async () => {
    const { notification } = await scheduleNotification(loadNotifier('android'));
    expect(notification.android.pressAction).toMatchObject({ launchActivity: 'default' });
  });

  it('escapes markup characters', async () => {
    const { notification } = await scheduleNotification(loadNotifier('android'), {
      body: 'R&D <2>',
    });
    expect(notification.body).toBe('R&amp;D &lt;2&gt;');
  });

  it('cancels pending notifications only', async () => {
    const { notifier, nativeModule } = loadNotifier('android');
    await notifier.cancelNotifications(['phase-1']);
    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['phase-1'],
      NOTIFICATION_TYPE_TRIGGER,
      null,
    );
  });

  it('opens the system notification settings', async () => {
    const { notifier, nativeModule } = loadNotifier('android');
    await notifier.openNotificationSettings();
    expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
  });
});
