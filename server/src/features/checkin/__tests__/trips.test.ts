import { checkInApi, paymentsApi, regionApi, type CheckInTrip } from '@halto/contract';
import { createLocalJWKSet, jwtVerify } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import type { SignedInClient } from '../../../../../test/server/apiClient';
import { checkIn, checkOut, sightingsOnTheWay, travel } from '../../../../../test/server/checkIns';
import { addCard } from '../../../../../test/server/purchases';
import { startShop, type Shop } from '../../../../../test/server/sales';
import { startTestServer } from '../../../../../test/server/testServer';
import { checkInTrips } from '../tables';

let shop: Shop;
let rider: SignedInClient;

const at = (time: string) => new Date(`2027-01-05T${time}+01:00`).toISOString();
const seen = (stop: string, time: string) => ({ stopId: `lindach:${stop}`, at: at(time) });
const report = ({ id }: CheckInTrip, ...sightings: ReturnType<typeof seen>[]) =>
  rider.call(checkInApi.report, { params: { id }, body: { sightings } });
const latest = async () => (await rider.call(checkInApi.list)).trips[0];
const staff = () => shop.app.features.checkIn;

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  shop.clock.set(at('08:00'));
  await shop.db.delete(checkInTrips);
  rider = await shop.signIn();
  await addCard(rider, shop.pay);
});
afterAll(() => shop.close());

// The S 2 of 08:18, as the first release of the app reports it: arrivals only.
const toCampus = [
  seen('ostbahnhof', '08:21'),
  seen('gartenstadt-bahnhof', '08:24'),
  seen('campus', '08:27'),
];

async function checkInUntil(time: string) {
  const trip = await checkIn(rider, 'lindach:hauptbahnhof');
  shop.clock.set(at(time));
  return trip;
}

describe('checking in', () => {
  test('gives a barcode that holds for six hours and names no one', async () => {
    const trip = await checkIn(rider, 'lindach:hauptbahnhof:A');
    const keys = createLocalJWKSet(await shop.guest.call(paymentsApi.barcodeKeys));
    const inspect = (time: string) =>
      jwtVerify(trip.barcode!, keys, { currentDate: new Date(at(time)) });

    expect(trip).toMatchObject({ status: 'active', startPlace: { id: 'lindach:hauptbahnhof' } });
    expect(JSON.stringify((await inspect('13:59')).payload)).not.toContain(rider.user.id);
    await expect(inspect('14:01')).rejects.toThrow('"exp"');
  });

  test('needs a payment method and a stop of the tariff area', async () => {
    await expect(checkIn(await shop.signIn())).rejects.toThrow('payment_method_required');
    await expect(checkIn(rider, 'lindach:seestadt')).rejects.toThrow('outside_tariff_area');
    await expect(checkIn(rider, '49.55,10.2')).rejects.toThrow('unknown_stop');
  });

  test('is not offered without a payment provider', async () => {
    const plain = await startTestServer({ database: shop.database, clock: shop.clock });
    onTestFinished(plain.close);

    expect((await plain.guest.call(regionApi.read)).onSale.checkIn).toBe(false);
    await expect(checkIn(await plain.signIn())).rejects.toThrow('sales_unavailable');
  });

  test('starts one trip however many requests race', async () => {
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => checkIn(rider)));

    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
    await expect(checkIn(rider)).rejects.toThrow('already_checked_in');
  });

  test('repeats its answer for the same id, to its own rider only', async () => {
    const request = { body: { id: crypto.randomUUID(), stopId: 'lindach:marktplatz' } };
    const trip = await rider.call(checkInApi.start, request);
    const other = await shop.signIn();
    await addCard(other, shop.pay);

    expect(await rider.call(checkInApi.start, request)).toEqual(trip);
    expect(await other.refusal(checkInApi.start, request)).toMatchObject({ status: 409 });
    await expect(checkOut(other, trip, seen('campus', '08:00'))).rejects.toThrow('unknown_trip');
    expect((await other.call(checkInApi.list)).trips).toEqual([]);
  });

  test('stops at 30 trips a day', async () => {
    for (let made = 0; made < 30; made++) await travel(shop, rider, { to: 'lindach:hauptbahnhof' });

    await expect(checkIn(rider)).rejects.toThrow('too_many_trips');
  });

  test('hands the stops to a phone once', async () => {
    const { version, stops } = await shop.guest.call(checkInApi.stops, { query: {} });
    const again = await shop.guest.call(checkInApi.stops, { query: { knownVersion: version } });

    expect(stops?.find(stop => stop.name === 'Campus')?.inArea).toBe(true);
    expect(stops?.find(stop => stop.name === 'Seestadt')?.inArea).toBe(false);
    expect(again.stops).toBeNull();
  });
});

