import { formatInTimeZone } from 'date-fns-tz';
import { z } from 'zod';
import { formatDate, t } from '../language';
import { instantOnClocks } from './validity';

export const LAST_DAY_TO_START_THIS_MONTH = 9;
export const RENEWAL_DAYS_AHEAD = 5;
/** A higher price is charged no sooner than this after the mail that announces it. */
export const PRICE_NOTICE_DAYS = 30;

/** A month is named by its first day, so months sort as text. */
export const monthSchema = z.iso
  .date()
  .endsWith('-01', { error: () => t('subscription.refusal.notAMonth') });
export type Month = z.infer<typeof monthSchema>;

export function monthAt(instant: Date, timeZone: string): Month {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-01');
}

export function shiftMonth(month: Month, by: number): Month {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + by);
  return date.toISOString().slice(0, 10);
}

export function monthPeriod(month: Month, timeZone: string): { validFrom: Date; validUntil: Date } {
  return {
    validFrom: instantOnClocks(month, '00:00', timeZone),
    validUntil: instantOnClocks(shiftMonth(month, 1), '00:00', timeZone),
  };
}

/** "February 2027". */
export function formatMonth(month: Month): string {
  return formatDate(`${month}T12:00Z`, 'UTC', 'month');
}

export function startMonthsAt(now: Date, timeZone: string): Month[] {
  const current = monthAt(now, timeZone);
  const isEarly = Number(formatInTimeZone(now, timeZone, 'd')) <= LAST_DAY_TO_START_THIS_MONTH;

  return isEarly ? [current, shiftMonth(current, 1)] : [shiftMonth(current, 1)];
}
