import {
  accountApi,
  carBookingsApi,
  chatApi,
  checkInApi,
  deletionApi,
  preferencesApi,
  subscriptionsApi,
  taxiBusApi,
  ticketsApi,
} from '@halto/contract';
import { expect, test, vi } from 'vitest';
import { STAFF_EMAIL } from '../../../../../dev/server/settings';
import { TEST_CUSTOMER } from '../../../../../dev/server/sharing/customer';
import { linkAccount } from '../../../../../test/operator/consent';
import { travel } from '../../../../../test/server/checkIns';
import { addCard, orderTicket, subscribe } from '../../../../../test/server/purchases';
import { loseNextChargeAnswer, refundsDueTo } from '../../../../../test/server/sales';
import { findTaxiBus } from '../../../../../test/server/taxiBus';
import { carOrder, dumpTables, fillEveryTable, operator, setUpScene, shop } from './scene';

setUpScene();

const charged = () => [...shop.store.provider.charges.values()].map(charge => charge.amountCents);
const bookedAtOperator = () =>
  operator.state.ledger
    .all()
    .filter(({ customerId, state }) => customerId === TEST_CUSTOMER.id && state === 'CONFIRMED');

async function whereFound(traces: string[]) {
  return Object.entries(await dumpTables()).flatMap(([table, content]) =>
    traces
      .filter(trace => content.toLowerCase().includes(trace.toLowerCase()))
      .map(trace => ({ trace, table })),
  );
}

test('with every table filled, deleting leaves no trace of the person or their places', async () => {
  const rider = await shop.signIn(STAFF_EMAIL);
  const { ticket, taxiBus, car } = await fillEveryTable(rider);
  const { rows: ledger } = await shop.db.$client.query('select id, reference from payments');
  const traces = [
    ...[rider.user.id, rider.user.email, 'Example Name', 'umbrella', 'dentist'],
    ...[
      'Lindenweg',
      'Schulstraße',
      '49.5512',
      'Marktplatz',
      'Campus',
      'Oberried',
      'Theaterplatz',
      '""110""',
    ],
    ...[ticket.barcode, car.reference, TEST_CUSTOMER.id, ...ledger.map(row => row.reference)],
    shop.app.services.secrets.hash('sign-in address', rider.user.email),
  ];

  const filled = await dumpTables();
  const ours = Object.keys(filled).filter(name => /^public\.|\._private_jobs$/.test(name));
  expect(
    ours.filter(name => !filled[name]),
    'tables that fillEveryTable left empty',
  ).toEqual([]);
  expect(ours).toContain('graphile_worker._private_jobs');
  expect(new Set((await whereFound(traces)).map(({ trace }) => trace))).toEqual(new Set(traces));
  expect(await rider.call(deletionApi.preview)).toMatchObject({
    validTickets: 1,
    monthlyTicket: { lostMonth: null, refundMonth: '2027-02-01' },
    carBookings: [{ id: car.id }],
    taxiBusBookings: 1,
    checkIn: { isCheckedIn: true, unbilledTrips: 1, disputedTrips: 1, dueCents: 340 },
  });

  const status = () => shop.guest.call(deletionApi.status, { params: { id: rider.user.id } });
  expect(await status()).toEqual({ deleted: false });
  await rider.call(deletionApi.deleteAccount);
  expect(await status()).toEqual({ deleted: true });

  // The month paid ahead needs the provider's reference until it is paid back.
  const [due] = await refundsDueTo(shop, null);
  const { reference } = ledger.find(payment => payment.id === due.paymentId);
  expect(await whereFound(traces)).toEqual([{ table: 'public.payments', trace: reference }]);
  await shop.app.features.payments.payRefundDue(due.paymentId);
  expect(await whereFound(traces)).toEqual([]);

  expect(await rider.refusal(accountApi.read)).toMatchObject({ status: 401 });
  expect(await shop.app.features.tickets.find(ticket.number)).toMatchObject([
    { email: null, priceCents: 340 },
  ]);
  expect(charged()).toEqual([340, 340]);

  expect(bookedAtOperator()).toHaveLength(1);
  await shop.runJobs();
  expect(bookedAtOperator()).toEqual([]);
  expect(operator.state.exchanges.at(-1)).toMatchObject({ step: 'revoke' });
  expect(shop.inbox.messages[0].subject).toBe(`Taxi-bus ${taxiBus.number} is cancelled`);
  expect((await dumpTables())['public.ended_links']).toBe('');
});

