import { useTranslation } from 'react-i18next';

import { useNickname } from './useDevices';
import { usePresenceText } from './usePresenceText';

/** The accessible name of a device in a list. */
export function useDeviceLabel(deviceId: string): string {
  const { t } = useTranslation('devices');
  return t('cardLabel', {
    nickname: useNickname(deviceId),
    status: usePresenceText(deviceId, 'list'),
  });
}
