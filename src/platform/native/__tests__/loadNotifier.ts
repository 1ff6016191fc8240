import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { createFakeKeyValueStore } from '../../../../test/fakes/fakeKeyValueStore';
import { createI18n } from '../../../i18n/createI18n';

/** Values of notifee's AuthorizationStatus and AndroidNotificationSetting, as native code sends them. */
export const STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
export const ALARM = { notSupported: -1, disabled: 0, enabled: 1 };

function createNativeModule() {
  return {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
    cancelTriggerNotificationsWithIds: jest.fn().mockResolvedValue(null),
    createChannels: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn(),
    openNotificationSettings: jest.fn().mockResolvedValue(null),
    requestPermission: jest.fn().mockResolvedValue({}),
  };
}

/**
 * Only notifee's native module is replaced, so its JavaScript validates every argument. It reads
 * `Platform.OS` on import, so each call loads the modules again.
 */
export function loadNotifier(platform: 'ios' | 'android') {
  jest.resetModules();
  const reactNative: typeof import('react-native') = require('react-native');
  const nativeModule = createNativeModule();
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;

  const { createNativeNotifier }: typeof import('../notifier') = require('../notifier');
  const pressesModule: typeof import('../notificationPresses') = require('../notificationPresses');
  // notifee compares trigger times with the system time.
  const clock = createFakeClock(Date.now());
  const permissionStore = createFakeKeyValueStore();
  const presses = pressesModule.createNotificationPresses();
  const translate = createI18n().getFixedT(null, 'system');

  function setSettings(authorizationStatus: number, alarm: number = ALARM.enabled): void {
    nativeModule.getNotificationSettings.mockResolvedValue(
      platform === 'android'
        ? { authorizationStatus, android: { alarm } }
        : { authorizationStatus, ios: {} },
    );
  }
  setSettings(STATUS.authorized);

  return {
    notifier: createNativeNotifier({ clock, permissionStore, presses, translate }),
    clock,
    nativeModule,
    permissionStore,
    presses,
    reactNative,
    setSettings,
  };
}
