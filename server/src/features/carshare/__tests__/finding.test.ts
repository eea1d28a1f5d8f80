import { carOffersApi, carTripsApi, journeysApi, pointId } from '@halto/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { CAR_STATION_SITES } from '../../../../../dev/demo-region/landmarks';
import {
  at,
  callsTo,
  clock,
  during,
  flip,
  operator,
  server,
  setUpScene,
  startServer,
} from './scene';

setUpScene();

const site = name => CAR_STATION_SITES.find(({ id }) => id === name)!.position;
const query = { ...site('theaterplatz'), ...during('10:00', '14:00', '09') };
const trip = { stationId: 'lindauto:theaterplatz', ...during('14:05', '15:50'), distanceKm: 10 };

describe('finding a car by time', () => {
  test('gives a guest the free cars of all stations, nearest first', async () => {
    const { cars, complete } = await server.guest.call(carOffersApi.nearby, { query });
    const distances = cars.map(({ station }) => station.distanceMetres);

    expect(cars.map(({ car }) => car.id).sort()).toEqual([
      'caddy-314',
      'corolla-124',
      'corsa-108',
      'corsa-111',
      'id3-260',
      'zoe-214',
      'zoe-215',
    ]);
    expect(cars[0]).toMatchObject({
      price: { currency: 'EUR' },
      station: { name: 'Theaterplatz' },
    });
    expect([distances, complete]).toEqual([distances.toSorted((a, b) => a - b), true]);
  });

  test('says when some stations did not answer, and fails when none did', async () => {
    operator.state.faults.push(
      { step: 'inquiry', when: 'before', effect: 503 },
      { step: 'inquiry', when: 'before', effect: 'hang' },
    );
    const some = await server.guest.call(carOffersApi.nearby, { query });
    expect([some.cars.length > 0, some.complete]).toEqual([true, false]);

    flip({ service: 'down' });
    expect((await server.guest.refusal(carOffersApi.nearby, { query })).code).toBe('operator_down');
  });

  test('refuses times that cannot be booked, without asking', async () => {
    const refusal = await server.guest.refusal(carOffersApi.nearby, {
      query: { ...query, returnAt: query.pickUpAt },
    });
    expect([refusal.code, callsTo('inquiry')]).toEqual(['invalid_times', 0]);
  });

  test('keeps to the inquiry limit, of which prices for journeys take half at most', async () => {
    const { guest, close } = await startServer({
      database: server.database,
      settings: { CARSHARE_INQUIRIES_PER_MINUTE: '20' },
    });
    onTestFinished(close);

    expect((await guest.call(carTripsApi.estimate, { query: trip })).estimate).not.toBeNull();
    expect((await guest.call(carTripsApi.estimate, { query: trip })).estimate).toBeNull();
    expect(await guest.call(carOffersApi.nearby, { query })).toMatchObject({
      cars: [{ car: { id: 'zoe-214' } }],
      complete: false,
    });
    expect([
      (await guest.refusal(carOffersApi.nearby, { query })).status,
      callsTo('inquiry'),
    ]).toEqual([429, 2]);
  });
});

describe('a journey by car', () => {
  const ends = { from: pointId(site('suedstadt')), to: pointId(site('campus')) };

  test.each([
    [at('11:00'), at('19:00'), true],
    [at('23:00'), at('09:00', '06'), false],
  ])(
    "asked at %s for %s has Südstadt's car: %s, and waits for no operator",
    async (now, time, isOffered) => {
      clock.set(now);
      await server.app.features.stations.refresh();
      flip({ service: 'hanging' });

      const { direct } = await server.guest.call(journeysApi.plan, {
        query: { ...ends, at: time },
      });
      const stationIds = direct.flatMap(({ legs }) => legs.map(leg => leg.stationId));
      expect([stationIds.includes('lindauto:suedstadt'), callsTo('inquiry')]).toEqual([
        isOffered,
        0,
      ]);
    },
  );

  test('costs what the cheapest free car does, on the grid, or has no price', async () => {
    const estimate = async (more = {}) =>
      (await server.guest.call(carTripsApi.estimate, { query: { ...trip, ...more } })).estimate;

    expect(await estimate()).toEqual({ cents: 2 * 240 + 10 * 28, currency: 'EUR' });
    expect(await estimate({ stationId: 'lindauto:suedstadt' })).toBeNull();
    expect(await estimate(during('05:00', '06:00'))).toBeNull();
    flip({ service: 'down' });
    expect(await estimate()).toBeNull();
  });

  test('has a guess at the way back from beyond the map', async () => {
    const { leg } = await server.guest.call(carTripsApi.drive, {
      query: { ...ends, from: '50.1,10.2' },
    });

    expect(leg).toMatchObject({ estimated: true, steps: [] });
    expect(leg.durationSeconds! / 3600).toBeCloseTo(1.5, 0);
  });

  test('has a way back, with a path and steps', async () => {
    const { leg } = await server.guest.call(carTripsApi.drive, { query: ends });

    expect(leg).toMatchObject({ mode: 'carshare', estimated: false, path: expect.any(String) });
    expect(leg!.steps!.length).toBeGreaterThan(1);
    expect(leg!.distanceMetres! / leg!.durationSeconds!).toBeGreaterThan(4);
  });
});
