import { ALARM, loadNotifier, STATUS } from './loadNotifier';

describe('on iOS', () => {
  it.each([
    [STATUS.notDetermined, 'notDetermined'],
    [STATUS.denied, 'denied'],
    [STATUS.authorized, 'granted'],
    [STATUS.provisional, 'granted'],
  ])('maps authorization status %i to %s', async (status, expectedAccess) => {
    const { notifier, setSettings } = loadNotifier('ios');
    setSettings(status);
    expect(await notifier.getPermissions()).toEqual({
      notifications: expectedAccess,
      canScheduleExactAlarms: true,
    });
  });
});

describe('on Android', () => {
  it('reports DENIED as notDetermined before the first request', async () => {
    const { notifier, setSettings } = loadNotifier('android');
    setSettings(STATUS.denied);
    expect((await notifier.getPermissions()).notifications).toBe('notDetermined');
  });

  it('reports DENIED as denied after a request', async () => {
    const { notifier, setSettings } = loadNotifier('android');
    setSettings(STATUS.denied);
    await notifier.requestPermissions();
    expect((await notifier.getPermissions()).notifications).toBe('denied');
  });

  it('reports a grant when the request cannot be recorded', async () => {
    const { notifier, permissionStore } = loadNotifier('android');
    permissionStore.failsWrites = true;
    expect((await notifier.requestPermissions()).notifications).toBe('granted');
  });

  it.each([
    [ALARM.disabled, false],
    [ALARM.enabled, true],
    [ALARM.notSupported, true],
  ])('maps alarm setting %i to canScheduleExactAlarms %s', async (alarm, expected) => {
    const { notifier, setSettings } = loadNotifier('android');
    setSettings(STATUS.authorized, alarm);
    expect((await notifier.getPermissions()).canScheduleExactAlarms).toBe(expected);
  });
});
