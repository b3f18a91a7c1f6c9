import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves handleRequest on a free port of 127.0.0.1. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  // A busy test would otherwise reuse a connection at the moment that the server closes it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stopServer() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
