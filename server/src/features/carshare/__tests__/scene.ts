import { carBookingsApi, carOffersApi, linkedAccountsApi } from '@halto/contract';
import { addMinutes } from 'date-fns';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect } from 'vitest';
import { createSettableClock } from '../../../../../dev/server/clock';
import { DEMO_FLEET } from '../../../../../dev/server/sharing/fleet';
import { startOperator, type StandInOperator } from '../../../../../test/operator';
import { COMPANY } from '../../../../../test/operator/company';
import { linkAccount } from '../../../../../test/operator/consent';
import { TEST_START } from '../../../../../test/server/testDay';
import {
  startTestServer,
  TEST_PUBLIC_URL,
  type TestServer,
} from '../../../../../test/server/testServer';
import { users } from '../../../db/tables';

export const clock = createSettableClock(TEST_START);
export let operator: StandInOperator;
export let server: TestServer;

export async function startServer(
  options: { settings?: object; database?: TestServer['database'] } = {},
) {
  const started = await startTestServer({
    ...options,
    clock,
    settings: { ...operator.settings, ...options.settings },
    config: { gbfs: [operator.feed] },
  });
  await started.app.features.stations.refresh();
  return started;
}

/** The usual operator, and one that makes every other choice that needs no setting. */
const OPERATORS = Object.entries({
  'the usual operator': {},
  'another operator': {
    repeatsFare: true,
    renamesBookings: true,
    omitsCurrency: true,
    takesDeposit: true,
    inclusiveScales: true,
    signIn: 'secretInBody',
  },
});

export function flip(switches) {
  Object.assign(operator.state.switches, switches);
}

/** Runs the tests over each of the operators. */
export function atEachOperator(tests: () => void) {
  describe.each(OPERATORS)('at %s', (_, switches) => {
    beforeEach(() => flip(switches));
    tests();
  });
}

/** One server and one operator for the file, both put back to the start before each test. */
export function setUpScene() {
  beforeAll(async () => {
    operator = await startOperator({
      clock,
      publicUrl: TEST_PUBLIC_URL,
      fleet: DEMO_FLEET,
      customers: [],
    });
    server = await startServer();
  });

  beforeEach(async () => {
    clock.set(TEST_START);
    operator.reset();
    server.logLines.length = 0;
    await server.db.delete(users);
    await server.app.features.stations.refresh();
  });

  // Whatever a test put the server through, it must have kept every secret.
  afterEach(async () => {
    const { clientSecret, apiKey } = operator.state.partner;
    const traces = await everythingWritten();
    expect(
      [...operator.tokens.issued, clientSecret, apiKey, COMPANY.keySafePin].filter(secret =>
        traces.includes(secret),
      ),
    ).toEqual([]);
  });

  afterAll(async () => {
    await operator.close();
    await server.close();
  });
}

/** The log and every row of every table, the job queue's included. */
export async function everythingWritten() {
  return server.logLines.join() + (await wholeDatabase());
}

export async function wholeDatabase() {
  const { rows } = await server.db.$client.query(`
    select query_to_xml(format('select t::text from %I.%I t', schemaname, tablename), true, false, '')
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return JSON.stringify(rows);
}

export function newCustomer() {
  const id = crypto.randomUUID();
  const customer = { id, email: `${id}@example.org`, password: crypto.randomUUID() };
  operator.state.customers.unshift(customer);
  return customer;
}

export async function linkedRider({ tokenIsStale = false } = {}) {
  const rider = { ...(await server.signIn()), customer: newCustomer() };
  const { accessTokenSeconds } = operator.state;

  if (tokenIsStale) operator.state.accessTokenSeconds = 1;
  await linkAccount(rider, rider.customer);
  operator.state.accessTokenSeconds = accessTokenSeconds;
  return rider;
}

export async function linkStatus(rider) {
  const { linkedAccounts } = await rider.call(linkedAccountsApi.list);
  return linkedAccounts[0]?.status ?? 'none';
}

export const at = (time, day = '05') => new Date(`2027-01-${day}T${time}:00+01:00`).toISOString();
export const during = (from, until, day?) => ({
  pickUpAt: at(from, day),
  returnAt: at(until, day),
});
export const AFTERNOON = { stationId: 'lindauto:theaterplatz', ...during('14:00', '17:00') };

export function skipMinutes(minutes) {
  clock.set(addMinutes(clock.now(), minutes));
}

/** A request to book at the price that a guest is shown now. */
export async function newOrder({ carId = 'zoe-214', ...overrides } = {}) {
  const query = { ...AFTERNOON, ...overrides };
  const { cars } = await server.guest.call(carOffersApi.list, { query });
  const { price } = cars.find(({ car }) => car.id === carId)!;

  return {
    headers: { 'idempotency-key': crypto.randomUUID() },
    body: { ...query, carId, price: price!, distanceKm: 25 },
  };
}

export async function bookedRider(overrides = {}) {
  const rider = await linkedRider();
  const booking = await rider.call(carBookingsApi.book, await newOrder(overrides));
  return { rider, booking, params: { id: booking.id } };
}

export async function ourStatuses(rider) {
  return (await rider.call(carBookingsApi.list)).bookings.map(booking => booking.status);
}

export function operatorStates(rider) {
  return operator.state.ledger
    .all()
    .filter(booking => booking.customerId === rider.customer.id)
    .map(booking => booking.state);
}

export function callsTo(step) {
  return operator.state.exchanges.filter(exchange => exchange.step === step).length;
}

/** Oldest first, without the sign-in code. */
export function mailsTo(rider) {
  return server.inbox.messages
    .filter(mail => mail.to === rider.user.email)
    .reverse()
    .slice(1);
}
