import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

interface TileProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  badge?: string;
  onPress: () => void;
}

/** Two tiles share a row when both get this width; otherwise each takes a whole row. */
const MIN_TILE_WIDTH = 158;

export function Tile({ icon, tone, title, subtitle, badge, onPress }: TileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={[title, subtitle, badge].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      <Card isPadded={false} style={styles.card}>
        <IconBox icon={icon} tone={tone} />
        <View style={styles.body}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" tone="secondary" numberOfLines={isLargeText ? 2 : 1}>
              {subtitle}
            </AppText>
          </View>
          {badge ? <Pill tone="blue" label={badge} /> : null}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: MIN_TILE_WIDTH, minWidth: 0 },
  fullWidth: { flexBasis: '100%' },
  card: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { maxWidth: '100%' },
});
