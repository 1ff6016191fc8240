import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** Calls `listener` with the current value, then on each change. Unknown counts as connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
