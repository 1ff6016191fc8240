import { bitcoinPlugin } from './definitions/bitcoin';
import { clockAnalogPlugin } from './definitions/clockAnalog';
import { clockDigitalPlugin } from './definitions/clockDigital';
import { countdownPlugin } from './definitions/countdown';
import { daysSincePlugin } from './definitions/daysSince';
import { lunarPlugin } from './definitions/lunar';
import { marqueePlugin } from './definitions/marquee';
import { stockPlugin } from './definitions/stock';
import { teamsPlugin } from './definitions/teams';
import { weatherPlugin } from './definitions/weather';
import type { Plugin } from './plugin';

/** In list order within each group. */
export const PLUGINS: readonly Plugin[] = [
  clockDigitalPlugin,
  clockAnalogPlugin,
  lunarPlugin,
  weatherPlugin,
  bitcoinPlugin,
  stockPlugin,
  teamsPlugin,
  countdownPlugin,
  marqueePlugin,
  daysSincePlugin,
];

export function findPlugin(id: string): Plugin | undefined {
  return PLUGINS.find(plugin => plugin.id === id);
}
