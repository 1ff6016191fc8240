export interface SocketHandlers {
  onOpen(): void;
  /** `data` is a string for a text frame. */
  onFrame(data: unknown): void;
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  /** No handler is called afterwards, so a replaced socket cannot affect its successor. */
  close(): void;
}

export function openSocket(url: string, handlers: SocketHandlers): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => handlers.onOpen();
  webSocket.onmessage = event => handlers.onFrame(event.data);
  webSocket.onclose = () => handlers.onClose();
  // A close event follows every error event.
  webSocket.onerror = () => {};

  return {
    send: text => webSocket.send(text),
    close() {
      // Android ignores `close` during the handshake, so the socket can still open.
      webSocket.onopen = () => webSocket.close();
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
