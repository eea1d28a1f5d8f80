import { t, type CarBooking } from '@halto/contract';
import { subMinutes } from 'date-fns/subMinutes';
import type { Notifications } from '../../../device';
import { now } from '../../../store';
import { dotted, formatTime } from '../../../utils';

export const REMINDER_MINUTES = 30;
const ID_PREFIX = 'car-booking:';

interface Reminder {
  id: string;
  title: string;
  body: string;
  dueAt: Date;
}

/** The reminders of a booking that are still to come. */
export function remindersOf(
  booking: CarBooking,
  at: Date,
): Record<'start' | 'end', Reminder | null> {
  const { status, car, plate, station, pickUpAt, returnAt } = booking;

  function before(instant: string, title: string, body: string): Reminder | null {
    const dueAt = subMinutes(instant, REMINDER_MINUTES);
    return dueAt > at ? { id: `${ID_PREFIX}${booking.id}:${instant}`, title, body, dueAt } : null;
  }

  const start = before(
    pickUpAt,
    t('sharing.bar.readyAt', { time: formatTime(pickUpAt) }),
    dotted(car.name, plate, station.name),
  );
  const end = before(
    returnAt,
    t('sharing.bar.returnBy', { time: formatTime(returnAt) }),
    t('sharing.returnReminder', { car: car.name, station: station.name }),
  );

  // With no link, the operator may have cancelled it without our knowing.
  const isSure = status === 'confirmed' && booking.linked;
  return {
    start: isSure ? start : null,
    end: isSure || status === 'started' ? end : null,
  };
}

/** Replaces all that were scheduled, so no reminder outlives its booking or its times. */
export async function scheduleReminders(
  notifications: Notifications,
  bookings: CarBooking[],
): Promise<void> {
  const at = now();
  const reminders = bookings
    .flatMap(booking => Object.values(remindersOf(booking, at)))
    .filter(reminder => reminder !== null)
    .map(({ dueAt, ...words }) => ({
      ...words,
      sound: true,
      vibrate: true,
      inMilliseconds: dueAt.getTime() - at.getTime(),
    }));

  await notifications.reschedule(ID_PREFIX, reminders).catch(() => undefined);
}
