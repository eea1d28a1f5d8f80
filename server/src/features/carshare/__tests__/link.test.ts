import { carBookingsApi, carOffersApi, linkedAccountsApi } from '@halto/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { answerConsent, linkAccount, startLink } from '../../../../../test/operator/consent';
import { createApiClient } from '../../../../../test/server/apiClient';
import {
  AFTERNOON,
  callsTo,
  everythingWritten,
  linkedRider,
  linkStatus,
  newCustomer,
  newOrder,
  operator,
  server,
  setUpScene,
  skipMinutes,
  startServer,
} from './scene';

setUpScene();

const QUOTE = { query: { ...AFTERNOON, carId: 'zoe-214' } };

async function consentFor(rider, customer = newCustomer(), answer?) {
  return { body: { callbackUrl: await answerConsent(await startLink(rider), customer, answer) } };
}

async function refusalCode(rider, callback) {
  return (await rider.refusal(linkedAccountsApi.complete, callback)).code;
}

async function onSecondServer(rider, settings = {}) {
  const second = await startServer({ database: server.database, settings });
  onTestFinished(second.close);
  return {
    ...second,
    rider: createApiClient(second.url, { authorization: `Bearer ${rider.token}` }),
  };
}

describe('linking', () => {
  test('links the account that consented, and writes down nothing of the consent query', async () => {
    const [rider, customer] = [await server.signIn(), newCustomer()];
    const authorizationUrl = await startLink(rider);
    const callbackUrl = await answerConsent(authorizationUrl, customer);

    await fetch(`${server.url}/linked-accounts/callback${new URL(callbackUrl).search}`);
    await rider.call(linkedAccountsApi.complete, { body: { callbackUrl } });

    expect((await rider.call(linkedAccountsApi.list)).linkedAccounts).toMatchObject([
      { provider: 'lindauto', operator: 'Lindauto', externalId: customer.id, status: 'linked' },
    ]);
    for (const name of ['state', 'nonce', 'code_challenge']) {
      expect(await everythingWritten()).not.toContain(
        new URL(authorizationUrl).searchParams.get(name),
      );
    }
  });

  test('a consent address that is forwarded to someone else links nobody', async () => {
    const [sender, receiver] = [await server.signIn(), await server.signIn()];
    await startLink(receiver);
    const callback = await consentFor(sender);
    const { search, searchParams } = new URL(callback.body.callbackUrl);

    const page = await fetch(`${server.url}/linked-accounts/callback${search}`);
    expect(page.headers.get('cache-control')).toBe('no-store');
    expect(page.headers.get('referrer-policy')).toBe('no-referrer');
    expect(await page.text()).not.toContain(searchParams.get('code'));

    expect(await refusalCode(receiver, callback)).toBe('link_invalid');
    expect([await linkStatus(sender), await linkStatus(receiver)]).toEqual(['none', 'none']);
    expect(callsTo('token')).toBe(0);
  });

  test('a callback that is posted five times is redeemed once, and the link works', async () => {
    const rider = await server.signIn();
    const callback = await consentFor(rider);

    const answers = await Promise.all(
      Array.from({ length: 5 }, () => rider.send(linkedAccountsApi.complete, callback)),
    );

    expect(answers.map(answer => answer.status).sort()).toEqual([200, 400, 400, 400, 400]);
    expect(callsTo('token')).toBe(1);
    expect((await rider.send(carOffersApi.quote, QUOTE)).status).toBe(200);
  });

  test('a declined re-link is said to be declined, and leaves the working link alone', async () => {
    const rider = await linkedRider();

    expect(await refusalCode(rider, await consentFor(rider, rider.customer, 'decline'))).toBe(
      'link_declined',
    );
    expect((await rider.send(carOffersApi.quote, QUOTE)).status).toBe(200);
  });

  test('an attempt ends after ten minutes, or when a newer one starts', async () => {
    const rider = await server.signIn();
    const [older, newer] = [await consentFor(rider), await consentFor(rider)];
    expect(await refusalCode(rider, older)).toBe('link_invalid');

    skipMinutes(10);
    expect(await refusalCode(rider, newer)).toBe('link_timed_out');
  });

  test('an operator account is linked to one Halto account only, and both links survive', async () => {
    const [first, second] = [await linkedRider(), await linkedRider()];

    expect(await refusalCode(second, await consentFor(second, first.customer))).toBe('link_taken');

    await server.runJobs();
    for (const rider of [first, second])
      expect((await rider.send(carOffersApi.quote, QUOTE)).status).toBe(200);
  });

  test('an operator that is down is named, at the start and at the end', async () => {
    const rider = await server.signIn();
    const callback = await consentFor(rider);
    operator.state.switches.service = 'down';

    expect(await refusalCode(rider, callback)).toBe('operator_down');
    await expect(startLink(rider)).rejects.toThrow(/503.*Lindauto cannot be reached/);
  });

  test.each([
    ['linked', 'linked'],
    ['expired', 'expired'],
    ['refused', 'none'],
  ] as const)('a consent that ends %s gives the status %s', async (consent, status) => {
    const rider = await server.signIn();
    operator.state.switches.consent = consent;

    await rider.send(linkedAccountsApi.complete, await consentFor(rider));
    expect(await linkStatus(rider)).toBe(status);
  });
});