test('the preview of a new account is empty, and then names the month that would be lost', async () => {
  const rider = await shop.signIn();
  expect(await rider.call(deletionApi.preview)).toMatchObject({
    validTickets: 0,
    monthlyTicket: null,
    checkIn: { dueCents: 0 },
  });

  await subscribe(rider, shop.pay, '2027-01-01');
  expect((await rider.call(deletionApi.preview)).monthlyTicket).toEqual({
    lostMonth: '2027-01-01',
    refundMonth: null,
  });
});

test('a failure halfway leaves the account whole, and trying again charges nothing twice', async () => {
  const rider = await shop.signIn(STAFF_EMAIL);
  await fillEveryTable(rider);
  const { checkIn, ...open } = await rider.call(deletionApi.preview);

  loseNextChargeAnswer(shop);
  expect(await rider.refusal(deletionApi.deleteAccount)).toMatchObject({ status: 503 });
  vi.spyOn(shop.app.features.auth, 'forgetCodesOf').mockRejectedValueOnce(new Error('Lost'));
  expect(await rider.refusal(deletionApi.deleteAccount)).toMatchObject({ status: 500 });
  expect(await rider.call(deletionApi.preview)).toMatchObject(open);

  await rider.call(deletionApi.deleteAccount);
  await shop.runJobs();
  expect(charged()).toEqual([340, checkIn.dueCents]);
});

test('a car that is out holds the deletion up, before anything is charged', async () => {
  const rider = await shop.signIn();
  await addCard(rider, shop.pay);
  await travel(shop, rider);
  await linkAccount(rider, TEST_CUSTOMER);
  const { id, pickUpAt } = await rider.call(carBookingsApi.book, await carOrder());
  shop.clock.set(pickUpAt);
  await rider.call(carBookingsApi.unlock, { params: { id } });

  expect(await rider.refusal(deletionApi.deleteAccount)).toMatchObject({
    code: 'booking_under_way',
  });
  expect(charged()).toEqual([]);
});

test('what is bought or booked during a deletion is refused, and the money is owed back', async () => {
  const rider = await shop.signIn();
  await addCard(rider, shop.pay);
  await linkAccount(rider, TEST_CUSTOMER);
  const claim = { orderId: (await orderTicket(rider)).id, receipt: await shop.pay('single.2') };
  const calls: [any, any][] = [
    [ticketsApi.redeem, { body: claim }],
    [subscriptionsApi.order, { body: { startMonth: '2027-02-01' } }],
    [checkInApi.start, { body: { stopId: 'lindach:marktplatz' } }],
    [taxiBusApi.book, { body: await findTaxiBus(rider) }],
    [carBookingsApi.book, await carOrder()],
    [chatApi.send, { body: { body: 'Goodbye' } }],
    [preferencesApi.change, { body: { stepFree: true } }],
  ];

  // The deletion pauses just before its end, until every call has run into one of its locks.
  let refusals: Promise<{ status: number }>[] = [];
  vi.spyOn(shop.app.features.auth, 'forgetCodesOf').mockImplementationOnce(async () => {
    refusals = calls.map(([endpoint, request]) => rider.refusal(endpoint, request));
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(
      async () => (await shop.db.$client.query(waiting)).rowCount === calls.length,
      30_000,
    );
  });
  await rider.call(deletionApi.deleteAccount);

  expect((await Promise.all(refusals)).filter(({ status }) => status >= 500)).toEqual([]);
  expect(await whereFound([rider.user.id, 'Goodbye', 'Marktplatz', 'Oberried'])).toEqual([]);
  expect(await refundsDueTo(shop, null)).toMatchObject([{ reason: 'unmatched', amountCents: 340 }]);
  expect(bookedAtOperator()).toEqual([]);
});
