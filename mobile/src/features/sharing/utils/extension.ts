import {
  allowedPickUps,
  allowedReturns,
  nextOnGrid,
  type BusyTime,
  type RentalLimits,
  type RentalTimes,
} from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { timesOf } from './draft';
import { firstClash } from './strip';

/** An overdue car is kept for so many minutes from now, not from when it was due. */
export function extendedBy(
  minutes: number,
  { pickUpAt, returnAt }: RentalTimes,
  limits: RentalLimits,
  now: Date,
): RentalTimes {
  const requested = nextOnGrid(addMinutes(max([returnAt, now]), minutes), limits);
  const { latest } = allowedReturns(limits, new Date(pickUpAt));

  return { pickUpAt, returnAt: min([requested, latest]).toISOString() };
}

/** As much of an extension as ends before the next customer's booking. That may be none. */
export function freePartOf(
  extended: RentalTimes,
  booked: RentalTimes,
  others: BusyTime[],
  limits: RentalLimits,
  now: Date,
): RentalTimes {
  const clash = firstClash(others, { pickUpAt: booked.returnAt, returnAt: extended.returnAt });
  if (!clash) return extended;

  const lastStep = allowedPickUps(limits, new Date(clash.from)).earliest;
  return lastStep > max([booked.returnAt, now])
    ? { ...extended, returnAt: lastStep.toISOString() }
    : timesOf(booked);
}
