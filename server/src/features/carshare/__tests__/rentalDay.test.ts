import { carBookingsApi, carOffersApi } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { COMPANY } from '../../../../../test/operator/company';
import { linkAccount } from '../../../../../test/operator/consent';
import { carBookings } from '../tables';
import {
  at,
  bookedRider,
  clock,
  during,
  everythingWritten,
  flip,
  linkedRider,
  mailsTo,
  newOrder,
  operator,
  server,
  setUpScene,
} from './scene';

setUpScene();

const { book, read, list, cancel, change, extend, unlock, report } = carBookingsApi;
const subjectsTo = rider => mailsTo(rider).map(mail => mail.subject);

test("the operator's PIN, advice and known damage reach the rider, and neither mail nor log", async () => {
  const { rider, booking, params } = await bookedRider(during('08:00', '09:00'));
  await server.runJobs();

  expect(booking).toMatchObject({
    instructions: [
      { kind: 'code', label: 'Key safe PIN', code: COMPANY.keySafePin },
      { kind: 'text', text: expect.stringContaining('charging card') },
      { kind: 'link', url: 'https://lindauto.example/cars/zoe' },
    ],
    damages: [{ part: 'rear' }, { part: 'left' }],
    chargePercent: 64,
  });
  expect((await rider.call(list)).bookings[0].instructions).toEqual(booking.instructions);
  expect(mailsTo(rider)[0].text + (await everythingWritten())).not.toMatch(
    new RegExp(`${COMPANY.keySafePin}|charging card`),
  );

  await rider.call(unlock, { params });
  expect((await rider.call(carBookingsApi.return, { params })).instructions).toEqual([]);
});

test('with no word of the return, the PIN stays for a late rider, and then goes', async () => {
  const { rider, booking, params } = await bookedRider(during('08:00', '09:00'));

  clock.set(new Date(at('09:20')));
  expect((await rider.call(read, { params })).instructions).toEqual(booking.instructions);

  clock.set(new Date(at('12:01')));
  expect((await rider.call(list)).bookings[0].instructions).toEqual([]);
  await server.runJobs();
  expect(await server.db.select().from(carBookings)).toMatchObject([
    { status: 'confirmed', sealedInstructions: null },
  ]);
});

describe('a report', () => {
  const body = { kind: 'damage', comment: 'Cracked mirror' } as const;
  const received = () => operator.state.ledger.all()[0].reports ?? [];

  async function reporter(...faults) {
    const { rider, params } = await bookedRider();
    operator.state.faults.push(...structuredClone(faults));
    return { rider, request: { params, body, headers: { 'idempotency-key': 'first-report' } } };
  }

  test('is sent once however often it is asked for, and its words are not kept', async () => {
    const { rider, request } = await reporter();
    const answers = await Promise.all([1, 2, 3].map(() => rider.call(report, request)));

    expect(answers.map(({ reports }) => reports.length)).toEqual([1, 1, 1]);
    expect(received()).toMatchObject([
      { comment: body.comment, damage: { description: body.comment } },
    ]);
    expect(await everythingWritten()).not.toContain(body.comment);
  });

  const lookUpFails = { step: 'supportStatus', when: 'before', effect: 503 };
  test.each([
    ['after', 'drop', [], undefined],
    ['before', 'drop', [], 'action_failed'],
    ['before', 503, [lookUpFails], 'action_failed'],
    ['after', 'drop', [lookUpFails], 'report_in_doubt'],
    ['before', 'drop', [lookUpFails], 'report_in_doubt'],
  ])('arrives once over a fault %s the call: %s, %o', async (when, effect, more, code) => {
    const { rider, request } = await reporter({ step: 'support', when, effect }, ...more);

    expect((await (await rider.send(report, request)).json()).code).toBe(code);
    expect((await rider.call(report, request)).reports).toMatchObject([{ kind: 'damage' }]);
    expect(received()).toHaveLength(1);
  });

  test('needs words, and a booking that stands', async () => {
    const { rider, request } = await reporter();
    expect(
      (await rider.refusal(report, { ...request, body: { ...body, comment: ' ' } })).status,
    ).toBe(400);

    await rider.call(cancel, { params: request.params, body: { feeCents: 0 } });
    expect((await rider.refusal(report, request)).code).toBe('action_not_allowed');
  });
});

test('a rider whose link expires is mailed once that their bookings are no longer checked', async () => {
  const { rider } = await bookedRider();
  await rider.call(book, await newOrder({ carId: 'caddy-310' }));
  await server.runJobs();
  operator.tokens.revoke();
  await server.runJobs();
  await server.runJobs();

  expect(mailsTo(rider).slice(2)).toMatchObject([
    {
      subject: 'Your link to Lindauto has expired',
      text: expect.stringContaining('VW Caddy at Theaterplatz'),
    },
  ]);
  expect((await rider.call(list)).bookings).toMatchObject([{ linked: false }, { linked: false }]);

  operator.cancelBookings();
  await linkAccount(rider, rider.customer);
  await server.runJobs();
  expect((await rider.call(list)).bookings[0]).toMatchObject({
    linked: true,
    cancelledBy: 'operator',
  });
});

test.each([
  ['is refused', () => operator.state.faults.push({ step: 'cancel', when: 'before', effect: 403 })],
  [
    'never arrives',
    () => operator.state.faults.push({ step: 'cancel', when: 'before', effect: 'drop' }),
  ],
  ['meets an outage', () => flip({ service: 'down' })],
])("after a request to cancel that %s, the operator's cancellation is its own", async (_, fail) => {
  const { rider, params } = await bookedRider();
  await server.runJobs();
  fail();
  await rider.refusal(cancel, { params, body: { feeCents: 0 } });

  flip({ service: 'up' });
  operator.cancelBookings();
  await server.runJobs();

  expect((await rider.call(read, { params })).cancelledBy).toBe('operator');
  expect(subjectsTo(rider).slice(1)).toEqual(['Lindauto has cancelled your booking']);
});

test.each([
  ['cancel', cancel, { feeCents: 0 }, ['Your booking is cancelled']],
  ['change', change, during('15:00', '18:00'), []],
] as const)(
  "a rider's %s whose outcome comes out later is not put down to the operator",
  async (step, endpoint, body, subjects) => {
    const { rider, params } = await bookedRider();
    await server.runJobs();
    operator.state.faults.push(
      { step, when: 'before', effect: () => flip({ service: 'down' }) },
      { step, when: 'after', effect: 'drop' },
    );
    expect((await rider.refusal(endpoint, { params, body } as any)).code).toBe('outcome_unknown');

    flip({ service: 'up' });
    await server.runJobs();
    expect(subjectsTo(rider).slice(1)).toEqual(subjects);
  },
);

test('extending a booking that the operator has cancelled says so', async () => {
  const { rider, params } = await bookedRider();
  operator.cancelBookings();

  const refusal = await rider.refusal(extend, { params, body: { returnAt: at('18:00') } });
  expect(refusal.message).toBe('This booking has been cancelled.');
});

test('"now", chosen at 11:13, can be confirmed at 11:15 but not at 11:26', async () => {
  const rider = await linkedRider();
  clock.set(at('11:13'));
  const order = await newOrder(during('11:00', '13:00'));

  clock.set(at('11:26'));
  expect((await rider.refusal(book, order)).code).toBe('invalid_times');

  clock.set(at('11:15'));
  const { price, ...query } = order.body;
  expect(await rider.call(carOffersApi.quote, { query })).toEqual({ price });
  expect((await rider.call(book, order)).status).toBe('confirmed');
});
