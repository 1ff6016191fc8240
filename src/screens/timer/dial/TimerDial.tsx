import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { FIRST_POSITION, getRound } from '../../../domain/timer/schedule';
import {
  getRemainingFraction,
  getRoundProgress,
  getTimerStatus,
} from '../../../domain/timer/timerView';
import { useTimer } from '../../../hooks/timer/useTimer';
import { useTimerView } from '../../../hooks/timer/useTimerView';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { selectIsSending } from '../../../stores/timer/timerState';
import { spacing } from '../../../theme/metrics';
import { getNearestTone, getVisibleColor } from '../../../theme/timerColors';
import { useTheme } from '../../../theme/useTheme';
import { Countdown } from './Countdown';
import { ProgressRing } from './ProgressRing';
import { RoundIndicator } from './RoundIndicator';
import { useDialText } from './useDialText';

/** The ring takes this share of the window's height, so the buttons fit on a small phone. */
const RING_HEIGHT_RATIO = 0.33;
const MIN_RING_SIZE = 216;
const MAX_RING_SIZE = 300;

/** The only part of the screen that renders each second. */
export function TimerDial({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('commands');
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const config = useTimer(deviceId, timer => timer.config);
  const isSending = useTimer(deviceId, selectIsSending);
  const view = useTimerView(deviceId);
  const { status, caption } = useDialText(view, config);
  useAnnouncement(status);

  const ringSize = Math.round(clamp(height * RING_HEIGHT_RATIO, MIN_RING_SIZE, MAX_RING_SIZE));
  const color = view?.color ?? config.colors.work;
  const timerStatus = getTimerStatus(view);
  const statusPill = (
    <Pill label={status} tone={timerStatus === 'running' ? getNearestTone(color) : 'neutral'} />
  );
  const captionText = (
    <AppText variant="caption" tone="secondary" align="center" style={styles.caption}>
      {isSending ? t('pending') : caption}
    </AppText>
  );

  return (
    <View style={styles.dial}>
      <ProgressRing
        size={ringSize}
        color={getVisibleColor(color, colors)}
        fraction={getRemainingFraction(view)}
        status={timerStatus}
      >
        {!isLargeText && statusPill}
        <Countdown remainingSec={view?.remainingSec ?? config.workMin * 60} ringSize={ringSize} />
        {!isLargeText && captionText}
      </ProgressRing>
      {isLargeText && (
        <View style={styles.largeTexts}>
          {statusPill}
          {captionText}
        </View>
      )}
      {view?.run !== null && (
        <RoundIndicator
          roundCount={getRound(view?.run ?? FIRST_POSITION, config.longEvery).roundCount}
          progress={getRoundProgress(view)}
          color={getVisibleColor(config.colors.work, colors)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The top padding keeps the glow inside the scroll view.
  dial: { alignItems: 'center', gap: spacing.page, paddingTop: spacing.md },
  largeTexts: { alignItems: 'center', gap: spacing.sm },
  caption: { minHeight: 18 },
});
