import { z } from 'zod';

import type { PriceData, TeamsData, WeatherData } from '../../../src/contracts/pluginData';
import { DAY_MS } from '../../../src/domain/duration';
import { CommandError } from '../commandError';
import { parsePayload } from '../parsePayload';

const BITCOIN_PRICE_USD = 97_250;

const PLUGINS_WITHOUT_DATA = [
  'clockDigital',
  'clockAnalog',
  'countdown',
  'marquee',
  'daysSince',
  'lunar',
];

const CELSIUS_BY_CITY: Record<string, number> = {
  Amsterdam: 13,
  Berlin: 11,
  Dublin: 12,
  Edinburgh: 9,
  London: 14,
  Madrid: 22,
  Manchester: 12,
  Mumbai: 31,
  'New York': 17,
  Oslo: -3,
  Paris: 16,
  'San Francisco': 18,
  'São Paulo': 26,
  Singapore: 30,
  Sydney: 24,
  Tokyo: 19,
  Toronto: 7,
  Zürich: 10,
};

const QUOTES_BY_SYMBOL = new Map<string, PriceData>([
  ['AAPL', { price: 228.4, currency: 'USD', changePercent: 1.2 }],
  ['AMZN', { price: 201.7, currency: 'USD', changePercent: 0.6 }],
  ['BRK.B', { price: 468.15, currency: 'USD', changePercent: 0.3 }],
  ['GOOG', { price: 176.3, currency: 'USD', changePercent: -0.4 }],
  ['MSFT', { price: 431.9, currency: 'USD', changePercent: -0.8 }],
  ['NVDA', { price: 138.25, currency: 'USD', changePercent: 2.9 }],
  ['TSLA', { price: 342.1, currency: 'USD', changePercent: -3.1 }],
  ['^FTSE', { price: 8312.6, currency: 'GBP', changePercent: 0.1 }],
  ['^GSPC', { price: 5969.34, currency: 'USD', changePercent: 0.4 }],
]);

const UNITS_PER_USD: Record<string, number> = { EUR: 0.92, GBP: 0.78, JPY: 152 };

const FORECAST_CONDITIONS = ['clear', 'rain', 'cloudy'] as const;

const weatherSettingsSchema = z.object({ city: z.string(), units: z.enum(['C', 'F']) });
const bitcoinSettingsSchema = z.object({ currency: z.string().length(3) });
const stockSettingsSchema = z.object({ symbol: z.string() });

function getWeather(settings: object, time: number): WeatherData {
  const { city, units } = parsePayload(weatherSettingsSchema, settings);
  const [, celsius] =
    Object.entries(CELSIUS_BY_CITY).find(
      ([name]) => name.localeCompare(city, 'en', { sensitivity: 'base' }) === 0,
    ) ?? [];
  if (celsius === undefined) {
    throw new CommandError('unknownCity', `No weather was found for ${city}.`);
  }
  const convertCelsius = (value: number): number =>
    units === 'C' ? value : Math.round(value * 1.8 + 32);
  return {
    temperature: convertCelsius(celsius),
    condition: 'cloudy',
    forecast: FORECAST_CONDITIONS.map((condition, index) => ({
      date: new Date(time + (index + 1) * DAY_MS).toISOString().slice(0, 10),
      high: convertCelsius(celsius + 3 - index),
      low: convertCelsius(celsius - 4 - index),
      condition,
    })),
  };
}

function getBitcoinPrice(settings: object): PriceData {
  const { currency } = parsePayload(bitcoinSettingsSchema, settings);
  const price = Math.round(BITCOIN_PRICE_USD * (UNITS_PER_USD[currency] ?? 1));
  return { price, currency, changePercent: 2.4 };
}

function getStockQuote(settings: object): PriceData {
  const { symbol } = parsePayload(stockSettingsSchema, settings);
  const quote = QUOTES_BY_SYMBOL.get(symbol);
  if (quote === undefined) {
    throw new CommandError('unknownSymbol', `No stock was found with the symbol ${symbol}.`);
  }
  return quote;
}

/** Sample values in place of what the desktop application fetches. */
export function getPluginData(
  plugin: string,
  settings: object,
  time: number,
): WeatherData | PriceData | TeamsData | undefined {
  switch (plugin) {
    case 'weather':
      return getWeather(settings, time);
    case 'bitcoin':
      return getBitcoinPrice(settings);
    case 'stock':
      return getStockQuote(settings);
    case 'teams':
      return { presence: 'busy' };
    default:
      if (!PLUGINS_WITHOUT_DATA.includes(plugin)) {
        throw new CommandError('invalidPayload', `plugin "${plugin}" is unknown.`);
      }
      return undefined;
  }
}
