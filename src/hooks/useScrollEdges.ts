import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollEdges {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
  scrollViewProps: ScrollViewProps;
}

/** Less than the padding at either end, so only clipped content counts. */
const TOLERANCE = 8;

/** Tracks whether a scroll view clips content. It re-renders only when that changes. */
export function useScrollEdges(): ScrollEdges {
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    setHasContentAbove(offset > TOLERANCE);
    setHasContentBelow(viewportHeight > 0 && contentHeight - viewportHeight - offset > TOLERANCE);
  }

  return {
    hasContentAbove,
    hasContentBelow,
    scrollViewProps: {
      scrollEventThrottle: 32,
      onScroll: event => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
      onLayout: event => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
}
