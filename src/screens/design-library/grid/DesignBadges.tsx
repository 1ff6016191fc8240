import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '../../../components/color/ColorDot';
import { Pill } from '../../../components/Pill';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/metrics';

/** `outdated`: the display shows the design as it was before its last edit. */
export type DisplayStatus = 'current' | 'outdated' | null;

interface DesignBadgesProps {
  displayStatus: DisplayStatus;
  pinColor: string | null;
  isAnimated: boolean;
}

/** Covers the thumbnail. */
export function DesignBadges({
  displayStatus,
  pinColor,
  isAnimated,
}: DesignBadgesProps): ReactElement {
  const { t } = useTranslation('designs');
  const styles = useStyles();

  return (
    <View style={styles.badges}>
      {displayStatus === 'current' && (
        <Pill tone="green" icon={Check} label={t('card.displayed')} />
      )}
      {displayStatus === 'outdated' && (
        <Pill tone="amber" icon={RefreshCw} label={t('card.outdated')} />
      )}
      <View style={styles.bottomRow}>
        {pinColor !== null && (
          <Pill
            leading={<ColorDot color={pinColor} size={10} />}
            label={t('card.pinned')}
            style={styles.opaque}
          />
        )}
        {isAnimated && <Pill label={t('card.animated')} style={styles.opaque} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badges: { ...StyleSheet.absoluteFill, alignItems: 'flex-start', padding: 6 },
  bottomRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: 'auto',
  },
  // The neutral tint is translucent, and anything may lie under it.
  opaque: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
}));
