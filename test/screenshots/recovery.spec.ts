import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { test } from './support/fixtures';

test('failed launch', async ({ app, capture, pageProblems }) => {
  await app.launch({ settings: { storage: 'failing' } });
  await capture('failed-launch');
  // React logs the error that its boundary caught.
  pageProblems.length = 0;
});

test('unreadable record', async ({ app, capture }) => {
  await app.launch({ nicknames: [], otherEntries: [[`${TEST_DEVICE_IDS.normal}/device`, '{']] });
  await capture('unreadable-record');
});
