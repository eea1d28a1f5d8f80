import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { isEqual } from 'date-fns/isEqual';
import { z } from 'zod';
import { instantSchema } from '../basics';
import { t } from '../language';

export const rentalTimesSchema = z.object({ pickUpAt: instantSchema, returnAt: instantSchema });
export type RentalTimes = z.infer<typeof rentalTimesSchema>;

export const rentalLimitsSchema = z.object({
  /** Divides an hour. */
  gridMinutes: z.int().positive(),
  minMinutes: z.int().positive(),
  maxDays: z.int().positive(),
  daysAhead: z.int().positive(),
});
export type RentalLimits = z.infer<typeof rentalLimitsSchema>;

function onGrid(time: number, limits: RentalLimits, round: (steps: number) => number): Date {
  const step = limits.gridMinutes * millisecondsInMinute;
  return new Date(round(time / step) * step);
}

export function nextOnGrid(instant: Date, limits: RentalLimits): Date {
  return onGrid(instant.getTime(), limits, Math.ceil);
}

export function rentalMinutes({ pickUpAt, returnAt }: RentalTimes): number {
  return (Date.parse(returnAt) - Date.parse(pickUpAt)) / millisecondsInMinute;
}

type Times = Record<keyof RentalTimes, Date | string>;

export function isSameTimes(one: Times, other: Times): boolean {
  return isEqual(one.pickUpAt, other.pickUpAt) && isEqual(one.returnAt, other.returnAt);
}

/** A rental may start at the very moment that another ends. */
export function rentalsOverlap(one: RentalTimes, other: RentalTimes): boolean {
  return (
    Date.parse(one.pickUpAt) < Date.parse(other.returnAt) &&
    Date.parse(other.pickUpAt) < Date.parse(one.returnAt)
  );
}

export interface AllowedTimes {
  earliest: Date;
  latest: Date;
}

/** The step that has begun can still be booked, so a rider at the car need not wait. */
export function allowedPickUps(limits: RentalLimits, now: Date): AllowedTimes {
  return {
    earliest: onGrid(now.getTime(), limits, Math.floor),
    latest: onGrid(now.getTime() + limits.daysAhead * millisecondsInDay, limits, Math.floor),
  };
}

export function allowedReturns(limits: RentalLimits, pickUp: Date): AllowedTimes {
  const start = pickUp.getTime();
  return {
    earliest: onGrid(start + limits.minMinutes * millisecondsInMinute, limits, Math.ceil),
    latest: onGrid(start + limits.maxDays * millisecondsInDay, limits, Math.floor),
  };
}

const USUAL_RENTAL_MS = 120 * millisecondsInMinute;

/** The bookable times nearest to those wanted. A pick-up that moves takes the return with it. */
export function fitRentalTimes(
  wanted: Partial<RentalTimes>,
  limits: RentalLimits,
  now: Date,
): RentalTimes {
  const fit = (time: number, { earliest, latest }: AllowedTimes): Date =>
    onGrid(Math.min(Math.max(time, earliest.getTime()), latest.getTime()), limits, Math.ceil);

  const wantedPickUp = wanted.pickUpAt ? Date.parse(wanted.pickUpAt) : now.getTime();
  const length = wanted.returnAt ? Date.parse(wanted.returnAt) - wantedPickUp : USUAL_RENTAL_MS;

  const pickUp = fit(wantedPickUp, allowedPickUps(limits, now));
  const back = fit(pickUp.getTime() + length, allowedReturns(limits, pickUp));
  return { pickUpAt: pickUp.toISOString(), returnAt: back.toISOString() };
}

/** The shortest bookable times that cover what is left of a trip. */
export function coveringTimes(trip: RentalTimes, limits: RentalLimits, now: Date): RentalTimes {
  const pickUp = onGrid(Math.max(Date.parse(trip.pickUpAt), now.getTime()), limits, Math.floor);
  return fitRentalTimes({ pickUpAt: pickUp.toISOString(), returnAt: trip.returnAt }, limits, now);
}

function gridProblem(instant: Date, limits: RentalLimits): string | null {
  return nextOnGrid(instant, limits) > instant
    ? t('carBooking.times.offGrid', { minutes: limits.gridMinutes })
    : null;
}

export function returnTimeProblem(times: RentalTimes, limits: RentalLimits): string | null {
  const back = new Date(times.returnAt);
  const { earliest, latest } = allowedReturns(limits, new Date(times.pickUpAt));

  if (rentalMinutes(times) <= 0) return t('carBooking.times.returnFirst');
  if (back < earliest) return t('carBooking.times.tooShort', { minutes: limits.minMinutes });
  if (back > latest) return t('carBooking.times.tooLong', { count: limits.maxDays });
  return gridProblem(back, limits);
}

/** Why these times cannot be booked, in a rider's words, or null if they can. */
export function rentalTimesProblem(
  times: RentalTimes,
  limits: RentalLimits,
  now: Date,
): string | null {
  const pickUp = new Date(times.pickUpAt);
  const { earliest, latest } = allowedPickUps(limits, now);

  if (pickUp < earliest) return t('carBooking.times.passed');
  if (pickUp > latest) return t('carBooking.times.tooFarAhead', { count: limits.daysAhead });
  return gridProblem(pickUp, limits) ?? returnTimeProblem(times, limits);
}

const TIME_TO_CONFIRM_MS = 10 * millisecondsInMinute;

/** The same for times that were chosen a moment ago: their step may have ended meanwhile. */
export function chosenTimesProblem(
  times: RentalTimes,
  limits: RentalLimits,
  now: Date,
): string | null {
  const chosenAt = new Date(now.getTime() - TIME_TO_CONFIRM_MS);
  return rentalTimesProblem(times, limits, chosenAt) && rentalTimesProblem(times, limits, now);
}
