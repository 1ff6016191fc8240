import { useTranslation } from 'react-i18next';

import { useDependencies } from './useDependencies';
import { useToast } from '../components/toast/useToast';

type SettingsPage = 'app' | 'notifications' | 'exactAlarms';

/** The returned function opens a page of the phone's Settings, or shows a toast when that fails. */
export function useOpenSettings(): (page: SettingsPage) => void {
  const { t } = useTranslation();
  const { notifier, systemSettings } = useDependencies();
  const { showError } = useToast();
  const openersByPage = {
    app: systemSettings.openAppSettings,
    notifications: notifier.openNotificationSettings,
    exactAlarms: notifier.openExactAlarmSettings,
  };

  return page => {
    openersByPage[page]().catch(() => showError(t('settingsFailed')));
  };
}
