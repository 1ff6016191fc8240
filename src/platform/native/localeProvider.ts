import { getCurrencies, getTemperatureUnit, uses24HourClock } from 'react-native-localize';

import type { LocaleProvider } from '../localeProvider';

const DEFAULT_CURRENCY = 'USD';

export const nativeLocaleProvider: LocaleProvider = {
  uses24HourClock: () => uses24HourClock(),
  getTemperatureUnit: () => (getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C'),
  getCurrency: () => getCurrencies()[0] ?? DEFAULT_CURRENCY,
};
