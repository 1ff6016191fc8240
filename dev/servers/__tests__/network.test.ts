import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { assertPortIsFree } from '../network';

it('names the port and its variable when the port is in use', async () => {
  const server = createServer().unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(assertPortIsFree('RELAY_PORT', port, '127.0.0.1')).rejects.toThrow(
    `Port ${port} is already in use. Free it, or set RELAY_PORT to another port.`,
  );
  server.close();
});
