import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { Unsubscribe } from '../subscription';

type PressListener = (deviceId: string) => void;

export interface NotificationPresses {
  handleEvent(event: Event): void;
  subscribe(listener: PressListener): Unsubscribe;
}

/**
 * Merges notifee's three sources of taps: foreground events, background events and the initial
 * notification. The tap that launches the app arrives from two of them, in either order.
 */
export function createNotificationPresses(): NotificationPresses {
  const listeners = new Set<PressListener>();
  const handledPressKeys = new Set<string>();
  let pendingDeviceId: string | null = null;

  function deliverPendingPress(): void {
    const deviceId = pendingDeviceId;
    if (deviceId !== null && listeners.size > 0) {
      pendingDeviceId = null;
      listeners.forEach(listener => listener(deviceId));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const deviceId = notification?.data?.deviceId;
    // A later notification can reuse the ID, but not with the same trigger time.
    const pressKey = `${notification?.id}@${notification?.data?.triggerTime}`;
    if (typeof deviceId === 'string' && !handledPressKeys.has(pressKey)) {
      handledPressKeys.add(pressKey);
      pendingDeviceId = deviceId;
      deliverPendingPress();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);

  return {
    handleEvent,
    subscribe(listener) {
      listeners.add(listener);
      deliverPendingPress();
      // On failure the app opens as it does from its icon.
      void notifee
        .getInitialNotification()
        .catch(() => null)
        .then(initial => handlePress(initial?.notification));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
