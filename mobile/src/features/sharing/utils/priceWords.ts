import {
  cancellationCost,
  carCost,
  currentCatalogue,
  formatNumber,
  rentalMinutes,
  t,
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
  return new Intl.NumberFormat(currentCatalogue().locale, options).format(cents / 100);
}

/** "+ €0.28/km", if the first kilometre costs anything. */
export function describeKmRate(price: CarPrice, minutes: number): string | null {
  const line = carCost(price, { minutes, km: 1 }).lines.find(({ kind }) => kind === 'distance');
  return line?.kind === 'distance'
    ? t('sharing.price.kmRate', { rate: formatRate(line.centsPerKm, price.currency) })
    : null;
}

/** "3 h at €2.40/h" or "25 km at €0.28/km". */
export function describeCostLine(line: CarCostLine, currency: string): string {
  switch (line.kind) {
    case 'time':
      return t('sharing.price.time', {
        duration: formatDuration(Math.round(line.minutes)),
        rate: formatRate(line.centsPerHour, currency),
      });
    case 'distance':
      return t('sharing.price.distance', {
        km: formatNumber(Number(line.km.toFixed(1))),
        rate: formatRate(line.centsPerKm, currency),
      });
    case 'cap':
      return t('sharing.price.cap');
    default:
      return line.name ?? (line.cents < 0 ? t('sharing.price.discount') : t('sharing.price.fee'));
  }
}

export function describeCancellation(
  rental: Rental & { operator: string; cancellation: CancellationTerms | null },
  now: Date,
): string {
  const cost = cancellationCost(rental, now);
  if (!cost) return t('sharing.cancelling.byTerms', { operator: rental.operator });
  if (cost.lateFeeCents === 0) return t('sharing.cancelling.free');

  const lateFee = formatMoney(cost.lateFeeCents, rental.price.currency);
  return cost.feeCents > 0
    ? t('sharing.cancelling.late', { lateFee })
    : t('sharing.cancelling.freeUntil', { time: dayAndTime(cost.freeUntil), lateFee });
}
