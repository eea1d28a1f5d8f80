import type { Leg } from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Routes } from '../../../navigation/types';
import { legMinutes } from '../../../utils';

const USUAL_STAY_MINUTES = 60;

/** The car must go back to its station, so the booking covers both ways and a stay between. */
export function carBookingFor(legs: readonly Leg[], stationId: string): Routes['MobilityDetail'] {
  // A via splits the drive in two.
  const drives = legs.filter(leg => leg.mode === 'carshare');
  const minutes = drives.reduce((sum, drive) => sum + legMinutes(drive), 0);
  const metres = drives.reduce((sum, drive) => sum + (drive.distanceMetres ?? 0), 0);
  const pickUpAt = drives[0].plannedDep;

  return {
    stationId,
    pickUpAt,
    returnAt: addMinutes(pickUpAt, 2 * minutes + USUAL_STAY_MINUTES).toISOString(),
    distanceKm: Math.ceil((2 * metres) / 1000),
  };
}
