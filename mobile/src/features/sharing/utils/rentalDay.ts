import { isOpenCarBooking, t, type CarBooking, type Leg } from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { formatDuration, legMinutes, minutesUntil } from '../../../utils';
import { timeSeenFrom } from './carWords';

const LEAD_MINUTES = 30;
/** To park, plug in and lock. */
const RETURNING_MINUTES = 5;

/** From half an hour before the pick-up until the return. */
export function isRentalAtHand(booking: CarBooking, now: Date): boolean {
  if (!isOpenCarBooking(booking, now) || booking.status === 'confirming') return false;
  return booking.status === 'started' || now >= subMinutes(booking.pickUpAt, LEAD_MINUTES);
}

/** A car that is out comes before one that is waiting. */
export function rentalAtHand(bookings: CarBooking[], now: Date): CarBooking | undefined {
  const atHand = bookings
    .filter(booking => isRentalAtHand(booking, now))
    .sort((one, other) => Date.parse(one.pickUpAt) - Date.parse(other.pickUpAt));
  return atHand.find(booking => booking.status === 'started') ?? atHand.at(0);
}

/** Where cars are opened with a card or key, the operator may never report the start. */
export function mayHaveCar(booking: CarBooking, now: Date): boolean {
  if (!isRentalAtHand(booking, now)) return false;
  return (
    booking.status === 'started' || (!booking.remoteAccess && now >= new Date(booking.pickUpAt))
  );
}

export interface ReturnAdvice {
  urgency: 'later' | 'soon' | 'tooLate';
  title: string;
  message: string;
  /** The extension that it takes, counted as `extendedBy` does. */
  minutesShort: number;
}

export function adviseOnReturn(
  { station, returnAt }: CarBooking,
  drive: Leg,
  now: Date,
): ReturnAdvice {
  const driveMinutes = legMinutes(drive);
  const minutesLeft = Math.max(0, minutesUntil(returnAt, now));
  const minutesShort = driveMinutes + RETURNING_MINUTES - minutesLeft;
  const message = t('sharing.wayBack.drive', {
    station: station.name,
    duration: formatDuration(driveMinutes),
    time: timeSeenFrom(now, returnAt),
  });

  if (driveMinutes > minutesLeft) {
    const title = t('sharing.wayBack.tooLate', {
      time: timeSeenFrom(now, addMinutes(now, driveMinutes)),
    });
    return { urgency: 'tooLate', title, message, minutesShort };
  }

  const setOffAt = subMinutes(returnAt, driveMinutes + RETURNING_MINUTES);
  const title =
    minutesShort >= 0
      ? t('sharing.wayBack.setOffNow')
      : t('sharing.wayBack.setOffBy', { time: timeSeenFrom(now, setOffAt) });
  return {
    urgency: minutesShort >= -LEAD_MINUTES ? 'soon' : 'later',
    title,
    message,
    minutesShort,
  };
}