describe('checking out', () => {
  test('counts the zones on the way, and a second check-out changes nothing', async () => {
    const trip = await checkInUntil('08:40');
    await report(trip, ...toCampus);
    const ended = await checkOut(rider, trip, seen('waldheim', '08:33'));

    expect(ended).toMatchObject({
      status: 'ended',
      fareCents: 460,
      endAt: at('08:33'),
      barcode: null,
    });
    expect(await checkOut(rider, trip, seen('theater', '08:39'))).toEqual(ended);
  });

  test('is free with no ride, and not after a round trip', async () => {
    const idle = await checkOut(rider, await checkInUntil('08:10'), seen('hauptbahnhof', '08:10'));
    const trip = await checkInUntil('08:30');
    const back = await sightingsOnTheWay(rider, 'lindach:campus', 'lindach:hauptbahnhof');
    shop.clock.set(at('09:30'));
    const round = await checkOut(rider, trip, {
      ...back.at(-1)!,
      sightings: [...toCampus, ...back],
    });

    expect(idle).toMatchObject({ fareCents: 0, exemption: 'no_ride' });
    expect(round).toMatchObject({ fareCents: 340, endPlace: { name: 'Hauptbahnhof' } });
  });

  test('does not charge for the time between arriving and checking out', async () => {
    const trip = await checkInUntil('10:50');
    await report(trip, ...toCampus);

    expect(await checkOut(rider, trip, seen('campus', '10:50'))).toMatchObject({ fareCents: 340 });
  });

  test('cannot undo a stop that was reported, however often', async () => {
    const trip = await checkInUntil('08:40');
    await report(trip, ...toCampus, seen('theater', '08:05'), seen('gone', '08:30'));
    await report(trip, ...toCampus);
    expect((await latest()).lastPlace.name).toBe('Campus');

    const ended = await checkOut(rider, trip, seen('hauptbahnhof', '08:01'));
    expect(ended).toMatchObject({ fareCents: 340, endAt: at('08:27') });
  });

  test('ends at the last stop that a run explains, and forgets the stops on the way', async () => {
    const sightings = [...toCampus, seen('waldheim', '08:57')];
    const ended = await checkOut(rider, await checkInUntil('09:10'), {
      ...sightings[3],
      sightings,
    });

    expect(ended).toMatchObject({ fareCents: 340, endPlace: { name: 'Campus' } });
    expect(JSON.stringify(await shop.db.select().from(checkInTrips))).not.toMatch(
      /ostbahnhof|waldheim/,
    );
  });

  test('carries on a trip that was stored with zones in place of hops', async () => {
    const trip = await checkInUntil('08:40');
    await report(trip, ...toCampus);
    await shop.db.update(checkInTrips).set({ hops: null, zones: ['100', '110'], exemption: null });

    expect(await checkOut(rider, trip, seen('waldheim', '08:33'))).toMatchObject({
      fareCents: 460,
    });
  });

  test.each([
    ['with no stop', { stopId: null, at: at('08:30') }, 'end_unknown'],
    ['at a stop that the timetable has lost', seen('gone', '08:30'), 'end_unknown'],
    [
      'at a stop that no one run leads to, with nothing seen',
      seen('sonnenberg', '08:01'),
      'end_unknown',
    ],
    ['in the future', seen('campus', '11:00'), 'end_unknown'],
    ['before checking in', seen('campus', '07:00'), 'end_unknown'],
    ['outside the tariff area', seen('seestadt', '08:30'), 'outside_area'],
  ])('%s leaves the trip to staff', async (_, body, disputeReason) => {
    const trip = await checkOut(rider, await checkInUntil('08:40'), body);

    expect(trip).toMatchObject({ status: 'disputed', disputeReason, fareCents: null });
  });
});

describe('after six hours', () => {
  let trip: CheckInTrip;

  beforeEach(async () => {
    trip = await checkInUntil('13:59');
    await report(trip, ...toCampus, seen('waldheim', '08:33'));
    await shop.runJobs();
    expect(await staff().listDisputed()).toEqual([]);

    shop.clock.set(at('14:02'));
    await shop.runJobs();
  });

  test('the trip is disputed at its last known stop, and the rider can check in again', async () => {
    expect(await staff().listDisputed()).toMatchObject([
      { email: rider.user.email, reason: 'timed_out', riddenTo: { name: 'Waldheim' } },
    ]);
    expect(await latest()).toMatchObject({
      status: 'disputed',
      endPlace: { name: 'Waldheim' },
      barcode: null,
    });
    expect((await checkIn(rider)).status).toBe('active');
  });

  test('a check-out made offline in time still counts, and a later one does not', async () => {
    expect((await checkOut(rider, trip, seen('waldheim', '14:02'))).status).toBe('disputed');

    const ended = await checkOut(rider, trip, seen('waldheim', '08:34'));
    expect(ended).toMatchObject({ status: 'ended', endAt: at('08:33'), fareCents: 460 });
  });

  test.each([
    ['lindach:waldheim', 460],
    ['lindach:campus', 340],
    [null, 0],
  ])('staff settle it at %s, and their word stands', async (stopId, fareCents) => {
    await staff().settle(trip.id, stopId);
    await checkOut(rider, trip, seen('theater', '12:00'));

    expect(await latest()).toMatchObject({ status: 'ended', fareCents });
    await expect(staff().settle(trip.id, null)).rejects.toThrow('no longer disputed');
  });

  test("staff find it by its number as typed, or by its rider's address", async () => {
    const found = [{ id: trip.id, email: rider.user.email }];

    expect(await staff().find(trip.number.toLowerCase().replaceAll('-', ' '))).toMatchObject(found);
    expect(await staff().find(` ${rider.user.email.toUpperCase()}`)).toMatchObject(found);
    expect(await staff().find('nobody@example.org')).toEqual([]);
  });

  test('staff find a stop of the tariff area as they type it', async () => {
    expect(staff().findStops(' campus ')).toMatchObject([{ id: 'lindach:campus' }]);
    expect(staff().findStops('Seestadt')).toEqual([]);
    expect(staff().findStops('')).toEqual([]);
    await expect(staff().settle(trip.id, 'lindach:seestadt')).rejects.toThrow('outside');
  });
});
