import { carBookingsApi, carCost, carOffersApi, timePriceCents } from '@halto/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../../../../test/server/apiClient';
import {
  AFTERNOON,
  at,
  callsTo,
  during,
  linkedRider,
  mailsTo,
  newOrder,
  operator,
  operatorStates,
  ourStatuses,
  server,
  setUpScene,
  skipMinutes,
  startServer,
} from './scene';

setUpScene();

describe('choosing, as a guest', () => {
  const offers = (wish = {}) =>
    server.guest.call(carOffersApi.list, { query: { ...AFTERNOON, ...wish } });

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
  ])('refuses %o without asking the operator', async (wish, status, code) => {
    expect(
      await server.guest.refusal(carOffersApi.list, { query: { ...AFTERNOON, ...wish } }),
    ).toMatchObject({ status, code });
    expect(callsTo('inquiry')).toBe(0);
  });
});

describe('booking', () => {
  test.each(['onCommit', 'atOnce'] as const)(
    'books and mails, with an operator that confirms %s',
    async confirms => {
      operator.state.switches.confirms = confirms;
      const rider = await linkedRider();

      const booking = await rider.call(carBookingsApi.book, await newOrder());
      await server.runJobs();

      expect(booking).toMatchObject({
        ...during('14:00', '17:00'),
        status: 'confirmed',
        car: { name: 'Renault Zoe', rangeKm: 280 },
        plate: 'LI-LA 214E',
        station: { name: 'Theaterplatz', address: 'Theaterstraße 3' },
        linked: true,
      });
      expect(operatorStates(rider)).toEqual(['CONFIRMED']);
      expect(mailsTo(rider)).toMatchObject([{ subject: 'Your car is booked' }]);
      expect(mailsTo(rider)[0].text).toMatch(
        /Pick up: Tue 5 Jan 2027, 14:00[^]*€14\.20 for 25 km[^]*free until Tue 5 Jan 2027, 12:00/,
      );
    },
  );

  test('needs a link', async () => {
    const rider = await server.signIn();
    expect(await rider.refusal(carBookingsApi.book, await newOrder())).toMatchObject({
      status: 409,
      code: 'link_required',
    });
  });

  test('20 requests at once with one key make one booking, and each is told so', async () => {
    const [rider, order] = [await linkedRider(), await newOrder()];

    const answers = await Promise.all(
      Array.from({ length: 20 }, () => rider.call(carBookingsApi.book, order)),
    );
    await server.runJobs();

    expect(new Set(answers.map(({ id, status }) => `${id} ${status}`))).toEqual(
      new Set([`${answers[0].id} confirmed`]),
    );
    expect(operatorStates(rider)).toEqual(['CONFIRMED']);
    expect([callsTo('hold'), callsTo('commit'), mailsTo(rider).length]).toEqual([1, 1, 1]);
  });

  test('a key belongs to one choice of one customer', async () => {
    const [rider, other, order] = [await linkedRider(), await linkedRider(), await newOrder()];
    const sameKey = { ...(await newOrder({ carId: 'caddy-310' })), headers: order.headers };
    await rider.call(carBookingsApi.book, order);

    expect((await rider.refusal(carBookingsApi.book, sameKey)).code).toBe('key_reused');
    expect((await other.call(carBookingsApi.book, sameKey)).car.name).toBe('VW Caddy');
  });

  test('of two customers who race for one car, one gets it and one is told', async () => {
    const [riders, order] = [[await linkedRider(), await linkedRider()], await newOrder()];

    const answers = await Promise.all(
      riders.map(async rider => (await rider.send(carBookingsApi.book, order)).json()),
    );

    expect(answers.map(answer => answer.status ?? answer.code).sort()).toEqual([
      'car_taken',
      'confirmed',
    ]);
    expect(riders.flatMap(operatorStates)).toEqual(['CONFIRMED']);
  });

  test.each([
    [{ takesCar: true }, 409, 'car_taken', []],
    [{ expiresHolds: true }, 409, 'hold_expired', ['EXPIRED']],
    [{ blocksCustomer: true }, 403, 'customer_blocked', []],
    [{ service: 'down' }, 503, 'operator_down', []],
  ])(
    '%o is a %i %s, also when repeated, and leaves no booking',
    async (switches, status, code, states) => {
      const [rider, order] = [await linkedRider(), await newOrder()];
      Object.assign(operator.state.switches, switches);

      expect(await rider.refusal(carBookingsApi.book, order)).toMatchObject({ status, code });
      expect(await rider.refusal(carBookingsApi.book, order)).toMatchObject({ status, code });

      await server.runJobs();
      expect([operatorStates(rider), await ourStatuses(rider), mailsTo(rider)]).toEqual([
        states,
        [],
        [],
      ]);
    },
  );

  test('a price that has changed needs a new confirmation', async () => {
    const [rider, order] = [await linkedRider(), await newOrder()];
    operator.state.switches.raisesPrices = true;

    expect((await rider.refusal(carBookingsApi.book, order)).code).toBe('price_changed');
    expect(operatorStates(rider)).toEqual([]);

    const { price } = await rider.call(carOffersApi.quote, {
      query: { ...AFTERNOON, carId: 'zoe-214' },
    });
    const booking = await rider.call(carBookingsApi.book, {
      ...order,
      body: { ...order.body, price },
    });
    expect(timePriceCents(booking.price, 180)).toBe(900);
  });

  test.each([
    ['dearer', { raisedPrice: true }, 'price_changed'],
    ['with a later pick-up', { from: Date.parse(at('14:30')) }, 'booking_rejected'],
    ['with an earlier return', { until: Date.parse(at('16:30')) }, 'booking_rejected'],
  ])('a hold that comes back %s is released', async (_, difference, code) => {
    const [rider, order] = [await linkedRider(), await newOrder()];
    const alterOffer = () => {
      const { id } = operator.state.exchanges.at(-1)!.body as any;
      Object.assign(operator.state.ledger.find(id)!, difference);
    };
    operator.state.faults.push({ step: 'hold', when: 'before', effect: alterOffer });

    expect((await rider.refusal(carBookingsApi.book, order)).code).toBe(code);
    expect(operatorStates(rider)).toEqual(['RELEASED']);
  });

  test('while a booking is in doubt an overlapping one is refused, and a retry settles it', async () => {
    const [rider, order] = [await linkedRider(), await newOrder()];
    operator.state.switches.commitReply = 'droppedThenDown';
    const inDoubt = await rider.call(carBookingsApi.book, order);
    expect(inDoubt.status).toBe('confirming');
    Object.assign(operator.state.switches, { commitReply: 'sent', service: 'up' });

    const overlapping = await newOrder({ carId: 'caddy-310', ...during('16:45', '18:00') });
    const afterwards = await newOrder({ carId: 'caddy-310', ...during('17:00', '18:00') });
    expect((await rider.refusal(carBookingsApi.book, overlapping)).code).toBe('booking_unsettled');
    expect((await rider.call(carBookingsApi.book, afterwards)).status).toBe('confirmed');

    expect(await rider.call(carBookingsApi.book, order)).toMatchObject({
      id: inDoubt.id,
      status: 'confirmed',
    });
  });

  test.each([
    ['CONFIRMED', 'confirmed', 'Your car is booked'],
    ['REJECTED', 'failed', 'Your car could not be booked'],
  ] as const)('an operator that decides later, %s, is followed', async (state, status, subject) => {
    const rider = await linkedRider();
    operator.state.switches.confirms = 'later';
    expect((await rider.call(carBookingsApi.book, await newOrder())).status).toBe('confirming');
    await server.runJobs();

    operator.state.ledger.all()[0].state = state;
    await server.runJobs();

    expect(await ourStatuses(rider)).toEqual([status]);
    expect(mailsTo(rider)).toMatchObject([{ subject }]);
  });

  test.each([
    ['at its pick-up', during('14:00', '17:00'), 6 * 60],
    ['after a day', during('14:00', '17:00', '09'), 24 * 60],
    ['after 15 minutes if it is for now', during('08:00', '09:00'), 15],
  ])('a booking that the operator never decides is called off %s', async (_, times, minutes) => {
    const rider = await linkedRider();
    operator.state.switches.confirms = 'later';
    await rider.call(carBookingsApi.book, await newOrder(times));

    skipMinutes(minutes - 1);
    await server.runJobs();
    expect(await ourStatuses(rider)).toEqual(['confirming']);

    skipMinutes(1);
    await server.runJobs();
    expect([await ourStatuses(rider), operatorStates(rider)]).toEqual([['failed'], ['CANCELLED']]);
    expect(mailsTo(rider)).toMatchObject([{ subject: 'Your car could not be booked' }]);
  });
});
