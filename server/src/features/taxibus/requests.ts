import {
  isRide,
  OPEN_TAXIBUS_STATUSES,
  t,
  TAXIBUS_NOTICE_MINUTES,
  taxiBusDeadline,
  type Journey,
  type Leg,
  type TaxiBusRequest,
} from '@halto/contract';
import { subHours } from 'date-fns';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import type { Planning } from '../planning';
import { askStaff, mailRider } from './mails';
import { countOpen, lockBookings } from './records';
import { taxiBusBookings as bookings, type BookingRow } from './tables';

const MOST_OPEN_BOOKINGS = 50;
// Each request sends mail to every member of staff.
const MOST_REQUESTS_A_DAY = 60;

type RideDetails = Omit<
  BookingRow,
  'id' | 'userId' | 'number' | 'status' | 'reason' | 'cause' | 'requestedAt'
>;

export async function requestRide(
  deps: Services & { planning: Planning },
  userId: string,
  request: TaxiBusRequest,
): Promise<BookingRow> {
  const { db, clock, settings, planning } = deps;
  if (settings.staffEmails.length === 0)
    throw new ApiError(409, 'not_offered', t('taxiBus.refusal.notOffered'));

  const journey = await readRides(planning, request.ridesId);
  const { ride, details } = readDetails(deps.region, journey, request);

  return db.transaction(async tx => {
    await lockBookings(tx, userId);

    // Before the deadline is checked, so that a repeat which arrives after it is not refused.
    const earlier = await findRepeated(tx, userId, details);
    if (earlier) return earlier;

    const requestedAt = clock.now();
    checkRide(ride, details, requestedAt);
    await checkLimits(tx, userId, requestedAt);

    const [row] = await tx
      .insert(bookings)
      .values({ ...details, userId, status: 'requested', requestedAt })
      .returning();
    await askStaff(deps, tx, row);
    await mailRider(deps, tx, row);
    return row;
  });
}

/** A client may send a whole journey's id. Its doorstep must not be kept with the booking. */
async function readRides(planning: Planning, id: string): Promise<Journey> {
  const journey = await planning.readJourney(id);
  const { ridesId } = journey;
  return ridesId && ridesId !== journey.id ? planning.readJourney(ridesId) : journey;
}

function readDetails(
  { timetable }: Services['region'],
  { id, legs }: Journey,
  { rideIndex, passengers, bike }: TaxiBusRequest,
): { ride: Leg; details: RideDetails } {
  const ride = legs.filter(isRide).at(rideIndex);
  if (!ride?.bookingRequired || !ride.tripId)
    throw new ApiError(422, 'not_a_taxibus', t('taxiBus.refusal.notATaxiBus'));

  const [pickup, dropOff] = [ride.from, ride.to].map(place =>
    timetable.stops.find(stop => stop.id === place.id),
  );

  const details = {
    journeyId: id,
    legIndex: ride.index,
    passengers,
    bike,
    tripId: ride.tripId,
    line: ride.line ?? '',
    pickupStop: (pickup ?? ride.from).name,
    pickupAt: new Date(ride.plannedDep),
    dropOffStop: (dropOff ?? ride.to).name,
    dropOffAt: new Date(ride.plannedArr),
    stopTranslations: { pickup: pickup?.translations, dropOff: dropOff?.translations },
  };
  return { ride, details };
}

async function findRepeated(
  tx: Queryable,
  userId: string,
  details: RideDetails,
): Promise<BookingRow | null> {
  const [open] = await tx
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, userId),
        eq(bookings.tripId, details.tripId),
        eq(bookings.pickupAt, details.pickupAt),
        eq(bookings.pickupStop, details.pickupStop),
        eq(bookings.dropOffStop, details.dropOffStop),
        inArray(bookings.status, OPEN_TAXIBUS_STATUSES),
      ),
    );
  if (!open) return null;

  if (open.passengers === details.passengers && open.bike === details.bike) return open;

  throw new ApiError(409, 'already_booked', t('taxiBus.refusal.alreadyBooked'));
}

function checkRide(ride: Leg, { bike, pickupAt }: RideDetails, now: Date): void {
  if (ride.cancelled) throw new ApiError(409, 'ride_cancelled', t('taxiBus.refusal.rideCancelled'));

  if (now > taxiBusDeadline(pickupAt)) {
    throw new ApiError(
      422,
      'too_late',
      t('taxiBus.refusal.tooLate', { minutes: TAXIBUS_NOTICE_MINUTES }),
    );
  }
  if (bike && ride.bikeAllowed === false)
    throw new ApiError(422, 'no_bikes', t('taxiBus.refusal.noBikes'));
}

async function checkLimits(tx: Queryable, userId: string, now: Date): Promise<void> {
  if ((await countOpen(tx, userId, now)) >= MOST_OPEN_BOOKINGS) {
    throw new ApiError(
      409,
      'too_many_bookings',
      t('taxiBus.refusal.tooManyBookings', { most: MOST_OPEN_BOOKINGS }),
    );
  }

  const isRecent = and(eq(bookings.userId, userId), gt(bookings.requestedAt, subHours(now, 24)));
  if ((await tx.$count(bookings, isRecent)) >= MOST_REQUESTS_A_DAY) {
    throw new ApiError(429, 'too_many_requests', t('taxiBus.refusal.tooManyRequests'));
  }
}
