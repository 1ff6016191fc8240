import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { formatCountdown, hasHourDigits } from '../../../domain/timer/timerView';

interface CountdownProps {
  remainingSec: number;
  ringSize: number;
}

const FONT_SIZE_RATIO = 0.245;
const HOURS_FONT_SIZE_RATIO = 0.19;
const LINE_HEIGHT_RATIO = 0.28;

/** It is sized by its ring, and is already larger than any system text size. */
export function Countdown({ remainingSec, ringSize }: CountdownProps): ReactElement {
  const { t } = useTranslation('timer');
  const fontSize =
    ringSize * (hasHourDigits(remainingSec) ? HOURS_FONT_SIZE_RATIO : FONT_SIZE_RATIO);
  const label = t('dial.timeLeft', {
    minutes: t('dial.minutes', { count: Math.floor(remainingSec / 60) }),
    seconds: t('dial.seconds', { count: remainingSec % 60 }),
  });
  return (
    <AppText
      role="timer"
      aria-label={label}
      variant="display"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: ringSize * LINE_HEIGHT_RATIO }}
    >
      {formatCountdown(remainingSec)}
    </AppText>
  );
}
