import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Log } from '../log';

/** Logs the route's pattern and never the URL or the client: those say where someone is going. */
export function logRequests(log: Log): MiddlewareHandler {
  return async (context, next) => {
    const started = performance.now();
    await next();

    const milliseconds = Math.round(performance.now() - started);
    const { method } = context.req;
    log.info(
      { method, route: routePath(context), status: context.res.status, milliseconds },
      'Request',
    );
  };
}
