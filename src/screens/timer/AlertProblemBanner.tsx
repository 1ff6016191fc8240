import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useToast } from '../../components/toast/useToast';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { selectAlertProblem } from '../../stores/timer/timerAlerts';

/** Explains why notifications will not arrive on time, and offers the remedy. */
export function AlertProblemBanner(): ReactElement | null {
  const { t } = useTranslation('timer');
  const { dependencies, timer } = useAppRuntime();
  const { showError } = useToast();
  const problem = useStore(timer.alerts.store, selectAlertProblem);
  if (problem === null) {
    return null;
  }

  function openSettings(): void {
    const { notifier } = dependencies;
    const opening =
      problem === 'denied'
        ? notifier.openNotificationSettings()
        : notifier.openExactAlarmSettings();
    opening.catch(() => showError(t('alerts.settingsFailed')));
  }

  return (
    <Banner
      icon={problem === 'inexact' ? AlarmClock : BellOff}
      title={t(`alerts.${problem}.title`)}
      message={t(`alerts.${problem}.message`)}
      action={
        problem === 'failed'
          ? { label: t('alerts.tryAgain'), onPress: timer.alerts.synchronize }
          : { label: t('alerts.openSettings'), onPress: openSettings }
      }
    />
  );
}
