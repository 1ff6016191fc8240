import { TEST_DEVICE_IDS } from '../testDevices';
import { createErrorMatcher, setUpRelay } from './testClient';

const INVALID_PAYLOAD = createErrorMatcher('invalidPayload');

function createChunk(offset: number, text: string, overrides: object = {}): object {
  const chunkBase64 = Buffer.from(text).toString('base64');
  const file = { uploadId: 'first', name: 'new.png', kind: 'image', sizeBytes: 6 };
  return { ...file, offset, chunkBase64, ...overrides };
}

/** The first three of six bytes have been uploaded. */
function setUpPartialUpload() {
  const context = setUpRelay();
  context.client.sendCommand('uploadFile', createChunk(0, 'abc'));
  return context;
}

it('creates the file from its chunks', () => {
  const { client, display } = setUpPartialUpload();
  expect(client.sendCommand('uploadFile', createChunk(3, 'def'))?.data).toEqual({ nextOffset: 6 });
  expect(display.getFile('new.png')?.bytes.toString()).toBe('abcdef');
});

it('uses no storage for a partial upload', () => {
  const { storageUsed } = setUpRelay().display.getState();
  expect(setUpPartialUpload().display.getState().storageUsed).toBe(storageUsed);
});

it.each([
  ['an unexpected offset', createChunk(4, 'ef')],
  ['more bytes than sizeBytes', createChunk(3, 'defg')],
  ['invalid base64', createChunk(3, '', { chunkBase64: '***' })],
  ['another name', createChunk(3, 'def', { name: 'other.png' })],
  ['over 32,768 bytes', createChunk(0, 'x'.repeat(32_769), { uploadId: 'b', sizeBytes: 40_000 })],
])('rejects a chunk with %s', (_description, chunk) => {
  const { client } = setUpPartialUpload();
  expect(client.sendCommand('uploadFile', chunk)).toMatchObject(INVALID_PAYLOAD);
});

it('discards a partial upload on a new uploadId', () => {
  const { client } = setUpPartialUpload();
  client.sendCommand('uploadFile', createChunk(0, 'abc', { uploadId: 'second' }));
  expect(client.sendCommand('uploadFile', createChunk(3, 'def'))).toMatchObject(INVALID_PAYLOAD);
});

it('discards a partial upload after 30 seconds without a chunk', () => {
  const { clock, client } = setUpPartialUpload();
  clock.advance(30_000);
  expect(client.sendCommand('uploadFile', createChunk(3, 'def'))).toMatchObject(INVALID_PAYLOAD);
});

it('accepts an upload that lasts over 30 seconds while chunks keep arriving', () => {
  const { clock, client } = setUpPartialUpload();
  clock.advance(20_000);
  client.sendCommand('uploadFile', createChunk(3, 'd'));
  clock.advance(20_000);
  expect(client.sendCommand('uploadFile', createChunk(4, 'ef'))?.status).toBe('ok');
});

it.each([
  [512, { status: 'ok' }],
  [513, createErrorMatcher('storageFull')],
])('with 512 bytes free, answers the first chunk of %i bytes with %j', (sizeBytes, expected) => {
  const { client } = setUpRelay(TEST_DEVICE_IDS.nearlyFull);
  const reply = client.sendCommand('uploadFile', createChunk(0, 'abc', { sizeBytes }));
  expect(reply).toMatchObject(expected);
});

it('drops the connection after the configured number of chunks', () => {
  const { relay, client } = setUpRelay();
  relay.setFaults({ dropAfterUploadChunks: 1 });
  client.sendCommand('uploadFile', createChunk(0, 'abc'));
  client.sendCommand('uploadFile', createChunk(3, 'def'));
  expect(client.getFrameNames()).toEqual(['uploadFile']);
  expect(client.onDrop).toHaveBeenCalledTimes(1);
});
