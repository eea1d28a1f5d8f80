import { carCost } from '@halto/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listen } from '../../../http/listen';
import { tompBookings } from '../operator/tomp';

// What TOMP allows and the stand-in operator never sends.

let host, tomp, reply: () => Response;

beforeAll(async () => {
  host = await listen(() => reply(), { host: '127.0.0.1', port: 0 });
  tomp = tompBookings({ url: host.url, apiKey: 'key', maasId: 'halto', apiVersion: '1.6.1' });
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
      typeId: 's',
      anyOfType: true,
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
const BY_MINUTE = { type: 'FLEX', amount: 0.01, unitType: 'MINUTE', units: 1 };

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
  [
    'minutes 0 to 59 and from 60',
    [
      { ...BY_MINUTE, amount: 0.1, scaleTo: 59 },
      { ...BY_MINUTE, scaleFrom: 60 },
    ],
    720,
  ],
  ['minutes 0 to 59 alone', [{ ...BY_MINUTE, scaleTo: 59 }], 60],
  ['the first hour alone', [{ ...HOURLY, scaleTo: 1 }], 300],
  [
    'hours 0 to 0, 1 to 1 and from 2',
    [0, 1]
      .map(hour => ({ ...HOURLY, amount: 5, scaleFrom: hour, scaleTo: hour }))
      .concat({ ...HOURLY, scaleFrom: 2, scaleTo: 9 }),
    1300,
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
    { details: { category: 'DEPOSIT' }, amount: 500 },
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

const FEE = { type: 'FIXED', name: 'Booking fee', amount: 1 };

test.each([
  ['the same fare', [HOURLY], [{ ...HOURLY, name: 'Time' }], 900],
  ['a fee and the fare of the leg again', [FEE, HOURLY], [HOURLY], 1000],
  ['different parts', [FEE], [HOURLY, { ...FEE, name: 'Unlocking' }], 1100],
])('counts each part once when booking and leg have %s', async (_, ofBooking, ofLeg, cents) => {
  const legs = [{ assetType: SMALL.mainAssetType, pricing: priced(...ofLeg) }];
  const [{ price }] = await inquire({ pricing: priced(...ofBooking), legs });

  expect(carCost(price, { minutes: 180, km: 0 }).totalCents).toBe(cents);
});

test('one odd option does not cost the others, and takes its currency from them', async () => {
  const inFrancs = { ...SMALL, pricing: priced({ amount: 1, currencyCode: 'CHF' }) };
  const bare = { ...SMALL, pricing: { parts: [{ amount: 2 }] } };
  const options = await inquire({ legs: 'none' }, { ...SMALL, pricing: null }, bare, inFrancs);

  expect(options.map(({ price }) => price.currency)).toEqual(['CHF', 'CHF']);
});

test('takes codes, words and https links for the rider, and no advertising', async () => {
  const token = (tokenType, tokenData) => ({ tokenType, tokenData: { tokenType, ...tokenData } });
  const glovebox = { type: 'PLAIN_TEXT', text: 'Card: glove box\0\nPIN <1234>' };
  const leg = {
    assetType: SMALL.mainAssetType,
    allAssetAccessData: [
      token('tokenDefault', { pin: 4821, safe_number: '07', url: 'http://cars.example/key' }),
      token('tokenDeeplink', { url: 'cars://open' }),
      token('tokenQR', { base64: 'AAAA' }),
    ],
    userCommunication: [
      glovebox,
      {
        type: 'HTML',
        text: '<p>Plug in &amp; <a href="https://cars.example/?a=1&amp;b=2">go</a></p>',
      },
      { type: 'URL', url: 'javascript:alert(1)' },
      { type: 'PLAIN_TEXT', goal: 'SALES', text: 'Buy more' },
      null,
    ],
  };
  reply = () => Response.json({ state: 'CONFIRMED', legs: [leg], userCommunication: [glovebox] });

  expect((await tomp.read(caller, '1')).instructions).toEqual({
    access: [
      { kind: 'code', label: 'PIN', code: '4821' },
      { kind: 'code', label: 'Safe number', code: '07' },
    ],
    advice: [
      { kind: 'text', text: 'Card: glove box \nPIN <1234>' },
      { kind: 'text', text: 'Plug in & go' },
      { kind: 'link', url: 'https://cars.example/?a=1&b=2' },
    ],
  });
});
