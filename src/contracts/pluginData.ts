import { z } from 'zod';

const weatherConditionSchema = z.enum(['clear', 'cloudy', 'rain', 'snow', 'storm', 'fog']);

export const weatherDataSchema = z.object({
  temperature: z.number(),
  condition: weatherConditionSchema,
  forecast: z.array(
    z.object({
      date: z.iso.date(),
      high: z.number(),
      low: z.number(),
      condition: weatherConditionSchema,
    }),
  ),
});

export const priceDataSchema = z.object({
  price: z.number(),
  currency: z.string(),
  changePercent: z.number(),
});

export const teamsDataSchema = z.object({
  presence: z.enum(['available', 'busy', 'doNotDisturb', 'away', 'offline']),
});

export type WeatherCondition = z.infer<typeof weatherConditionSchema>;
export type WeatherData = z.infer<typeof weatherDataSchema>;
export type PriceData = z.infer<typeof priceDataSchema>;
export type TeamsData = z.infer<typeof teamsDataSchema>;
