import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOffline } from '../../domain/availability';
import { useAvailability } from '../../hooks/useAvailability';
import { Banner } from '../Banner';
import { useRecoveryAnnouncement } from './useRecoveryAnnouncement';

/** Explains why the controls are disabled. It belongs in the `banner` slot of Screen. */
export function AvailabilityBanner({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useTranslation('commands');
  const navigation = useNavigation();
  const availability = useAvailability(deviceId);
  useRecoveryAnnouncement(availability);

  if (isOffline(availability)) {
    return (
      <Banner
        icon={CloudOff}
        title={t('offline.title')}
        message={t(`offline.${availability}`)}
        action={{ label: t('offline.help'), onPress: () => navigation.navigate('Help') }}
      />
    );
  }
  if (availability === 'reconnecting' || availability === 'updating') {
    return (
      <Banner
        isBusy
        tone="blue"
        title={t(`${availability}.title`)}
        message={t(`${availability}.message`)}
      />
    );
  }
  return null;
}
