import { DEFAULT_ROUTING_PREFERENCES, type Fallback } from '@halto/contract';
import { resolvePlace } from '../../places/resolvePlace';
import {
  ceilMinute,
  dayAt,
  dayBegins,
  FORWARD,
  HOUR,
  NEVER,
  Sweep,
  type Rides,
  type SearchRequest,
} from '../../search';
import { instantOf, lineOf, type StopIndex } from '../../timetable/layout';
import { findApproaches } from '../approaches';
import type { World } from '../errand';
import { alightingCall, arrivesAt, boardingCall, callsOfRide, leavesAt } from '../rideCalls';
import { searchRequestFor } from '../searchRequest';
import type { Doorsteps } from './stretches';

/** "Tonight" lasts until this time of the morning. */
const NIGHT_ENDS = 4 * HOUR;
/** A loss up to this is worth naming even if it runs into the next morning. */
const BEARABLE_LOSS = 2 * HOUR;

/** The quickest way on for a rider who reaches the stop of a ride just after it has left. */
export function fallbackFor(
  world: World,
  doorsteps: Doorsteps | null,
  journey: Rides,
  index: number,
  walkSeconds: number,
): Fallback | null {
  const { rides } = journey;
  const missed = boardingCall(world, rides[index]);
  const reached = arrivesAt(alightingCall(world, rides[index - 1])) + walkSeconds;
  const stranded = Math.max(leavesAt(missed) + 1, reached);

  const request = requestFrom(world, doorsteps ?? stopsAsDoorsteps(world, journey), journey, index);
  const next = new Sweep(world.router, request, world.live.overlay).soonest(stranded);

  const rest = request.via
    ? undefined
    : request.destination.find(link => link.stop === missed.stop);
  const onFoot = rest ? ceilMinute(stranded) + rest.seconds : Infinity;
  if (rest && onFoot <= (next?.end ?? Infinity)) {
    return { line: null, departAt: instantOf(ceilMinute(stranded)), arriveAt: instantOf(onFoot) };
  }

  const usualEnd = arrivesAt(alightingCall(world, rides[rides.length - 1]));
  if (!next || next.end > Math.max(endOfNight(world, stranded), usualEnd + BEARABLE_LOSS))
    return null;

  const [ride] = next.rides;
  return {
    line: lineOf(world.timetable, ride.run).name,
    departAt: instantOf(leavesAt(boardingCall(world, ride))),
    arriveAt: instantOf(next.end),
  };
}

function requestFrom(
  world: World,
  { errand, approaches }: Doorsteps,
  { rides, ridesBeforeVia }: Rides,
  index: number,
): SearchRequest {
  const request = searchRequestFor(world, errand, approaches, FORWARD);
  const { via } = request;
  const done = rides.slice(0, index);

  const isViaPassed =
    via?.kind === 'stops'
      ? done.some(ride => callsOfRide(world, ride).some(call => via.stops.includes(call.stop)))
      : (ridesBeforeVia ?? 0) <= index;

  const { stop } = boardingCall(world, rides[index]);
  return {
    ...request,
    origin: request.changes.linksAround(stop, FORWARD),
    via: isViaPassed ? null : viaSeenFrom(stop, via),
    maxTransfers: Math.max(0, request.maxTransfers - done.filter(ride => !ride.seated).length),
  };
}

function viaSeenFrom(stop: StopIndex, via: SearchRequest['via']): SearchRequest['via'] {
  if (via?.kind !== 'point') return via;
  const secondsFromOrigin = via.inbound.find(link => link.stop === stop)?.seconds ?? NEVER;
  return { ...via, secondsFromOrigin };
}

/** A journey named by its rides alone goes from its first stop to its last. */
function stopsAsDoorsteps(world: World, { rides }: Rides): Doorsteps {
  const { timetable } = world;
  const errand = {
    from: resolvePlace(timetable, timetable.stops[boardingCall(world, rides[0]).stop].id),
    via: null,
    to: resolvePlace(
      timetable,
      timetable.stops[alightingCall(world, rides[rides.length - 1]).stop].id,
    ),
    preferences: DEFAULT_ROUTING_PREFERENCES,
  };
  return { errand, approaches: findApproaches(world, errand) };
}

function endOfNight({ timetable: { timeZone } }: World, time: number): number {
  return dayBegins(timeZone, dayAt(timeZone, time - NIGHT_ENDS, FORWARD) + 1, FORWARD) + NIGHT_ENDS;
}
