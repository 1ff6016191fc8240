import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import Sun from 'lucide-react-native/icons/sun';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeatherCondition, WeatherData } from '../../../contracts/pluginData';
import { formatTemperature } from '../../../domain/plugins/numberFormat';
import { pluginColors } from '../../../theme/pluginColors';
import { radius } from '../../../theme/metrics';
import { ContentText } from './ContentText';

interface ConditionIconProps {
  condition: WeatherCondition;
  size: number;
}

const MAX_DAY_COUNT = 3;

const CONDITION_ICONS: Record<WeatherCondition, LucideIcon> = {
  clear: Sun,
  cloudy: Cloud,
  rain: CloudRain,
  snow: CloudSnow,
  storm: CloudLightning,
  fog: CloudFog,
};

export function ConditionIcon({ condition, size }: ConditionIconProps): ReactElement {
  const Icon = CONDITION_ICONS[condition];
  return (
    <Icon size={size} color={condition === 'clear' ? pluginColors.amber : pluginColors.text} />
  );
}

export function Forecast({ days }: { days: WeatherData['forecast'] }): ReactElement {
  return (
    <View style={styles.forecast}>
      {days.slice(0, MAX_DAY_COUNT).map((day, index) => (
        <View key={index} style={styles.day}>
          <ContentText size={15}>{moment(day.date).format('ddd')}</ContentText>
          <ConditionIcon condition={day.condition} size={24} />
          <ContentText size={17} weight="semiBold" color={pluginColors.text}>
            {formatTemperature(day.high)}
          </ContentText>
          <ContentText size={15}>{formatTemperature(day.low)}</ContentText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginTop: 4,
    paddingVertical: 7,
    borderRadius: radius.control,
    backgroundColor: pluginColors.shade,
  },
  day: { flex: 1, alignItems: 'center', gap: 1 },
});
