import { t } from '@halto/contract';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { ApiError } from '../errors';
import type { Services } from '../feature';
import { APP_NAME } from '../language';
import { identifyClient } from './client';
import type { HttpEnvironment } from './environment';
import { answerErrors, invalidRequest } from './errors';
import { followAcceptLanguage } from './language';
import { limitBody, limitRate } from './limits';
import { logRequests } from './requestLog';

// Every answer is either live or personal.
const forbidCaching: MiddlewareHandler = (context, next) => {
  context.header('Cache-Control', 'no-store');
  context.header('X-Content-Type-Options', 'nosniff');
  return next();
};

/** What every request passes through, with no routes of the features yet. */
export function createRouter(services: Services): OpenAPIHono<HttpEnvironment> {
  const { settings, log } = services;
  const router = new OpenAPIHono<HttpEnvironment>({
    defaultHook(result): void {
      if (!result.success)
        throw invalidRequest(result.error, 'data' in result ? result.data : null);
    },
  });

  router.use(
    logRequests(services),
    followAcceptLanguage,
    forbidCaching,
    identifyClient(settings.trustedProxies),
    limitRate(settings.rateLimitPerMinute),
  );
  router.on(['POST', 'PUT', 'DELETE'], '*', limitBody);

  router.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: APP_NAME, version: '1' },
    servers: [{ url: settings.publicUrl }],
  });

  router.onError(answerErrors(log));
  router.notFound(() => {
    throw new ApiError(404, 'not_found', t('refusal.notFound'));
  });
  return router;
}
