import {
  cancellationCost,
  formatMonth,
  isCarBookingUnderWay,
  t,
  type CarBooking,
  type DeletionPreview,
} from '@halto/contract';
import { dotted, formatDayTime, formatMoney } from '../../../utils';

export interface Consequence {
  kind: 'ticket' | 'monthly' | 'car' | 'taxiBus' | 'checkIn';
  title: string;
  outcome: string;
}

function sentences(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' ');
}

function unbroken(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

function ofTickets({ validTickets }: DeletionPreview): Consequence | null {
  if (validTickets === 0) return null;

  return {
    kind: 'ticket',
    title: t('deletion.consequence.tickets.title', { count: validTickets }),
    outcome: t('deletion.consequence.tickets.lost', { count: validTickets }),
  };
}

function ofMonthlyTicket({ monthlyTicket }: DeletionPreview): Consequence | null {
  if (!monthlyTicket) return null;
  const { lostMonth, refundMonth } = monthlyTicket;

  return {
    kind: 'monthly',
    title: t('deletion.consequence.monthly.title'),
    outcome: sentences(
      t('deletion.consequence.monthly.ends'),
      lostMonth && t('deletion.consequence.monthly.lost', { month: formatMonth(lostMonth) }),
      refundMonth && t('deletion.consequence.monthly.refund', { month: formatMonth(refundMonth) }),
    ),
  };
}

function carOutcome(booking: CarBooking, now: Date): string {
  const { operator, operatorPhone, price } = booking;
  if (!booking.linked)
    return t('deletion.consequence.car.stays', { operator, phone: unbroken(operatorPhone) });

  const cost = cancellationCost(booking, now);
  if (!cost) return t('deletion.consequence.car.unknownFee', { operator });
  return cost.feeCents > 0
    ? t('deletion.consequence.car.fee', { fee: formatMoney(cost.feeCents, price.currency) })
    : t('deletion.consequence.car.free');
}

function ofCarBookings({ carBookings }: DeletionPreview, now: Date): Consequence[] {
  return carBookings
    .filter(booking => !isCarBookingUnderWay(booking, now))
    .map(booking => ({
      kind: 'car',
      title: dotted(booking.car.name, formatDayTime(booking.pickUpAt)),
      outcome: carOutcome(booking, now),
    }));
}

function ofTaxiBuses({ taxiBusBookings }: DeletionPreview): Consequence | null {
  if (taxiBusBookings === 0) return null;

  return {
    kind: 'taxiBus',
    title: t('deletion.consequence.taxiBus.title', { count: taxiBusBookings }),
    outcome: t('deletion.consequence.taxiBus.cancelled', { count: taxiBusBookings }),
  };
}

function ofCheckIns({ checkIn }: DeletionPreview): Consequence | null {
  const { isCheckedIn, unbilledTrips, disputedTrips, dueCents, currency } = checkIn;
  const trips = Number(isCheckedIn) + unbilledTrips + disputedTrips;
  if (trips === 0 && dueCents === 0) return null;

  return {
    kind: 'checkIn',
    title:
      trips > 0
        ? t('deletion.consequence.checkIn.title', { count: trips })
        : t('deletion.consequence.checkIn.unpaid'),
    outcome: sentences(
      isCheckedIn && t('deletion.consequence.checkIn.ends'),
      dueCents > 0 && currency
        ? t('deletion.consequence.checkIn.charge', { amount: formatMoney(dueCents, currency) })
        : t('deletion.consequence.checkIn.nothingDue'),
      disputedTrips > 0 && t('deletion.consequence.checkIn.disputed'),
    ),
  };
}

/** What deleting the account does to each thing that is still open, in a rider's words. */
export function consequencesOf(preview: DeletionPreview, now: Date): Consequence[] {
  return [
    ofTickets(preview),
    ofMonthlyTicket(preview),
    ...ofCarBookings(preview, now),
    ofTaxiBuses(preview),
    ofCheckIns(preview),
  ].filter(consequence => consequence !== null);
}
