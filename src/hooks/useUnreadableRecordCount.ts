import { useStore } from 'zustand';

import { useAppRuntime } from './useAppRuntime';

export function useUnreadableRecordCount(): number {
  return useStore(useAppRuntime().storageHealth, state => state.unreadableKeys.length);
}
