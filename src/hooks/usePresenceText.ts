import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isOffline } from '../domain/availability';
import { MINUTE_MS } from '../domain/duration';
import { useAppRuntime } from './useAppRuntime';
import { useAvailability } from './useAvailability';
import { useCurrentTime } from './useCurrentTime';

/** `list` names both the state and the last seen time; `header` names only the more useful one. */
export type PresenceTextStyle = 'list' | 'header';

export function usePresenceText(deviceId: string, style: PresenceTextStyle): string {
  const { t } = useTranslation('devices');
  const availability = useAvailability(deviceId);
  const isDeviceOffline = isOffline(availability);
  // Every state changes `lastSeen`, so it is selected only while it is shown.
  const lastSeen = useStore(useAppRuntime().devices.store, state =>
    isDeviceOffline ? state.devices[deviceId]?.lastSeen : null,
  );
  const currentTime = useCurrentTime(isDeviceOffline ? MINUTE_MS : null);

  if (!isDeviceOffline) {
    return t(
      availability === 'online' && style === 'list'
        ? 'status.onlineSeen'
        : `status.${availability}`,
    );
  }
  if (!lastSeen) {
    return t('status.offlineNeverSeen');
  }
  const isRecent = currentTime - Date.parse(lastSeen) < MINUTE_MS;
  const time = isRecent ? t('status.justNow') : moment(lastSeen).from(currentTime);
  return t(style === 'list' ? 'status.offlineSeen' : 'status.lastSeen', { time });
}
