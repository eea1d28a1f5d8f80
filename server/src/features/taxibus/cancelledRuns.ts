import { OPEN_TAXIBUS_STATUSES, type Leg } from '@halto/contract';
import { and, inArray } from 'drizzle-orm';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import { forEachSettled } from '../../jobs/tasks';
import type { Planning } from '../planning';
import { isCurrent } from './records';
import { changeStatus } from './status';
import { taxiBusBookings as bookings, type BookingRow } from './tables';

/** Undefined once a new timetable has outdated the journey, which the booking outlasts. */
async function rideOf(
  planning: Planning,
  { journeyId, tripId }: BookingRow,
): Promise<Leg | undefined> {
  try {
    return (await planning.readJourney(journeyId)).legs.find(leg => leg.tripId === tripId);
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) return undefined;
    throw error;
  }
}

function causeOf({ skips }: Leg): BookingRow['cause'] {
  if (!skips) return 'runCancelled';
  return skips === 'from' ? 'pickupSkipped' : 'dropOffSkipped';
}

/** Cancels each booking whose run, by the live times, does not go or skips one of its stops. */
export async function followCancelledRuns(
  deps: Services & { planning: Planning },
  now: Date,
): Promise<void> {
  const open = await deps.db
    .select()
    .from(bookings)
    .where(and(inArray(bookings.status, OPEN_TAXIBUS_STATUSES), isCurrent(now)))
    .orderBy(bookings.pickupAt);

  await forEachSettled(deps.log, open, async booking => {
    const ride = await rideOf(deps.planning, booking);
    if (!ride?.cancelled) return;

    await changeStatus(deps, { id: booking.id }, ({ status }) =>
      OPEN_TAXIBUS_STATUSES.includes(status) ? { status: 'cancelled', cause: causeOf(ride) } : null,
    );
  });
}
