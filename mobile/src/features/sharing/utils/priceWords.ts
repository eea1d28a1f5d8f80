import {
  cancellationCost,
  carCost,
  rentalMinutes,
  type CancellationTerms,
  type CarCost,
  type CarCostLine,
  type CarPrice,
} from '@halto/contract';
import { formatDuration, formatMoney } from '../../../utils';
import { dayAndTime } from './carWords';
import type { Rental } from './draft';

export function costOf(rental: Rental): CarCost {
  return carCost(rental.price, { minutes: rentalMinutes(rental), km: rental.distanceKm });
}

export function formatEstimate(rental: Rental): string {
  return formatMoney(costOf(rental).totalCents, rental.price.currency);
}

/** A rate may hold a fraction of a cent, and rounding it would make the sum look wrong. */
function formatRate(cents: number, currency: string): string {
  const options = { style: 'currency', currency, maximumFractionDigits: 3 } as const;
  return new Intl.NumberFormat('en-GB', options).format(cents / 100);
}

/** "+ €0.28/km", if the first kilometre costs anything. */
export function describeKmRate(price: CarPrice, minutes: number): string | null {
  const line = carCost(price, { minutes, km: 1 }).lines.find(({ kind }) => kind === 'distance');
  return line?.kind === 'distance' ? `+ ${formatRate(line.centsPerKm, price.currency)}/km` : null;
}

/** "3 h at €2.40/h" or "25 km at €0.28/km". */
export function describeCostLine(line: CarCostLine, currency: string): string {
  switch (line.kind) {
    case 'time':
      return `${formatDuration(Math.round(line.minutes))} at ${formatRate(line.centsPerHour, currency)}/h`;
    case 'distance':
      return `${Number(line.km.toFixed(1))} km at ${formatRate(line.centsPerKm, currency)}/km`;
    case 'cap':
      return 'Price cap';
    default:
      return line.name ?? (line.cents < 0 ? 'Discount' : 'Fee');
  }
}

export function describeCancellation(
  rental: Rental & { operator: string; cancellation: CancellationTerms | null },
  now: Date,
): string {
  const cost = cancellationCost(rental, now);
  if (!cost) return `If you cancel, ${rental.operator}'s terms apply.`;
  if (cost.lateFeeCents === 0) return 'Cancelling is free.';

  const lateFee = formatMoney(cost.lateFeeCents, rental.price.currency);
  return cost.feeCents > 0
    ? `This close to the pick-up, cancelling costs ${lateFee}.`
    : `Free cancellation until ${dayAndTime(cost.freeUntil)}, then ${lateFee}.`;
}
