import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/color/ColorDot';
import type { StorageFile } from '../../contracts/commands';
import { getUsedBytesByKind } from '../../domain/storageUsage';
import { useFormatBytes } from '../../hooks/useFormatBytes';
import type { StorageUsage } from '../../hooks/useStorageUsage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { fileKindColors } from '../../theme/storageColors';

const FILE_KINDS = ['gif', 'image', 'other'] as const;

interface StorageSummaryProps {
  usage: StorageUsage;
  /** Null until the device has listed its files. */
  files: readonly StorageFile[] | null;
}

export function StorageSummary({ usage, files }: StorageSummaryProps): ReactElement {
  const { t } = useTranslation('deviceSettings');
  const styles = useStyles();
  const formatBytes = useFormatBytes();
  const { usedBytes, totalBytes, summary } = usage;
  const bytesByKind = getUsedBytesByKind(files ?? [], usedBytes);
  const usedKinds = FILE_KINDS.filter(kind => bytesByKind[kind] > 0);
  const freeBytes = Math.max(0, totalBytes - usedBytes);
  const getFraction = (sizeBytes: number): number => sizeBytes / Math.max(1, totalBytes);

  return (
    <View style={styles.summary}>
      <View style={styles.totals}>
        <AppText variant="bodyStrong">{summary}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('storage.free', { size: formatBytes(freeBytes) })}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('storage.usage')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * getFraction(usedBytes))}
        style={styles.bar}
      >
        {usedKinds.map(kind => (
          <View
            key={kind}
            style={[
              styles.segment,
              {
                width: `${100 * getFraction(bytesByKind[kind])}%`,
                backgroundColor: fileKindColors[kind],
              },
            ]}
          />
        ))}
      </View>
      {files !== null && usedKinds.length > 0 && (
        <View style={styles.legend}>
          {usedKinds.map(kind => (
            <View key={kind} style={styles.legendItem}>
              <ColorDot color={fileKindColors[kind]} size={8} />
              <AppText variant="caption" tone="secondary">
                {t(`storage.kind.${kind}`, { size: formatBytes(bytesByKind[kind]) })}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.sm, padding: 14 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  segment: { minWidth: 4, flexShrink: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
