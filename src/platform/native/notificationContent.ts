import { type AndroidChannel, AndroidImportance, type Notification } from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit/string';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';

import type { ScheduledNotification } from '../notifier';

// Android fixes a channel's sound when the channel is created, so each choice needs its own.
const SOUND_CHANNEL_ID = 'timer-sound';
const SILENT_CHANNEL_ID = 'timer-silent';
const DEFAULT_SOUND = 'default';

export function createChannels(translate: TFunction<'system'>): AndroidChannel[] {
  return [
    {
      id: SOUND_CHANNEL_ID,
      name: translate('notificationChannels.withSound.name'),
      description: translate('notificationChannels.withSound.description'),
      importance: AndroidImportance.HIGH,
      sound: DEFAULT_SOUND,
    },
    {
      id: SILENT_CHANNEL_ID,
      name: translate('notificationChannels.silent.name'),
      description: translate('notificationChannels.silent.description'),
      importance: AndroidImportance.HIGH,
    },
  ];
}

/** Android renders the title and the body as HTML, and both can contain a device's nickname. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function createNotificationContent(notification: ScheduledNotification): Notification {
  const { id, title, body, deviceId, triggerTime, hasSound } = notification;
  // notifee rejects a `sound` key whose value is undefined.
  const soundOption = hasSound ? { sound: DEFAULT_SOUND } : {};
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data: { deviceId, triggerTime: String(triggerTime) },
    android: {
      channelId: hasSound ? SOUND_CHANNEL_ID : SILENT_CHANNEL_ID,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default', launchActivity: 'default' },
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      ...soundOption,
    },
    ios: { threadId: deviceId, ...soundOption },
  };
}
