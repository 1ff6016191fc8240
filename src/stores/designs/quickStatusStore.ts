import type { PinnedStatus } from '../../domain/designs/quickStatus';
import type { StoredLists } from './storedLists';

/** The promises resolve to false when the change could not be stored. */
export interface QuickStatusStore {
  /** Pinning a design again changes its colour and keeps its position. */
  pinDesign(deviceId: string, designId: string, color: string): Promise<boolean>;
  unpinDesign(deviceId: string, designId: string): Promise<boolean>;
}

export function createQuickStatusStore(pins: StoredLists<PinnedStatus>): QuickStatusStore {
  return {
    pinDesign: (deviceId, designId, color) =>
      pins.updateItems(deviceId, items =>
        items.some(pin => pin.designId === designId)
          ? items.map(pin => (pin.designId === designId ? { designId, color } : pin))
          : [...items, { designId, color }],
      ),
    unpinDesign: (deviceId, designId) =>
      pins.updateItems(deviceId, items => items.filter(pin => pin.designId !== designId)),
  };
}
