import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../../hooks/useRequiredContext';

export type OverlayKind = 'sheet' | 'dialog';

export interface OverlayEntry {
  id: string;
  kind: OverlayKind;
  content: ReactNode;
  onRequestClose: () => void;
}

/** The open overlays by ID, in the order in which they opened. */
export type OverlayStore = StoreApi<Record<string, OverlayEntry>>;

export function createOverlayStore(): OverlayStore {
  return createStore(() => ({}));
}

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

/** The kind of overlay that encloses a component, or null on a screen. */
export const OverlayKindContext = createContext<OverlayKind | null>(null);

export function useOverlayStore(): OverlayStore {
  return useRequiredContext(OverlayStoreContext, 'UiProvider');
}
