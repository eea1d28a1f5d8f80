import { rentalsOverlap } from '@halto/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Access } from '../link/access';
import { anyCarId, type OperatorBooking } from '../operator/CarshareOperator';
import { carBookings, type BookingRow } from '../tables';
import { objectionTo } from './differences';
import { changesFrom } from './following';
import { timesOf } from './queries';

const STANDING: OperatorBooking['state'][] = ['held', 'undecided', 'confirmed', 'started'];

/** `unsure` when the operator may have a booking that cannot be told from the customer's others. */
export type Trace = OperatorBooking | 'none' | 'unsure';

/**
 * Looks for a booking whose id was in a reply that got lost. The customer may also book with the
 * operator directly, so only the very car, station and times that were ordered count as ours.
 */
export async function traceLostHold(
  context: Context,
  access: Access,
  row: BookingRow,
): Promise<Trace> {
  const listed = await access.call(caller => context.operator.list(caller, timesOf(row)));
  if (!listed) return 'unsure';

  const known = await context.db
    .select({ reference: carBookings.reference })
    .from(carBookings)
    .where(and(eq(carBookings.userId, row.userId), ne(carBookings.id, row.id)));
  const candidates = listed
    .filter(({ state }) => STANDING.includes(state))
    .filter(({ reference }) => reference && !known.some(other => other.reference === reference))
    .map(booking => ({ booking, held: { ...row, ...changesFrom(context, row, booking) } }))
    .filter(({ held }) => rentalsOverlap(timesOf(held), timesOf(row)));

  const matches = candidates.filter(({ held }) => {
    const isOrderedCar = held.car.id === row.car.id || row.car.id === anyCarId(row.typeId);
    return isOrderedCar && (objectionTo(row, held) ?? 'price_changed') === 'price_changed';
  });
  if (matches.length === 1) return matches[0].booking;
  return candidates.length > 0 ? 'unsure' : 'none';
}
