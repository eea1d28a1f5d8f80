import { carBookingsApi, carOffersApi, linkedAccountsApi } from '@halto/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { COMPANY } from '../../../../../test/operator/company';
import { answerConsent, linkAccount, startLink } from '../../../../../test/operator/consent';
import { createApiClient } from '../../../../../test/server/apiClient';
import { carBookings, endedLinks } from '../tables';
import {
  AFTERNOON,
  at,
  bookedRider,
  callsTo,
  during,
  flip,
  linkedRider,
  linkStatus,
  mailsTo,
  newCustomer,
  newOrder,
  operator,
  operatorStates,
  ourStatuses,
  server,
  setUpScene,
  skipMinutes,
  startServer,
} from './scene';

setUpScene();

const { book, read } = carBookingsApi;

test('a fare that stands on the booking and on its leg is mailed once over', async () => {
  flip({ repeatsFare: true });
  const { rider } = await bookedRider();
  await server.runJobs();

  expect(mailsTo(rider)[0].text).toContain('€14.20 for 25 km');
});

describe('a hold that is not what was ordered', () => {
  const reasons = [
    ['otherStation', 'booking_rejected', /another station/],
    ['otherClass', 'booking_rejected', /another kind of car/],
    ['dearer', 'price_changed', /another price/],
  ] as const;

  describe.each([
    ['onCommit', 'RELEASED'],
    ['atOnce', 'CANCELLED'],
  ])('at an operator that confirms %s', (confirms, state) => {
    test.each(reasons)('is given back, and the rider told why: %s', async (holds, code, why) => {
      const [rider, order] = [await linkedRider(), await newOrder()];
      flip({ holds, confirms, renamesBookings: true, omitsCurrency: true });

      expect(await rider.refusal(book, order)).toMatchObject({
        code,
        message: expect.stringMatching(why),
      });
      await server.runJobs();
      expect([operatorStates(rider), await ourStatuses(rider), mailsTo(rider)]).toEqual([
        [state],
        [],
        [],
      ]);
    });
  });

  test('is given back too if it gets dearer only as it is confirmed', async () => {
    const [rider, order] = [await linkedRider(), await newOrder()];
    const effect = () => (operator.state.ledger.all()[0].raisedPrice = true);
    operator.state.faults.push({ step: 'commit', when: 'before', effect });

    expect((await rider.refusal(book, order)).code).toBe('price_changed');
    expect(operatorStates(rider)).toEqual(['CANCELLED']);
  });

  test('stays in doubt until the operator has taken it back', async () => {
    flip({ holds: 'otherStation', confirms: 'atOnce' });
    operator.state.faults.push({ step: 'cancel', when: 'before', effect: 503 });
    const { rider, booking } = await bookedRider();
    expect(booking.status).toBe('confirming');

    await server.runJobs();
    expect(operatorStates(rider)).toEqual(['CANCELLED']);
    expect(mailsTo(rider)).toMatchObject([{ text: expect.stringContaining('another station') }]);
  });

  test('is shown for what it is if the operator will not take it back', async () => {
    flip({ holds: 'dearer', confirms: 'atOnce' });
    operator.state.faults.push({ step: 'cancel', when: 'before', effect: 403 });
    const { rider, booking } = await bookedRider();
    await server.runJobs();

    expect(booking).toMatchObject({ status: 'confirmed', operatorChanges: ['price'] });
    expect(mailsTo(rider)[0].text).toContain('The price has gone up.');
  });
});

describe("a booking whose id is not the offer's, when the reply is lost", () => {
  async function loseReply(switches, when: 'before' | 'after' = 'after') {
    flip({ renamesBookings: true, confirms: 'atOnce', ...switches });
    operator.state.faults.push({ step: 'hold', when, effect: 'drop' });
    return bookedRider();
  }

  test('is found in the list, and its id adopted', async () => {
    const { booking } = await loseReply({});
    expect(operator.state.ledger.all()).toMatchObject([
      { id: booking.reference, state: 'CONFIRMED' },
    ]);
    expect(booking.status).toBe('confirmed');
  });

  test.each([{ listsBookings: false }, { holds: 'otherStation' }])(
    'is not called taken if it cannot be found (%o)',
    async switches => {
      const { rider } = await loseReply(switches);
      skipMinutes(1);
      await server.runJobs();

      expect(operatorStates(rider)).toEqual(['CONFIRMED']);
      expect(mailsTo(rider)[0].text).toContain('If it shows in your Lindauto account');
    },
  );

  test('stays in doubt while the list is down, but not for ever', async () => {
    operator.state.faults.push({ step: 'list', when: 'before', effect: 503, times: Infinity });
    const { rider } = await loseReply({});

    for (const status of ['confirming', 'failed']) {
      skipMinutes(16);
      await server.runJobs();
      expect(await ourStatuses(rider)).toEqual([status]);
    }
  });

  test('is not mixed up with one that the customer made with the operator directly', async () => {
    const { rider, params } = await loseReply({}, 'before');
    operator.occupy(
      { stationId: 'theaterplatz', carId: 'caddy-310' },
      { from: Date.parse(at('14:00')), until: Date.parse(at('17:00')) },
    );
    operator.state.ledger.all()[0].customerId = rider.customer.id;

    expect(await rider.call(read, { params })).toMatchObject({
      status: 'confirmed',
      car: { id: 'zoe-214' },
    });
    expect(operatorStates(rider)).toEqual(['CONFIRMED', 'CONFIRMED']);
  });
});

