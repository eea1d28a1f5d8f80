import { listen, type FetchHandler, type Listener } from '@halto/server';

export interface EarlyListener extends Listener {
  answerWith(handler: FetchHandler): void;
}

/** Takes a port before there is a handler, for parties that need each other's addresses. */
export async function listenEarly(port: number): Promise<EarlyListener> {
  let answerWith: EarlyListener['answerWith'] = () => undefined;
  const handler = new Promise<FetchHandler>(resolve => (answerWith = resolve));

  const listener = await listen(async (request, bindings) => (await handler)(request, bindings), {
    host: '127.0.0.1',
    port,
  });
  return { ...listener, answerWith };
}
