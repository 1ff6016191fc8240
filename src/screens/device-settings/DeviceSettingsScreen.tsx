import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { AvailabilityBanner } from '../../components/device/AvailabilityBanner';
import { DeviceHeader } from '../../components/device/DeviceHeader';
import { useDeviceActions } from '../../components/device/useDeviceActions';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useFlushOnBlur } from '../../hooks/useFlushOnBlur';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceDetails } from './DeviceDetails';
import { ScreenBrightnessCard } from './ScreenBrightnessCard';
import { StorageSection } from './StorageSection';

export function DeviceSettingsScreen({
  navigation,
  route,
}: ScreenProps<'DeviceSettings'>): ReactElement {
  const { deviceId } = route.params;
  const { t } = useTranslation('deviceSettings');
  const { deviceFiles, sendCommand } = useAppRuntime();
  const { confirmRemoval } = useDeviceActions(deviceId);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useFlushOnBlur(deviceId);

  async function refreshDevice(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([sendCommand(deviceId, 'getInfo', {}), deviceFiles.refreshFiles(deviceId)]);
    setIsRefreshing(false);
  }

  return (
    <Screen
      header={<DeviceHeader deviceId={deviceId} title={t('title')} />}
      banner={<AvailabilityBanner deviceId={deviceId} />}
      isRefreshing={isRefreshing}
      onRefresh={refreshDevice}
    >
      <DeviceDetails deviceId={deviceId} />
      <ScreenBrightnessCard deviceId={deviceId} />
      <StorageSection deviceId={deviceId} onRefresh={refreshDevice} />
      <RowGroup>
        <Row
          icon={Info}
          title={t('about')}
          subtitle={t('aboutSummary')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <Button variant="destructive" label={t('remove')} onPress={confirmRemoval} />
    </Screen>
  );
}
