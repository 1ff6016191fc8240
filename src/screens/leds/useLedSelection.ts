import { useMemo, useRef } from 'react';

import type { LedState } from '../../contracts/deviceState';
import { useTimerGuard } from '../../hooks/timer/useTimerGuard';
import { useAppRuntime } from '../../hooks/useAppRuntime';

export interface LedSelection {
  select(changes: Partial<LedState>): void;
  beginDrag(): void;
  endDrag(): void;
}

/** Applies a colour or a pattern. While the focus timer runs, it first asks whether to stop it. */
export function useLedSelection(deviceId: string): LedSelection {
  const { controls } = useAppRuntime();
  const confirmTimerStop = useTimerGuard(deviceId);
  const drag = useRef<{ deferredChanges: Partial<LedState> | null } | null>(null);

  return useMemo(() => {
    function applyChanges(changes: Partial<LedState>): void {
      const ledState = controls.getDeviceState(deviceId)?.ledState;
      if (ledState !== undefined) {
        controls.changeLedState(deviceId, { ...ledState, ...changes });
      }
    }

    function select(changes: Partial<LedState>): void {
      if (!controls.getDeviceState(deviceId)?.timerState) {
        applyChanges(changes);
      } else if (drag.current !== null) {
        // The prompt is deferred to the end of the drag, so that it opens once.
        drag.current.deferredChanges = changes;
      } else {
        void confirmTimerStop().then(isConfirmed => isConfirmed && applyChanges(changes));
      }
    }

    return {
      select,
      beginDrag() {
        drag.current = { deferredChanges: null };
        controls.beginDrag(deviceId, 'led');
      },
      endDrag() {
        const deferredChanges = drag.current?.deferredChanges;
        drag.current = null;
        controls.endDrag(deviceId, 'led');
        if (deferredChanges) {
          select(deferredChanges);
        }
      },
    };
  }, [confirmTimerStop, controls, deviceId]);
}
