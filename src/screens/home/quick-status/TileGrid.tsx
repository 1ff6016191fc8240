import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../../theme/metrics';

/** Extends into the page padding, so that the thumbnails, not their rings, align with the cards. */
export const GRID_OVERHANG = 8;

export function TileGrid(props: ViewProps): ReactElement {
  return <View {...props} style={styles.grid} />;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -GRID_OVERHANG,
  },
});
