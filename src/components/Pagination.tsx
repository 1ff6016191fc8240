import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PaginationProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

/** Renders nothing for a single page. */
export function Pagination({
  pageIndex,
  pageCount,
  onChange,
}: PaginationProps): ReactElement | null {
  const { t } = useTranslation();
  if (pageCount <= 1) {
    return null;
  }

  function formatPosition(index: number): string {
    return t('pagination.position', { pageNumber: index + 1, pageCount });
  }

  function openPage(index: number): void {
    AccessibilityInfo.announceForAccessibility(formatPosition(index));
    onChange(index);
  }

  return (
    <View style={styles.pagination}>
      <IconButton
        icon={ChevronLeft}
        label={t('pagination.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => openPage(pageIndex - 1)}
      />
      <AppText variant="caption" tone="secondary">
        {formatPosition(pageIndex)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('pagination.next')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => openPage(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pagination: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
