import { useStore } from 'zustand';

import type { SendState } from '../../domain/designs/sendState';
import { useAppRuntime } from '../useAppRuntime';

/** Changes with every percent, so call it in a small component. */
export function useSendState(deviceId: string): SendState | null {
  return useStore(useAppRuntime().designs.sender.store, state => state.sends[deviceId] ?? null);
}
