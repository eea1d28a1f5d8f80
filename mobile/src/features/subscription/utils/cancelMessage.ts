import { formatMonth, monthAt, type Subscription } from '@halto/contract';
import { now, regionTimeZone } from '../../../store';

/** What cancelling now would do. */
export function cancelMessage({ tickets }: Subscription): string {
  const current = monthAt(now(), regionTimeZone());
  const ahead = tickets.find(({ month }) => month > current);

  const end = tickets.some(({ month }) => month === current)
    ? `It stays valid until the end of ${formatMonth(current)} and is not renewed.`
    : 'It ends now, and nothing more is charged.';
  return ahead ? `${end} Customer service will refund ${formatMonth(ahead.month)}.` : end;
}
