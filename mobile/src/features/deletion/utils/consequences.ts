import {
  cancellationCost,
  formatMonth,
  isCarBookingUnderWay,
  type CarBooking,
  type DeletionPreview,
} from '@halto/contract';
import { countOf, dotted, formatDayTime, formatMoney } from '../../../utils';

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
    title: countOf(validTickets, 'valid ticket'),
    outcome: `You lose ${validTickets === 1 ? 'it' : 'them'}, with no refund.`,
  };
}

function ofMonthlyTicket({ monthlyTicket }: DeletionPreview): Consequence | null {
  if (!monthlyTicket) return null;
  const { lostMonth, refundMonth } = monthlyTicket;

  return {
    kind: 'monthly',
    title: 'Monthly ticket',
    outcome: sentences(
      'It ends now.',
      lostMonth && `You lose the rest of ${formatMonth(lostMonth)}, with no refund.`,
      refundMonth && `Your payment for ${formatMonth(refundMonth)} will be refunded.`,
    ),
  };
}

function carOutcome(booking: CarBooking, now: Date): string {
  const { operator, operatorPhone, price } = booking;
  if (!booking.linked)
    return `It stays booked, as Halto is not linked to that ${operator} account. To cancel it, call ${unbroken(operatorPhone)}.`;

  const cost = cancellationCost(booking, now);
  if (!cost) return `It will be cancelled. ${operator} may charge a fee.`;
  return cost.feeCents > 0
    ? `It will be cancelled, for a fee of ${formatMoney(cost.feeCents, price.currency)}.`
    : 'It will be cancelled free of charge.';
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
    title: countOf(taxiBusBookings, 'taxi-bus booking'),
    outcome: `${taxiBusBookings === 1 ? 'It' : 'They'} will be cancelled.`,
  };
}

function ofCheckIns({ checkIn }: DeletionPreview): Consequence | null {
  const { isCheckedIn, unbilledTrips, disputedTrips, dueCents, currency } = checkIn;
  const trips = Number(isCheckedIn) + unbilledTrips + disputedTrips;
  if (trips === 0 && dueCents === 0) return null;

  return {
    kind: 'checkIn',
    title: trips > 0 ? countOf(trips, 'unbilled trip') : 'Unpaid trips',
    outcome: sentences(
      isCheckedIn && 'Your current trip ends at its last known stop.',
      dueCents > 0 && currency
        ? `You will be charged ${formatMoney(dueCents, currency)} now.`
        : 'There is nothing to pay.',
      disputedTrips > 0 && 'Disputed trips are not charged.',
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
