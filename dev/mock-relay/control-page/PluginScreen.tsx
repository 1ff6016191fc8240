import { lowerCase, upperFirst } from 'es-toolkit/string';
import moment from 'moment';
import type { ReactElement } from 'react';

import type { ScreenContent } from '../../../src/contracts/deviceState';
import {
  priceDataSchema,
  teamsDataSchema,
  weatherDataSchema,
} from '../../../src/contracts/pluginData';
import { countDaysSince } from '../../../src/domain/plugins/calendarDate';
import { getHandAngles } from '../../../src/domain/plugins/clockHands';
import { getRemainingTime } from '../../../src/domain/plugins/countdown';
import { getLunarPhase } from '../../../src/domain/plugins/lunarPhase';
import { formatChange, formatPrice } from '../../../src/domain/plugins/numberFormat';
import { TextScreen } from './TextScreen';

interface PluginScreenProps {
  content: Extract<ScreenContent, { type: 'plugin' }>;
}

function formatIdentifier(identifier: string): string {
  return upperFirst(lowerCase(identifier));
}

function AnalogClock({ time }: { time: number }): ReactElement {
  const { hour, minute, second } = getHandAngles(time);
  return (
    <svg viewBox="-100 -100 200 200" width={200} stroke="currentColor" strokeLinecap="round">
      {Array.from({ length: 12 }, (_, index) => (
        <line key={index} y1={-84} y2={-94} strokeWidth={3} transform={`rotate(${index * 30})`} />
      ))}
      <line y2={-48} strokeWidth={7} transform={`rotate(${hour})`} />
      <line y2={-72} strokeWidth={5} transform={`rotate(${minute})`} />
      <line y2={-78} strokeWidth={2} transform={`rotate(${second})`} stroke="#FF6B5E" />
    </svg>
  );
}

/** A plain rendering of each plugin. The real display's layouts belong to its firmware. */
export function PluginScreen({ content }: PluginScreenProps): ReactElement | null {
  const { plugin, settings, pluginData } = content;
  const time = Date.now();
  const label = String(settings.label ?? '');

  switch (plugin) {
    case 'clockDigital': {
      const value = moment(time).format(settings.format24 ? 'HH:mm' : 'h:mm');
      return <TextScreen value={value} details={[moment(time).format('dddd D MMM')]} />;
    }
    case 'clockAnalog':
      return <AnalogClock time={time} />;
    case 'weather': {
      const { temperature, forecast } = weatherDataSchema.parse(pluginData);
      const details = forecast.map(
        day => `${moment(day.date).format('ddd')} ${day.high}° / ${day.low}° ${day.condition}`,
      );
      return (
        <TextScreen title={String(settings.city)} value={`${temperature}°`} details={details} />
      );
    }
    case 'bitcoin':
    case 'stock': {
      const { price, currency, changePercent } = priceDataSchema.parse(pluginData);
      const title = plugin === 'stock' ? String(settings.symbol) : 'Bitcoin';
      const details = [`${currency} ${formatChange(changePercent)}`];
      return <TextScreen title={title} value={formatPrice(price)} details={details} />;
    }
    case 'countdown': {
      const { value = 0, unit = '' } = getRemainingTime(String(settings.target), time) ?? {};
      return <TextScreen title={label} value={String(value)} details={[unit]} />;
    }
    case 'marquee': {
      const text = String(settings.text);
      const animationDuration = `${(text.length + 8) / Number(settings.speed)}s`;
      return (
        <strong className="marquee" style={{ animationDuration }}>
          {text}
        </strong>
      );
    }
    case 'daysSince': {
      const dayCount = countDaysSince(String(settings.start), time);
      return <TextScreen title={label} value={String(dayCount)} details={['days']} />;
    }
    case 'lunar': {
      const { name, illumination } = getLunarPhase(time);
      const value = `${Math.round(illumination * 100)}%`;
      return <TextScreen title={formatIdentifier(name)} value={value} details={['lit']} />;
    }
    case 'teams': {
      const { presence } = teamsDataSchema.parse(pluginData);
      return <TextScreen title="Teams" value={formatIdentifier(presence)} />;
    }
    default:
      return null;
  }
}
