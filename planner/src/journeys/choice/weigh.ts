import {
  ceilMinute,
  floorMinute,
  FORWARD,
  type RaptorPath,
  type RaptorRequest,
} from '../../search';
import { walkSeconds } from '../../streets';
import type { Call } from '../../timetable/layout';
import type { JourneyEnds } from '../legs/streetLegs';
import { transferMetres } from '../optimisePath';
import type { PlanningContext } from '../request';
import { alightingCall, arrivesAt, boardingCall, leavesAt } from '../rideCalls';
import type { StreetWay } from '../streetWays';
import { effortOf, weightsFor, type Candidate } from './rule';

type Way = Pick<StreetWay, 'metres' | 'seconds'>;

/** Measures a path for the rule. Its times come from its rides, and so have no penalty in them. */
export function weigh(
  context: PlanningContext,
  { request: { preferences }, accessEgress: { access, egress, via } }: JourneyEnds,
  raptorRequest: RaptorRequest,
  path: RaptorPath,
): Candidate {
  const { rides, ridesBeforeVia } = path;
  const boardings = rides.map(ride => boardingCall(context, ride));
  const alightings = rides.map(ride => alightingCall(context, ride));

  function waysBetween(index: number, off?: Call, onto?: Call): (Way | null | undefined)[] {
    if (via && index === ridesBeforeVia) {
      return [
        off ? via.inbound.get(off.stop) : via.fromOrigin,
        onto ? via.outbound.get(onto.stop) : via.toDestination,
      ];
    }
    if (!off || !onto) return [onto && access.get(onto.stop), off && egress.get(off.stop)];
    if (rides[index].seated) return [];

    const metres = transferMetres(context, raptorRequest, off.stop, onto.stop);
    return [{ metres, seconds: walkSeconds(metres, preferences.walkSpeed) }];
  }

  // Those before each ride, and then those after the last.
  const ways = [undefined, ...alightings].map((off, index) =>
    waysBetween(index, off, boardings.at(index)).filter(way => way != null),
  );
  const [leaves, arrives] = [boardings.map(leavesAt), alightings.map(arrivesAt)];
  const last = rides.length - 1;
  const departure = floorMinute(leaves[0]) - sum(ways[0], way => ceilMinute(way.seconds));
  const arrival = ceilMinute(arrives[last]) + sum(ways[last + 1], way => ceilMinute(way.seconds));

  const streetSeconds = ways.map(some => sum(some, way => way.seconds));
  const waits = rides.flatMap(({ seated }, index) =>
    index === 0 || seated ? [] : leaves[index] - arrives[index - 1] - streetSeconds[index],
  );
  const rideSeconds = rides.map((_, index) => arrives[index] - leaves[index]);
  const isForward = raptorRequest.direction === FORWARD;

  return {
    ...path,
    start: isForward ? departure : -arrival,
    end: isForward ? arrival : -departure,
    effort: effortOf(weightsFor(preferences), sum(streetSeconds, Number), waits),
    streetMetres: sum(ways.flat(), way => way.metres),
    longestRide: rides[rideSeconds.indexOf(Math.max(...rideSeconds))],
  };
}

function sum<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}
