import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

const CONNECT_INTERVAL_MS = 200;

export async function assertPortIsFree(
  variableName: string,
  port: number,
  host: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code})`;
    throw new Error(`Port ${port} ${reason}. Free it, or set ${variableName} to another port.`);
  }
  await once(server.close(), 'close');
}

/** Resolves once a server on this machine accepts connections on `port`; rejects on abort. */
export async function waitForPort(port: number, signal: AbortSignal): Promise<void> {
  for (;;) {
    const socket = connect(port, '127.0.0.1');
    try {
      await once(socket, 'connect');
      return;
    } catch {
      await setTimeout(CONNECT_INTERVAL_MS, undefined, { signal });
    } finally {
      socket.destroy();
    }
  }
}

export function getLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
}
