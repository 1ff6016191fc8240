import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { sizes, spacing } from '../theme/metrics';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  subtitle?: string | null;
  onBack?: () => void;
  actions?: ReactNode;
  /**  `large` is for a top-level screen. */
  variant?: 'centered' | 'large';
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
  variant = 'centered',
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const isCentered = variant === 'centered';
  const titleLineCount = useIsLargeText() ? 2 : 1;
  const textProps = {
    align: isCentered ? 'center' : 'auto',
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  } as const;

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
      {!onBack && isCentered && <View style={styles.side} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={variant === 'large' ? 'title' : 'heading'}
          numberOfLines={titleLineCount}
          {...textProps}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary" numberOfLines={1} {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
  side: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
