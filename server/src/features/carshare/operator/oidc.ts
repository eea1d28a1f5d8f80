import { currentLanguage } from '@halto/contract';
import * as oidc from 'openid-client';
import { z } from 'zod';
import type { Log } from '../../../log';
import type { CarshareSettings } from '../../../settings/carshare';
import { isLoopback, secureUrlSetting } from '../../../settings/fields';
import {
  OperatorFault,
  type LinkChecks,
  type OperatorAccounts,
  type Tokens,
} from './CarshareOperator';

type OidcSettings = CarshareSettings['oidc'];

// Longer than a rider waits: to hang up on a refresh would lose the rotated token, and the link.
const CALL_TIMEOUT_SECONDS = 20;

const GRANT_ENDED = [
  'invalid_grant',
  'invalid_scope',
  'interaction_required',
  'consent_required',
  'login_required',
];
// From the token endpoint, `access_denied` is about us: the customer has already agreed.
const CLIENT_REFUSED = ['invalid_client', 'unauthorized_client', 'access_denied'];

const SECRET_METHODS = {
  client_secret_basic: oidc.ClientSecretBasic,
  client_secret_post: oidc.ClientSecretPost,
};

/** One configuration for each way in which the service may want our secret. */
async function discover({
  issuer,
  clientId,
  clientSecret,
}: OidcSettings): Promise<oidc.Configuration[]> {
  const url = new URL(issuer);
  const execute = isLoopback(url) ? [oidc.allowInsecureRequests] : [];
  const options = { timeout: CALL_TIMEOUT_SECONDS, execute };
  const server = (await oidc.discovery(url, clientId, {}, undefined, options)).serverMetadata();

  const endpoints = [
    server.authorization_endpoint,
    server.token_endpoint,
    server.userinfo_endpoint,
    server.revocation_endpoint,
  ];
  if (!secureUrlSetting.optional().array().safeParse(endpoints).success) {
    throw new OperatorFault('unavailable', 'It names an OAuth endpoint that is not https.');
  }

  const methods = Object.entries(SECRET_METHODS);
  const listed = methods.filter(([name]) =>
    server.token_endpoint_auth_methods_supported?.includes(name),
  );
  return (listed.length > 0 ? listed : methods).map(([, authenticate]) => {
    const configuration = new oidc.Configuration(server, clientId, {}, authenticate(clientSecret));
    configuration.timeout = CALL_TIMEOUT_SECONDS;
    for (const adjust of execute) adjust(configuration);
    return configuration;
  });
}

function isClientRefused(error: unknown): boolean {
  return (
    error instanceof oidc.WWWAuthenticateChallengeError ||
    (error instanceof oidc.ResponseBodyError && CLIENT_REFUSED.includes(error.error))
  );
}

function toFault(error: unknown, log: Log): OperatorFault {
  if (error instanceof OperatorFault) return error;

  if (isClientRefused(error)) {
    log.error(
      'The operator refuses CARSHARE_CLIENT_ID or CARSHARE_CLIENT_SECRET, or wants other CARSHARE_SIGN_IN_PARAMS',
    );
    return new OperatorFault('unavailable', 'It refused our client.');
  }

  const isOAuthError =
    error instanceof oidc.AuthorizationResponseError || error instanceof oidc.ResponseBodyError;
  if (!isOAuthError || ['server_error', 'temporarily_unavailable'].includes(error.error))
    return new OperatorFault('unavailable', 'Its OAuth server gave no usable answer.', {
      cause: error,
    });
  if (error.error === 'access_denied')
    return new OperatorFault('consentDeclined', 'Consent was declined.');

  const kind = GRANT_ENDED.includes(error.error) ? 'grantEnded' : 'invalid';
  return new OperatorFault(kind, `Its OAuth server answered ${error.error.slice(0, 40)}.`);
}

