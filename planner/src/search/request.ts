import type { DatedRun, Position, StopIndex } from '../timetable/layout';
import type { ChangeRules, StopLink } from './ChangeRules';
import type { Direction } from './clock';

/** Riding through any of the stops counts, and so does boarding or alighting there. */
interface ViaStops {
  kind: 'stops';
  stops: readonly StopIndex[];
}

/** A place that is passed on the street. A way that does not exist takes NEVER. */
export interface ViaPoint {
  kind: 'point';
  inbound: readonly StopLink[];
  outbound: readonly StopLink[];
  secondsFromOrigin: number;
  secondsToDestination: number;
}

export interface SearchRequest {
  direction: Direction;
  origin: readonly StopLink[];
  destination: readonly StopLink[];
  via: ViaStops | ViaPoint | null;
  maxTransfers: number;
  /** The Barrier bits that stop this rider. */
  avoid: number;
  /** The earliest pickup, in epoch seconds, for which a taxi-bus can still be booked. */
  bookableFrom: number;
  changes: ChangeRules;
}

export interface Ride extends DatedRun {
  board: Position;
  alight: Position;
  /** The vehicle of the ride before goes on as this run. */
  seated: boolean;
}

export interface Rides {
  rides: Ride[];
  /** How many of the rides come before the via point, or null without one. */
  ridesBeforeVia: number | null;
}

/** When a journey starts and ends on the search's clock, in whole minutes as a rider sees them. */
export interface Span {
  start: number;
  end: number;
}

export interface Connection extends Rides, Span {
  transfers: number;
  cancelled: boolean;
}

/** The request as the search sees it: backwards, it starts at the rider's destination. */
export function orient(request: SearchRequest): SearchRequest {
  const { direction, origin, destination, via } = request;
  if (direction > 0) return request;

  return {
    ...request,
    origin: destination,
    destination: origin,
    via:
      via?.kind === 'point'
        ? {
            kind: 'point',
            inbound: via.outbound,
            outbound: via.inbound,
            secondsFromOrigin: via.secondsToDestination,
            secondsToDestination: via.secondsFromOrigin,
          }
        : via,
  };
}
