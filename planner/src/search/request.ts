import type { DatedRun, Position, StopIndex } from '../timetable/layout';
import type { Direction } from './clock';
import type { StopLink, TransferTimes } from './TransferTimes';

/** Riding through any of the stops counts, and so does boarding or alighting there. */
interface ViaStops {
  kind: 'stops';
  stops: readonly StopIndex[];
}

/** A place that is passed on the street. A way that does not exist takes NEVER. */
interface ViaPoint {
  kind: 'point';
  inbound: readonly StopLink[];
  outbound: readonly StopLink[];
  secondsFromOrigin: number;
  secondsToDestination: number;
}

export type Via = ViaStops | ViaPoint;

export interface RaptorRequest {
  direction: Direction;
  access: readonly StopLink[];
  egress: readonly StopLink[];
  via: Via | null;
  /** At most 29, since labels keep their round in five bits. */
  maxTransfers: number;
  /** The Barrier bits that stop this rider. */
  avoid: number;
  /** The earliest pickup, in epoch seconds, for which a taxi-bus can still be booked. */
  bookableFrom: number;
  transferTimes: TransferTimes;
  /** With its penalties taken off, no journey starts sooner or ends later than this. */
  limits?: Span;
  /** Asked before each round. Once it says yes, the search ends with a PlanningError. */
  shouldStop?: () => boolean;
}

export interface Ride extends DatedRun {
  board: Position;
  alight: Position;
  /** The vehicle of the ride before goes on as this run. */
  seated: boolean;
}

/** A rider on a vehicle, from which a forward search can start. */
export interface Aboard extends DatedRun {
  board: Position;
  /** Where to get off, on this run or one that the vehicle goes on as. Null for any stop ahead. */
  exit: Pick<Ride, 'run' | 'alight'> | null;
  /** In epoch seconds. Nobody gets off sooner. */
  now: number;
  /** How far the vehicle is behind the times that the search knows. */
  lateSeconds: number;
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

/** A journey as the search finds it: runs and times, and no legs yet. */
export interface RaptorPath extends Rides, Span {
  transfers: number;
  /** The Barrier bits of all that it boards, rides and leaves. */
  barriers: number;
}

/** The request as the search sees it: backwards, it starts at the rider's destination. */
export function orient(request: RaptorRequest): RaptorRequest {
  const { direction, access, egress, via } = request;
  if (direction > 0) return request;

  return {
    ...request,
    access: egress,
    egress: access,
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
