import { clamp, range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/metrics';

interface RoundIndicatorProps {
  roundCount: number;
  /** Completed rounds, plus the elapsed fraction of the current one. */
  progress: number;
  color: string;
}

/** One segment per round before the long break. */
export function RoundIndicator({ roundCount, progress, color }: RoundIndicatorProps): ReactElement {
  const { t } = useTranslation('timer');
  const styles = useStyles();
  const label = t('rounds', { completedWork: Math.floor(progress), roundCount });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {range(roundCount).map(index => (
        <View key={index} style={styles.segment}>
          <View
            style={{ width: `${clamp(progress - index, 0, 1) * 100}%`, backgroundColor: color }}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', gap: 6 },
  segment: {
    width: 38,
    height: 6,
    flexShrink: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
}));
