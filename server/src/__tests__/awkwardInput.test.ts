import { carBookingsApi, carOffersApi, chatApi, ticketsApi } from '@halto/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSettableClock } from '../../../dev/server/clock';
import { TEST_CUSTOMER } from '../../../dev/server/sharing/customer';
import { DEMO_FLEET } from '../../../dev/server/sharing/fleet';
import { startOperator, type StandInOperator } from '../../../test/operator';
import { linkAccount } from '../../../test/operator/consent';
import type { SignedInClient } from '../../../test/server/apiClient';
import { awkwardValues, type JsonSchema } from '../../../test/server/awkwardValues';
import { checkIn } from '../../../test/server/checkIns';
import { orderTicket, subscribe } from '../../../test/server/purchases';
import { startShop, type Shop } from '../../../test/server/sales';
import { bookTaxiBus, findTaxiBus } from '../../../test/server/taxiBus';
import { TEST_START } from '../../../test/server/testDay';
import { TEST_PUBLIC_URL } from '../../../test/server/testServer';

const REQUESTS_PER_CALL = 30;
const RENTAL = {
  stationId: 'lindauto:theaterplatz',
  carId: 'zoe-214',
  pickUpAt: '2027-01-05T14:00:00+01:00',
  returnAt: '2027-01-05T17:00:00+01:00',
};
const SEARCH = {
  from: 'lindach:marktplatz',
  via: 'lindach:hauptbahnhof',
  to: 'lindach:campus',
  modes: 'bus,rail,walk,bike,carshare',
  arriveBy: true,
  stepFree: true,
  bikeCarriage: true,
  maxTransfers: 5,
  cursor: undefined,
};

let operator: StandInOperator;
let shop: Shop;

beforeAll(async () => {
  const clock = createSettableClock(TEST_START);
  operator = await startOperator({
    clock,
    publicUrl: TEST_PUBLIC_URL,
    fleet: DEMO_FLEET,
    customers: [TEST_CUSTOMER],
  });
  shop = await startShop({ clock, settings: operator.settings, config: { gbfs: [operator.feed] } });
  await shop.app.features.stations.refresh();
});
afterAll(() => Promise.all([shop.close(), operator.close()]));

/** Gives the rider one of everything. */
async function furnish(rider: SignedInClient) {
  await linkAccount(rider, TEST_CUSTOMER);
  await rider.call(chatApi.send, { body: { body: 'Hello' } });
  const [{ price }, spare] = (await rider.call(carOffersApi.list, { query: RENTAL })).cars;
  const booking = await rider.call(carBookingsApi.book, {
    headers: { 'idempotency-key': 'first-booking' },
    body: { ...RENTAL, price, distanceKm: 25 },
  });
  const taxiBus = await findTaxiBus(rider);
  const [product] = (await rider.call(ticketsApi.offer, { query: taxiBus })).products;

  const idsByPath = {
    carshare: booking.id,
    subscriptions: (await subscribe(rider, shop.pay, '2027-01-01')).id,
    tickets: (await orderTicket(rider)).id,
    checkins: (await checkIn(rider)).id,
    'taxibus-bookings': (await bookTaxiBus(rider)).id,
    journeys: taxiBus.ridesId,
    stops: 'lindach:marktplatz',
  };
  const values = {
    ...RENTAL,
    ...taxiBus,
    carId: spare.car.id,
    price: spare.price,
    provider: 'lindauto',
    stopId: 'lindach:campus',
    ...product.prices[0],
    productCode: product.productCode,
    ...shop.app.services.region.centre,
    email: "o'hara+%_@example.org",
    code: '000 000',
    revision: 0,
    receipt: await shop.pay('single.2'),
  };

  return (path: string) => {
    const id = idsByPath[path.split('/')[1]];
    return { ...values, ...(path === '/journeys' && SEARCH), ...(id && { id }) };
  };
}

function requestSchemaOf({ parameters = [], requestBody }: any): JsonSchema {
  const objectOf = (place: string) => {
    const fields = parameters.filter(parameter => parameter.in === place);
    return {
      type: 'object',
      properties: Object.fromEntries(fields.map(field => [field.name, field.schema])),
      required: fields.filter(field => field.required).map(field => field.name),
    };
  };
  const body = requestBody && { body: requestBody.content['application/json'].schema };
  const properties = { params: objectOf('path'), query: objectOf('query'), ...body };

  return { type: 'object', properties, required: Object.keys(properties) };
}

// Half a surrogate pair can travel in JSON, but not in a URL.
const forUrl = (values: object) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, String(value).toWellFormed()]),
  );

// What is deleted is gone for the calls that follow, so deletions come last, the account's at the end.
const turnOf = ({ method, path }) => (method === 'delete' ? 1 + Number(path === '/me') : 0);

test('no call answers well-formed but awkward values with a fault, nor does a job after them', async () => {
  let rider = await shop.signIn();
  const soundValuesFor = await furnish(rider);
  const { paths } = (await (await fetch(`${shop.url}/openapi.json`)).json()) as any;
  const calls = Object.keys(paths)
    .flatMap(path => Object.keys(paths[path]).map(method => ({ method, path })))
    .sort((one, other) => turnOf(one) - turnOf(other));

  const faults: object[] = [];
  for (const call of calls) {
    const schema = requestSchemaOf(paths[call.path][call.method]);
    const requests = fc.sample(awkwardValues(schema, soundValuesFor(call.path)), REQUESTS_PER_CALL);
    if (call === calls.at(-1)) await shop.runJobs();

    for (const request of new Set(requests.map(sample => JSON.stringify(sample)))) {
      const { params, query, body } = JSON.parse(request);
      const headers = { 'idempotency-key': crypto.randomUUID() };
      const response = await rider.send(call, {
        params: forUrl(params),
        query: forUrl(query),
        headers,
        body,
      });
      await response.arrayBuffer();

      if (response.status >= 500 || response.status === 401)
        faults.push({ ...call, request: request.slice(0, 500) });
    }
    if (call.path === '/auth/sign-out') rider = await shop.signIn(rider.user.email);
  }

  expect(calls.length).toBeGreaterThan(50);
  expect(faults).toEqual([]);
  expect(shop.logLines.filter(line => /"level":50|cron job failed/.test(line))).toEqual([]);
});
