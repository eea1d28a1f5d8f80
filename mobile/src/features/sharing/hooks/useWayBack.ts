import {
  carTripsApi,
  metresBetween,
  pointId,
  type CarBooking,
  type Leg,
  type Point,
} from '@halto/contract';
import { useApiQuery, type Remote } from '../../../api';
import { useLocation } from '../../../hooks';
import { useSentPosition } from '../../../hooks/useSentPosition';
import { useSteadyPosition } from './useSteadyPosition';

const AT_STATION_METRES = 100;
/** The drive is planned again once the rider has covered this share of it. */
const REPLAN_SHARE = 0.1;

export interface WayBack {
  from: Point | null;
  atStation: boolean;
  drive: Remote<Leg>;
}

/** The drive to a booking's station, from the rider's position unless a start is given. */
export function useWayBack(booking: CarBooking | undefined, start?: Point): WayBack {
  const position = useSentPosition(useLocation().position);
  const here = start ?? position;
  const metres = here && booking ? metresBetween(here, booking.station) : Infinity;
  const atStation = metres <= AT_STATION_METRES;
  const from = useSteadyPosition(here, Math.max(AT_STATION_METRES, metres * REPLAN_SHARE));

  const request =
    booking && from && !atStation
      ? { query: { from: pointId(from), to: pointId(booking.station) } }
      : null;
  const answer = useApiQuery(carTripsApi.drive, request, { keepPrevious: true });
  return { from, atStation, drive: { ...answer, data: answer.data?.leg } };
}
