import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { SendProgressCard } from '../../components/designs/SendProgressCard';
import { AvailabilityBanner } from '../../components/device/AvailabilityBanner';
import { DeviceHeader } from '../../components/device/DeviceHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { DraftBanner } from './DraftBanner';
import { LibraryContent } from './LibraryContent';

export function DesignLibraryScreen({
  navigation,
  route,
}: ScreenProps<'DesignLibrary'>): ReactElement {
  const { deviceId } = route.params;
  const { t } = useTranslation('designs');
  const scrollRef = useRef<ScrollView>(null);
  const hasSend = useStore(useAppRuntime().designs.sender.store, ({ sends }) => deviceId in sends);

  const newButton = (
    <IconButton
      variant="primary"
      icon={Plus}
      label={t('new')}
      onPress={() => navigation.navigate('Editor', { deviceId })}
    />
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<DeviceHeader deviceId={deviceId} title={t('title')} actions={newButton} />}
      banner={<AvailabilityBanner deviceId={deviceId} />}
      footer={hasSend && <SendProgressCard deviceId={deviceId} />}
    >
      <DraftBanner deviceId={deviceId} />
      <LibraryContent deviceId={deviceId} scrollRef={scrollRef} />
    </Screen>
  );
}