test.each([
  [
    'station',
    {
      station: { name: 'Hauptbahnhof', address: 'Güterstraße 6' },
      plate: null,
      operatorChanges: ['station', 'car'],
    },
    'no longer Theaterplatz',
  ],
  [
    'car',
    {
      car: { name: 'VW Caddy', rangeKm: 900 },
      plate: null,
      chargePercent: null,
      operatorChanges: ['car', 'price'],
    },
    'in place of the Renault Zoe',
  ],
  [
    'time',
    { ...during('14:30', '17:30'), plate: 'LI-LA 214E', operatorChanges: ['times'] },
    'The times have changed',
  ],
] as const)(
  'a %s that the operator changes is followed, and mailed once',
  async (move, outcome, words) => {
    const { rider, params } = await bookedRider();
    await server.runJobs();
    operator.moveBookings(move);
    await server.runJobs();
    await server.runJobs();

    expect(await rider.call(read, { params })).toMatchObject(outcome);
    expect(mailsTo(rider).slice(1)).toMatchObject([
      { subject: 'Lindauto has changed your booking', text: expect.stringContaining(words) },
    ]);
  },
);

test('a booking stored with no car type or instructions is followed, and not taken for changed', async () => {
  const { rider, booking, params } = await bookedRider();
  await server.db
    .update(carBookings)
    .set({ typeId: null, sealedInstructions: null, damages: null });
  await server.runJobs();

  expect(await rider.call(read, { params })).toEqual({ ...booking, checkedAt: expect.any(String) });
  expect(mailsTo(rider)).toHaveLength(1);
});

describe('sign-in', () => {
  test.each(['noOfflineScope', 'secretInBody', 'secretInBodyUnannounced', 'noRevocation'])(
    '%s needs no setting to link, refresh and unlink',
    async signIn => {
      flip({ signIn });
      const rider = await linkedRider({ tokenIsStale: true });
      expect((await rider.call(book, await newOrder())).status).toBe('confirmed');

      await rider.call(linkedAccountsApi.unlink, { params: { provider: 'lindauto' } });
      await server.runJobs();
      expect(await server.db.$count(endedLinks)).toBe(0);
      expect(operator.tokens.hasRefreshToken(rider.customer.id)).toBe(signIn === 'noRevocation');
    },
  );

  test.each([
    [{ signIn: 'audience' }, { CARSHARE_SIGN_IN_PARAMS: `audience=${COMPANY.audience}` }],
    [{ signIn: 'customerClaim' }, { CARSHARE_CUSTOMER_CLAIM: 'customer_number' }],
    [{ apiVersion: '1.5.0' }, { CARSHARE_API_VERSION: '1.5.0' }],
  ])('%o works with %o, and not without', async (switches, settings) => {
    const [rider, order] = [await server.signIn(), await newOrder()];
    const adjusted = await startServer({ database: server.database, settings });
    onTestFinished(adjusted.close);
    flip(switches);
    const linkAndBook = client =>
      linkAccount(client, newCustomer()).then(() =>
        client.call(book, { ...order, headers: { 'idempotency-key': crypto.randomUUID() } }),
      );

    await expect(linkAndBook(rider)).rejects.toThrow(/link_failed|booking_rejected/);
    const sameRider = createApiClient(adjusted.url, { authorization: `Bearer ${rider.token}` });
    expect((await linkAndBook(sameRider)).status).toBe('confirmed');
  });

  test.each([
    ['invalid_scope', 'expired'],
    ['interaction_required', 'expired'],
    ['consent_required', 'expired'],
    ['access_denied', 'linked'],
  ])('a refresh that ends in %s leaves the link %s', async (tokenError, status) => {
    const rider = await linkedRider({ tokenIsStale: true });
    flip({ tokenError });

    expect(await linkStatus(rider)).toBe(status);
    expect(callsTo('token')).toBeGreaterThan(1);
  });

  test('access_denied from the token endpoint is our fault, and is logged', async () => {
    const rider = await server.signIn();
    const callbackUrl = await answerConsent(await startLink(rider), newCustomer());
    flip({ tokenError: 'access_denied' });

    expect((await rider.refusal(linkedAccountsApi.complete, { body: { callbackUrl } })).code).toBe(
      'operator_down',
    );
    expect(server.logLines.join()).toContain('CARSHARE_CLIENT_ID');
  });
});

test('an option with no currency is shown with the rest', async () => {
  const usual = await server.guest.call(carOffersApi.list, { query: AFTERNOON });
  flip({ omitsCurrency: true, inclusiveScales: true });

  const { cars } = await server.guest.call(carOffersApi.list, { query: AFTERNOON });
  expect(cars.map(({ price }) => price)).toEqual(usual.cars.map(({ price }) => price));
});
