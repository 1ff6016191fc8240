import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { DEFAULT_TIMER_CONFIG } from '../domain/timer/timerConfig';
import type { Colors, Tone } from './colors';

extend([a11yPlugin]);

export const PHASE_COLORS = [
  { name: 'red', hex: DEFAULT_TIMER_CONFIG.colors.work },
  { name: 'orange', hex: '#F97316' },
  { name: 'yellow', hex: '#FACC15' },
  { name: 'green', hex: DEFAULT_TIMER_CONFIG.colors.break },
  { name: 'blue', hex: DEFAULT_TIMER_CONFIG.colors.longBreak },
  { name: 'purple', hex: '#7C3AED' },
] as const;

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_VISIBLE_CONTRAST = 1.3;
const MAX_GREY_SATURATION = 15;
const TONE_HUE_RANGES: readonly { endHue: number; tone: Tone }[] = [
  { endHue: 18, tone: 'red' },
  { endHue: 70, tone: 'amber' },
  { endHue: 170, tone: 'green' },
  { endHue: 245, tone: 'blue' },
  { endHue: 325, tone: 'purple' },
];

/** White or black, with a contrast of at least 4.5 on any `backgroundColor`. */
export function getReadableTextColor(backgroundColor: string): string {
  return colord(WHITE).isReadable(backgroundColor) ? WHITE : BLACK;
}

/** Replaces a user's colour that would vanish into the page, such as white in the light theme. */
export function getVisibleColor(color: string, colors: Colors): string {
  return colord(color).contrast(colors.page) < MIN_VISIBLE_CONTRAST ? colors.textSecondary : color;
}

/** The theme tone that is closest to a user's colour, for text that must stay readable. */
export function getNearestTone(color: string): Tone {
  const { h, s } = colord(color).toHsv();
  if (s <= MAX_GREY_SATURATION) {
    return 'neutral';
  }
  return TONE_HUE_RANGES.find(({ endHue }) => h < endHue)?.tone ?? 'red';
}
