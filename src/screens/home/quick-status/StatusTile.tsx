import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DesignThumbnail } from '../../../components/designs/DesignThumbnail';
import { TemplateThumbnail } from '../../../components/designs/TemplateThumbnail';
import { Spinner } from '../../../components/Spinner';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { QuickStatus } from '../../../domain/designs/quickStatus';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/metrics';
import { TileBadge } from './TileBadge';
import { TILE_INSET } from './useTileWidth';

interface StatusTileProps extends Omit<TouchableProps, 'label' | 'children' | 'style'> {
  status: QuickStatus;
  /** From `useTileWidth`. */
  width: number;
  isMarked: boolean;
  hasFailed?: boolean;
  untilText?: string | null;
}

const RING_WIDTH = 2;
const RING_GAP = 2;

export function StatusTile({
  status,
  width,
  isMarked,
  hasFailed = false,
  untilText,
  ...touchableProps
}: StatusTileProps): ReactElement {
  const { t } = useTranslation('quickStatus');
  const styles = useStyles();
  const thumbnailWidth = Math.round(width - 2 * TILE_INSET);
  const { label } = status;
  const { isBusy } = touchableProps;

  return (
    <Touchable
      // A pinned design can have the same name as a built-in status.
      label={status.type === 'pinned' ? t('pinnedLabel', { name: label }) : label}
      {...touchableProps}
      style={[styles.tile, { width }]}
    >
      <View style={[styles.ring, isMarked && styles.marked, hasFailed && styles.failed]}>
        <View style={styles.thumbnail}>
          {status.type === 'pinned' ? (
            <DesignThumbnail design={status.design} style={{ width: thumbnailWidth }} />
          ) : (
            <TemplateThumbnail
              templateId={status.id}
              width={thumbnailWidth}
              untilText={untilText}
            />
          )}
          <View style={styles.outline} />
        </View>
        {isBusy && (
          <View style={styles.spinner}>
            <Spinner tone="blue" />
          </View>
        )}
        {!isBusy && (isMarked || hasFailed) && <TileBadge isError={hasFailed} />}
      </View>
      <AppText
        variant="small"
        tone={isMarked ? 'blue' : 'secondary'}
        align="center"
        numberOfLines={status.type === 'pinned' ? 1 : 2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { alignItems: 'center', gap: 2 },
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radius.iconBox + RING_GAP + RING_WIDTH,
  },
  marked: { borderColor: colors.primary },
  failed: { borderColor: colors.danger },
  thumbnail: { borderRadius: radius.iconBox, overflow: 'hidden' },
  // The border keeps a design that has the page's colour visible.
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: radius.iconBox,
  },
  spinner: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  label: { alignSelf: 'stretch' },
}));
