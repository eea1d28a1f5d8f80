import * as oidc from 'openid-client';
import type { Log } from '../../../log';
import type { CarshareSettings } from '../../../settings/carshare';
import { isLoopback, secureUrlSetting } from '../../../settings/fields';
import {
  OperatorFault,
  type Grant,
  type LinkChecks,
  type OperatorAccounts,
  type Tokens,
} from './CarshareOperator';

type OidcSettings = CarshareSettings['oidc'];

// Longer than a rider waits: to hang up on a refresh would lose the rotated token, and the link.
const CALL_TIMEOUT_SECONDS = 20;

async function discover({
  issuer,
  clientId,
  clientSecret,
}: OidcSettings): Promise<oidc.Configuration> {
  const url = new URL(issuer);
  const configuration = await oidc.discovery(
    url,
    clientId,
    {},
    oidc.ClientSecretBasic(clientSecret),
    {
      timeout: CALL_TIMEOUT_SECONDS,
      execute: isLoopback(url) ? [oidc.allowInsecureRequests] : [],
    },
  );

  const server = configuration.serverMetadata();
  const endpoints = [
    server.authorization_endpoint,
    server.token_endpoint,
    server.revocation_endpoint,
  ];
  if (!secureUrlSetting.optional().array().safeParse(endpoints).success) {
    throw new OperatorFault('unavailable', 'It names an OAuth endpoint that is not https.');
  }
  return configuration;
}

function toFault(error: unknown, log: Log): OperatorFault {
  if (error instanceof OperatorFault) return error;

  const isOAuthError =
    error instanceof oidc.AuthorizationResponseError || error instanceof oidc.ResponseBodyError;
  const code = isOAuthError ? error.error : null;

  if (error instanceof oidc.WWWAuthenticateChallengeError || code === 'invalid_client') {
    log.error('The operator refuses CARSHARE_CLIENT_ID or CARSHARE_CLIENT_SECRET');
    return new OperatorFault('unavailable', 'It refused our client.');
  }
  if (code === 'access_denied')
    return new OperatorFault('consentDeclined', 'Consent was declined.');
  if (code === 'invalid_grant') return new OperatorFault('grantEnded', 'The grant has ended.');

  const isPassing = code === null || code === 'server_error' || code === 'temporarily_unavailable';
  return isPassing
    ? new OperatorFault('unavailable', 'Its OAuth server gave no usable answer.', { cause: error })
    : new OperatorFault('invalid', `Its OAuth server answered ${code.slice(0, 40)}.`);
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

async function redeem(
  configuration: oidc.Configuration,
  callbackUrl: URL,
  checks: LinkChecks,
): Promise<Grant> {
  const answer = await oidc.authorizationCodeGrant(configuration, callbackUrl, {
    expectedState: checks.state,
    expectedNonce: checks.nonce,
    pkceCodeVerifier: checks.codeVerifier,
  });

  const externalId = answer.claims()?.sub;
  if (!externalId) throw new OperatorFault('invalid', 'It did not say who the customer is.');
  return { externalId, tokens: toTokens(answer) };
}

/** The account link, over OpenID Connect. */
export function oidcAccounts(
  settings: OidcSettings,
  redirectUri: string,
  log: Log,
): OperatorAccounts {
  let known: oidc.Configuration | undefined;

  async function sendCommand<Answer>(
    call: (configuration: oidc.Configuration) => Promise<Answer>,
    { discoverAgain = false } = {},
  ): Promise<Answer> {
    try {
      if (!known || discoverAgain) known = await discover(settings);
      return await call(known);
    } catch (error) {
      throw toFault(error, log);
    }
  }

  return {
    async authorizationUrl({ state, nonce, codeVerifier }) {
      const parameters = {
        redirect_uri: redirectUri,
        scope: ['openid', 'offline_access', ...settings.extraScopes].join(' '),
        // Without it, offline_access is dropped and no refresh token comes.
        prompt: 'consent',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      };

      // Discovering again shows that the operator is up before a rider is sent there.
      return sendCommand(async server => oidc.buildAuthorizationUrl(server, parameters).href, {
        discoverAgain: true,
      });
    },
    redeem: (callbackUrl, checks) => sendCommand(server => redeem(server, callbackUrl, checks)),
    refresh: token =>
      sendCommand(async server => toTokens(await oidc.refreshTokenGrant(server, token), token)),
    revoke: token =>
      sendCommand(server =>
        oidc.tokenRevocation(server, token, { token_type_hint: 'refresh_token' }),
      ),
  };
}
