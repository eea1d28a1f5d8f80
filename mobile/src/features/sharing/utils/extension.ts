import { allowedReturns, nextOnGrid, type RentalLimits, type RentalTimes } from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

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
