import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as designRecordTypes from '../../src/services/designs/recordTypes';
import { createRecordStore } from '../../src/services/storage/recordStore';
import type { RecordType } from '../../src/services/storage/recordType';
import { deviceRecordType, preferencesRecordType } from '../../src/stores/core/deviceRecords';
import { pluginConfigRecordType } from '../../src/stores/plugins/pluginConfigStore';
import { timerConfigRecordType, timerRunRecordType } from '../../src/stores/timer/timerRecords';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../fixtures/storage/v1');

const RECORD_TYPES: RecordType<unknown>[] = [
  deviceRecordType,
  preferencesRecordType,
  pluginConfigRecordType,
  timerConfigRecordType,
  timerRunRecordType,
  ...Object.values(designRecordTypes),
];

function readFixture(typeName: string): Record<string, { data: unknown }> {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, `${typeName}.json`), 'utf8'));
}

test('the fixtures and the record types correspond one to one', () => {
  expect(readdirSync(FIXTURE_DIRECTORY).sort()).toEqual(
    RECORD_TYPES.map(({ name }) => `${name}.json`).sort(),
  );
});

test.each(RECORD_TYPES)(
  'the $name records of version 1 open with every field',
  async recordType => {
    const fixture = Object.entries(readFixture(recordType.name));
    const keyValueStore = createFakeKeyValueStore(
      fixture.map(([key, record]) => [key, JSON.stringify(record)]),
    );

    const records = await createRecordStore(keyValueStore).readRecords(recordType);

    expect(records.map(({ value }) => value)).toEqual(fixture.map(([, record]) => record.data));
  },
);
