import { accountApi, t } from '@halto/contract';
import type { MiddlewareHandler } from 'hono';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import type { Api, HttpContext } from '../../http/api';
import type { HttpEnvironment } from '../../http/environment';
import { sendCode } from './codes';
import { noteLanguage, rename, signIn, toUser } from './customers';
import { closeSession, resumeSession } from './sessions';

function bearerToken(context: HttpContext): string {
  return /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1] ?? '';
}

export function requireCustomer(services: Services): MiddlewareHandler<HttpEnvironment> {
  return async (context, next) => {
    const token = bearerToken(context);
    const customer = token && (await resumeSession(services, token));
    if (!customer) {
      context.header('WWW-Authenticate', 'Bearer');
      throw new ApiError(401, 'signed_out', t('refusal.signedOut'));
    }

    await noteLanguage(services, customer, context.var.language);
    context.set('customer', customer);
    await next();
  };
}

export function serveAccount(api: Api, services: Services): void {
  api.serve(accountApi.requestCode, async ({ body }, context) => {
    await sendCode(services, { email: body.email, audience: 'app' }, context.var.client);
    return {};
  });

  api.serve(accountApi.signIn, ({ body }) => signIn(services, body.email, body.code));

  api.serve(accountApi.signOut, async (_, context) => {
    await closeSession(services, bearerToken(context));
    return {};
  });

  api.serve(accountApi.read, ({ customer }) => toUser(customer));
  api.serve(accountApi.update, ({ customer, body }) =>
    rename(services, customer, body.displayName),
  );
}
