import { shiftMonth, type Month, type Subscription } from '@halto/contract';
import type { MonthRow, SubscriptionRow } from './tables';

/** A subscription with its months, oldest first, as seen in the `current` month. */
export interface Standing extends SubscriptionRow {
  userId: string;
  months: MonthRow[];
  current: Month;
}

export function monthOf({ months }: Standing, month: Month): MonthRow | undefined {
  return months.find(row => row.month === month);
}

export function isPaid(standing: Standing, month: Month): boolean {
  return monthOf(standing, month)?.status === 'paid';
}

export function isAfterEnd({ lastMonth }: Standing, month: Month): boolean {
  return lastMonth !== null && month > lastMonth;
}

export function paidMonths({ months }: Standing): Month[] {
  return months.filter(row => row.status === 'paid').map(row => row.month);
}

/** The current month, or the first one while that is still to come. */
function frontMonth({ startMonth, current }: Standing): Month {
  return startMonth > current ? startMonth : current;
}

export function statusOf(standing: Standing): Subscription['status'] {
  if (standing.lastMonth !== null)
    return isAfterEnd(standing, standing.current) ? 'ended' : 'cancelling';
  if (standing.months.length === 0) return 'pending';
  return isPaid(standing, frontMonth(standing)) ? 'active' : 'payment_failed';
}

/** The month that the rider has to pay for themselves, if any. */
export function dueMonth(standing: Standing): Month | null {
  if (standing.lastMonth !== null || chargingMonth(standing)) return null;

  const front = frontMonth(standing);
  if (!isPaid(standing, front)) return front;

  const next = shiftMonth(front, 1);
  return monthOf(standing, next)?.status === 'refused' ? next : null;
}

/** A month whose charge has no result yet. */
export function chargingMonth({ months }: Standing): Month | null {
  return months.find(row => row.status === 'charging')?.month ?? null;
}
