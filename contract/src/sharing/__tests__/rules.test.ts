import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cancellationCost,
  carActions,
  fitRentalTimes,
  isCarBookingUnderWay,
  isOpenCarBooking,
  rentalsOverlap,
  rentalTimesProblem,
} from '..';

const limits = { gridMinutes: 15, minMinutes: 60, maxDays: 30, daysAhead: 180 };
const at = (time, day = '01-05') => new Date(`2027-${day}T${time}:00+01:00`);
const span = (from, to) => ({ pickUpAt: from.toISOString(), returnAt: to.toISOString() });

describe('rental times', () => {
  test.each([
    [at('08:00'), at('09:00'), null],
    [at('07:45'), at('09:00'), 'This pick-up time has passed. Choose a later one.'],
    [at('08:20'), at('10:00'), 'Choose times in steps of 15 minutes.'],
    [at('08:15'), at('10:01'), 'Choose times in steps of 15 minutes.'],
    [at('10:00'), at('09:00'), 'The return must be after the pick-up.'],
    [at('10:00'), at('10:45'), 'A booking lasts at least 60 minutes.'],
    [at('10:00'), at('10:00', '02-04'), null],
    [at('10:00'), at('10:15', '02-04'), 'A booking lasts at most 30 days.'],
    [at('10:00', '08-01'), at('12:00', '08-01'), 'Cars can be booked up to 180 days ahead.'],
  ])('at 08:07, %s to %s: %s', (from, to, problem) => {
    expect(rentalTimesProblem(span(from, to), limits, at('08:07'))).toBe(problem);
  });

  test.each([
    ['11:45', '13:00', true],
    ['10:30', '11:00', true],
    ['12:00', '13:00', false],
  ])('10:00 to 12:00 and %s to %s overlap: %s', (from, to, overlap) => {
    const [one, other] = [span(at('10:00'), at('12:00')), span(at(from), at(to))];

    expect([rentalsOverlap(one, other), rentalsOverlap(other, one)]).toEqual([overlap, overlap]);
  });

  test('with no times given, two hours from the next step', () => {
    expect(fitRentalTimes({}, limits, at('08:07'))).toEqual(span(at('08:15'), at('10:15')));
  });

  test('a pick-up that has passed moves up and keeps its length', () => {
    const fitted = fitRentalTimes(span(at('06:00'), at('09:00')), limits, at('08:07'));
    expect(fitted).toEqual(span(at('08:00'), at('11:00')));
  });

  test('any times are fitted to bookable ones, which then stay as they are', () => {
    const instant = fc.date({ min: at('00:00'), max: at('00:00', '12-31'), noInvalidDate: true });
    const anyLimits = fc.record({
      gridMinutes: fc.constantFrom(1, 5, 15, 30, 60),
      minMinutes: fc.integer({ min: 1, max: 1440 }),
      maxDays: fc.integer({ min: 1, max: 60 }),
      daysAhead: fc.integer({ min: 1, max: 200 }),
    });

    fc.assert(
      fc.property(instant, instant, instant, anyLimits, (from, to, now, rules) => {
        const fitted = fitRentalTimes(span(from, to), rules, now);
        expect(rentalTimesProblem(fitted, rules, now)).toBeNull();
        expect(fitRentalTimes(fitted, rules, now)).toEqual(fitted);
      }),
    );
  });
});

describe('a booking from 14:00 to 17:00', () => {
  const booking = {
    ...span(at('14:00'), at('17:00')),
    checkedAt: at('14:00').toISOString(),
    remoteAccess: true,
    cancellation: { freeHoursBefore: 2, latePercent: 50 },
    price: {
      currency: 'EUR',
      parts: [
        { kind: 'rate', name: null, scale: null, cents: 250, every: 60, of: 'minutes' },
        { kind: 'rate', name: null, scale: null, cents: 28, every: 1, of: 'km' },
      ],
    },
  };

  test.each([
    ['confirmed', '13:59', 'change extend cancel'],
    ['confirmed', '14:00', 'unlock extend cancel'],
    ['confirmed', '17:00', ''],
    ['started', '17:30', 'unlock lock return extend'],
    ['confirming', '13:00', ''],
    ['cancelled', '13:00', ''],
    ['finished', '16:00', ''],
  ])('%s at %s allows: %s', (status, time, actions) => {
    expect(carActions({ ...booking, status }, at(time)).join(' ')).toBe(actions);
  });

  test('has no door buttons where the operator offers none', () => {
    const byCard = { ...booking, status: 'started', remoteAccess: false };
    expect(carActions(byCard, at('15:00'))).toEqual(['extend']);
  });

  test('is free to cancel until 12:00, then costs half the time price', () => {
    const terms = { lateFeeCents: 375, freeUntil: at('12:00') };
    expect(cancellationCost(booking, at('12:00'))).toEqual({ ...terms, feeCents: 0 });
    expect(cancellationCost(booking, at('12:01'))).toEqual({ ...terms, feeCents: 375 });
    expect(cancellationCost({ ...booking, cancellation: null }, at('08:00'))).toBeNull();
  });

  test('stays under way when overdue, but not for ever without word from the operator', () => {
    const started = { ...booking, status: 'started' };
    expect(isCarBookingUnderWay(started, at('19:00'))).toBe(true);
    expect(isCarBookingUnderWay(started, at('17:00', '01-06'))).toBe(false);
  });

  test('is past at its return time if the car was never taken', () => {
    const confirmed = { ...booking, status: 'confirmed' };
    expect(isOpenCarBooking(confirmed, at('16:59'))).toBe(true);
    expect(isOpenCarBooking(confirmed, at('17:00'))).toBe(false);
  });
});
