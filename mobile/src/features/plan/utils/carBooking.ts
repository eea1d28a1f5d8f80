import type { Leg } from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Routes } from '../../../navigation/types';
import { legMinutes } from '../../../utils';

const USUAL_STAY_MINUTES = 60;

/** The car must go back to its station, so the booking covers both ways and a stay between. */
export function carBookingFor(drive: Leg, stationId: string): Routes['MobilityDetail'] {
  return {
    stationId,
    pickUpAt: drive.plannedDep,
    returnAt: addMinutes(drive.plannedArr, USUAL_STAY_MINUTES + legMinutes(drive)).toISOString(),
    distanceKm: Math.ceil((2 * (drive.distanceMetres ?? 0)) / 1000),
  };
}
