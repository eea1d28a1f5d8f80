import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { SetupError } from '../errors';

export type FetchHandler = Parameters<typeof getRequestListener>[0];

export interface Listener {
  url: string;
  /** Takes no more requests, and resolves when those under way are answered. */
  close(): Promise<void>;
}

// Longer than the usual proxies keep a connection, so that they never reuse one as it closes.
const KEEP_ALIVE_MS = 75_000;
const DRAIN_MS = 20_000;
const IDLE_CHECK_MS = 50;

export async function listen(
  fetch: FetchHandler,
  { host, port }: { host: string; port: number },
): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(fetch));

  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === 'EADDRINUSE' ? 'another program uses that port' : error.message;
    throw new SetupError(`Cannot listen on ${host}:${port}: ${reason}.`);
  });

  const { address, family, port: boundPort } = server.address() as AddressInfo;
  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${boundPort}`,
    async close() {
      // close() alone waits for connections that fall idle later to time out.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);

      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(deadline);
    },
  };
}
