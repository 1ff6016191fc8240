import { openSocket } from '../socketTransport';

/** Like React Native's WebSocket on Android, it ignores `close` until the handshake has ended. */
class AndroidWebSocket {
  isOpen = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  completeHandshake(): void {
    this.isOpen = true;
    this.onopen?.();
  }

  close(): void {
    this.isOpen = false;
  }
}

afterEach(() => jest.restoreAllMocks());

function openAndCloseSocket() {
  const webSocket = new AndroidWebSocket();
  jest.spyOn(globalThis, 'WebSocket').mockReturnValue(webSocket as unknown as WebSocket);
  const handlers = { onOpen: jest.fn(), onFrame: jest.fn(), onClose: jest.fn() };
  openSocket('wss://relay.invalid', handlers).close();
  return { webSocket, handlers };
}

test('a socket that is closed during its handshake does not stay open', () => {
  const { webSocket, handlers } = openAndCloseSocket();

  webSocket.completeHandshake();

  expect(webSocket.isOpen).toBe(false);
  expect(handlers.onOpen).not.toHaveBeenCalled();
});

test('late events of a closed socket reach no handler', () => {
  const { webSocket, handlers } = openAndCloseSocket();

  webSocket.onmessage?.({ data: '{}' });
  webSocket.onclose?.();

  expect(handlers.onFrame).not.toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});
