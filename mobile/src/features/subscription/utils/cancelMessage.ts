import { formatMonth, monthAt, t, type Subscription } from '@halto/contract';
import { now, regionTimeZone } from '../../../store';

/** What cancelling now would do. */
export function cancelMessage({ tickets }: Subscription): string {
  const current = monthAt(now(), regionTimeZone());
  const ahead = tickets.find(({ month }) => month > current);

  const end = tickets.some(({ month }) => month === current)
    ? t('subscription.cancelling.staysValid', { month: formatMonth(current) })
    : t('subscription.cancelling.endsNow');
  const refund = ahead && t('subscription.cancelling.refund', { month: formatMonth(ahead.month) });
  return refund ? `${end} ${refund}` : end;
}
