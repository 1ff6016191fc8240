import { useTranslation } from 'react-i18next';

import { formatCountdown } from '../../domain/timer/timerView';
import { useTimer } from './useTimer';
import { useTimerView } from './useTimerView';

/** The durations, or the running phase and its time left. It renders each second during a run. */
export function useTimerSummary(deviceId: string): string {
  const { t } = useTranslation('timer');
  const { workMin, breakMin } = useTimer(deviceId, timer => timer.config);
  const view = useTimerView(deviceId);
  if (view === null) {
    return t('summary.idle', { workMin, breakMin });
  }
  // The name of the long break would push the countdown out of a half-width tile.
  const phase = t(`phase.${view.phase === 'longBreak' ? 'break' : view.phase}`);
  return t('summary.running', { phase, countdown: formatCountdown(view.remainingSec) });
}
