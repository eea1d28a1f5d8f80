import { roundTripMinutes, type CarTrip, type Leg } from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { legMinutes } from '../../../utils';

/** The rental that a journey by car needs, the way back included. */
export function carBookingFor(legs: readonly Leg[], stationId: string): CarTrip {
  // A via splits the drive in two.
  const drives = legs.filter(leg => leg.mode === 'carshare');
  const minutes = drives.reduce((sum, drive) => sum + legMinutes(drive), 0);
  const metres = drives.reduce((sum, drive) => sum + (drive.distanceMetres ?? 0), 0);
  const pickUpAt = drives[0].plannedDep;

  return {
    stationId,
    pickUpAt,
    returnAt: addMinutes(pickUpAt, roundTripMinutes(minutes)).toISOString(),
    distanceKm: Math.ceil((2 * metres) / 1000),
  };
}
