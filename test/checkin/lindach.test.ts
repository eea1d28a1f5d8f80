import { checkInApi } from '@halto/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { SignedInClient } from '../server/apiClient';
import { checkIn, checkOut } from '../server/checkIns';
import { signInAsStaff } from '../server/console';
import { addCard, buyTicket } from '../server/purchases';
import { startShop, type Shop } from '../server/sales';
import { Outing, type RideOptions } from './Outing';
import { detect } from './phone';
import { seededRandom, shifted } from './receiver';

let shop: Shop;
let rider: SignedInClient;

const setClock = (time: string) => shop.clock.set(`2027-01-05T${time}:00+01:00`);
const stop = (name: string) =>
  shop.app.services.region.timetable.groups.find(group => group.name === name)!;

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  setClock('07:00');
  rider = await shop.signIn();
  await addCard(rider, shop.pay);
  setClock('08:00');
});
afterAll(() => shop.close());

function runTo(outing: Outing, line: string, from: string, to: string) {
  const isEnd = call => call.name === to;
  const run = outing
    .departures(stop(from), 80)
    .find(each => each.line.name === line && each.calls.some(isEnd))!;
  return { ...run, calls: run.calls.slice(0, run.calls.findIndex(isEnd) + 1) };
}

function take(outing: Outing, line: string, from: string, to: string, options?: RideOptions) {
  outing.ride(runTo(outing, line, from, to), options);
}

/** Checks in, lets the app's detection follow the rider until they are home, and sends its report. */
async function goOut(from: string, move: (outing: Outing) => void) {
  const trip = await checkIn(rider, stop(from).id);
  const { stops } = await rider.call(checkInApi.stops, { query: {} });
  const outing = new Outing(
    shop.app.services.region,
    stop(from),
    Date.parse(trip.startAt) / 1000,
    seededRandom(1),
  );

  move(outing);
  outing.stand(160 * 60);
  shop.clock.set(new Date(outing.now * 1000));
  return checkOut(rider, trip, detect(outing, trip, stops!, 1));
}

const byTrainTo = (to: string, options?: RideOptions) =>
  goOut('Hauptbahnhof', outing => take(outing, 'S 2', 'Hauptbahnhof', to, options));

test.each([17, 20, 23, 26, 29])(
  'a drive from home %i minutes after the bus is not charged',
  async minutes => {
    const trip = await goOut('Marktplatz', outing => {
      take(outing, '12', 'Marktplatz', 'Hauptbahnhof');
      outing.walk(shifted(stop('Hauptbahnhof'), -400));
      outing.stand(minutes * 60);
      outing.drive(runTo(outing, '51', 'Stadtpark', 'Eschenau Bahnhof').calls, 13, 0.2);
    });

    expect(trip).toMatchObject({ fareCents: 280, endPlace: { name: 'Hauptbahnhof' } });
  },
);

test.each([20, 27])('cycling on from the train at %i km/h is not charged', async kmh => {
  const trip = await goOut('Hauptbahnhof', outing => {
    take(outing, 'S 2', 'Hauptbahnhof', 'Gartenstadt Bahnhof');
    outing.stand(kmh > 25 ? 150 : 10);
    outing.drive([stop('Campus')], kmh / 3.6);
  });

  expect(trip).toMatchObject({ fareCents: 280, endPlace: { name: 'Gartenstadt Bahnhof' } });
});

test.each([1, 3, 6, 9, 12, 15])('a lift %i minutes after checking in is free', async minutes => {
  const trip = await goOut('Hauptbahnhof', outing => {
    outing.stand(minutes * 60);
    outing.drive([stop('Campus')], 9);
  });

  expect(trip).toMatchObject({ status: 'ended', fareCents: 0, exemption: 'no_ride' });
});

test('50 minutes of waiting for the first bus take no second ticket', async () => {
  setClock('07:35');
  const trip = await goOut('Steinbach Dorfplatz', outing => {
    take(outing, '52', 'Steinbach Dorfplatz', 'Hauptbahnhof');
    take(outing, 'S 2', 'Hauptbahnhof', 'Waldheim');
  });

  expect(trip).toMatchObject({ fareCents: 460, boardedAt: expect.stringMatching(/T07:2[45]/) });
});

test('a zone without a position counts', async () => {
  const trip = await byTrainTo('Waldheim', { isUnseen: ({ zone }) => zone === '110' });

  expect(trip).toMatchObject({ fareCents: 460, endPlace: { name: 'Waldheim' } });
});

describe('a ticket from the wallet', () => {
  const buyDayTicket = () => buyTicket(rider, shop.pay, { productCode: 'day.2', priceCents: 820 });

  test('covers a ride in its zones, and still says so once the day is billed', async () => {
    await buyDayTicket();
    await byTrainTo('Campus');
    shop.clock.set('2027-01-06T04:00:00+01:00');
    await shop.runJobs();

    expect((await rider.call(checkInApi.list)).trips).toMatchObject([
      { status: 'billed', fareCents: 0, coveredBy: 'Day ticket' },
    ]);
  });

  test('leaves only the zone beyond it to pay', async () => {
    await buyDayTicket();

    expect(await byTrainTo('Waldheim')).toMatchObject({ fareCents: 280, coveredBy: 'Day ticket' });
  });

  test('covers nothing once it has expired or is refunded', async () => {
    await buyTicket(rider, shop.pay);
    await shop.app.features.tickets.refund((await buyDayTicket()).id);
    setClock('10:00');

    expect(await byTrainTo('Campus')).toMatchObject({ fareCents: 340, coveredBy: null });
  });
});

test('staff see the fare, with the zones on the way, before they can settle or waive a trip', async () => {
  const { visit } = await signInAsStaff(shop.url, () => shop.inbox.messages);
  async function dispute() {
    const trip = await checkIn(rider, 'lindach:hauptbahnhof');
    await checkOut(rider, trip, { stopId: null, at: trip.startAt });
    return `/check-ins/${trip.id}`;
  }
  const [first, second] = [await dispute(), await dispute()];
  const settle = (typed: string, cents = '') => visit(`${first}/settle`, { stop: typed, cents });

  expect((await settle('Xyzzy')).html).toMatch(/value="Xyzzy".*No stop of the tariff area/s);
  expect((await settle('camp')).html).toContain('<option value="lindach:campus">');
  expect((await settle(' waldheim ')).html).toMatch(/100, 110, 120.*Settle for €4.60/s);
  expect((await settle('Waldheim', '340')).html).toContain('Settle for €4.60');
  expect((await settle('Waldheim', '460')).status).toBe(303);
  expect((await settle('Waldheim', '460')).html).toContain('no longer disputed');
  await visit(`${second}/waive`, {});

  expect((await rider.call(checkInApi.list)).trips).toMatchObject([
    { fareCents: 0, exemption: 'waived' },
    { fareCents: 460, endPlace: { name: 'Waldheim' } },
  ]);
});
