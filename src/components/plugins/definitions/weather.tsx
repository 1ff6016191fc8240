import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type WeatherCondition, weatherDataSchema } from '../../../contracts/pluginData';
import { formatTemperature } from '../../../domain/plugins/numberFormat';
import {
  cityRule,
  TEMPERATURE_UNITS,
  type TemperatureUnit,
  temperatureUnitRule,
} from '../../../domain/plugins/settingRules';
import { pluginColors } from '../../../theme/pluginColors';
import { ContentFrame } from '../content/ContentFrame';
import { ContentText } from '../content/ContentText';
import { ContentValue } from '../content/ContentValue';
import { ConditionIcon, Forecast } from '../content/Forecast';
import { IconContent } from '../content/IconContent';
import type { PluginContentProps, Plugin } from '../plugin';

type WeatherSettings = { city: string; units: TemperatureUnit };

const DARK_CONDITIONS: readonly WeatherCondition[] = ['rain', 'storm', 'fog'];

function WeatherContent({
  settings,
  pluginData,
}: PluginContentProps<WeatherSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const weather = weatherDataSchema.safeParse(pluginData).data;
  if (weather === undefined) {
    const title = settings.city.trim() || t('weather.name');
    return (
      <IconContent background="sky" icon={CloudSun} title={title} caption={t('content.noData')} />
    );
  }

  return (
    <ContentFrame background={DARK_CONDITIONS.includes(weather.condition) ? 'slate' : 'sky'}>
      <ContentText weight="semiBold" color={pluginColors.text}>
        {settings.city}
      </ContentText>
      <View style={styles.current}>
        <ConditionIcon condition={weather.condition} size={62} />
        <ContentValue maxSize={68} maxWidth={140}>
          {formatTemperature(weather.temperature)}
        </ContentValue>
      </View>
      <ContentText size={18}>{t(`weather.conditions.${weather.condition}`)}</ContentText>
      {weather.forecast.length > 0 && <Forecast days={weather.forecast} />}
    </ContentFrame>
  );
}

export const weatherPlugin: Plugin<WeatherSettings> = {
  id: 'weather',
  group: 'liveData',
  fields: {
    city: {
      labelKey: 'weather.city',
      control: { type: 'text', placeholderKey: 'weather.cityPlaceholder', capitalization: 'words' },
      rule: cityRule,
      errorCode: 'unknownCity',
      getDefault: () => '',
    },
    units: {
      labelKey: 'weather.units',
      control: {
        type: 'choice',
        options: TEMPERATURE_UNITS.map(unit => ({ value: unit, labelKey: `weather.${unit}` })),
      },
      rule: temperatureUnitRule,
      getDefault: ({ localeProvider }) => localeProvider.getTemperatureUnit(),
    },
  },
  getSummary: ({ city, units }, { t }) => [city, t(`weather.${units}`)],
  Content: WeatherContent,
};

const styles = StyleSheet.create({
  current: { flexDirection: 'row', alignItems: 'center', gap: 10, marginVertical: -6 },
});
