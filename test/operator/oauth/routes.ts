import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono, type Context, type Handler, type MiddlewareHandler } from 'hono';
import type Provider from 'oidc-provider';
import type { InteractionResults } from 'oidc-provider';
import { COMPANY } from '../company';
import { injectFaults } from '../faults';
import type { OperatorEnvironment, OperatorState } from '../state';
import { consentPage, errorPage, signInPage } from './pages';

const DECLINED = { error: 'access_denied' };

function objectionTo(
  { switches }: OperatorState,
  { scope, audience }: Record<string, unknown>,
): InteractionResults | null {
  if (switches.signIn === 'noOfflineScope' && String(scope).includes('offline_access'))
    return { error: 'invalid_scope' };
  return switches.signIn === 'audience' && audience !== COMPANY.audience
    ? { error: 'invalid_request' }
    : null;
}

function checkClient(state: OperatorState): MiddlewareHandler<OperatorEnvironment> {
  return async (context, next) => {
    const { signIn, tokenError } = state.switches;
    const isRevocation = context.req.path.endsWith('/revocation');

    if (signIn.startsWith('secretInBody') && context.req.header('authorization'))
      return context.json({ error: 'invalid_client' }, 401);
    if (isRevocation && signIn === 'noRevocation') return context.notFound();
    if (!isRevocation && tokenError !== 'none') return context.json({ error: tokenError }, 400);
    await next();
  };
}

function interactionRoutes(provider: Provider, state: OperatorState): Hono<OperatorEnvironment> {
  const routes = new Hono<OperatorEnvironment>();
  const signedIn = new Map<string, string>();

  async function allowed(accountId: string): Promise<InteractionResults> {
    const grant = new provider.Grant({ accountId, clientId: state.partner.id });
    grant.addOIDCScope('openid offline_access');
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }

  async function finish(
    context: Context<OperatorEnvironment>,
    result: InteractionResults,
  ): Promise<Response> {
    const { incoming, outgoing } = context.env;
    return context.redirect(await provider.interactionResult(incoming, outgoing, result), 303);
  }

  routes.get('/:uid', async context => {
    const { params } = await provider.interactionDetails(
      context.env.incoming,
      context.env.outgoing,
    );
    const objection = objectionTo(state, params);
    if (objection) return finish(context, objection);

    const { consent } = state.switches;
    if (consent === 'ask') return context.html(signInPage());
    return finish(context, consent === 'refused' ? DECLINED : await allowed(state.customers[0].id));
  });

  routes.post('/:uid', async context => {
    const { uid } = await provider.interactionDetails(context.env.incoming, context.env.outgoing);
    const { answer, email = '', password } = await context.req.parseBody<Record<string, string>>();

    const accountId = signedIn.get(uid);
    if (answer && accountId)
      return finish(context, answer === 'allow' ? await allowed(accountId) : DECLINED);

    const customer = state.customers.find(known => known.email === email.trim().toLowerCase());
    if (!customer || customer.password !== password) return context.html(signInPage(email));

    signedIn.set(uid, customer.id);
    return context.html(consentPage(customer));
  });

  return routes.onError((_, context) => context.html(errorPage(), 400));
}

export function oauthRoutes(provider: Provider, state: OperatorState): Hono<OperatorEnvironment> {
  const answer = provider.callback();
  const handOver: Handler<OperatorEnvironment> = async ({ env }) => {
    await answer(env.incoming, env.outgoing);
    return RESPONSE_ALREADY_SENT;
  };

  return new Hono<OperatorEnvironment>()
    .post('/token', injectFaults(state, 'token'), checkClient(state), handOver)
    .post('/token/revocation', injectFaults(state, 'revoke'), checkClient(state), handOver)
    .on(
      'GET',
      ['/.well-known/*', '/auth/*', '/jwks', '/me'],
      injectFaults(state, 'signIn'),
      handOver,
    )
    .route('/interaction', interactionRoutes(provider, state));
}
