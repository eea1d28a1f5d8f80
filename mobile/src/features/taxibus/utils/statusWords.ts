import { isOpenTaxiBusBooking, t, taxiBusAnswerDue, type TaxiBusBooking } from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { IconSource } from '../../../components/ui';
import type { Tone } from '../../../theme/tokens';
import { daysBetween, formatInRegion, formatTime } from '../../../utils';

export const STATUS_LOOKS: Record<TaxiBusBooking['status'], { tone: Tone; icon: IconSource }> = {
  requested: { tone: 'warning', icon: Hourglass },
  confirmed: { tone: 'good', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleX },
  cancelled: { tone: 'neutral', icon: CalendarX },
};

/** "08:40", or "08:40 on Fri 8 Jan". */
export function formatDeadline(deadline: Date, now: Date): string {
  const time = formatTime(deadline);
  return daysBetween(now, deadline) === 0
    ? time
    : t('taxiBus.timeOnDay', { time, day: formatInRegion(deadline, 'weekdayDay') });
}

export function explainStatus(booking: TaxiBusBooking, now: Date): string {
  switch (booking.status) {
    case 'requested':
      return t('taxiBus.booking.answerDue', {
        deadline: formatDeadline(taxiBusAnswerDue(booking.pickupAt), now),
      });
    case 'confirmed':
      return isOpenTaxiBusBooking(booking, now)
        ? t('taxiBus.booking.beThere', {
            stop: booking.pickupStop,
            deadline: formatDeadline(new Date(booking.pickupAt), now),
          })
        : t('taxiBus.refusal.pickupPassed');
    case 'rejected':
    case 'cancelled':
      return t('taxiBus.booking.noRide');
  }
}
