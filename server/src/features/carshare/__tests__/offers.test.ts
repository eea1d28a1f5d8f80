import { carBookingsApi, carCost, carOffersApi, timePriceCents } from '@halto/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../../../../test/server/apiClient';
import {
  AFTERNOON,
  at,
  callsTo,
  during,
  linkedRider,
  newOrder,
  operator,
  server,
  setUpScene,
  startServer,
} from './scene';

setUpScene();

describe('choosing, as a guest', () => {
  const offers = (overrides = {}) =>
    server.guest.call(carOffersApi.list, { query: { ...AFTERNOON, ...overrides } });

  test('shows free cars with prices, and a busy one with when it is free', async () => {
    const {
      cars: [zoe, caddy, corolla],
      alternatives,
    } = await offers();

    expect(zoe.car).toEqual({
      id: 'zoe-214',
      name: 'Renault Zoe',
      carClass: 'Small',
      seats: 5,
      gearbox: 'automatic',
      fuel: 'electric',
      rangeKm: 280,
    });
    expect(zoe.busyTimes).toEqual([{ from: at('19:30'), until: at('22:00') }]);
    expect(carCost(zoe.price!, { minutes: 180, km: 110 }).totalCents).toBe(720 + 2800 + 230);
    expect(timePriceCents(caddy.price!, 180)).toBe(1200);
    expect(corolla).toMatchObject({
      car: { name: 'Toyota Corolla', carClass: 'Estate', fuel: 'hybrid', gearbox: 'automatic' },
      price: null,
      nextFree: during('15:30', '18:30'),
    });
    expect(alternatives).toBeNull();
  });

  test('with nothing free, offers the next free time and the nearest station with a car', async () => {
    operator.occupy(
      { stationId: 'theaterplatz' },
      { from: Date.parse(at('13:00')), until: Date.parse(at('16:10')) },
    );
    await server.app.features.stations.refresh();

    // Südstadt is nearer, but its one car is out all day.
    expect((await offers()).alternatives).toMatchObject({
      nextFree: during('16:15', '19:15'),
      nearestStation: { name: 'Hauptbahnhof' },
    });
    expect(callsTo('inquiry')).toBe(3);
  });

  test('inquiries are limited for each client and in all, and booking goes on', async () => {
    const [rider, order] = [await linkedRider(), await newOrder()];
    const limited = await startServer({
      database: server.database,
      settings: { CARSHARE_INQUIRIES_PER_MINUTE: '20', TRUSTED_PROXIES: '127.0.0.1' },
    });
    onTestFinished(limited.close);
    operator.state.exchanges = [];
    // Its one car is out, so each search looks for alternatives too.
    const query = { ...AFTERNOON, stationId: 'lindauto:suedstadt' };
    const searchAs = async client => {
      const guest = createApiClient(limited.url, { 'x-forwarded-for': `192.0.2.${client}` });
      return (await guest.send(carOffersApi.list, { query })).status;
    };

    expect([await searchAs(1), await searchAs(1), await searchAs(2)]).toEqual([200, 429, 200]);
    await Promise.all(Array.from({ length: 20 }, (_, client) => searchAs(10 + client)));
    expect([await searchAs(3), callsTo('inquiry')]).toEqual([429, 20]);

    const sameRider = createApiClient(limited.url, { authorization: `Bearer ${rider.token}` });
    expect((await sameRider.call(carBookingsApi.book, order)).status).toBe('confirmed');
  });

  test('with no vehicle_availability there are no strips, and alternatives come from inquiries', async () => {
    const plain = await startServer({
      database: server.database,
      settings: { CARSHARE_AVAILABILITY_URL: '' },
    });
    onTestFinished(plain.close);
    const offersAt = stationId =>
      plain.guest.call(carOffersApi.list, { query: { ...AFTERNOON, stationId } });

    expect((await offersAt('lindauto:theaterplatz')).cars.map(car => car.busyTimes)).toEqual([
      null,
      null,
    ]);
    expect(await offersAt('lindauto:suedstadt')).toMatchObject({
      cars: [],
      alternatives: {
        nextFree: during('18:00', '21:00'),
        nearestStation: { name: 'Theaterplatz' },
      },
    });
  });

  test.each([
    [during('14:05', '17:00'), 422, 'invalid_times'],
    [during('06:00', '17:00'), 422, 'invalid_times'],
    [{ stationId: 'lindauto:nowhere' }, 404, 'station_not_found'],
    [{ pickUpAt: 'tomorrow' }, 400, 'invalid_request'],
  ])('refuses %o without asking the operator', async (overrides, status, code) => {
    expect(
      await server.guest.refusal(carOffersApi.list, { query: { ...AFTERNOON, ...overrides } }),
    ).toMatchObject({ status, code });
    expect(callsTo('inquiry')).toBe(0);
  });
});
