import { isOpenCarBooking, rentalsOverlap, t, type CarBooking } from '@halto/contract';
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
    return {
      title: t('sharing.status.ended'),
      message: t('sharing.status.endedText'),
      tone: 'neutral',
      icon: Flag,
    };

  if (!booking.linked) {
    const message = t('sharing.status.uncheckedText', { operator });
    return { title: t('sharing.status.unchecked'), message, tone: 'warning', icon: Unlink };
  }

  if (now < new Date(pickUpAt)) {
    const duration = formatDuration(minutesUntil(pickUpAt, now), { afterPreposition: true });
    const message = t('sharing.status.startsIn', { duration });
    return { title: t('sharing.status.confirmed'), message, tone: 'good', icon: CircleCheck };
  }

  const message = t(remoteAccess ? 'sharing.status.yours' : 'sharing.status.yoursToOpen', {
    operator,
    time: timeSeenFrom(now, returnAt),
  });
  return { title: t('sharing.status.ready'), message, tone: 'good', icon: KeyRound };
}

const DOOR_ICONS = { locked: Lock, unlocked: LockOpen, unknown: KeyRound };

function whileStarted(booking: CarBooking, now: Date): StatusWords {
  const { returnAt, operator } = booking;
  const doors = booking.doors ?? 'unknown';
  const minutesLeft = minutesUntil(returnAt, now);
  const due = timeSeenFrom(now, returnAt);

  if (minutesLeft < 0) {
    const message = t(`sharing.status.overdueText.${doors}`, { due, operator });
    return { title: t('sharing.status.overdue'), message, tone: 'danger', icon: TriangleAlert };
  }

  const message = t('sharing.status.timeLeft', { due, duration: formatDuration(minutesLeft) });
  return {
    title: t(`sharing.status.doors.${doors}`),
    message,
    tone: 'car',
    icon: DOOR_ICONS[doors],
  };
}

export function describeBookingStatus(booking: CarBooking, now: Date): StatusWords {
  const { operator, failure, cancelledBy } = booking;

  switch (booking.status) {
    case 'confirming': {
      const message = t('sharing.status.confirmingText', { operator });
      return { title: t('sharing.status.confirming'), message, tone: 'warning', icon: Hourglass };
    }
    case 'confirmed':
      return whileConfirmed(booking, now);
    case 'started':
      return whileStarted(booking, now);
    case 'finished':
      return {
        title: t('sharing.status.returned'),
        message: t('sharing.status.returnedText'),
        tone: 'neutral',
        icon: Flag,
      };
    case 'failed': {
      const message = failure?.message ?? t('sharing.status.failedText', { operator });
      return { title: t('sharing.status.failed'), message, tone: 'danger', icon: CircleX };
    }
    case 'cancelled': {
      const byRider = cancelledBy === 'rider';
      const message = byRider
        ? t('sharing.status.cancelledByRider')
        : t('sharing.status.cancelledByOperator', { operator });
      return {
        title: t('sharing.status.cancelled'),
        message,
        tone: byRider ? 'neutral' : 'danger',
        icon: CalendarX,
      };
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
