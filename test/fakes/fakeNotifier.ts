import type { Clock } from '../../src/platform/clock';
import type {
  NotificationPermissions,
  Notifier,
  ScheduledNotification,
} from '../../src/platform/notifier';

export interface FakeNotifier extends Notifier {
  permissions: NotificationPermissions;
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  openedSettings: ('notifications' | 'exactAlarms')[];
  /** Notifications that have not fired, earliest first. */
  getScheduled(): ScheduledNotification[];
  /** Notifications whose trigger time passed while they were scheduled, earliest first. */
  getDelivered(): ScheduledNotification[];
  pressNotification(deviceId: string): void;
}

function sortByTriggerTime(notifications: ScheduledNotification[]): ScheduledNotification[] {
  return notifications.sort((left, right) => left.triggerTime - right.triggerTime);
}

/** Like the operating system, it delivers notifications whether or not the app is running. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  const scheduled = new Map<string, ScheduledNotification>();
  const delivered: ScheduledNotification[] = [];
  const pressListeners = new Set<(deviceId: string) => void>();

  function deliverDueNotifications(): void {
    for (const notification of scheduled.values()) {
      if (notification.triggerTime <= clock.getTime()) {
        scheduled.delete(notification.id);
        delivered.push(notification);
      }
    }
  }

  const notifier: FakeNotifier = {
    permissions: { notifications: 'notDetermined', canScheduleExactAlarms: true },
    promptAnswer: 'granted',
    openedSettings: [],
    getPermissions: async () => notifier.permissions,
    async requestPermissions() {
      if (notifier.permissions.notifications === 'notDetermined') {
        notifier.permissions = { ...notifier.permissions, notifications: notifier.promptAnswer };
      }
      return notifier.permissions;
    },
    async openNotificationSettings() {
      notifier.openedSettings.push('notifications');
    },
    async openExactAlarmSettings() {
      notifier.openedSettings.push('exactAlarms');
    },
    getScheduledIds: async () => notifier.getScheduled().map(({ id }) => id),
    async scheduleNotification(notification) {
      deliverDueNotifications();
      if (notification.triggerTime > clock.getTime()) {
        scheduled.set(notification.id, notification);
      }
    },
    async cancelNotifications(ids) {
      deliverDueNotifications();
      ids.forEach(id => scheduled.delete(id));
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
    getScheduled() {
      deliverDueNotifications();
      return sortByTriggerTime([...scheduled.values()]);
    },
    getDelivered() {
      deliverDueNotifications();
      return sortByTriggerTime([...delivered]);
    },
    pressNotification: deviceId => pressListeners.forEach(listener => listener(deviceId)),
  };
  return notifier;
}
