import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppRuntime } from '../../../../hooks/useAppRuntime';
import { useDeviceIds } from '../../../../hooks/useDevices';
import { selectAvailability } from '../../../../stores/core/availabilityStore';

/** The devices that can take a command now, in pairing order. */
export function useOnlineDeviceIds(): string[] {
  const deviceIds = useDeviceIds();
  return useStore(
    useAppRuntime().availability.store,
    useShallow(state => deviceIds.filter(id => selectAvailability(state, id) === 'online')),
  );
}
