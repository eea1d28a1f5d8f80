import {
  FORWARD,
  NEVER,
  RangeSearch,
  type Aboard,
  type RaptorPath,
  type RaptorRequest,
  type Ride,
} from '../../search';
import type { StopIndex } from '../../timetable/layout';
import type { Candidate } from '../choice/rule';
import { weigh } from '../choice/weigh';
import { optimisePath } from '../optimisePath';
import { raptorRequestFor } from '../raptorRequest';
import type { PlanningContext } from '../request';
import { arrivesAt, boardsTwice, callsOfRide } from '../rideCalls';
import { isViaAhead, lastOnVehicle, transfersOf, withWayOn, type Itinerary } from './itinerary';

/** A whole journey, of which the search has planned the rest. */
export type WayOn = Itinerary & Candidate;

export type Progress = Pick<Aboard, 'now' | 'lateSeconds'>;

/** Plans a journey anew from one of its rides on. The rides before that one stay. */
export class WayOnSearch {
  readonly request: RaptorRequest;
  private readonly search: RangeSearch;

  constructor(
    private readonly context: PlanningContext,
    private readonly itinerary: Itinerary,
    private readonly index: number,
  ) {
    const { request, accessEgress } = itinerary.ends;
    const whole = raptorRequestFor(context, request, accessEgress, FORWARD);

    this.request = {
      ...whole,
      access: [],
      via: isViaAhead(context, itinerary, index) ? whole.via : null,
    };
    this.search = new RangeSearch(context.router, this.request, context.live.overlay);
  }

  /** For a rider who gets off where a ride ends. Like all answers here, the earliest is last. */
  after(ride: Ride, progress: Progress, exit = ride): WayOn[] {
    return this.search
      .aboard({ ...ride, ...progress, exit }, this.transfersLeft(ride))
      .flatMap(path => this.wayOn(this.polished(path, lastOnVehicle(path) + 1), ride.seated));
  }

  /** For a rider who may get off at any stop ahead. */
  aboard(ride: Ride, progress: Progress, mostTransfers?: number): WayOn[] {
    return this.search
      .aboard({ ...ride, ...progress, exit: null }, this.transfersLeft(ride, mostTransfers))
      .flatMap(path => this.wayOn(this.withBestExit(path, progress), ride.seated));
  }

  /** For a rider who stands at a stop. */
  from(stop: StopIndex, time: number): WayOn[] {
    const { context, itinerary, index } = this;
    const request = {
      ...this.request,
      access: this.request.transferTimes.linksAround(stop, FORWARD),
      via: viaSeenFrom(stop, this.request.via),
    };

    return new RangeSearch(context.router, request, context.live.overlay)
      .range(time, time, this.transfersLeft(itinerary.rides[index]))
      .after.flatMap(path => this.wayOn(this.polished(path, 0), false));
  }

  private transfersLeft(ride: Ride, most = this.request.maxTransfers): number {
    return Math.max(0, most - transfersOf([...this.itinerary.rides.slice(0, this.index), ride]));
  }

  /** Polishing may move the exit too, among the stops that the vehicle has yet to reach. */
  private withBestExit(path: RaptorPath, { now, lateSeconds }: Progress): RaptorPath {
    const last = lastOnVehicle(path);
    const ride = path.rides[last];
    const reached = callsOfRide(this.context, ride).findLastIndex(call => arrivesAt(call) < now);
    const board = ride.board + Math.max(0, reached);
    if (lateSeconds !== 0 || board === ride.alight) return this.polished(path, last + 1);

    const { rides } = this.polished(
      { ...path, rides: path.rides.with(last, { ...ride, board }) },
      last,
    );
    return { ...path, rides: rides.with(last, { ...ride, alight: rides[last].alight }) };
  }

  /** The first rides stay as they are, and so does the stop at which the next is boarded. */
  private polished(path: RaptorPath, fixed: number): RaptorPath {
    if (fixed === path.rides.length) return path;

    const accessEgress = { ...this.itinerary.ends.accessEgress, access: new Map() };
    const beforeVia = (path.ridesBeforeVia ?? 0) - fixed;
    const { rides } = optimisePath(this.context, this.request, accessEgress, {
      ...path,
      rides: path.rides.slice(fixed),
      ridesBeforeVia: beforeVia > 0 ? beforeVia : null,
    });
    return { ...path, rides: [...path.rides.slice(0, fixed), ...rides] };
  }

  private wayOn(path: RaptorPath, seated: boolean): WayOn[] {
    const rest = { ...path, rides: path.rides.with(0, { ...path.rides[0], seated }) };
    const { ends, ...whole } = withWayOn(this.itinerary, this.index, rest);
    if (boardsTwice(whole.rides)) return [];

    const transfers = transfersOf(whole.rides);
    const weighed = weigh(this.context, ends, this.request, { ...path, ...whole, transfers });
    // Only the search knows how late a vehicle with no live data is.
    return [{ ...weighed, ends, end: Math.max(weighed.end, path.end) }];
  }
}

function viaSeenFrom(stop: StopIndex, via: RaptorRequest['via']): RaptorRequest['via'] {
  if (via?.kind !== 'point') return via;
  const secondsFromOrigin = via.inbound.find(link => link.stop === stop)?.seconds ?? NEVER;
  return { ...via, secondsFromOrigin };
}
