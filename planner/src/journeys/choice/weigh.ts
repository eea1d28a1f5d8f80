import {
  barriersAt,
  ceilMinute,
  floorMinute,
  FORWARD,
  type RaptorPath,
  type RaptorRequest,
} from '../../search';
import { walkSeconds } from '../../streets';
import { streetLegsBefore, type JourneyEnds } from '../legs/streetLegs';
import type { PlanningContext } from '../request';
import { alightingCall, arrivesAt, boardingCall, leavesAt } from '../rideCalls';
import type { StreetWay } from '../streetWays';
import { effortOf, weightsFor, type Candidate } from './rule';

type Way = Pick<StreetWay, 'metres' | 'seconds'>;

/** Measures a path for the rule. Its times come from its rides, and so have no penalty in them. */
export function weigh(
  context: PlanningContext,
  ends: JourneyEnds,
  { direction, transferTimes }: RaptorRequest,
  path: RaptorPath,
): Candidate {
  const { preferences } = ends.request;
  const { rides, ridesBeforeVia, transfers } = path;
  const boardings = rides.map(ride => boardingCall(context, ride));
  const alightings = rides.map(ride => alightingCall(context, ride));

  // Those before each ride, and then those after the last.
  const ways = [...rides, null].map((_, index): Way[] => {
    const isTransfer = index > 0 && index < rides.length && index !== ridesBeforeVia;
    const metres =
      isTransfer && !rides[index].seated
        ? transferTimes.metresBetween(alightings[index - 1].stop, boardings[index].stop)
        : null;
    return metres === null
      ? streetLegsBefore(context, ends, path, index)
      : [{ metres, seconds: walkSeconds(metres, preferences.walkSpeed) }];
  });
  const [leaves, arrives] = [boardings.map(leavesAt), alightings.map(arrivesAt)];
  const last = rides.length - 1;
  const departure = floorMinute(leaves[0]) - sum(ways[0], way => ceilMinute(way.seconds));
  const arrival = ceilMinute(arrives[last]) + sum(ways[last + 1], way => ceilMinute(way.seconds));

  const streetSeconds = ways.map(some => sum(some, way => way.seconds));
  const waits = [...rides.keys()]
    .filter(index => index > 0 && !rides[index].seated)
    .map(index => leaves[index] - arrives[index - 1] - streetSeconds[index]);
  const rideSeconds = rides.map((_, index) => arrives[index] - leaves[index]);
  // Polishing may have moved a change away from a skipped stop, or from one that needs booking.
  const barriers = rides.reduce(
    (all, { run, board, alight }, index) =>
      all |
      barriersAt(context.timetable, run, board, boardings[index]).boarding |
      barriersAt(context.timetable, run, alight, alightings[index]).alighting,
    0,
  );
  const isForward = direction === FORWARD;

  return {
    rides,
    ridesBeforeVia,
    transfers,
    barriers: path.barriers & barriers,
    start: isForward ? departure : -arrival,
    end: isForward ? arrival : -departure,
    effort: effortOf(weightsFor(preferences), sum(streetSeconds, Number), waits),
    streetMetres: sum(ways, some => sum(some, way => way.metres)),
    longestRide: rides[rideSeconds.indexOf(Math.max(...rideSeconds))],
  };
}

function sum<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}
