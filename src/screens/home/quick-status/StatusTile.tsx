import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DesignThumbnail } from '../../../components/designs/DesignThumbnail';
import { TemplateThumbnail } from '../../../components/designs/TemplateThumbnail';
import { Spinner } from '../../../components/Spinner';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { QuickStatus } from '../../../domain/designs/quickStatus';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/metrics';
import { TileBadge } from './TileBadge';
import { GRID_OVERHANG } from './TileGrid';

interface StatusTileProps extends Omit<TouchableProps, 'label' | 'children' | 'style'> {
  status: QuickStatus;
  isMarked: boolean;
  hasFailed?: boolean;
  untilText?: string | null;
}

const COLUMN_COUNT = 5;
const LARGE_TEXT_COLUMN_COUNT = 3;
const MAX_THUMBNAIL_WIDTH = 64;
const RING_WIDTH = 2;
const RING_GAP = 2;

/** Place it in a `TileGrid`. */
export function StatusTile({
  status,
  isMarked,
  hasFailed = false,
  untilText,
  ...touchableProps
}: StatusTileProps): ReactElement {
  const { t } = useTranslation('quickStatus');
  const styles = useStyles();
  const columnCount = useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : COLUMN_COUNT;
  const gridWidth = useWindowDimensions().width - 2 * (spacing.page - GRID_OVERHANG);
  const tileWidth = Math.floor(gridWidth / columnCount);
  const width = Math.min(tileWidth - spacing.md, MAX_THUMBNAIL_WIDTH);
  const { label } = status;

  return (
    <Touchable
      // A pinned design can have the same name as a built-in status.
      label={status.type === 'pinned' ? t('pinnedLabel', { name: label }) : label}
      {...touchableProps}
      style={[styles.tile, { width: tileWidth }]}
    >
      <View style={[styles.ring, isMarked && styles.marked, hasFailed && styles.failed]}>
        <View style={styles.thumbnail}>
          {status.type === 'pinned' ? (
            <DesignThumbnail design={status.design} style={{ width }} />
          ) : (
            <TemplateThumbnail templateId={status.id} width={width} untilText={untilText} />
          )}
          <View style={[styles.overlay, touchableProps.isBusy && styles.dimmed]}>
            {touchableProps.isBusy && <Spinner tone="onPrimary" />}
          </View>
        </View>
        {(isMarked || hasFailed) && <TileBadge isError={hasFailed} />}
      </View>
      <AppText
        variant={isMarked ? 'smallStrong' : 'small'}
        tone={isMarked ? 'blue' : 'secondary'}
        align="center"
        numberOfLines={2}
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
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: radius.iconBox,
  },
  dimmed: { backgroundColor: colors.backdrop },
  label: { alignSelf: 'stretch' },
}));