describe('tokens', () => {
  test('20 calls at once on a stale token, across two servers, refresh it once', async () => {
    const rider = await linkedRider({ tokenIsStale: true });
    const clients = [rider, (await onSecondServer(rider)).rider];

    await Promise.all(
      Array.from({ length: 20 }, (_, index) => clients[index % 2].call(carOffersApi.quote, QUOTE)),
    );

    expect(callsTo('token')).toBe(2);
    expect(operator.tokens.hasRefreshToken(rider.customer.id)).toBe(true);
    expect(await linkStatus(rider)).toBe('linked');
  });

  test('a revoked link expires at Confirm, and after linking again the same request books', async () => {
    const [rider, order] = [await linkedRider(), await newOrder()];
    operator.tokens.revoke();

    expect(await rider.refusal(carBookingsApi.book, order)).toEqual({
      status: 409,
      code: 'link_expired',
      message: 'link expired',
    });
    expect(await linkStatus(rider)).toBe('expired');

    await linkAccount(rider, rider.customer);
    expect((await rider.call(carBookingsApi.book, order)).status).toBe('confirmed');
  });

  test.each([503, 'drop'] as const)('a refresh that meets a %s keeps the link', async effect => {
    const rider = await linkedRider({ tokenIsStale: true });
    operator.state.faults.push({ step: 'token', when: 'before', effect });

    expect(await rider.refusal(carOffersApi.quote, QUOTE)).toMatchObject({
      status: 503,
      code: 'operator_down',
    });
    expect((await rider.send(carOffersApi.quote, QUOTE)).status).toBe(200);
  });

  test('a wrong client secret is logged as our fault, and expires nobody', async () => {
    const rider = await linkedRider({ tokenIsStale: true });
    const misconfigured = await onSecondServer(rider, { CARSHARE_CLIENT_SECRET: 'mistyped' });

    expect((await misconfigured.rider.refusal(carOffersApi.quote, QUOTE)).status).toBe(503);
    expect(misconfigured.logLines.join()).toContain('CARSHARE_CLIENT_SECRET');
    expect(await linkStatus(rider)).toBe('linked');
  });

  test.each([
    [1, 200],
    [2, 503],
  ])("the operator's 401, %i in a row, leads to one refresh and a %i", async (times, status) => {
    const rider = await linkedRider();
    operator.state.faults.push({ step: 'offers', when: 'before', effect: 401, times });

    expect((await rider.send(carOffersApi.quote, QUOTE)).status).toBe(status);
    expect([callsTo('token'), callsTo('offers')]).toEqual([2, 2]);
    expect(await linkStatus(rider)).toBe('linked');
  });
});
