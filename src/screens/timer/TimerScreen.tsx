import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvailabilityBanner } from '../../components/device/AvailabilityBanner';
import { DeviceHeader } from '../../components/device/DeviceHeader';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { TimerDial } from './dial/TimerDial';
import { TimerSettings } from './settings/TimerSettings';
import { TimerControls } from './TimerControls';

export function TimerScreen({ route }: ScreenProps<'Timer'>): ReactElement {
  const { t } = useTranslation('timer');
  const { deviceId } = route.params;
  // A notification can open this route with another device, whose sheets must start closed.
  return (
    <Screen
      key={deviceId}
      header={<DeviceHeader deviceId={deviceId} title={t('title')} />}
      banner={<AvailabilityBanner deviceId={deviceId} />}
    >
      <TimerDial deviceId={deviceId} />
      <TimerControls deviceId={deviceId} />
      <TimerSettings deviceId={deviceId} />
    </Screen>
  );
}
