import type { Unsubscribe } from './subscription';

/** The iOS `inactive` state (a system prompt, Control Centre) counts as foreground. */
export interface AppStateMonitor {
  isForeground(): boolean;
  /** Calls `listener` only when the value changes. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
