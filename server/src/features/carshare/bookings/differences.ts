import { isDearerCarPrice, isSameTimes, rentalMinutes, type OperatorChange } from '@halto/contract';
import { isEqual } from 'date-fns';
import type { BookingFailure, BookingRow } from '../tables';
import { timesOf } from './queries';

type Vehicle = Pick<BookingRow, 'car' | 'typeId'>;

/** Another model will do if it is alike in all that the rider could choose it by. */
export function isOtherClass(before: Vehicle, after: Vehicle): boolean {
  const [one, other] = [before.car, after.car];
  const differs = (was: string | null, is: string | null): boolean =>
    was !== null && is !== null && was !== is;

  if (differs(one.gearbox, other.gearbox) || differs(one.fuel, other.fuel)) return true;
  if ((other.seats ?? Infinity) < (one.seats ?? 0)) return true;
  return one.carClass && other.carClass
    ? one.carClass !== other.carClass
    : differs(before.typeId, after.typeId);
}

function isDearer(before: BookingRow, after: BookingRow): boolean {
  const usage = { minutes: rentalMinutes(timesOf(after)), km: after.distanceKm };
  return isDearerCarPrice(after.price, before.price, usage);
}

/** Why what the operator holds is not what the rider agreed to, if it is not. */
export function objectionTo(agreed: BookingRow, held: BookingRow): BookingFailure | null {
  if (held.station.id !== agreed.station.id) return 'other_station';
  if (isOtherClass(agreed, held)) return 'other_class';
  if (!isSameTimes(agreed, held)) return 'other_times';
  return isDearer(agreed, held) ? 'price_changed' : null;
}

/** What a rider must be told. Assigning a first car, as promised, is not among it. */
export function operatorChangesBetween(before: BookingRow, after: BookingRow): OperatorChange[] {
  if (after.status !== 'confirmed' && after.status !== 'started') return [];

  const isAsked = before.askedTimes !== null && isSameTimes(before.askedTimes, after);
  // Once a rental runs, operators write its true start and its fare so far into the booking.
  const isAhead = after.status === 'confirmed';
  const hasMoved = isAhead
    ? !isSameTimes(before, after)
    : !isEqual(before.returnAt, after.returnAt);

  const changes: Record<OperatorChange, boolean> = {
    station: after.station.id !== before.station.id,
    car: isOtherClass(before, after) || (before.plate !== null && after.plate !== before.plate),
    times: hasMoved && !isAsked,
    price: isAhead && !isAsked && isDearer(before, after),
  };
  return (Object.keys(changes) as OperatorChange[]).filter(change => changes[change]);
}
