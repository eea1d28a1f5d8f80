import { cancellationCost, carActions, formatNumber, t, type CarBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { KeyValueRow, List } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { formatAmount, formatMoney } from '../../../../utils';
import { dayAndTime } from '../../utils/carWords';
import { formatEstimate } from '../../utils/priceWords';

interface Cost {
  label: string;
  value: string;
  strong?: boolean;
}

function cancelling(booking: CarBooking, now: Date): Cost {
  const cost = cancellationCost(booking, now);
  if (!cost)
    return {
      label: t('sharing.costs.cancelling'),
      value: t('sharing.costs.byTerms', { operator: booking.operator }),
    };
  if (cost.lateFeeCents === 0)
    return { label: t('sharing.costs.cancelling'), value: t('sharing.costs.free') };

  return cost.feeCents > 0
    ? {
        label: t('sharing.costs.cancellingFee'),
        value: formatMoney(cost.feeCents, booking.price.currency),
      }
    : {
        label: t('sharing.costs.freeCancellation'),
        value: t('sharing.costs.until', { time: dayAndTime(cost.freeUntil) }),
      };
}

function costsOf(booking: CarBooking, now: Date): Cost[] {
  const { status, finalCost, operator, distanceKm } = booking;

  if (finalCost) {
    const driven = finalCost.distanceKm;
    return [
      ...(driven
        ? [
            {
              label: t('sharing.costs.driven'),
              value: formatAmount(Math.round(driven), 'kilometres'),
            },
          ]
        : []),
      ...(finalCost.cents > 0 ? [{ label: t('sharing.costs.billedBy'), value: operator }] : []),
      {
        label: t('sharing.costs.final'),
        value: formatMoney(finalCost.cents, finalCost.currency),
        strong: true,
      },
    ];
  }
  if (status === 'cancelled' || status === 'failed') return [];

  const estimate = {
    label: t('sharing.costs.estimate', { km: formatNumber(distanceKm) }),
    value: formatEstimate(booking),
  };
  if (status === 'finished')
    return [
      estimate,
      { label: t('sharing.costs.final'), value: t('sharing.costs.toFollow', { operator }) },
    ];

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
