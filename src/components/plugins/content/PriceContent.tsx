import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { priceDataSchema } from '../../../contracts/pluginData';
import { formatChange, formatPrice } from '../../../domain/plugins/numberFormat';
import { type PluginBackground, pluginColors } from '../../../theme/pluginColors';
import { radius } from '../../../theme/metrics';
import { ContentFrame } from './ContentFrame';
import { ContentText } from './ContentText';
import { ContentValue } from './ContentValue';
import { IconContent } from './IconContent';

interface PriceContentProps {
  background: PluginBackground;
  icon: LucideIcon;
  iconColor: string;
  title: string;
  placeholderTitle?: string;
  pluginData: unknown;
}

function getTrend(changePercent: number): { TrendIcon: LucideIcon; color: string } {
  if (changePercent === 0) {
    return { TrendIcon: Minus, color: pluginColors.secondaryText };
  }
  return changePercent > 0
    ? { TrendIcon: TrendingUp, color: pluginColors.rising }
    : { TrendIcon: TrendingDown, color: pluginColors.falling };
}

export function PriceContent({
  title,
  placeholderTitle = title,
  pluginData,
  ...appearance
}: PriceContentProps): ReactElement {
  const { t } = useTranslation('plugins');
  const quote = priceDataSchema.safeParse(pluginData).data;
  if (quote === undefined) {
    return <IconContent {...appearance} title={placeholderTitle} caption={t('content.noData')} />;
  }

  const { background, icon: ContentIcon, iconColor } = appearance;
  const { TrendIcon, color } = getTrend(quote.changePercent);
  return (
    <ContentFrame background={background}>
      <ContentIcon size={48} color={iconColor} />
      <ContentText size={26} weight="semiBold" color={pluginColors.text}>
        {title}
      </ContentText>
      <ContentValue maxSize={60}>{formatPrice(quote.price)}</ContentValue>
      <ContentText size={18}>{quote.currency}</ContentText>
      <View style={styles.change}>
        <TrendIcon size={22} color={color} />
        <ContentText weight="semiBold" color={color}>
          {formatChange(quote.changePercent)}
        </ContentText>
      </View>
    </ContentFrame>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: pluginColors.panel,
  },
});
