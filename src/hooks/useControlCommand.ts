import { useStore } from 'zustand';

import { IDLE_COMMAND, type CommandState } from '../domain/commandResult';
import type { ControlKey } from '../services/relay/deviceControls';
import { useAppRuntime } from './useAppRuntime';

/** The state of the latest command of a debounced control. It does not change during a drag. */
export function useControlCommand(deviceId: string, key: ControlKey): CommandState {
  return useStore(
    useAppRuntime().controls.store,
    state => state.controls[deviceId]?.[key]?.command ?? IDLE_COMMAND,
  );
}
