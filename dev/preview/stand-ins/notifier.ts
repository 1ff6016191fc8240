import { partition } from 'es-toolkit/array';
import mitt from 'mitt';

import type {
  NotificationPermissions,
  Notifier,
  ScheduledNotification,
} from '../../../src/platform/notifier';
import type { PreviewControls } from '../previewControls';
import type { SystemUiStore } from './systemUiStore';

const STORAGE_KEY = 'glowsign.notifications';
const POLL_INTERVAL_MS = 250;

function readPending(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function writePending(notifications: ScheduledNotification[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications));
}

/** Pending notifications survive a reload, as they survive an app restart on the phone. */
export function createNotifier({ settings }: PreviewControls, systemUi: SystemUiStore): Notifier {
  const presses = mitt<{ press: string }>();

  function fireDueNotifications(): void {
    const [due, pending] = partition(readPending(), entry => entry.triggerTime <= Date.now());
    const latest = due.at(-1);
    if (latest === undefined) {
      return;
    }
    writePending(pending);
    if (settings.getState().notifications === 'granted') {
      const onPress = (): void => presses.emit('press', latest.deviceId);
      systemUi.setState({ banner: { ...latest, onPress } });
    }
  }

  async function getPermissions(): Promise<NotificationPermissions> {
    const { notifications, exactAlarms } = settings.getState();
    return { notifications, canScheduleExactAlarms: exactAlarms === 'granted' };
  }

  setInterval(fireDueNotifications, POLL_INTERVAL_MS);

  return {
    getPermissions,
    requestPermissions() {
      if (settings.getState().notifications === 'notDetermined') {
        settings.setState({ notifications: 'granted' });
      }
      return getPermissions();
    },
    openNotificationSettings: systemUi.getState().openSettings,
    openExactAlarmSettings: systemUi.getState().openSettings,
    async getScheduledIds() {
      fireDueNotifications();
      return readPending().map(({ id }) => id);
    },
    async scheduleNotification(notification) {
      fireDueNotifications();
      if (notification.triggerTime > Date.now()) {
        const others = readPending().filter(({ id }) => id !== notification.id);
        writePending([...others, notification].sort((a, b) => a.triggerTime - b.triggerTime));
      }
    },
    async cancelNotifications(ids) {
      fireDueNotifications();
      writePending(readPending().filter(({ id }) => !ids.includes(id)));
    },
    subscribeToPresses(listener) {
      presses.on('press', listener);
      return () => presses.off('press', listener);
    },
  };
}
