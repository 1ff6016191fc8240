import { useEffect, type ReactElement } from 'react';

import { SendProgressCard } from '../../components/designs/SendProgressCard';
import { AvailabilityBanner } from '../../components/device/AvailabilityBanner';
import { Screen } from '../../components/Screen';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';
import { PreviewCard } from './PreviewCard';
import { QuickStatusSection } from './quick-status/QuickStatusSection';
import { useHasSendCard } from './quick-status/useHasSendCard';

export function HomeScreen({ route }: ScreenProps<'Home'>): ReactElement {
  const { deviceId } = route.params;
  const { deviceFiles, devices } = useAppRuntime();
  const hasSendCard = useHasSendCard(deviceId);

  useEffect(() => {
    devices.setLastUsedDevice(deviceId);
    // With a current listing, a status that the device already has needs only `showFile`.
    void deviceFiles.refreshFiles(deviceId);
  }, [deviceFiles, deviceId, devices]);

  return (
    <Screen
      header={<HomeHeader deviceId={deviceId} />}
      banner={<AvailabilityBanner deviceId={deviceId} />}
      footer={hasSendCard && <SendProgressCard deviceId={deviceId} />}
    >
      <PreviewCard deviceId={deviceId} />
      <QuickStatusSection deviceId={deviceId} />
      <HomeTiles deviceId={deviceId} />
    </Screen>
  );
}
