import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimerStopPrompt } from './useTimerStopPrompt';

/**
 * Call the result before choosing a colour, pattern, design or plugin, and proceed on true. During
 * a run it asks whether to stop the timer, and resolves once the display has stopped it.
 */
export function useTimerGuard(deviceId: string): () => Promise<boolean> {
  const { t } = useTranslation('timer');
  const promptTimerStop = useTimerStopPrompt();
  return useCallback(
    () => promptTimerStop(deviceId, t('guard.message')),
    [deviceId, promptTimerStop, t],
  );
}
