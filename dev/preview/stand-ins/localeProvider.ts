import type { LocaleProvider } from '../../../src/platform/localeProvider';

/** Browsers report neither a currency nor a temperature unit, so both follow from the region. */
const CURRENCIES_BY_REGION: Record<string, string> = { GB: 'GBP', JP: 'JPY', US: 'USD' };

function getRegion(): string {
  return new Intl.Locale(navigator.language).maximize().region ?? 'GB';
}

export const localeProvider: LocaleProvider = {
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  getTemperatureUnit: () => (getRegion() === 'US' ? 'F' : 'C'),
  getCurrency: () => CURRENCIES_BY_REGION[getRegion()] ?? 'EUR',
};
