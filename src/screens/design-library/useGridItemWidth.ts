import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';

export const GRID_GAP = spacing.md;

/** The width of one item in a grid that spans the page. Large text removes one column. */
export function useGridItemWidth(regularColumnCount: number): number {
  const columnCount = useIsLargeText() ? regularColumnCount - 1 : regularColumnCount;
  const gridWidth = useWindowDimensions().width - 2 * spacing.page;
  // Rounding down keeps the last column from wrapping.
  return Math.floor((gridWidth - (columnCount - 1) * GRID_GAP) / columnCount);
}
