import { z } from 'zod';

import { createFakeKeyValueStore } from '../../../../test/fakes/fakeKeyValueStore';
import { createRecordStore, READ_BATCH_SIZE } from '../recordStore';

const noteType = { name: 'note', schemaVersion: 1, schema: z.string() };
const NEWER_RECORD = '{"schemaVersion":2,"data":"from a later release"}';

function createStores(entries: Record<string, string> = {}) {
  const keyValueStore = createFakeKeyValueStore(Object.entries(entries));
  return { keyValueStore, records: createRecordStore(keyValueStore) };
}

test('reads only the records of the requested device', async () => {
  const { records } = createStores();
  await records.writeRecord(noteType, { deviceId: 'A', recordId: '1' }, 'first');
  await records.writeRecord(noteType, { deviceId: 'AB', recordId: '1' }, 'second');

  const result = await records.readRecords(noteType, 'A');

  expect(result).toEqual([{ deviceId: 'A', recordId: '1', value: 'first' }]);
});

test('reads many records in batches and returns them all in order', async () => {
  const { keyValueStore, records } = createStores();
  const notes = Array.from({ length: READ_BATCH_SIZE + 1 }, (_, index) => `note ${index}`);
  for (const note of notes) {
    await records.writeRecord(noteType, { deviceId: 'A', recordId: note }, note);
  }
  const getMany = jest.spyOn(keyValueStore, 'getMany');

  const result = await records.readRecords(noteType);

  expect(result.map(record => record.value)).toEqual(notes);
  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([READ_BATCH_SIZE, 1]);
});

test.each([
  ['corrupt', '{"schemaVersion":1,'],
  ['invalid', '{"schemaVersion":1,"data":7}'],
  ['from a newer version', NEWER_RECORD],
])('skips a record that is %s and reads the others', async (_description, text) => {
  const { records } = createStores({ 'A/note': text, 'B/note': '{"schemaVersion":1,"data":"b"}' });

  const listener = jest.fn();
  records.events.on('unreadableRecord', listener);

  expect(await records.readRecords(noteType)).toEqual([{ deviceId: 'B', value: 'b' }]);
  expect(listener.mock.calls).toEqual([[{ key: 'A/note' }]]);
});

test('writing over an unreadable record keeps its text', async () => {
  const { keyValueStore, records } = createStores({ 'A/note': NEWER_RECORD });
  await records.readRecords(noteType);

  await records.writeRecord(noteType, { deviceId: 'A' }, 'new');

  expect([...keyValueStore.entries.values()]).toContain(NEWER_RECORD);
});

test('removeRecord keeps an unreadable record', async () => {
  const { keyValueStore, records } = createStores({ 'A/note': NEWER_RECORD });
  await records.readRecords(noteType);

  await records.removeRecord(noteType, { deviceId: 'A' });

  expect(keyValueStore.entries.get('A/note')).toBe(NEWER_RECORD);
});

test('removeDeviceRecords removes every type of record of that device only', async () => {
  const { keyValueStore, records } = createStores({ 'A/note': '', 'A/other/1': '', 'AB/note': '' });

  await records.removeDeviceRecords('A');

  expect([...keyValueStore.entries.keys()]).toEqual(['AB/note']);
});

test('a failed write resolves to false and emits writeFailed', async () => {
  const { keyValueStore, records } = createStores();
  const listener = jest.fn();
  records.events.on('writeFailed', listener);
  keyValueStore.failsWrites = true;

  expect(await records.writeRecord(noteType, { deviceId: 'A' }, 'a')).toBe(false);
  expect(listener).toHaveBeenCalledTimes(1);
});
