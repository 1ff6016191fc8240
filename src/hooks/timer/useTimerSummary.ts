import { useTranslation } from 'react-i18next';

import { formatCountdown } from '../../domain/timer/timerView';
import { useTimer } from './useTimer';
import { useTimerView } from './useTimerView';

/** The durations, or the running phase and its time left. It renders each second during a run. */
export function useTimerSummary(deviceId: string): string {
  const { t } = useTranslation('timer');
  const { workMin, breakMin } = useTimer(deviceId, timer => timer.config);
  const view = useTimerView(deviceId);
  return view === null
    ? t('summary.idle', { workMin, breakMin })
    : t('summary.running', {
        phase: t(`phase.${view.phase}`),
        countdown: formatCountdown(view.remainingSec),
      });
}
