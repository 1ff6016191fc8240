import type { Unsubscribe } from './subscription';

export interface ScheduledNotification {
  id: string;
  deviceId: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
  hasSound: boolean;
}

export interface NotificationPermissions {
  notifications: 'granted' | 'denied' | 'notDetermined';
  /** False when Android may delay notifications. Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

/** Local notifications. */
export interface Notifier {
  getPermissions(): Promise<NotificationPermissions>;
  requestPermissions(): Promise<NotificationPermissions>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** The IDs of the notifications that have not fired. */
  getScheduledIds(): Promise<string[]>;
  /** Replaces a notification with the same `id`. Skips one whose `triggerTime` has passed. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Cancels pending notifications; displayed ones stay. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Calls `listener` when the user taps a notification, including the tap that launched the app. */
  subscribeToPresses(listener: (deviceId: string) => void): Unsubscribe;
}
