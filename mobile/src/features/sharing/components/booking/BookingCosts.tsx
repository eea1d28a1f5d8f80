import { cancellationCost, carActions, type CarBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { KeyValueRow, List } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { formatMoney } from '../../../../utils';
import { dayAndTime } from '../../utils/carWords';
import { formatEstimate } from '../../utils/priceWords';

interface Cost {
  label: string;
  value: string;
  strong?: boolean;
}

function cancelling(booking: CarBooking, now: Date): Cost {
  const cost = cancellationCost(booking, now);
  if (!cost) return { label: 'Cancelling', value: `${booking.operator}'s terms apply` };
  if (cost.lateFeeCents === 0) return { label: 'Cancelling', value: 'Free' };

  return cost.feeCents > 0
    ? { label: 'Cancelling costs', value: formatMoney(cost.feeCents, booking.price.currency) }
    : { label: 'Free cancellation', value: `until ${dayAndTime(cost.freeUntil)}` };
}

function costsOf(booking: CarBooking, now: Date): Cost[] {
  const { status, finalCost, operator, distanceKm } = booking;

  if (finalCost) {
    const driven = finalCost.distanceKm;
    return [
      ...(driven ? [{ label: 'Driven', value: `${Math.round(driven)} km` }] : []),
      ...(finalCost.cents > 0 ? [{ label: 'Billed by', value: operator }] : []),
      {
        label: 'Final cost',
        value: formatMoney(finalCost.cents, finalCost.currency),
        strong: true,
      },
    ];
  }
  if (status === 'cancelled' || status === 'failed') return [];

  const estimate = { label: `Estimated price, ${distanceKm} km`, value: formatEstimate(booking) };
  if (status === 'finished')
    return [estimate, { label: 'Final cost', value: `To follow from ${operator}` }];

  return carActions(booking, now).includes('cancel')
    ? [estimate, cancelling(booking, now)]
    : [estimate];
}

export function BookingCosts({ booking }: { booking: CarBooking }): ReactElement | null {
  const costs = costsOf(booking, useNow());
  if (costs.length === 0) return null;

  return (
    <List>
      {costs.map(cost => (
        <KeyValueRow key={cost.label} {...cost} />
      ))}
    </List>
  );
}
