import { getCurrencies, getTemperatureUnit } from 'react-native-localize';

import { nativeLocaleProvider } from '../localeProvider';

jest.mock('react-native-localize', () => ({
  getCurrencies: jest.fn(),
  getTemperatureUnit: jest.fn(),
}));

it.each([
  ['celsius', 'C'],
  ['fahrenheit', 'F'],
] as const)('maps %s to %s', (unit, expectedUnit) => {
  jest.mocked(getTemperatureUnit).mockReturnValue(unit);
  expect(nativeLocaleProvider.getTemperatureUnit()).toBe(expectedUnit);
});

it('returns the most preferred currency', () => {
  jest.mocked(getCurrencies).mockReturnValue(['GBP', 'EUR']);
  expect(nativeLocaleProvider.getCurrency()).toBe('GBP');
});

it('returns USD when no locale has a currency', () => {
  jest.mocked(getCurrencies).mockReturnValue([]);
  expect(nativeLocaleProvider.getCurrency()).toBe('USD');
});
