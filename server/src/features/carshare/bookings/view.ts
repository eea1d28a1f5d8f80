import type { CarBooking } from '@halto/contract';
import type { Services } from '../../../feature';
import { wordsFor } from '../refusals';
import type { BookingRow } from '../tables';

export function timesOf(row: BookingRow): Pick<CarBooking, 'pickUpAt' | 'returnAt' | 'checkedAt'> {
  return {
    pickUpAt: row.pickUpAt.toISOString(),
    returnAt: row.returnAt.toISOString(),
    checkedAt: row.checkedAt.toISOString(),
  };
}

export function toBooking({ settings }: Services, row: BookingRow, hasLink: boolean): CarBooking {
  // A booking outlives the connection to its operator.
  const profile = settings.carshare?.feed === row.provider ? settings.carshare.profile : null;
  const canceller = row.cancelAskedAt ? 'rider' : 'operator';

  return {
    ...timesOf(row),
    id: row.id,
    status: row.status,
    reference: row.reference,
    operator: row.operator,
    operatorPhone: profile?.phone ?? row.operatorPhone,
    station: row.station,
    car: row.car,
    plate: row.plate,
    price: row.price,
    distanceKm: row.distanceKm,
    cancellation: row.cancellation,
    remoteAccess: profile?.remoteAccess ?? false,
    doors: row.status === 'started' ? row.doors : null,
    cancelledBy: row.status === 'cancelled' ? canceller : null,
    failure: row.failure && { code: row.failure, message: wordsFor(row.failure, row.operator) },
    finalCost: row.finalCost,
    linked: hasLink && profile !== null,
  };
}
