import Bitcoin from 'lucide-react-native/icons/bitcoin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { currencyRule } from '../../../domain/plugins/settingRules';
import { faceColors } from '../../../theme/faceColors';
import { PriceFace } from '../faces/PriceFace';
import type { FaceProps, Plugin } from '../plugin';

type BitcoinSettings = { currency: string };

function BitcoinFace({ settings, pluginData }: FaceProps<BitcoinSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  return (
    <PriceFace
      background="ember"
      icon={Bitcoin}
      iconColor={faceColors.orange}
      title={t('bitcoin.faceTitle')}
      placeholderTitle={settings.currency.trim() || undefined}
      pluginData={pluginData}
    />
  );
}

export const bitcoinPlugin: Plugin<BitcoinSettings> = {
  id: 'bitcoin',
  group: 'liveData',
  fields: {
    currency: {
      labelKey: 'bitcoin.currency',
      control: {
        type: 'text',
        placeholderKey: 'bitcoin.currencyPlaceholder',
        capitalization: 'characters',
        suggestions: ['USD', 'EUR', 'GBP', 'JPY'],
      },
      rule: currencyRule,
      getDefault: ({ localeProvider }) => localeProvider.getCurrency(),
    },
  },
  getSummary: ({ currency }) => [currency],
  Face: BitcoinFace,
};
