import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Services } from '../feature';

/** Logs the route's pattern and never the URL or the client: those say where someone is going. */
export function logRequests({ log, metrics }: Services): MiddlewareHandler {
  return async (context, next) => {
    const started = performance.now();
    await next();

    const milliseconds = performance.now() - started;
    const call = {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
    };
    log.info({ ...call, milliseconds: Math.round(milliseconds) }, 'Request');
    metrics.calls.observe(call, milliseconds / 1000);
  };
}
