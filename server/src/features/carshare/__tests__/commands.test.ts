import { carBookingsApi, linkedAccountsApi } from '@halto/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  at,
  atEachOperator,
  bookedRider,
  callsTo,
  clock,
  during,
  linkedRider,
  linkStatus,
  mailsTo,
  operator,
  operatorStates,
  ourStatuses,
  server,
  setUpScene,
  skipMinutes,
} from './scene';

setUpScene();

atEachOperator(() => {
  const { read, change, extend, cancel, unlock, lock } = carBookingsApi;

  describe('times', () => {
    test('are changed and extended, and a repeat does no harm', async () => {
      const { rider, params } = await bookedRider();

      expect(await rider.call(change, { params, body: during('15:00', '18:00') })).toMatchObject(
        during('15:00', '18:00'),
      );
      await rider.call(extend, { params, body: { returnAt: at('19:00') } });
      await rider.call(extend, { params, body: { returnAt: at('19:00') } });

      expect(await rider.call(read, { params })).toMatchObject(during('15:00', '19:00'));
      expect(callsTo('legEvent')).toBe(1);
    });

    test.each([
      ['change', during('18:00', '21:00'), 'change_refused'],
      ['extend', { returnAt: at('21:00') }, 'change_refused'],
      ['change', during('15:00', '15:30'), 'invalid_times'],
      ['extend', { returnAt: at('16:00') }, 'invalid_times'],
    ])('%s to %o is %s, and keeps the old booking', async (action, body, code) => {
      const { rider, params } = await bookedRider();

      expect((await rider.refusal(carBookingsApi[action], { params, body })).code).toBe(code);
      expect(await rider.call(read, { params })).toMatchObject({
        status: 'confirmed',
        ...during('14:00', '17:00'),
      });
    });
  });

  describe('cancelling', () => {
    test('is free in good time, and brings no mail', async () => {
      const { rider, params } = await bookedRider();

      const cancelled = await rider.call(cancel, { params, body: { feeCents: 0 } });
      await server.runJobs();

      expect(cancelled).toMatchObject({
        status: 'cancelled',
        cancelledBy: 'rider',
        finalCost: null,
      });
      expect(operatorStates(rider)).toEqual(['CANCELLED']);
      expect(mailsTo(rider)).toHaveLength(1);
    });

    test('never costs more than the rider was shown', async () => {
      const { rider, params } = await bookedRider();
      clock.set(at('12:01'));

      expect((await rider.refusal(cancel, { params, body: { feeCents: 0 } })).code).toBe(
        'fee_changed',
      );
      expect(operatorStates(rider)).toEqual(['CONFIRMED']);
      expect(
        (await rider.call(cancel, { params, body: { feeCents: 360 } })).finalCost,
      ).toMatchObject({ cents: 360 });
    });

    test.each([
      ['today', '05', 0],
      ['next week', '12', 30],
    ])(
      'by the operator, of a booking for %s, is noticed and mailed once',
      async (_, day, minutes) => {
        const { rider, params } = await bookedRider(during('14:00', '17:00', day));
        await server.runJobs();
        operator.cancelBookings();

        skipMinutes(minutes);
        await server.runJobs();
        await server.runJobs();

        expect(mailsTo(rider).map(mail => mail.subject)).toEqual([
          'Your car is booked',
          'Lindauto has cancelled your booking',
        ]);
        expect(await rider.call(read, { params })).toMatchObject({
          status: 'cancelled',
          cancelledBy: 'operator',
        });
      },
    );

    test('is not what an operator does by clearing a booking away after its return time', async () => {
      const { rider } = await bookedRider();
      clock.set(at('17:30'));
      operator.state.ledger.clear();

      await server.runJobs();

      expect(await ourStatuses(rider)).toEqual(['finished']);
      expect(mailsTo(rider).map(mail => mail.subject)).toEqual(['Your car is booked']);
    });
  });

  describe('driving', () => {
    test('a jammed lock is no success at an operator that does not report its doors', async () => {
      const { rider, params } = await bookedRider();
      clock.set(at('14:00'));
      const realFetch = fetch;
      const withoutLegState = vi
        .spyOn(globalThis, 'fetch')
        .mockImplementation(async (...request) => {
          const answer = await realFetch(...request);
          const body = (await answer.text()).replace(/"(IN_USE|PAUSED)"/, 'null');
          return new Response(body || null, { status: answer.status, headers: answer.headers });
        });
      onTestFinished(() => withoutLegState.mockRestore());

      // The rider then opens the car with its key, of which Halto hears nothing.
      await rider.call(unlock, { params });
      await rider.call(lock, { params });
      operator.state.switches.jamsLock = true;

      expect((await rider.refusal(lock, { params })).code).toBe('action_failed');
    });

    test('unlock, lock, return, and the final cost', async () => {
      const { rider, params } = await bookedRider();
      expect((await rider.refusal(unlock, { params })).code).toBe('action_not_allowed');
      clock.set(at('14:00'));

      expect(await rider.call(unlock, { params })).toMatchObject({
        status: 'started',
        doors: 'unlocked',
      });
      expect((await rider.refusal(cancel, { params, body: { feeCents: 360 } })).code).toBe(
        'action_not_allowed',
      );
      expect((await rider.call(lock, { params })).doors).toBe('locked');
      expect(await rider.call(carBookingsApi.return, { params })).toMatchObject({
        status: 'finished',
        finalCost: { cents: 720 + 23 * 28, currency: 'EUR', distanceKm: 23 },
      });
    });

    test('a jammed lock is not shown as open', async () => {
      const { rider, params } = await bookedRider(during('08:00', '09:00'));
      operator.state.switches.jamsLock = true;

      expect(await rider.refusal(unlock, { params })).toMatchObject({
        status: 503,
        code: 'action_failed',
      });
      expect(await rider.call(read, { params })).toMatchObject({
        status: 'confirmed',
        doors: null,
      });
    });

    test('a final cost that cannot be had at the return is fetched later', async () => {
      const { rider, params } = await bookedRider(during('08:00', '09:00'));
      await rider.call(unlock, { params });
      operator.state.faults.push({ step: 'journal', when: 'before', effect: 503 });
      expect((await rider.call(carBookingsApi.return, { params })).finalCost).toBeNull();

      skipMinutes(1);
      await server.runJobs();
      expect((await rider.call(carBookingsApi.list)).bookings[0].finalCost?.cents).toBe(884);
    });
  });

  describe.each([
    ['change', 'change', during('15:00', '18:00'), during('15:00', '18:00')],
    ['extend', 'legEvent', { returnAt: at('18:00') }, during('14:00', '18:00')],
    ['cancel', 'cancel', { feeCents: 0 }, { status: 'cancelled', cancelledBy: 'rider' }],
  ] as const)('when the reply to %s is lost', (action, step, body, outcome) => {
    test('the booking is read, and the rider told that it worked', async () => {
      const { rider, params } = await bookedRider();
      operator.state.faults.push({ step, when: 'after', effect: 'drop' });

      expect(await rider.call(carBookingsApi[action], { params, body })).toMatchObject(outcome);
    });

    test('and so is the reading, the rider is told of the doubt and the job finds out', async () => {
      const { rider, params } = await bookedRider();
      const loseReading = () =>
        operator.state.faults.push({ step: 'read', when: 'before', effect: 503 });
      operator.state.faults.push(
        { step, when: 'before', effect: loseReading },
        { step, when: 'after', effect: 'drop' },
      );

      expect((await rider.refusal(carBookingsApi[action], { params, body })).code).toBe(
        'outcome_unknown',
      );
      await server.runJobs();
      expect((await rider.call(carBookingsApi.list)).bookings).toMatchObject([outcome]);
    });
  });

  test.each([
    ['is gone for good', 'cancelled', () => operator.state.ledger.clear()],
    ['is not found', 'confirmed', () => (operator.state.ledger.all()[0].customerId = null)],
  ])('a booking that the operator says %s is shown as %s', async (_, status, lose) => {
    const { rider, params } = await bookedRider();
    lose();

    expect((await rider.call(read, { params })).status).toBe(status);
  });

  test('a booking stays readable while the operator is down', async () => {
    const { rider, booking, params } = await bookedRider();
    operator.state.switches.service = 'down';

    expect(await rider.call(read, { params })).toEqual(booking);
  });

  test("no customer can read or change another's booking or link", async () => {
    const { rider, params } = await bookedRider(during('08:00', '10:00'));
    const other = await linkedRider();
    const body = { ...during('08:00', '11:00'), feeCents: 1000, kind: 'other', comment: 'Hello' };
    const callsBefore = operator.state.exchanges.length;

    for (const endpoint of Object.values(carBookingsApi).filter(({ path }) =>
      path.includes('{id}'),
    )) {
      const refusal = await other.refusal(endpoint, {
        params,
        headers: { 'idempotency-key': 'not-my-booking' },
        body: 'body' in endpoint ? body : undefined,
      });
      expect(refusal).toMatchObject({ status: 404, code: 'booking_not_found' });
    }
    expect(operator.state.exchanges).toHaveLength(callsBefore);
    expect(await ourStatuses(other)).toEqual([]);

    await other.call(linkedAccountsApi.unlink, { params: { provider: 'lindauto' } });
    await server.runJobs();
    expect([await linkStatus(other), await linkStatus(rider)]).toEqual(['none', 'linked']);
    expect((await rider.call(unlock, { params })).status).toBe('started');
  });
});
