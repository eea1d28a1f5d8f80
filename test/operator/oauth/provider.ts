import { generateKeyPairSync } from 'node:crypto';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import Provider from 'oidc-provider';
import { customerNumberOf, type OperatorState } from '../state';
import { errorPage } from './pages';
import type { TokenStore } from './TokenStore';

const LINK_SECONDS = 90 * secondsInDay;

const DISCOVERY_CHANGES: Partial<Record<OperatorState['switches']['signIn'], object>> = {
  noOfflineScope: { scopes_supported: ['openid'] },
  secretInBody: { token_endpoint_auth_methods_supported: ['client_secret_post'] },
  noRevocation: { revocation_endpoint: undefined },
};

/** As strict as operators get: PKCE, and a refresh token that dies with its link if used twice. */
export function createProvider(issuer: string, state: OperatorState, tokens: TokenStore): Provider {
  const { partner } = state;
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  const provider = new Provider(issuer, {
    adapter: model => tokens.adapterFor(model),
    clients: [
      {
        client_id: partner.id,
        client_secret: partner.clientSecret,
        redirect_uris: [partner.redirectUri],
        grant_types: ['authorization_code', 'refresh_token'],
        id_token_signed_response_alg: 'ES256',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [crypto.randomUUID()], long: { sameSite: 'lax' } },
    features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
    extraParams: ['audience'],
    pkce: { required: () => true },
    rotateRefreshToken: true,
    issueRefreshToken: (_context, _client, code) =>
      state.switches.signIn === 'noOfflineScope' || code.scopes.has('offline_access'),
    expiresWithSession: () => false,
    claims: { openid: ['sub', 'customer_number'] },
    findAccount: (_, accountId) => ({
      accountId,
      claims: use => ({
        sub: accountId,
        ...(use === 'userinfo' && { customer_number: customerNumberOf(state, accountId) }),
      }),
    }),
    ttl: {
      AccessToken: () => (state.switches.consent === 'expired' ? 1 : state.accessTokenSeconds),
      IdToken: secondsInHour,
      Interaction: secondsInHour,
      Session: secondsInHour,
      Grant: LINK_SECONDS,
      RefreshToken: LINK_SECONDS,
    },
    async renderError(context): Promise<void> {
      context.type = 'html';
      context.body = String(await errorPage());
    },
  });

  provider.use(async (context, next) => {
    await next();
    if (context.oidc?.route === 'discovery')
      Object.assign(context.body, DISCOVERY_CHANGES[state.switches.signIn]);
  });
  provider.on('grant.success', ({ oidc }) => {
    if (state.switches.consent === 'expired') tokens.revoke(oidc.account?.accountId);
  });
  return provider;
}
