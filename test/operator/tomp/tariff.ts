import { millisecondsInHour } from 'date-fns/constants';
import { COMPANY } from '../company';
import type { LedgerBooking } from '../Ledger';
import type { Switches } from '../switches';

type Rental = Pick<LedgerBooking, 'car' | 'from' | 'until' | 'raisedPrice'>;

const RAISE_CENTS_PER_HOUR = 60;
const LONG_TRIP_KM = 100;
const LONG_TRIP_REBATE_CENTS = 5;
const KM_DRIVEN = 23;

function centsPerHour({ car, raisedPrice }: Rental): number {
  return car.model.centsPerHour + (raisedPrice ? RAISE_CENTS_PER_HOUR : 0);
}

function timeCents(rental: Rental): number {
  return Math.round((centsPerHour(rental) * (rental.until - rental.from)) / millisecondsInHour);
}

export function fareOf(rental: Rental, { omitsCurrency, inclusiveScales }: Switches): object {
  const rate = (name: string, cents: number, unit: object): object => ({
    type: 'FLEX',
    name,
    amount: cents / 100,
    currencyCode: omitsCurrency ? undefined : 'EUR',
    ...unit,
  });
  const { centsPerKm } = rental.car.model;
  const perKm = { unitType: 'KM', units: 1, scaleType: 'KM' };

  return {
    estimated: true,
    parts: [
      rate('Time', centsPerHour(rental) / 4, { unitType: 'MINUTE', units: 15 }),
      rate('Distance', centsPerKm, {
        ...perKm,
        scaleTo: inclusiveScales ? LONG_TRIP_KM - 1 : LONG_TRIP_KM,
      }),
      rate('Long distance', centsPerKm - LONG_TRIP_REBATE_CENTS, {
        ...perKm,
        scaleFrom: LONG_TRIP_KM,
      }),
    ],
  };
}

export function tripBill(rental: Rental): LedgerBooking['bill'] {
  return { cents: timeCents(rental) + KM_DRIVEN * rental.car.model.centsPerKm, km: KM_DRIVEN };
}

export function cancellationBill(rental: Rental, now: number): LedgerBooking['bill'] {
  const isLate = now > rental.from - COMPANY.freeCancelHours * millisecondsInHour;
  return isLate
    ? { cents: Math.round((timeCents(rental) * COMPANY.lateCancelPercent) / 100) }
    : undefined;
}
