import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createControlListener } from '../control/controlListener';
import { startMockRelay, type MockRelay } from '../startMockRelay';
import { TEST_DEVICE_IDS } from '../testDevices';

const REFUSE_ACTION = JSON.stringify({ type: 'setFaults', faults: { refuse: true } });

let relay: MockRelay;

beforeEach(async () => {
  relay = await startMockRelay({
    clock: createFakeClock(),
    createRequestListener: startedRelay => createControlListener(startedRelay, new Map()),
  });
});

afterEach(() => relay.dispose());

async function sendRequest(path: string, body?: string, headers: Record<string, string> = {}) {
  const url = relay.url.replace('ws', 'http') + path;
  const method = body === undefined ? 'GET' : 'POST';
  const [response] = await once(request(url, { method, headers }).end(body), 'response');
  return { status: (response as IncomingMessage).statusCode, body: await buffer(response) };
}

it('applies an action from its own origin', async () => {
  await sendRequest('/api/actions', REFUSE_ACTION, { origin: relay.url.replace('ws', 'http') });
  expect(relay.getFaults().refuse).toBe(true);
});

it.each<Record<string, string>>([
  { origin: 'http://other.test' },
  { origin: 'null' },
  { origin: 'http://other.test', host: 'other.test' },
])('rejects an action with the headers %j', async headers => {
  const { status } = await sendRequest('/api/actions', REFUSE_ACTION, headers);
  expect([status, relay.getFaults().refuse]).toEqual([403, false]);
});

it.each(['{', '{"type":"dispose"}'])('answers the action %s with status 400', async body => {
  expect((await sendRequest('/api/actions', body)).status).toBe(400);
});

it('serves the snapshot while the relay is stopped', async () => {
  await relay.stop();
  const { body } = await sendRequest('/api/snapshot');
  expect(JSON.parse(body.toString())).toMatchObject({ isRunning: false });
});

it('serves the bytes of a stored file', async () => {
  const { body } = await sendRequest(
    `/api/file?deviceId=${TEST_DEVICE_IDS.normal}&name=sunset.png`,
  );
  const file = relay.getDisplay(TEST_DEVICE_IDS.normal).getFile('sunset.png')!;
  expect(body.equals(file.bytes)).toBe(true);
});
