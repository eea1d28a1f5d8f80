import { checkInApi, paymentsApi } from '@halto/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import type { SignedInClient } from '../../../../../test/server/apiClient';
import { checkIn, checkOut, sightingsOnTheWay, travel } from '../../../../../test/server/checkIns';
import { addCard, subscribe } from '../../../../../test/server/purchases';
import { loseNextChargeAnswer, startShop, type Shop } from '../../../../../test/server/sales';
import { startTestServer } from '../../../../../test/server/testServer';
import { checkInBills, checkInTrips } from '../tables';

let shop: Shop;
let rider: SignedInClient;

const instant = (time: string) => `2027-${time}${time.includes('+') ? '' : ':00+01:00'}`;
const setClock = (time: string) => shop.clock.set(instant(time));
const history = (of = rider) => of.call(checkInApi.list);
const paid = () =>
  [...shop.store.provider.charges.values()]
    .filter(charge => charge.outcome === 'paid')
    .map(charge => charge.amountCents);

async function newRider() {
  const client = await shop.signIn();
  await addCard(client, shop.pay);
  return client;
}

async function travelAt(...times: string[]) {
  for (const time of times) {
    setClock(time);
    await travel(shop, rider);
  }
}

/** Gives a function that sends the trip's check-out. */
async function travelOffline() {
  const trip = await checkIn(rider, 'lindach:hauptbahnhof');
  const sightings = await sightingsOnTheWay(rider, 'lindach:hauptbahnhof', 'lindach:campus');
  return () => checkOut(rider, trip, { ...sightings.at(-1)!, sightings });
}

async function runJobsAt(time: string) {
  setClock(time);
  await shop.runJobs();
}

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  setClock('01-05T07:00');
  await Promise.all([
    shop.store.reset(),
    shop.db.delete(checkInTrips),
    shop.db.delete(checkInBills),
  ]);
  rider = await newRider();
});
afterAll(() => shop.close());

test('charges a day once it is over, in one payment capped at the day ticket', async () => {
  await travelAt('01-05T08:00', '01-05T08:40', '01-05T12:00', '01-05T17:00', '01-06T01:00');
  const provisional = (await history()).trips.map(trip => trip.fareCents).reverse();
  await runJobsAt('01-06T02:59');
  expect(provisional).toEqual([340, 0, 340, 140, 0]);
  expect(paid()).toEqual([]);

  await runJobsAt('01-06T03:00');

  expect(paid()).toEqual([820]);
  expect((await history()).trips.reverse()).toMatchObject(
    provisional.map(fareCents => ({ status: 'billed', fareCents, owed: false })),
  );
});

test.each([
  ['rise', 50, 340],
  ['fall', -50, 290],
])('charges a trip no more than it cost at the time, when prices then %s', async (_, by, cents) => {
  const tariff = shop.app.services.region.tariff!;
  const { products } = tariff;
  onTestFinished(() => void (tariff.products = products));
  await travelAt('01-05T08:00');

  tariff.products = products.map(product => ({
    ...product,
    centsByZonesTouched: product.centsByZonesTouched.map(price => price + by),
  }));
  await runJobsAt('01-06T03:00');

  expect(paid()).toEqual([cents]);
});

test('waits for a trip that runs past 03:00, and starts a new day after it', async () => {
  await travelAt('01-05T08:00', '01-05T17:00');
  setClock('01-06T02:50');
  const sendCheckOut = await travelOffline();
  await runJobsAt('01-06T03:55');
  await sendCheckOut();
  await travelAt('01-06T03:56');

  await runJobsAt('01-06T05:11');
  await runJobsAt('01-07T03:11');

  expect(paid()).toEqual([820, 340]);
});

test.each([
  ['spring', '03-27T12:00', '03-28T01:30', '03-28T01:59', '03-28T03:00+02:00'],
  ['autumn', '10-30T12:00+02:00', '10-31T02:30', '10-31T02:59', '10-31T03:00'],
])('keeps to 03:00 when the clocks change in %s', async (_, noon, night, justBefore, end) => {
  setClock(noon);
  rider = await newRider();
  await travelAt(noon, night);

  await runJobsAt(justBefore);
  expect(paid()).toEqual([]);
  await runJobsAt(end);
  expect(paid()).toEqual([680]);
});

test('charges nothing for no ride, for a disputed trip, or to a monthly ticket', async () => {
  await travel(shop, rider, { to: 'lindach:hauptbahnhof' });
  await travel(shop, rider, { to: 'lindach:seestadt' });
  const holder = await newRider();
  await travel(shop, holder);
  await subscribe(holder, shop.pay, '2027-01-01');

  await runJobsAt('01-06T03:11');

  expect(shop.store.provider.charges.size).toBe(0);
  expect((await history()).trips.map(trip => trip.status)).toEqual(['disputed', 'billed']);
  expect((await history(holder)).trips).toMatchObject([
    { status: 'billed', fareCents: 0, exemption: 'monthly_ticket' },
  ]);
});

test('a monthly ticket covers the trips of its own month only, within one tariff day', async () => {
  setClock('01-31T20:00');
  await subscribe(rider, shop.pay, '2027-02-01');
  await travelAt('01-31T21:00', '02-01T00:30');

  await runJobsAt('02-01T03:11');

  expect((await history()).trips).toMatchObject([
    { status: 'billed', fareCents: 0 },
    { status: 'billed', fareCents: 340 },
  ]);
});

