import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DeviceSummary } from '../../components/device/DeviceSummary';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useDeviceIds } from '../../hooks/useDevices';
import { useDeviceLabel } from '../../hooks/useDeviceLabel';

interface DeviceOptionProps {
  deviceId: string;
  isSelected: boolean;
  onPress: () => void;
}

function DeviceOption({ deviceId, isSelected, onPress }: DeviceOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={useDeviceLabel(deviceId)}
      feedback="fade"
      onPress={onPress}
    >
      <DeviceSummary
        deviceId={deviceId}
        previewWidth={40}
        trailing={isSelected && <Icon icon={CircleCheck} size={22} tone="blue" />}
      />
    </Touchable>
  );
}

interface DeviceSwitcherProps {
  currentDeviceId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function DeviceSwitcher({
  currentDeviceId,
  isOpen,
  onClose,
}: DeviceSwitcherProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const deviceIds = useDeviceIds();

  function selectDevice(deviceId: string): void {
    onClose();
    if (deviceId !== currentDeviceId) {
      navigation.dispatch(StackActions.replace('Home', { deviceId }));
    }
  }

  function addDevice(): void {
    onClose();
    navigation.navigate('AddDevice', { method: 'scan' });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('switcher.title')}>
      <RowGroup variant="outlined">
        {deviceIds.map(deviceId => (
          <DeviceOption
            key={deviceId}
            deviceId={deviceId}
            isSelected={deviceId === currentDeviceId}
            onPress={() => selectDevice(deviceId)}
          />
        ))}
      </RowGroup>
      <Button variant="tinted" icon={Plus} label={t('switcher.add')} onPress={addDevice} />
    </Sheet>
  );
}
