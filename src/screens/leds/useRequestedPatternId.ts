import { useStore } from 'zustand';

import { useAppRuntime } from '../../hooks/useAppRuntime';

/** The pattern that the latest LED command carried, whatever its outcome; null for a colour. */
export function useRequestedPatternId(deviceId: string): string | null {
  return useStore(useAppRuntime().controls.store, state => {
    const ledState = state.controls[deviceId]?.led?.value.ledState;
    return ledState?.mode === 'pattern' ? ledState.patternId : null;
  });
}
