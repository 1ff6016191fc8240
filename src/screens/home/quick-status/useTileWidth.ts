import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme/metrics';

/** The space on each side of a tile's thumbnail, which holds its ring. */
export const TILE_INSET = 7;
/** With this padding the thumbnails, not the tiles, align with the page's cards. */
export const ROW_PADDING = spacing.page - TILE_INSET;

const VISIBLE_COUNT = 5;
const LARGE_TEXT_VISIBLE_COUNT = 3;
/** Fits "Back soon" on one line. */
const MIN_TILE_WIDTH = 58;
/** Fits "Meeting" on one line at 200% text. */
const LARGE_TEXT_MIN_TILE_WIDTH = 96;
const MAX_TILE_WIDTH = 120;

/** When `tileCount` tiles do not fit, half of the next one shows that the row scrolls. */
export function useTileWidth(tileCount: number): number {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const minWidth = isLargeText ? LARGE_TEXT_MIN_TILE_WIDTH : MIN_TILE_WIDTH;
  const visibleCount = isLargeText ? LARGE_TEXT_VISIBLE_COUNT : VISIBLE_COUNT;
  const tileWidth =
    tileCount > visibleCount
      ? (width - ROW_PADDING) / (visibleCount + 0.5)
      : (width - 2 * ROW_PADDING) / visibleCount;
  return Math.min(Math.max(tileWidth, minWidth), MAX_TILE_WIDTH);
}
