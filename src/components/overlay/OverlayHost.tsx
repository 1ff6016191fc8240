import { sortBy } from 'es-toolkit/array';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayStore, OverlayKindContext, OverlayStoreContext } from './overlayStore';

interface OverlayHostProps {
  children: ReactNode;
}

/** Stacks sheets above `children` and dialogs above sheets. Only the top layer is accessible. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [store] = useState(createOverlayStore);
  const entries = sortBy(Object.values(useStore(store)), [
    entry => Number(entry.kind === 'dialog'),
  ]);
  const topEntry = entries[entries.length - 1];
  const hasOverlay = topEntry !== undefined;

  const closeTopEntry = useEffectEvent(() => {
    topEntry?.onRequestClose();
    return true;
  });
  // The latest listener runs first, so subscribing on open takes precedence over the navigator.
  useEffect(() => {
    if (hasOverlay && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => closeTopEntry());
      return () => subscription.remove();
    }
  }, [hasOverlay]);

  return (
    <OverlayStoreContext value={store}>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(entry => (
        <View
          key={entry.id}
          aria-hidden={entry !== topEntry}
          collapsable={false}
          onAccessibilityEscape={entry.onRequestClose}
          style={styles.layer}
        >
          <OverlayKindContext value={entry.kind}>{entry.content}</OverlayKindContext>
        </View>
      ))}
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
