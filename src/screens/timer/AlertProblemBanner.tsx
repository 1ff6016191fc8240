import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { selectAlertProblem } from '../../stores/timer/timerAlerts';

/** Explains why notifications will not arrive on time, and offers the remedy. */
export function AlertProblemBanner(): ReactElement | null {
  const { t } = useTranslation('timer');
  const { timer } = useAppRuntime();
  const openSettings = useOpenSettings();
  const problem = useStore(timer.alerts.store, selectAlertProblem);
  if (problem === null) {
    return null;
  }

  const settingsPage = problem === 'denied' ? 'notifications' : 'exactAlarms';

  return (
    <Banner
      icon={problem === 'inexact' ? AlarmClock : BellOff}
      title={t(`alerts.${problem}.title`)}
      message={t(`alerts.${problem}.message`)}
      action={
        problem === 'failed'
          ? { label: t('alerts.tryAgain'), onPress: timer.alerts.synchronize }
          : { label: t('alerts.openSettings'), onPress: () => openSettings(settingsPage) }
      }
    />
  );
}
