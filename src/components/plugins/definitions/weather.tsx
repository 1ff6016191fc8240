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
import { faceColors } from '../../../theme/faceColors';
import { FaceFrame } from '../faces/FaceFrame';
import { FaceFigure, FaceText } from '../faces/FaceText';
import { ConditionIcon, Forecast } from '../faces/Forecast';
import { IconFace } from '../faces/IconFace';
import type { FaceProps, Plugin } from '../plugin';

type WeatherSettings = { city: string; units: TemperatureUnit };

const DARK_CONDITIONS: readonly WeatherCondition[] = ['rain', 'storm', 'fog'];

function WeatherFace({ settings, pluginData }: FaceProps<WeatherSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const weather = weatherDataSchema.safeParse(pluginData).data;
  if (weather === undefined) {
    const title = settings.city.trim() || t('weather.name');
    return <IconFace background="sky" icon={CloudSun} title={title} caption={t('face.noData')} />;
  }

  return (
    <FaceFrame background={DARK_CONDITIONS.includes(weather.condition) ? 'slate' : 'sky'}>
      <FaceText weight="semiBold" color={faceColors.text}>
        {settings.city}
      </FaceText>
      <View style={styles.current}>
        <ConditionIcon condition={weather.condition} size={62} />
        <FaceFigure maxSize={68} maxWidth={140}>
          {formatTemperature(weather.temperature)}
        </FaceFigure>
      </View>
      <FaceText size={18}>{t(`weather.conditions.${weather.condition}`)}</FaceText>
      {weather.forecast.length > 0 && <Forecast days={weather.forecast} />}
    </FaceFrame>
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
  Face: WeatherFace,
};

const styles = StyleSheet.create({
  current: { flexDirection: 'row', alignItems: 'center', gap: 10, marginVertical: -6 },
});
