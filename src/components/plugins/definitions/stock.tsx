import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { symbolRule } from '../../../domain/plugins/settingRules';
import { pluginColors } from '../../../theme/pluginColors';
import { PriceContent } from '../content/PriceContent';
import type { PluginContentProps, Plugin } from '../plugin';

type StockSettings = { symbol: string };

function StockContent({ settings, pluginData }: PluginContentProps<StockSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  return (
    <PriceContent
      background="ocean"
      icon={ChartLine}
      iconColor={pluginColors.blue}
      title={settings.symbol.trim() || t('stock.contentTitle')}
      pluginData={pluginData}
    />
  );
}

export const stockPlugin: Plugin<StockSettings> = {
  id: 'stock',
  group: 'liveData',
  fields: {
    symbol: {
      labelKey: 'stock.symbol',
      hintKey: 'stock.symbolHint',
      control: { type: 'text', capitalization: 'characters' },
      rule: symbolRule,
      errorCode: 'unknownSymbol',
      getDefault: () => '',
    },
  },
  getSummary: ({ symbol }) => [symbol],
  Content: StockContent,
};
