import type { MockRelay } from '../../dev/mock-relay/startMockRelay';
import { deviceSnapshotSchema } from '../../src/domain/device';
import type { AppDependencies } from '../../src/platform/appDependencies';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { deviceRecordType } from '../../src/stores/core/deviceRecords';

const NICKNAMES = ['Office', 'Home study', 'Studio'];

/** Stores each device as an earlier launch would have, in the given pairing order. */
export async function storePairedDevices(
  { clock, keyValueStore }: Pick<AppDependencies, 'clock' | 'keyValueStore'>,
  relay: Pick<MockRelay, 'getDisplay'>,
  deviceIds: string[],
): Promise<void> {
  const records = createRecordStore(keyValueStore);
  for (const [index, deviceId] of deviceIds.entries()) {
    await records.writeRecord(
      deviceRecordType,
      { deviceId },
      {
        id: deviceId,
        nickname: NICKNAMES[index] ?? `Display ${index + 1}`,
        addedAt: new Date(clock.getTime() - deviceIds.length + index).toISOString(),
        lastSeen: new Date(clock.getTime()).toISOString(),
        snapshot: deviceSnapshotSchema.parse(relay.getDisplay(deviceId).getState()),
      },
    );
  }
}
