import Timer from 'lucide-react-native/icons/timer';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { useToast } from '../../components/toast/useToast';
import { useAppRuntime } from '../useAppRuntime';

/** `useTimerGuard` for any device, with the `message` of the dialog as a parameter. */
export function useTimerStopPrompt(): (deviceId: string, message: string) => Promise<boolean> {
  const { t } = useTranslation('timer');
  const { timer } = useAppRuntime();
  const { confirm } = useDialogs();
  const { showError } = useToast();

  return useCallback(
    (deviceId, message) =>
      timer.guardChange(deviceId, {
        confirmStop: () =>
          confirm({
            title: t('guard.title'),
            message,
            confirmLabel: t('guard.confirm'),
            cancelLabel: t('guard.cancel'),
            icon: Timer,
          }),
        reportFailure: () => showError(t('guard.failed')),
      }),
    [confirm, showError, t, timer],
  );
}
