import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NotificationBanner {
  id: string;
  title: string;
  body: string;
  onPress(): void;
}

/** What the phone's operating system draws above the app. */
interface SystemUiState {
  isSettingsOpen: boolean;
  banner: NotificationBanner | null;
  openSettings(): Promise<void>;
}

export type SystemUiStore = StoreApi<SystemUiState>;

export function createSystemUiStore(): SystemUiStore {
  return createStore(set => ({
    isSettingsOpen: false,
    banner: null,
    openSettings: async () => set({ isSettingsOpen: true }),
  }));
}
