import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useDeviceIds, useNickname } from '../../hooks/useDevices';
import { Header } from '../Header';

interface DeviceHeaderProps {
  deviceId: string;
  title: string;
  actions?: ReactNode;
}

/** A header with Back. With several devices paired, it names the one that the screen controls. */
export function DeviceHeader({ deviceId, title, actions }: DeviceHeaderProps): ReactElement {
  const navigation = useNavigation();
  const nickname = useNickname(deviceId);
  const subtitle = useDeviceIds().length > 1 ? nickname : null;
  return <Header title={title} subtitle={subtitle} onBack={navigation.goBack} actions={actions} />;
}
