import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { symbolRule } from '../../../domain/plugins/settingRules';
import { faceColors } from '../../../theme/faceColors';
import { PriceFace } from '../faces/PriceFace';
import type { FaceProps, Plugin } from '../plugin';

type StockSettings = { symbol: string };

function StockFace({ settings, pluginData }: FaceProps<StockSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  return (
    <PriceFace
      background="ocean"
      icon={ChartLine}
      iconColor={faceColors.blue}
      title={settings.symbol.trim() || t('stock.faceTitle')}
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
  Face: StockFace,
};