test('keeps to the cap for trips that are settled or sent after their day was billed', async () => {
  const forgotten = await checkIn(rider);
  await travelAt('01-05T14:00', '01-05T17:00');
  setClock('01-05T20:00');
  const sendCheckOut = await travelOffline();
  await runJobsAt('01-06T03:11');

  await sendCheckOut();
  await runJobsAt('01-06T09:11');
  await shop.app.features.checkIn.settle(forgotten.id, 'lindach:campus');
  await runJobsAt('01-08T09:11');

  expect(paid()).toEqual([680, 140]);
  expect((await history()).trips.every(trip => trip.status === 'billed')).toBe(true);
});

test('charges once when the job runs twice on each of two servers', async () => {
  const { database, clock, store } = shop;
  const second = await startTestServer({ database, clock, paymentProvider: store.provider });
  onTestFinished(second.close);
  for (let count = 0; count < 5; count++) await travel(shop, await newRider());

  await Promise.all([runJobsAt('01-06T03:11'), second.runJobs()]);
  await Promise.all([shop.runJobs(), second.runJobs()]);

  expect(paid()).toEqual([340, 340, 340, 340, 340]);
});

test("takes a lost answer for no refusal, and it stops no other rider's", async () => {
  await travel(shop, rider);
  await travel(shop, await newRider());
  const statuses = async () =>
    (await shop.db.select().from(checkInBills)).map(bill => bill.status).sort();

  loseNextChargeAnswer(shop);
  await runJobsAt('01-06T03:11');
  expect(await statuses()).toEqual(['due', 'paid']);

  await runJobsAt('01-06T04:11');
  expect(await statuses()).toEqual(['paid', 'paid']);
  expect(paid()).toEqual([340, 340]);
});

test("a day that cannot be closed stops no other rider's", async () => {
  await travel(shop, rider, { to: 'lindach:ostbahnhof' });
  await travel(shop, await newRider());

  await shop.db.execute(
    sql`alter table checkin_bills add constraint fault check (amount_cents <> 280)`,
  );
  await runJobsAt('01-06T03:11');
  await shop.db.execute(sql`alter table checkin_bills drop constraint fault`);
  expect(paid()).toEqual([340]);

  await runJobsAt('01-06T04:11');
  expect(paid()).toEqual([340, 280]);
});

const unpaidMails = () =>
  shop.inbox.messages.filter(mail => mail.to === rider.user.email && /not paid/.test(mail.subject));

test('a spare card pays at once, and no mail asks for a new one', async () => {
  await addCard(rider, shop.pay, 'refusing');
  await travel(shop, rider);

  await runJobsAt('01-06T03:11');

  expect([paid(), unpaidMails()]).toEqual([[340], []]);
});

test('with no card to try, neither the history nor the mail speaks of a refusal', async () => {
  await travel(shop, rider);
  const [params] = (await rider.call(paymentsApi.listMethods)).paymentMethods;
  await rider.call(paymentsApi.removeMethod, { params });

  await runJobsAt('01-06T03:11');
  expect(await history()).toMatchObject({ owedCents: 340, wasRefused: false });

  await addCard(rider, shop.pay, 'refusing');
  await runJobsAt('01-06T04:11');
  expect(await history()).toMatchObject({ owedCents: 340, wasRefused: true });
  expect(unpaidMails()).toMatchObject([{ text: expect.stringContaining('no payment method') }]);
});

describe('a refused charge', () => {
  beforeEach(async () => {
    rider = await shop.signIn();
    await addCard(rider, shop.pay, 'refusing');
    await travel(shop, rider);
    await runJobsAt('01-06T03:11');
    await runJobsAt('01-06T04:11');
  });

  test('stays owed, deactivates the method, is mailed once and is paid by the next one', async () => {
    const mails = shop.inbox.messages.filter(mail => mail.to === rider.user.email);
    expect(await history()).toMatchObject({
      owedCents: 340,
      wasRefused: true,
      trips: [{ owed: true }],
    });
    expect((await rider.call(paymentsApi.listMethods)).paymentMethods).toMatchObject([
      { active: false },
    ]);
    expect(mails.filter(mail => mail.subject.includes('5 January 2027'))).toHaveLength(1);

    await addCard(rider, shop.pay);
    await runJobsAt('01-06T05:11');

    expect(paid()).toEqual([340]);
    expect(await history()).toMatchObject({ owedCents: 0, trips: [{ owed: false }] });
  });

  test('has to be paid before the next check-in', async () => {
    await expect(checkIn(rider)).rejects.toThrow('payment_method_required');
    await addCard(rider, shop.pay, 'refusing');
    await expect(checkIn(rider)).rejects.toThrow('payment_method_required');

    await addCard(rider, shop.pay);
    expect((await checkIn(rider)).status).toBe('active');
    expect(paid()).toEqual([340]);
  });
});

test('an account that goes pays what it was told, and leaves no trip behind', async () => {
  const feature = shop.app.features.checkIn;
  await travelAt('01-05T08:00');
  await travel(shop, rider, { to: 'lindach:seestadt' });
  setClock('01-05T12:00');
  const params = await checkIn(rider);
  setClock('01-05T12:09');
  const sightings = [{ stopId: 'lindach:theater', at: instant('01-05T12:08') }];
  await rider.call(checkInApi.report, { params, body: { sightings } });

  expect(await feature.readOpen(rider.user.id)).toEqual({
    isCheckedIn: true,
    disputedTrips: 1,
    unbilledTrips: 1,
    dueCents: 620,
    currency: 'EUR',
  });

  loseNextChargeAnswer(shop);
  await expect(feature.settleAccount(rider.user.id)).rejects.toThrow('not answering');
  await feature.settleAccount(rider.user.id);
  await shop.db.transaction(tx => feature.forget(tx, rider.user.id));

  expect(paid()).toEqual([620]);
  expect((await shop.db.$count(checkInTrips)) + (await shop.db.$count(checkInBills))).toBe(0);
});
