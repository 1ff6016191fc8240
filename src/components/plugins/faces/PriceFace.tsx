import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { priceDataSchema } from '../../../contracts/pluginData';
import { formatChange, formatPrice } from '../../../domain/plugins/numberFormat';
import { type FaceBackground, faceColors } from '../../../theme/faceColors';
import { radius } from '../../../theme/metrics';
import { FaceFrame } from './FaceFrame';
import { FaceFigure, FaceText } from './FaceText';
import { IconFace } from './IconFace';

interface PriceFaceProps {
  background: FaceBackground;
  icon: LucideIcon;
  iconColor: string;
  title: string;
  placeholderTitle?: string;
  pluginData: unknown;
}

function getTrend(changePercent: number): { TrendIcon: LucideIcon; color: string } {
  if (changePercent === 0) {
    return { TrendIcon: Minus, color: faceColors.secondaryText };
  }
  return changePercent > 0
    ? { TrendIcon: TrendingUp, color: faceColors.rising }
    : { TrendIcon: TrendingDown, color: faceColors.falling };
}

export function PriceFace({
  title,
  placeholderTitle = title,
  pluginData,
  ...appearance
}: PriceFaceProps): ReactElement {
  const { t } = useTranslation('plugins');
  const quote = priceDataSchema.safeParse(pluginData).data;
  if (quote === undefined) {
    return <IconFace {...appearance} title={placeholderTitle} caption={t('face.noData')} />;
  }

  const { background, icon: FaceIcon, iconColor } = appearance;
  const { TrendIcon, color } = getTrend(quote.changePercent);
  return (
    <FaceFrame background={background}>
      <FaceIcon size={48} color={iconColor} />
      <FaceText size={26} weight="semiBold" color={faceColors.text}>
        {title}
      </FaceText>
      <FaceFigure maxSize={60}>{formatPrice(quote.price)}</FaceFigure>
      <FaceText size={18}>{quote.currency}</FaceText>
      <View style={styles.change}>
        <TrendIcon size={22} color={color} />
        <FaceText weight="semiBold" color={color}>
          {formatChange(quote.changePercent)}
        </FaceText>
      </View>
    </FaceFrame>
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
    backgroundColor: faceColors.panel,
  },
});
