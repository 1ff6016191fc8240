import Bitcoin from 'lucide-react-native/icons/bitcoin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { currencyRule } from '../../../domain/plugins/settingRules';
import { pluginColors } from '../../../theme/pluginColors';
import { PriceContent } from '../content/PriceContent';
import type { PluginContentProps, Plugin } from '../plugin';

type BitcoinSettings = { currency: string };

function BitcoinContent({
  settings,
  pluginData,
}: PluginContentProps<BitcoinSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  return (
    <PriceContent
      background="ember"
      icon={Bitcoin}
      iconColor={pluginColors.orange}
      title={t('bitcoin.contentTitle')}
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
  Content: BitcoinContent,
};
