import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../theme/metrics';
import { ROW_PADDING } from './useTileWidth';

interface TileRowProps {
  children: ReactNode;
  /** The scroll position, in points, at which the row opens. */
  initialOffset?: number;
}

/** Scrolls from one edge of the screen to the other. */
export function TileRow({ children, initialOffset }: TileRowProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function restoreOffset(): void {
    if (initialOffset !== undefined) {
      scrollRef.current?.scrollTo({ x: initialOffset, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={restoreOffset}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.page },
  // The top padding keeps a tile's badge from being clipped.
  row: { paddingHorizontal: ROW_PADDING, paddingTop: spacing.xs },
});
