import Timer from 'lucide-react-native/icons/timer';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/useDialogs';
import { useToast } from '../../components/toast/useToast';
import { useAppRuntime } from '../useAppRuntime';

/**
 * Call the result before choosing a colour, pattern, design or plugin, and go ahead on true. During
 * a run it asks whether to stop the timer, and resolves once the display has stopped it.
 */
export function useTimerGuard(deviceId: string): () => Promise<boolean> {
  const { t } = useTranslation('timer');
  const { timer } = useAppRuntime();
  const { confirm } = useDialogs();
  const { showError } = useToast();

  return useCallback(
    () =>
      timer.guardChange(deviceId, {
        confirmStop: () =>
          confirm({
            title: t('guard.title'),
            message: t('guard.message'),
            confirmLabel: t('guard.confirm'),
            cancelLabel: t('guard.cancel'),
            icon: Timer,
          }),
        reportFailure: () => showError(t('guard.failed')),
      }),
    [confirm, deviceId, showError, t, timer],
  );
}
