import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useDeviceIds } from '../../hooks/useDevices';
import { useUnreadableRecordCount } from '../../hooks/useUnreadableRecordCount';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceCard } from './DeviceCard';

export function DeviceListScreen({ navigation }: ScreenProps<'DeviceList'>): ReactElement {
  const { t } = useTranslation(['devices', 'recovery']);
  const unreadableCount = useUnreadableRecordCount();
  const deviceIds = useDeviceIds();
  // At launch this screen is under Home, which must not wait for one preview per device.
  const shouldShowCards = useDeferredValue(true, useIsFocused());

  const addButton = (
    <IconButton
      icon={Plus}
      variant="primary"
      label={t('add')}
      onPress={() => navigation.navigate('AddDevice', { method: 'scan' })}
    />
  );
  const unreadableBanner = unreadableCount > 0 && (
    <Banner
      icon={TriangleAlert}
      title={t('recovery:unreadable.title', { count: unreadableCount })}
      message={t('recovery:unreadable.message')}
    />
  );

  return (
    <Screen
      header={<Header variant="large" title={t('title')} actions={addButton} />}
      banner={unreadableBanner}
    >
      {shouldShowCards &&
        deviceIds.map(deviceId => (
          <DeviceCard
            key={deviceId}
            deviceId={deviceId}
            onPress={() => navigation.navigate('Home', { deviceId })}
          />
        ))}
      <AppText variant="caption" tone="secondary" align="center">
        {t('listHint')}
      </AppText>
    </Screen>
  );
}
