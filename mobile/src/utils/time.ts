import { formatDate, shownTime, t, type DateStyle } from '@halto/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { now, regionTimeZone } from '../store/region';
import { formatAmount } from './speech';

export type Instant = Date | string;

/** Making a format takes far longer than using it, so each zone's is kept. */
function regionFormat(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
  const formats = new Map<string, Intl.DateTimeFormat>();

  return instant => {
    const timeZone = regionTimeZone();
    const format =
      formats.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
    formats.set(timeZone, format);

    return format.format(new Date(instant));
  };
}

// date-fns-tz passes through the phone's zone, and is an hour off in that zone's skipped hour.
/** "08:04" on the region's clocks, whatever the phone's zone. */
export const formatTime = regionFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

export function formatArrival(instant: string): string {
  return formatTime(shownTime(instant, 'arrival'));
}

/** "07/01/2027". */
const numericDate = regionFormat({ day: '2-digit', month: '2-digit', year: 'numeric' });

export function formatInRegion(instant: Instant, style: DateStyle): string {
  return formatDate(instant, regionTimeZone(), style);
}

export function yearOf(instant: Instant): string {
  return numericDate(instant).slice(-4);
}

function dayNumber(instant: Instant): number {
  const [day, month, year] = numericDate(instant).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day) / millisecondsInDay;
}

/** How many of the region's midnights lie between two instants. */
export function daysBetween(from: Instant, to: Instant): number {
  return dayNumber(to) - dayNumber(from);
}

const NEAR_DAYS = ['formats.yesterday', 'formats.today', 'formats.tomorrow'] as const;

/** "Today", "Tomorrow" or "Tue 5 Jan". */
export function formatDay(instant: Instant): string {
  const days = daysBetween(now(), instant);
  return Math.abs(days) <= 1 ? t(NEAR_DAYS[days + 1]) : formatInRegion(instant, 'weekdayDay');
}

/** The day's name, unless it is today. */
export function otherDay(instant: Instant, today: Date): string | null {
  return daysBetween(today, instant) === 0 ? null : formatDay(instant);
}

/** "Today 14:00". */
export function formatDayTime(instant: Instant): string {
  return `${formatDay(instant)} ${formatTime(instant)}`;
}

/** "29 min", "1 h 50 min" or "2 days 3 h". After "in" or "ago", German declines the days. */
export function formatDuration(totalMinutes: number, { afterPreposition = false } = {}): string {
  const hours = Math.floor(totalMinutes / 60);
  const days = hours >= 48 ? Math.floor(hours / 24) : 0;
  const parts = [
    [days, 'days'],
    [hours - days * 24, 'hours'],
    [totalMinutes % 60, 'minutes'],
  ] as const;

  const shown = parts.filter(([amount]) => amount > 0).slice(0, 2);
  const words = shown.map(([amount, unit]) =>
    unit === 'days' && afterPreposition
      ? t('formats.daysAfterPreposition', { amount })
      : formatAmount(amount, unit),
  );
  return words.join(' ') || formatAmount(0, 'minutes');
}

/** "just now" or "3 min ago". */
export function formatAge(instant: Instant, at: Date): string {
  const minutes = differenceInMinutes(at, instant);
  if (minutes < 1) return t('formats.justNow');
  return t('formats.ago', { duration: formatDuration(minutes, { afterPreposition: true }) });
}

/** Minutes as a rider counts them on a clock: from 08:00:50 to 08:04:00 is 4. */
export function minutesUntil(instant: Instant, from: Instant): number {
  const minuteOf = (time: Instant): number => Math.floor(new Date(time).getTime() / 60_000);
  return minuteOf(instant) - minuteOf(from);
}
