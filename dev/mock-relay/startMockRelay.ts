import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';

import { createRelayCore, type RelayCore, type RelayCoreOptions } from './relayCore';

/** A client may answer a frame after its pong, and a handshake spans several event loop turns. */
const IDLE_ROUND_COUNT = 3;

export interface MockRelayOptions extends RelayCoreOptions {
  /** 0 selects a free port. */
  port?: number;
  host?: string;
  /** Handles plain HTTP requests on the relay's port. */
  createRequestListener?(relay: MockRelay): RequestListener;
}

export interface MockRelay extends Omit<RelayCore, 'connect' | 'dispose'> {
  url: string;
  isRunning(): boolean;
  /** Closes every WebSocket and rejects new ones. The port stays bound for the control page. */
  stop(): Promise<void>;
  /** Closes every WebSocket and accepts new ones. The displays keep their state. */
  restart(): Promise<void>;
  /** Resolves once both sides have processed the frames in flight. Does not advance the clock. */
  waitForIdle(): Promise<void>;
  dispose(): Promise<void>;
}

/** A pong proves that the client has processed every frame that was sent before the ping. */
function waitForPongOrClose(socket: WebSocket): Promise<void> {
  return new Promise(resolve => {
    function finishWaiting(): void {
      socket.off('pong', finishWaiting).off('close', finishWaiting);
      resolve();
    }
    socket.on('pong', finishWaiting).on('close', finishWaiting).ping();
  });
}

export async function startMockRelay(options: MockRelayOptions): Promise<MockRelay> {
  const { port = 0, host = '127.0.0.1', createRequestListener } = options;
  const httpServer = createServer();
  await once(httpServer.listen(port, host), 'listening');

  const core = createRelayCore(options);
  const socketServer = new WebSocketServer({ noServer: true });
  let isRunning = true;
  let activityCount = 0;

  function recordActivity(): void {
    activityCount += 1;
  }

  function acceptSocket(socket: WebSocket): void {
    const connection = core.connect(
      text => {
        recordActivity();
        socket.send(text);
      },
      () => socket.terminate(),
    );
    socket.on('message', (data, isBinary) => {
      recordActivity();
      if (!isBinary) {
        connection.receiveFrame(data.toString());
      }
    });
    socket.on('close', () => {
      recordActivity();
      connection.disconnect();
    });
    socket.on('error', () => socket.terminate());
  }

  httpServer.on('connection', recordActivity);
  httpServer.on('upgrade', (request, stream, head) => {
    recordActivity();
    if (isRunning) {
      socketServer.handleUpgrade(request, stream, head, acceptSocket);
    } else {
      stream.destroy();
    }
  });

  async function waitForIdle(): Promise<void> {
    let idleRoundCount = 0;
    while (idleRoundCount < IDLE_ROUND_COUNT) {
      const previousActivityCount = activityCount;
      await setImmediate();
      await Promise.all([...socketServer.clients].map(waitForPongOrClose));
      idleRoundCount = activityCount === previousActivityCount ? idleRoundCount + 1 : 0;
    }
  }

  const relay: MockRelay = {
    ...core,
    url: `ws://${host}:${(httpServer.address() as AddressInfo).port}`,
    isRunning: () => isRunning,
    async stop() {
      isRunning = false;
      core.dropConnections();
      await waitForIdle();
    },
    async restart() {
      await relay.stop();
      isRunning = true;
    },
    waitForIdle,
    async dispose() {
      isRunning = false;
      core.dispose();
      httpServer.closeAllConnections();
      await new Promise(resolve => httpServer.close(resolve));
    },
  };
  httpServer.on(
    'request',
    createRequestListener?.(relay) ?? ((_request, response) => response.writeHead(426).end()),
  );
  return relay;
}
