import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';

const NARROW_WINDOW_WIDTH = 370;

/** The LED strip shrinks where the text beside it needs the room. */
export function useStripWidth(): number {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return useIsLargeText() || isNarrow ? 80 : 124;
}
