import { carBookingsApi, carOffersApi, timePriceCents } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import {
  AFTERNOON,
  at,
  atEachOperator,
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
} from './scene';

setUpScene();

atEachOperator(() => {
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

    test('a request whose car went to its own repeat is given that booking', async () => {
      const [rider, order] = [await linkedRider(), await newOrder()];
      operator.state.switches.service = 'slow';
      const first = rider.call(carBookingsApi.book, order);
      await expect.poll(() => callsTo('offers')).toBe(1);
      operator.state.switches.service = 'up';

      const repeat = await rider.call(carBookingsApi.book, order);

      expect(await first).toMatchObject({ id: repeat.id, status: 'confirmed' });
      expect(operatorStates(rider)).toEqual(['CONFIRMED']);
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
      expect((await rider.refusal(carBookingsApi.book, overlapping)).code).toBe(
        'booking_unsettled',
      );
      expect((await rider.call(carBookingsApi.book, afterwards)).status).toBe('confirmed');

      expect(await rider.call(carBookingsApi.book, order)).toMatchObject({
        id: inDoubt.id,
        status: 'confirmed',
      });
    });

    test.each([
      ['CONFIRMED', 'confirmed', 'Your car is booked'],
      ['REJECTED', 'failed', 'Your car could not be booked'],
    ] as const)(
      'an operator that decides later, %s, is followed',
      async (state, status, subject) => {
        const rider = await linkedRider();
        operator.state.switches.confirms = 'later';
        expect((await rider.call(carBookingsApi.book, await newOrder())).status).toBe('confirming');
        await server.runJobs();

        operator.state.ledger.all()[0].state = state;
        await server.runJobs();

        expect(await ourStatuses(rider)).toEqual([status]);
        expect(mailsTo(rider)).toMatchObject([{ subject }]);
      },
    );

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
      expect([await ourStatuses(rider), operatorStates(rider)]).toEqual([
        ['failed'],
        ['CANCELLED'],
      ]);
      expect(mailsTo(rider)).toMatchObject([{ subject: 'Your car could not be booked' }]);
    });
  });
});
