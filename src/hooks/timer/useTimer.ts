import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectTimer, type DeviceTimer } from '../../stores/timer/timerState';
import { useAppRuntime } from '../useAppRuntime';

/** Selects from one device's timer. The result is compared shallowly. */
export function useTimer<Selection>(
  deviceId: string,
  selector: (timer: DeviceTimer) => Selection,
): Selection {
  return useStore(
    useAppRuntime().timer.store,
    useShallow(state => selector(selectTimer(state, deviceId))),
  );
}
