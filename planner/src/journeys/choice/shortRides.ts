import { metresBetween } from '@halto/contract';
import { MINUTE, type RaptorPath } from '../../search';
import { MAX_TRANSFER_METRES, REACH_METRES, walkSeconds } from '../../streets';
import type { JourneyRequest, PlanningContext } from '../request';
import { alightingCall, arrivesAt, boardingCall, leavesAt } from '../rideCalls';
import { profileOf } from '../streetWays';

const SHORT_RIDE = 3 * MINUTE;
/** Nobody walks this much further to be spared a transfer. */
const MOST_EXTRA_METRES = 400;
const MOST_DETOUR = 1.5;

/**
 * A search takes any ride to keep each walk within its limit, even one stop between two long walks.
 * These are the paths that walk past such a ride.
 */
export function walksPastShortRides(
  context: PlanningContext,
  request: JourneyRequest,
  path: RaptorPath,
): RaptorPath[] {
  if (path.transfers === 0 || request.via) return [];

  return path.rides.flatMap((_, index) =>
    canWalkPast(context, request, path, index)
      ? { ...path, rides: path.rides.toSpliced(index, 1), transfers: path.transfers - 1 }
      : [],
  );
}

function canWalkPast(
  context: PlanningContext,
  { from, to, preferences }: JourneyRequest,
  { rides }: RaptorPath,
  index: number,
): boolean {
  const { stops } = context.timetable;
  const [ride, next] = [rides[index], rides.at(index + 1)];
  const [entry, exit] = [boardingCall(context, ride), alightingCall(context, ride)];
  if (ride.seated || next?.seated || arrivesAt(exit) - leavesAt(entry) > SHORT_RIDE) return false;

  const off = index > 0 ? alightingCall(context, rides[index - 1]) : undefined;
  const onto = next && boardingCall(context, next);
  const [start, end] = [off ? stops[off.stop] : from.place, onto ? stops[onto.stop] : to.place];
  const limit = off && onto ? MAX_TRANSFER_METRES : REACH_METRES.walk;

  const around = metresBetween(start, stops[entry.stop]) + metresBetween(stops[exit.stop], end);
  const longest = MOST_DETOUR * around + MOST_EXTRA_METRES;
  if (longest <= limit || metresBetween(start, end) > around + MOST_EXTRA_METRES) return false;

  const walk = context.streets.measure(start, end, profileOf('walk', preferences), longest);
  if (!walk || walk.metres <= limit) return false;

  const seconds = walkSeconds(walk.metres, preferences.walkSpeed);
  return !off || !onto || arrivesAt(off) + seconds + MINUTE <= leavesAt(onto);
}
