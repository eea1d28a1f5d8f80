import { monthAt, type MonthTicket, type Subscription } from '@halto/contract';
import { regionTimeZone } from '../../../store';
import { hasExpired } from '../../payments';

/** The ticket of the current month, or else of the first one to come. */
export function ticketToShow(subscription: Subscription, now: Date): MonthTicket | null {
  return subscription.tickets.find(ticket => !hasExpired(ticket, now)) ?? null;
}

/** It has been paid for and has not run out, which a phone with no signal must work out alone. */
export function isRunning({ status, lastPaidMonth }: Subscription, now: Date): boolean {
  if (lastPaidMonth === null || status === 'ended') return false;
  return status !== 'cancelling' || lastPaidMonth >= monthAt(now, regionTimeZone());
}

/** Less than the tariff's price while a rise is not yet in force for this rider. */
export function dueCents({ dueMonth, formerPrice, priceCents }: Subscription): number {
  return dueMonth && formerPrice && dueMonth < formerPrice.until ? formerPrice.cents : priceCents;
}
