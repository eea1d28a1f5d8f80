import { isOpenTaxiBusBooking, taxiBusAnswerDue, type TaxiBusBooking } from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { IconSource } from '../../../components/ui';
import type { Tone } from '../../../theme/tokens';
import { daysBetween, formatInRegion, formatTime } from '../../../utils';

export const STATUS_LOOKS: Record<
  TaxiBusBooking['status'],
  { label: string; tone: Tone; icon: IconSource }
> = {
  requested: { label: 'Requested', tone: 'warning', icon: Hourglass },
  confirmed: { label: 'Confirmed', tone: 'good', icon: CircleCheck },
  rejected: { label: 'Rejected', tone: 'danger', icon: CircleX },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: CalendarX },
};

/** "08:40", or "08:40 on Fri 8 Jan". */
export function formatDeadline(deadline: Date, now: Date): string {
  const time = formatTime(deadline);
  return daysBetween(now, deadline) === 0
    ? time
    : `${time} on ${formatInRegion(deadline, 'weekdayDay')}`;
}

export function explainStatus(booking: TaxiBusBooking, now: Date): string {
  switch (booking.status) {
    case 'requested':
      return `Your ride is not confirmed yet. You will have an answer here and by e-mail by ${formatDeadline(taxiBusAnswerDue(booking.pickupAt), now)}.`;
    case 'confirmed':
      return isOpenTaxiBusBooking(booking, now)
        ? `Be at ${booking.pickupStop} by ${formatDeadline(new Date(booking.pickupAt), now)}.`
        : 'The pick-up time has passed.';
    case 'rejected':
    case 'cancelled':
      return 'No taxi-bus comes for this booking.';
  }
}
