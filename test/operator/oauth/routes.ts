import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono, type Context, type Handler } from 'hono';
import type Provider from 'oidc-provider';
import type { InteractionResults } from 'oidc-provider';
import { injectFaults } from '../faults';
import type { OperatorEnvironment, OperatorState } from '../state';
import { consentPage, errorPage, signInPage } from './pages';

const DECLINED = { error: 'access_denied' };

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
    .post('/token', injectFaults(state, 'token'), handOver)
    .post('/token/revocation', injectFaults(state, 'revoke'), handOver)
    .on('GET', ['/.well-known/*', '/auth/*', '/jwks'], injectFaults(state, 'signIn'), handOver)
    .route('/interaction', interactionRoutes(provider, state));
}
