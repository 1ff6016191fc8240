import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { TimerView } from '../../domain/timer/timerView';
import { useTimer } from '../../hooks/timer/useTimer';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAvailability } from '../../hooks/useAvailability';
import { AlertProblemBanner } from './AlertProblemBanner';

interface TimerNoticeProps {
  deviceId: string;
  view: TimerView | null;
}

/** Shows at most one notice: the one that matters most for the current run. */
export function TimerNotice({ deviceId, view }: TimerNoticeProps): ReactElement {
  const { t } = useTranslation('timer');
  const { timer } = useAppRuntime();
  const availability = useAvailability(deviceId);
  const mutedRunId = useTimer(deviceId, state => state.mutedRunId);

  if (view?.run === null) {
    return (
      <Banner
        tone="blue"
        icon={Smartphone}
        title={t('foreignRun.title')}
        message={t('foreignRun.message')}
      />
    );
  }
  if (view?.run.runId === mutedRunId) {
    return (
      <Banner
        tone="neutral"
        icon={BellOff}
        title={t('mute.mutedTitle')}
        message={t('mute.mutedMessage')}
        action={{ label: t('mute.unmute'), onPress: () => timer.setMuted(deviceId, false) }}
      />
    );
  }
  // `connecting` lasts only a moment after launch.
  if (
    view?.run.status === 'running' &&
    availability !== 'online' &&
    availability !== 'connecting'
  ) {
    return (
      <Banner
        tone="blue"
        icon={BellRing}
        title={t('mute.offlineTitle')}
        message={t('mute.offlineMessage')}
        action={{ label: t('mute.mute'), onPress: () => timer.setMuted(deviceId, true) }}
      />
    );
  }
  return <AlertProblemBanner />;
}
