import WebSocket from 'ws';

import { createFakeClock } from '../../../test/fakes/fakeClock';
import { startMockRelay, type MockRelay } from '../startMockRelay';
import { TEST_DEVICE_IDS } from '../testDevices';
import { encodeCommand, GREEN } from './testClient';

const HELLO = encodeCommand(TEST_DEVICE_IDS.normal, 'hello');

let relay: MockRelay;

beforeEach(async () => {
  relay = await startMockRelay({ clock: createFakeClock() });
});

afterEach(() => relay.dispose());

function openSocket() {
  const socket = new WebSocket(relay.url);
  const frames: string[] = [];
  socket.on('open', () => socket.send(HELLO));
  socket.on('message', data => frames.push(data.toString()));
  socket.on('error', () => socket.terminate());
  return { socket, frames };
}

it('waits in waitForIdle for a handshake and a chain of commands', async () => {
  const { socket, frames } = openSocket();
  socket.on('message', async () => {
    await Promise.resolve();
    if (frames.length < 20) {
      socket.send(HELLO);
    }
  });
  await relay.waitForIdle();
  expect(frames).toHaveLength(20);
});

it('sends a raw frame unchanged', async () => {
  const { frames } = openSocket();
  await relay.waitForIdle();
  relay.sendRawFrame('{not json');
  await relay.waitForIdle();
  expect(frames.at(-1)).toBe('{not json');
});

it('closes open sockets on stop', async () => {
  const { socket } = openSocket();
  await relay.waitForIdle();
  await relay.stop();
  expect(socket.readyState).toBe(WebSocket.CLOSED);
});

it('rejects new sockets while stopped', async () => {
  await relay.stop();
  const { socket } = openSocket();
  await relay.waitForIdle();
  expect(socket.readyState).toBe(WebSocket.CLOSED);
});

it('keeps its URL and the state of its displays across a restart', async () => {
  relay.getDisplay(TEST_DEVICE_IDS.normal).setSolid(GREEN);
  await relay.stop();
  await relay.restart();
  const { frames } = openSocket();
  await relay.waitForIdle();
  expect(JSON.parse(frames[0]!).data.ledState).toMatchObject(GREEN);
});
