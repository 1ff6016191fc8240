import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import type { TFunction } from 'i18next';
import { Linking, Platform } from 'react-native';

import { SECOND_MS } from '../../domain/duration';
import type { Clock } from '../clock';
import type { KeyValueStore } from '../keyValueStore';
import type { Notifier, ScheduledNotification } from '../notifier';
import { createChannels, createNotificationContent } from './notificationContent';
import {
  allowsExactAlarms,
  getNotificationPermissions,
  requestNotificationPermissions,
} from './notificationPermissions';
import type { NotificationPresses } from './notificationPresses';

interface NativeNotifierOptions {
  clock: Clock;
  permissionStore: KeyValueStore;
  presses: NotificationPresses;
  translate: TFunction<'system'>;
}

export function createNativeNotifier(options: NativeNotifierOptions): Notifier {
  const { clock, permissionStore, presses, translate } = options;

  async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
    await notifee.createChannels(createChannels(translate));
    const settings = await notifee.getNotificationSettings();
    // notifee throws for a past timestamp, so this check follows the last await.
    if (notification.triggerTime <= clock.getTime()) {
      return;
    }
    await notifee.createTriggerNotification(createNotificationContent(notification), {
      type: TriggerType.TIMESTAMP,
      // iOS truncates to whole seconds, which would fire before the phase ends.
      timestamp: Math.ceil(notification.triggerTime / SECOND_MS) * SECOND_MS,
      // Doze defers every other alarm type. Without the permission notifee drops an alarm silently,
      // so WorkManager schedules the notification instead.
      alarmManager: allowsExactAlarms(settings) ? { type: AlarmType.SET_ALARM_CLOCK } : undefined,
    });
  }

  return {
    getPermissions: () => getNotificationPermissions(permissionStore),
    requestPermissions: () => requestNotificationPermissions(permissionStore),
    // notifee's method does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    scheduleNotification,
    cancelNotifications: ids => notifee.cancelTriggerNotifications(ids),
    subscribeToPresses: presses.subscribe,
  };
}
