import { carCost } from '@halto/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listen } from '../../../http/listen';
import { tompBookings } from '../operator/tomp';

// What TOMP allows and the stand-in operator never sends.

let host, tomp, reply: () => Response;

beforeAll(async () => {
  host = await listen(() => reply(), { host: '127.0.0.1', port: 0 });
  tomp = tompBookings({ url: host.url, apiKey: 'key', maasId: 'halto' });
});
afterAll(() => host.close());

const caller = { externalId: '7', accessToken: 'token', deadline: new AbortController().signal };
const rental = {
  station: { id: 'mill', name: 'Mill', lat: 49, lon: 10 },
  pickUpAt: '2027-01-05T14:00:00+01:00',
  returnAt: '2027-01-05T17:00:00+01:00',
};

const priced = (...parts) => ({ parts: parts.map(part => ({ currencyCode: 'EUR', ...part })) });
const SMALL = {
  mainAssetType: { id: 's', sharedProperties: { name: 'Small car' } },
  pricing: priced({ amount: 9.95 }),
};

function inquire(...options) {
  reply = () => Response.json({ options }, { status: 201 });
  return tomp.inquire(rental, caller.deadline);
}

test('reads an option with no legs, for a class and not a car', async () => {
  expect(await inquire(SMALL)).toMatchObject([
    {
      classId: 's',
      car: { id: 'class:s', name: 'Small car', seats: null },
      price: { parts: [{ kind: 'fixed', cents: 995 }] },
    },
  ]);
});

test('passes over options for other stations, times and vehicles', async () => {
  const others = [
    { from: { stationId: 'forge' } },
    { departureTime: '2027-01-05T14:00:00Z' },
    { mainAssetType: { id: 'b', assetClass: 'BICYCLE' } },
  ];
  const same = { from: { stationId: 'mill' }, departureTime: '2027-01-05T13:00:00Z' };

  expect(await inquire(...[...others, same].map(option => ({ ...SMALL, ...option })))).toHaveLength(
    1,
  );
});

const HOURLY = { type: 'FLEX', amount: 3, unitType: 'HOUR', units: 1 };

test.each([
  ['miles', [{ type: 'FLEX', amount: 0.29, unitType: 'MILE', units: 1 }], 32 * 29],
  ['seconds', [{ type: 'FLEX', amount: 0.01, unitType: 'SECOND', units: 10 }], 1080],
  [
    'a dearer first hour',
    [
      { ...HOURLY, amount: 5, scaleTo: 1, scaleType: 'HOUR' },
      { ...HOURLY, scaleFrom: 60, scaleType: 'MINUTE' },
    ],
    1100,
  ],
  ['a cap', [HOURLY, { type: 'MAX', amount: 7.5 }], 750],
  [
    'a discount',
    [HOURLY, { type: 'FLEX', kind: 'DISCOUNT', amount: -20, unitType: 'PERCENTAGE' }],
    720,
  ],
  ['a rate for pauses', [HOURLY, { ...HOURLY, assetState: 'PAUSED' }], 900],
])('prices three hours and 50 km with %s', async (_, parts, cents) => {
  const [{ price }] = await inquire({ ...SMALL, pricing: priced(...parts) });
  expect(carCost(price, { minutes: 180, km: 50 }).totalCents).toBe(cents);
});

test.each([
  ['no parts', priced()],
  ['a rate with no unit', priced({ type: 'FLEX', amount: 1 })],
  ['a rate for each 0 hours', priced({ ...HOURLY, units: 0 })],
  ['two currencies', priced(HOURLY, { amount: 1, currencyCode: 'CHF' })],
])('shows no price at all for one with %s', async (_, pricing) => {
  await expect(inquire({ ...SMALL, pricing })).rejects.toMatchObject({ kind: 'unavailable' });
});

test.each([
  ['a page of HTML', () => new Response('<html>')],
  ['a state that TOMP lacks', () => Response.json({ state: 'PARKED' })],
  ['a redirect', () => Response.redirect(`${host.url}/elsewhere`, 307)],
  ['too many requests', () => new Response(null, { status: 429 })],
])('takes %s as no answer', async (_, answer) => {
  reply = answer;
  await expect(tomp.commit(caller, '1')).rejects.toMatchObject({ kind: 'unavailable' });
});

test('names the setting when a call with no customer is not authorised', async () => {
  reply = () => new Response(null, { status: 401 });
  await expect(tomp.inquire(rental, caller.deadline)).rejects.toThrow('CARSHARE_API_KEY');
});

test('adds up the journal, with refunds and without the deposit', async () => {
  const entries = [
    { category: 'DEPOSIT', amount: 100 },
    { category: 'FARE', amount: 21.1, distance: 40 },
    { category: 'REFUND', amount: -1.2 },
  ];
  reply = () => Response.json(priced(...entries).parts);

  expect(await tomp.finalCost(caller, '1')).toEqual({
    cents: 1990,
    currency: 'EUR',
    distanceKm: 40,
  });
});