function toTokens(answer: oidc.TokenEndpointResponse, oldRefreshToken?: string): Tokens {
  const refreshToken = answer.refresh_token ?? oldRefreshToken;
  if (!refreshToken) throw new OperatorFault('invalid', 'It granted no refresh token.');

  return {
    accessToken: answer.access_token,
    refreshToken,
    expiresAt: answer.expires_in === undefined ? null : Date.now() + answer.expires_in * 1000,
  };
}

const customerIdSchema = z.union([z.string().min(1), z.int().transform(String)]);

async function customerIdOf(
  configuration: oidc.Configuration,
  answer: Awaited<ReturnType<typeof oidc.authorizationCodeGrant>>,
  claim: string,
): Promise<string> {
  const idToken = answer.claims();
  // Many services put only `sub` in the ID token.
  const claims =
    idToken && !(claim in idToken)
      ? await oidc.fetchUserInfo(configuration, answer.access_token, idToken.sub)
      : idToken;

  const id = customerIdSchema.safeParse(claims?.[claim]).data;
  if (!id) throw new OperatorFault('invalid', 'It did not give the CARSHARE_CUSTOMER_CLAIM.');
  return id;
}

async function authorizationUrl(
  configuration: oidc.Configuration,
  { extraScopes, signInParameters }: OidcSettings,
  redirectUri: string,
  { state, nonce, codeVerifier }: LinkChecks,
): Promise<string> {
  const knowsOffline =
    configuration.serverMetadata().scopes_supported?.includes('offline_access') ?? true;

  return oidc.buildAuthorizationUrl(configuration, {
    scope: ['openid', ...(knowsOffline ? ['offline_access'] : []), ...extraScopes].join(' '),
    // Without it, offline_access is dropped and no refresh token comes.
    prompt: 'consent',
    ui_locales: currentLanguage(),
    ...signInParameters,
    redirect_uri: redirectUri,
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  }).href;
}

type Call<Answer> = (configuration: oidc.Configuration) => Promise<Answer>;

/** Discovery does not say which way of sending the secret our client is registered for. */
async function tryEachWay<Answer>(ways: oidc.Configuration[], call: Call<Answer>): Promise<Answer> {
  const [usual, other] = ways;
  try {
    return await call(usual);
  } catch (error) {
    if (!other || !isClientRefused(error)) throw error;

    // The first try may have used up a code or token, which must not pass for an ended grant.
    const answer = await call(other).catch((second: unknown) => {
      throw error instanceof oidc.ResponseBodyError && error.error === 'access_denied'
        ? error
        : second;
    });
    ways.splice(0, 2, other, usual);
    return answer;
  }
}

/** The account link, over OpenID Connect. */
export function oidcAccounts(
  settings: OidcSettings,
  redirectUri: string,
  log: Log,
): OperatorAccounts {
  let known: oidc.Configuration[] | undefined;

  async function send<Answer>(call: Call<Answer>, { discoverAgain = false } = {}): Promise<Answer> {
    try {
      if (!known || discoverAgain) known = await discover(settings);
      return await tryEachWay(known, call);
    } catch (error) {
      throw toFault(error, log);
    }
  }

  return {
    // Discovering again shows that the operator is up before a rider is sent there.
    authorizationUrl: checks =>
      send(server => authorizationUrl(server, settings, redirectUri, checks), {
        discoverAgain: true,
      }),

    async redeem(callbackUrl, { state, nonce, codeVerifier }) {
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
      const answer = await send(server => oidc.authorizationCodeGrant(server, callbackUrl, checks));
      const externalId = await send(server => customerIdOf(server, answer, settings.customerClaim));
      return { externalId, tokens: toTokens(answer) };
    },

    refresh: token =>
      send(async server => toTokens(await oidc.refreshTokenGrant(server, token), token)),

    revoke: token =>
      send(async server => {
        if (!server.serverMetadata().revocation_endpoint) return;
        await oidc.tokenRevocation(server, token, { token_type_hint: 'refresh_token' });
      }),
  };
}
