import { isOpenCarBooking, rentalsOverlap, type CarBooking } from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type { IconSource } from '../../../components/ui';
import type { Tone } from '../../../theme/tokens';
import { formatDuration, minutesUntil } from '../../../utils';
import { timeSeenFrom } from './carWords';

/** Where a booking stands, in a word and in a sentence. */
interface StatusWords {
  title: string;
  message: string;
  tone: Tone;
  icon: IconSource;
}

function whileConfirmed(booking: CarBooking, now: Date): StatusWords {
  const { operator, pickUpAt, returnAt, remoteAccess } = booking;
  if (now >= new Date(returnAt))
    return { title: 'Ended', message: 'The booked time is over.', tone: 'neutral', icon: Flag };

  if (!booking.linked) {
    const message = `We cannot tell whether ${operator} has changed or cancelled this booking.`;
    return { title: 'No longer checked', message, tone: 'warning', icon: Unlink };
  }

  if (now < new Date(pickUpAt)) {
    const message = `Starts in ${formatDuration(minutesUntil(pickUpAt, now))}.`;
    return { title: 'Confirmed', message, tone: 'good', icon: CircleCheck };
  }

  const yours = `The car is yours until ${timeSeenFrom(now, returnAt)}.`;
  const message = remoteAccess ? yours : `${yours} Open it as you always do with ${operator}.`;
  return { title: 'Ready for you', message, tone: 'good', icon: KeyRound };
}

const DOORS = {
  locked: { title: 'Car locked', icon: Lock },
  unlocked: { title: 'Car unlocked', icon: LockOpen },
  unknown: { title: 'Under way', icon: KeyRound },
};

function whileStarted({ doors, returnAt, operator }: CarBooking, now: Date): StatusWords {
  const minutesLeft = minutesUntil(returnAt, now);
  const due = timeSeenFrom(now, returnAt);

  if (minutesLeft < 0) {
    const message = `The car ${doors ? `is ${doors}, and ` : ''}was due back by ${due}. Extend the booking, or call ${operator}.`;
    return { title: 'Overdue', message, tone: 'danger', icon: TriangleAlert };
  }

  const message = `Return it by ${due}. You have ${formatDuration(minutesLeft)} left.`;
  return { ...DOORS[doors ?? 'unknown'], message, tone: 'car' };
}

export function describeBookingStatus(booking: CarBooking, now: Date): StatusWords {
  const { operator, failure, cancelledBy } = booking;

  switch (booking.status) {
    case 'confirming': {
      const message = `${operator} has not answered yet, so do not book another car. We keep asking, and will e-mail you the result.`;
      return { title: 'Being confirmed', message, tone: 'warning', icon: Hourglass };
    }
    case 'confirmed':
      return whileConfirmed(booking, now);
    case 'started':
      return whileStarted(booking, now);
    case 'finished':
      return { title: 'Returned', message: 'Your rental has ended.', tone: 'neutral', icon: Flag };
    case 'failed': {
      const message = failure?.message ?? `${operator} did not accept this booking.`;
      return { title: 'Not booked', message, tone: 'danger', icon: CircleX };
    }
    case 'cancelled': {
      const byRider = cancelledBy === 'rider';
      const message = byRider
        ? 'You cancelled this booking.'
        : `This booking was cancelled at ${operator}. The car is no longer kept for you.`;
      return { title: 'Cancelled', message, tone: byRider ? 'neutral' : 'danger', icon: CalendarX };
    }
  }
}

/** A rider who lost a booking must hear of it, until its time is over or they have another car. */
function isBadNews(booking: CarBooking, open: CarBooking[], now: Date): boolean {
  const isLost = booking.status === 'failed' || booking.cancelledBy === 'operator';
  return (
    isLost &&
    now < new Date(booking.returnAt) &&
    !open.some(other => rentalsOverlap(other, booking))
  );
}

/** The current bookings with the soonest first, and the past ones with the latest first. */
export function groupBookings(
  bookings: CarBooking[],
  now: Date,
): Record<'current' | 'past', CarBooking[]> {
  const inOrder = [...bookings].sort((a, b) => Date.parse(a.pickUpAt) - Date.parse(b.pickUpAt));
  const open = inOrder.filter(booking => isOpenCarBooking(booking, now));
  const current = inOrder.filter(
    booking => open.includes(booking) || isBadNews(booking, open, now),
  );

  return { current, past: inOrder.filter(booking => !current.includes(booking)).reverse() };
}
