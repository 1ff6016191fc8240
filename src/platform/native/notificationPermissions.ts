import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { KeyValueStore } from '../keyValueStore';
import type { NotificationPermissions } from '../notifier';

const REQUESTED_KEY = 'notificationsRequested';

export function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function getNotificationAccess(
  status: AuthorizationStatus,
  permissionStore: KeyValueStore,
): Promise<NotificationPermissions['notifications']> {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'notDetermined';
  }
  if (status !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  if (Platform.OS !== 'android') {
    return 'denied';
  }
  // Android 13 and later report DENIED before the first prompt too, so the request is recorded.
  const entries = await permissionStore.getMany([REQUESTED_KEY]);
  return entries[REQUESTED_KEY] ? 'denied' : 'notDetermined';
}

export async function getNotificationPermissions(
  permissionStore: KeyValueStore,
): Promise<NotificationPermissions> {
  const settings = await notifee.getNotificationSettings();
  return {
    notifications: await getNotificationAccess(settings.authorizationStatus, permissionStore),
    canScheduleExactAlarms: allowsExactAlarms(settings),
  };
}

export async function requestNotificationPermissions(
  permissionStore: KeyValueStore,
): Promise<NotificationPermissions> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  // If this write fails, the only effect is another request at the next timer start.
  await permissionStore.setMany({ [REQUESTED_KEY]: 'true' }).catch(() => undefined);
  return getNotificationPermissions(permissionStore);
}
