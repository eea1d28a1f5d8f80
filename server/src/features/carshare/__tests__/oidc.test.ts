import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../../http/listen';
import { createLog } from '../../../log';
import { oidcAccounts } from '../operator/oidc';

test('keeps the old refresh token when an operator that does not rotate sends none', async () => {
  const host = await listen(
    ({ method }) =>
      Response.json(
        method === 'GET'
          ? { issuer: host.url, token_endpoint: `${host.url}/token` }
          : { access_token: 'new', token_type: 'Bearer' },
      ),
    { host: '127.0.0.1', port: 0 },
  );
  onTestFinished(host.close);

  const settings = {
    issuer: host.url,
    clientId: 'halto',
    clientSecret: 'secret',
    extraScopes: [],
    customerClaim: 'sub',
    signInParameters: {},
  };
  const accounts = oidcAccounts(settings, `${host.url}/callback`, createLog('silent'));

  expect(await accounts.refresh('old')).toEqual({
    accessToken: 'new',
    refreshToken: 'old',
    expiresAt: null,
  });
});
