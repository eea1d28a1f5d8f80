import { shiftMonth, type Month, type Subscription } from '@halto/contract';
import type { MonthRow, SubscriptionRow } from './tables';

/** A subscription with its months, oldest first, as seen in the `current` month. */
export interface SubscriptionState extends SubscriptionRow {
  userId: string;
  months: MonthRow[];
  current: Month;
}

export function monthOf({ months }: SubscriptionState, month: Month): MonthRow | undefined {
  return months.find(row => row.month === month);
}

export function isPaid(state: SubscriptionState, month: Month): boolean {
  return monthOf(state, month)?.status === 'paid';
}

export function isAfterEnd({ lastMonth }: SubscriptionState, month: Month): boolean {
  return lastMonth !== null && month > lastMonth;
}

export function paidMonths({ months }: SubscriptionState): Month[] {
  return months.filter(row => row.status === 'paid').map(row => row.month);
}

/** The current month, or the first one while that is still to come. */
function firstOpenMonth({ startMonth, current }: SubscriptionState): Month {
  return startMonth > current ? startMonth : current;
}

export function statusOf(state: SubscriptionState): Subscription['status'] {
  if (state.lastMonth !== null) return isAfterEnd(state, state.current) ? 'ended' : 'cancelling';
  if (state.months.length === 0) return 'pending';
  return isPaid(state, firstOpenMonth(state)) ? 'active' : 'payment_failed';
}

/** The month that the rider has to pay for themselves, if any. */
export function dueMonth(state: SubscriptionState): Month | null {
  if (state.lastMonth !== null || chargingMonth(state)) return null;

  const first = firstOpenMonth(state);
  if (!isPaid(state, first)) return first;

  const next = shiftMonth(first, 1);
  return monthOf(state, next)?.status === 'refused' ? next : null;
}

/** A month whose charge has no result yet. */
export function chargingMonth({ months }: SubscriptionState): Month | null {
  return months.find(row => row.status === 'charging')?.month ?? null;
}

/** Never more than the rider has had due notice of. A lower price holds at once. */
export function priceOf(
  { knownCents, formerCents, formerUntil }: SubscriptionRow,
  month: Month,
  tariffCents: number,
): number {
  const agreed = formerUntil !== null && month < formerUntil ? formerCents : knownCents;
  return Math.min(agreed ?? tariffCents, tariffCents);
}
