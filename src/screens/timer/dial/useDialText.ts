import { useTranslation } from 'react-i18next';

import { getRound } from '../../../domain/timer/schedule';
import type { TimerConfig } from '../../../domain/timer/timerConfig';
import type { ActiveRun } from '../../../domain/timer/timerRun';
import type { TimerView } from '../../../domain/timer/timerView';
import { useFormatTime } from '../../../hooks/useFormatTime';

interface DialText {
  status: string;
  caption: string;
}

/** The text above and below the countdown. */
export function useDialText(view: TimerView | null, config: TimerConfig): DialText {
  const { t } = useTranslation('timer');
  const formatTime = useFormatTime();

  function describePhase(run: ActiveRun): string {
    const phase = t(`phase.${run.phase}`);
    return run.phase === 'longBreak'
      ? phase
      : t('dial.round', { phase, ...getRound(run, config.longEvery) });
  }

  if (view === null) {
    return {
      status: t('dial.ready'),
      caption: t('dial.idleCaption', { breakMin: config.breakMin }),
    };
  }
  const { run, phase, phaseEndsAt } = view;
  if (phaseEndsAt === null) {
    return { status: t('phase.paused'), caption: run === null ? '' : describePhase(run) };
  }
  const time = formatTime(phaseEndsAt);
  const nextPhase = run?.scheduledPhases[0]?.phase;
  return {
    status: run === null ? t(`phase.${phase}`) : describePhase(run),
    caption:
      nextPhase === undefined
        ? t('dial.endsAt', { time })
        : t('dial.nextPhase', { phase: t(`phase.${nextPhase}`), time }),
  };
}
