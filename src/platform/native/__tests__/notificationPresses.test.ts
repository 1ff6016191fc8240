import { loadNotifier } from './loadNotifier';

const EVENT_TYPE = { dismissed: 0, press: 1, delivered: 3 };
const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event';
const notification = { id: 'phase-1', data: { deviceId: 'device-a', triggerTime: '1000' } };
const pressEvent = { type: EVENT_TYPE.press, detail: { notification } };

let context: ReturnType<typeof loadNotifier>;
let listener: jest.Mock;

beforeEach(() => {
  context = loadNotifier('android');
  listener = jest.fn();
});

async function subscribeListener(): Promise<() => void> {
  const unsubscribe = context.notifier.subscribeToPresses(listener);
  await new Promise(resolve => setImmediate(resolve));
  return unsubscribe;
}

it('delivers a tap in the foreground', async () => {
  await subscribeListener();
  context.reactNative.DeviceEventEmitter.emit(FOREGROUND_EVENT_NAME, pressEvent);
  expect(listener.mock.calls).toEqual([['device-a']]);
});

it('delivers a tap from the background handler', async () => {
  await subscribeListener();
  context.presses.handleEvent(pressEvent);
  expect(listener.mock.calls).toEqual([['device-a']]);
});

it('delivers a tap that preceded the subscription', async () => {
  context.presses.handleEvent(pressEvent);
  await subscribeListener();
  expect(listener.mock.calls).toEqual([['device-a']]);
});

it('delivers the tap that launched the app', async () => {
  context.nativeModule.getInitialNotification.mockResolvedValue({ notification });
  await subscribeListener();
  expect(listener.mock.calls).toEqual([['device-a']]);
});

it('delivers a tap once when it is both an event and the initial notification', async () => {
  context.nativeModule.getInitialNotification.mockResolvedValue({ notification });
  context.presses.handleEvent(pressEvent);
  await subscribeListener();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat a tap for a later subscription', async () => {
  context.nativeModule.getInitialNotification.mockResolvedValue({ notification });
  const unsubscribe = await subscribeListener();
  unsubscribe();
  await subscribeListener();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a tap on a later notification that reuses the ID', async () => {
  const laterNotification = {
    ...notification,
    data: { ...notification.data, triggerTime: '2000' },
  };
  await subscribeListener();
  context.presses.handleEvent(pressEvent);
  context.presses.handleEvent({ ...pressEvent, detail: { notification: laterNotification } });
  expect(listener).toHaveBeenCalledTimes(2);
});

it.each([
  ['a dismissal', { ...pressEvent, type: EVENT_TYPE.dismissed }],
  ['a delivery', { ...pressEvent, type: EVENT_TYPE.delivered }],
  ['a tap without a notification', { ...pressEvent, detail: {} }],
  ['a tap without data', { ...pressEvent, detail: { notification: { id: 'phase-1' } } }],
])('ignores %s', async (_description, event) => {
  await subscribeListener();
  context.presses.handleEvent(event);
  expect(listener).not.toHaveBeenCalled();
});

it('keeps the subscription when the initial notification cannot be read', async () => {
  context.nativeModule.getInitialNotification.mockRejectedValue(new Error('unknown'));
  await subscribeListener();
  context.presses.handleEvent(pressEvent);
  expect(listener).toHaveBeenCalledTimes(1);
});
