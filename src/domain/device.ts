import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { deviceStateSchema, type StateReport } from '../contracts/deviceState';

export const MAX_NICKNAME_LENGTH = 30;

/** A device's last known state. Whether it is online is connection state and is kept apart. */
export const deviceSnapshotSchema = deviceStateSchema.omit({ online: true });

export const pairedDeviceSchema = z.object({
  id: z.string(),
  nickname: z.string(),
  addedAt: z.iso.datetime(),
  lastSeen: z.iso.datetime().nullable(),
  /** Null for a device that has not been online since it was paired. */
  snapshot: deviceSnapshotSchema.nullable(),
});

export type DeviceSnapshot = z.infer<typeof deviceSnapshotSchema>;
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

/**
 * Merges `report` into `previous`. Unchanged fields keep their identity, so selectors of those
 * fields do not re-render.
 */
export function mergeStateReport(
  previous: DeviceSnapshot | null,
  report: StateReport,
): DeviceSnapshot | null {
  const merged = deviceSnapshotSchema.safeParse({ ...previous, ...report });
  if (!merged.success || isEqual(merged.data, previous)) {
    return previous;
  }
  const unchangedEntries = Object.entries(previous ?? {}).filter(([field, value]) =>
    isEqual(value, merged.data[field as keyof DeviceSnapshot]),
  );
  return { ...merged.data, ...Object.fromEntries(unchangedEntries) };
}

function omitCountdown(snapshot: DeviceSnapshot | null): object | null {
  return snapshot?.timerState
    ? { ...snapshot, timerState: { ...snapshot.timerState, remainingSec: null } }
    : snapshot;
}

/** Ignores `remainingSec`, which differs in every state of a running timer. */
export function hasSignificantChange(
  previous: DeviceSnapshot | null,
  next: DeviceSnapshot | null,
): boolean {
  return !isEqual(omitCountdown(previous), omitCountdown(next));
}
