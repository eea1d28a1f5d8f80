import { DEFAULT_ROUTING_PREFERENCES, type Fallback } from '@halto/contract';
import { resolvePlace, type ResolvedPlace } from '../../places/resolvePlace';
import {
  ceilMinute,
  dayAt,
  dayBegins,
  FORWARD,
  HOUR,
  NEVER,
  RangeSearch,
  type RaptorRequest,
  type Rides,
} from '../../search';
import { instantOf, lineOf, type Call, type StopIndex } from '../../timetable/layout';
import { findAccessEgress } from '../accessEgress';
import { raptorRequestFor } from '../raptorRequest';
import type { PlanningContext } from '../request';
import { alightingCall, arrivesAt, boardingCall, callsOfRide, leavesAt } from '../rideCalls';
import type { JourneyEnds } from './streetLegs';

/** "Tonight" lasts until this time of the morning. */
const NIGHT_ENDS = 4 * HOUR;
/** A loss up to this is worth naming even if it runs into the next morning. */
const BEARABLE_LOSS = 2 * HOUR;

/** The quickest way on for a rider who reaches the stop of a ride just after it has left. */
export function fallbackFor(
  context: PlanningContext,
  ends: JourneyEnds | null,
  journey: Rides,
  index: number,
  walkSeconds: number,
): Fallback | null {
  const { rides } = journey;
  const missed = boardingCall(context, rides[index]);
  const reached = arrivesAt(alightingCall(context, rides[index - 1])) + walkSeconds;
  const stranded = Math.max(leavesAt(missed) + 1, reached);

  const raptorRequest = raptorRequestFrom(
    context,
    ends ?? stopsAsEnds(context, journey),
    journey,
    index,
  );
  const next = new RangeSearch(context.router, raptorRequest, context.live.overlay).earliestArrival(
    stranded,
  );

  const rest = raptorRequest.via
    ? undefined
    : raptorRequest.egress.find(link => link.stop === missed.stop);
  const onFoot = rest ? ceilMinute(stranded) + rest.seconds : Infinity;
  if (rest && onFoot <= (next?.end ?? Infinity)) {
    return { line: null, departAt: instantOf(ceilMinute(stranded)), arriveAt: instantOf(onFoot) };
  }

  const usualEnd = arrivesAt(alightingCall(context, rides[rides.length - 1]));
  if (!next || next.end > Math.max(endOfNight(context, stranded), usualEnd + BEARABLE_LOSS))
    return null;

  const [ride] = next.rides;
  return {
    line: lineOf(context.timetable, ride.run).name,
    departAt: instantOf(leavesAt(boardingCall(context, ride))),
    arriveAt: instantOf(next.end),
  };
}

function raptorRequestFrom(
  context: PlanningContext,
  { request, accessEgress }: JourneyEnds,
  { rides, ridesBeforeVia }: Rides,
  index: number,
): RaptorRequest {
  const raptorRequest = raptorRequestFor(context, request, accessEgress, FORWARD);
  const { via } = raptorRequest;
  const done = rides.slice(0, index);

  const isViaPassed =
    via?.kind === 'stops'
      ? done.some(ride => callsOfRide(context, ride).some(call => via.stops.includes(call.stop)))
      : (ridesBeforeVia ?? 0) <= index;

  const { stop } = boardingCall(context, rides[index]);
  return {
    ...raptorRequest,
    access: raptorRequest.transferTimes.linksAround(stop, FORWARD),
    via: isViaPassed ? null : viaSeenFrom(stop, via),
    maxTransfers: Math.max(
      0,
      raptorRequest.maxTransfers - done.filter(ride => !ride.seated).length,
    ),
  };
}

function viaSeenFrom(stop: StopIndex, via: RaptorRequest['via']): RaptorRequest['via'] {
  if (via?.kind !== 'point') return via;
  const secondsFromOrigin = via.inbound.find(link => link.stop === stop)?.seconds ?? NEVER;
  return { ...via, secondsFromOrigin };
}

/** A journey named by its rides alone goes from its first stop to its last. */
function stopsAsEnds(context: PlanningContext, { rides }: Rides): JourneyEnds {
  const { timetable } = context;
  const placeAt = ({ stop }: Call): ResolvedPlace =>
    resolvePlace(timetable, timetable.stops[stop].id);
  const request = {
    from: placeAt(boardingCall(context, rides[0])),
    via: null,
    to: placeAt(alightingCall(context, rides[rides.length - 1])),
    preferences: DEFAULT_ROUTING_PREFERENCES,
  };
  return { request, accessEgress: findAccessEgress(context, request) };
}

function endOfNight({ timetable: { timeZone } }: PlanningContext, time: number): number {
  return dayBegins(timeZone, dayAt(timeZone, time - NIGHT_ENDS, FORWARD) + 1, FORWARD) + NIGHT_ENDS;
}
