import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import { formatCountdown, hasHourDigits } from '../../domain/timer/timerView';
import { useTimerView } from '../../hooks/timer/useTimerView';
import { useDeviceState } from '../../hooks/useDeviceState';
import { getReadableTextColor } from '../../theme/timerColors';
import { fonts } from '../../theme/typography';
import { PHASE_ICONS } from './phaseIcons';

/** What the display shows during a run, in its 240x280 units. */
export function TimerScreenContent({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useTranslation('timer');
  const view = useTimerView(deviceId);
  // Between a stop and the state that confirms it, the display still shows its last report.
  const reportedTimer = useDeviceState(deviceId, state => state.timerState);
  const timer = view ?? reportedTimer;
  if (timer === null) {
    return null;
  }

  const PhaseIcon = PHASE_ICONS[timer.phase];
  const color = getReadableTextColor(timer.color);
  const countdown = formatCountdown(timer.remainingSec);
  return (
    <View style={[styles.screen, { backgroundColor: timer.color }]}>
      <PhaseIcon size={52} color={color} />
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.phase, { color }]}>
        {t(`phase.${timer.phase}`)}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.countdown,
          hasHourDigits(timer.remainingSec) && styles.longCountdown,
          { color },
        ]}
      >
        {countdown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    width: SCREEN_WIDTH,
    height: SCREEN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  phase: {
    marginTop: 12,
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 36,
    textTransform: 'uppercase',
  },
  countdown: {
    fontFamily: fonts.semiBold,
    fontSize: 68,
    lineHeight: 78,
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  longCountdown: { fontSize: 54 },
});
