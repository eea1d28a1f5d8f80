import { t } from '@halto/contract';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors';
import type { HttpEnvironment } from './environment';

const MAX_BODY_KILOBYTES = 256;

/** Counts in memory, so that planning needs no database. */
export function limitRate(callsPerMinute: number): MiddlewareHandler<HttpEnvironment> {
  const limiter = new RateLimiterMemory({ points: callsPerMinute, duration: 60 });

  return async (context, next) => {
    await limiter.consume(context.var.client).catch(({ msBeforeNext }: RateLimiterRes) => {
      context.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new ApiError(429, 'too_many_requests', t('refusal.tooManyRequests'));
    });
    await next();
  };
}

export const limitBody = bodyLimit({
  maxSize: MAX_BODY_KILOBYTES * 1024,
  onError(context) {
    // The rest of the body is never read, so the connection cannot carry another request.
    context.header('Connection', 'close');
    throw new ApiError(413, 'too_large', t('refusal.tooLarge', { most: MAX_BODY_KILOBYTES }));
  },
});
