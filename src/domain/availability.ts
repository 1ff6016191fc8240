/** What the relay has reported about a device. `unconfirmed`: nothing yet on the current socket. */
export type Presence = 'unconfirmed' | 'online' | 'deviceOffline' | 'noResponse' | 'unknownDevice';

export type OfflineCause = 'noNetwork' | 'deviceOffline' | 'noResponse' | 'unknownDevice';

/** Controls are enabled only when this is `online`. */
export type Availability = 'online' | 'connecting' | 'reconnecting' | 'updating' | OfflineCause;

export interface AvailabilityInputs {
  hasNetwork: boolean;
  /** False until the first socket has closed or failed to open. */
  hasDisconnected: boolean;
  isSocketOpen: boolean;
  presence: Presence;
  isFirmwareLocked: boolean;
}

export function deriveAvailability(inputs: AvailabilityInputs): Availability {
  const { hasNetwork, hasDisconnected, isSocketOpen, presence, isFirmwareLocked } = inputs;
  if (!hasNetwork) {
    return 'noNetwork';
  }
  // A device that restarts during its update reports offline, which is expected.
  if (isFirmwareLocked && isSocketOpen) {
    return 'updating';
  }
  if (presence === 'online' && isSocketOpen) {
    return 'online';
  }
  if (presence === 'online' || presence === 'unconfirmed') {
    return hasDisconnected ? 'reconnecting' : 'connecting';
  }
  return isSocketOpen ? presence : 'noResponse';
}

export function isOffline(availability: Availability): availability is OfflineCause {
  return (
    availability === 'noNetwork' ||
    availability === 'deviceOffline' ||
    availability === 'noResponse' ||
    availability === 'unknownDevice'
  );
}
