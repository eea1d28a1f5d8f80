import { REQUEST_PARTS, type Endpoint, type RequestOf, type User } from '@halto/contract';
import { getRequestListener } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { region } from '../fixtures';
import { Refusal, type StandIn } from './standIn';

type AnyHandler = (request: unknown, user: User | null) => unknown;

export interface StandInServer extends StandIn {
  url: string;
  setNow(instant: string): void;
  /** Answers an endpoint with this refusal, until the returned function is called. */
  refuse(endpoint: Endpoint, refusal: Refusal): () => void;
  /** What the app has sent to an endpoint, oldest first. */
  requests<E extends Endpoint>(endpoint: E): RequestOf<E>[];
  /** Requests and answers that broke the contract. */
  faults: string[];
  /** False drops every connection, like a server that is down. */
  reachable: boolean;
  close(): Promise<void>;
}

async function readRequest(endpoint: Endpoint, { req }: Context): Promise<unknown> {
  const body: unknown = endpoint.body && (await req.json());
  const raw = { params: req.param(), query: req.query(), headers: req.header(), body };

  const declared = REQUEST_PARTS.filter(part => endpoint[part]);
  return Object.fromEntries(declared.map(part => [part, endpoint[part]?.parse(raw[part])]));
}

function callerOf(endpoint: Endpoint, { req }: Context, sessions: Map<string, User>): User | null {
  const token = req.header('authorization')?.replace('Bearer ', '');
  if (endpoint.access === 'public') {
    if (token) throw new Error('A public call carried a token.');
    return null;
  }

  const user = sessions.get(token ?? '');
  if (!user) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  return user;
}

/** An in-memory API on loopback, which holds every request and answer to the contract. */
export async function startStandIn(): Promise<StandInServer> {
  const handlers = new Map<Endpoint, AnyHandler>();
  const refusals = new Map<Endpoint, Refusal>();
  const received: { endpoint: Endpoint; request: unknown }[] = [];
  let clockOffsetMs = Date.parse(region.now) - Date.now();

  async function answer(
    endpoint: Endpoint,
    handle: AnyHandler,
    context: Context,
  ): Promise<Response> {
    try {
      const user = callerOf(endpoint, context, standIn.sessions);
      const request = await readRequest(endpoint, context);
      received.push({ endpoint, request });

      const refusal = refusals.get(endpoint);
      if (refusal) throw refusal;

      const response = endpoint.response.parse(await handle(request, user));
      return context.json(response, endpoint.status ?? 200);
    } catch (error) {
      if (error instanceof Refusal)
        return context.json({ code: error.code, message: error.message }, error.status);

      standIn.faults.push(`${endpoint.method} ${endpoint.path}: ${String(error)}`);
      return context.body(null, 500);
    }
  }

  // Hono takes no more routes once it has served a request, and tests add theirs at any time.
  function route(request: Request): Response | Promise<Response> {
    const app = new Hono();
    for (const [endpoint, handle] of handlers) {
      const path = endpoint.path.replace(/{(\w+)}/g, ':$1');
      app.on(endpoint.method, path, context => answer(endpoint, handle, context));
    }
    return app.fetch(request);
  }

  const listener = getRequestListener(route, { overrideGlobalObjects: false });
  const server = createServer((request, response) =>
    standIn.reachable ? listener(request, response) : request.socket.destroy(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn: StandInServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    sessions: new Map(),
    faults: [],
    reachable: true,
    on: (endpoint, handler) => void handlers.set(endpoint, handler as AnyHandler),
    refuse(endpoint, refusal) {
      refusals.set(endpoint, refusal);
      return () => void refusals.delete(endpoint);
    },
    now: () => new Date(Date.now() + clockOffsetMs),
    setNow(instant) {
      clockOffsetMs = Date.parse(instant) - Date.now();
    },
    requests: <E extends Endpoint>(endpoint: E) =>
      received.filter(call => call.endpoint === endpoint).map(call => call.request as RequestOf<E>),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
