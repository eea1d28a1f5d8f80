import { formatMonth, t, type Subscription } from '@halto/contract';
import { subMinutes } from 'date-fns/subMinutes';
import type { ReactElement } from 'react';
import { PassCard } from '../../../components/common/PassCard';
import { dotted, formatInRegion } from '../../../utils';
import { periodStatus } from '../../payments';
import { ticketToShow } from '../utils/standing';

const DAY_STYLE = 'weekdayDay';

/** Draws nothing while no month is paid. */
export function MonthCard({
  subscription,
  now,
}: {
  subscription: Subscription;
  now: Date;
}): ReactElement | null {
  const ticket = ticketToShow(subscription, now);
  if (!ticket) return null;

  return (
    <PassCard
      title={subscription.productName}
      subtitle={dotted(formatMonth(ticket.month), t('tickets.passengers', { count: 1 }))}
      status={periodStatus(ticket, now)}
      barcode={ticket.barcode}
      number={subscription.externalRef}
      facts={[
        { label: t('subscription.firstDay'), value: formatInRegion(ticket.validFrom, DAY_STYLE) },
        {
          label: t('subscription.lastDay'),
          value: formatInRegion(subMinutes(ticket.validUntil, 1), DAY_STYLE),
        },
      ]}
    />
  );
}
