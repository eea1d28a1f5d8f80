import { Barrier, dayAt, directRides, FORWARD, type RaptorRequest, type Ride } from '../search';
import type { StopIndex } from '../timetable/layout';
import { waysAtEnds } from './accessEgress';
import { canChange } from './canChange';
import { isCancelled, type Candidate } from './choice/rule';
import { weigh } from './choice/weigh';
import type { JourneyEnds } from './legs/streetLegs';
import type { PlanningContext } from './request';
import { alightingCall, boardingCall, callsOfRide, platformsAt } from './rideCalls';

/**
 * The journey with one ride swapped for a cancelled one between the same stops, if that leaves its
 * times as they are. A search keeps only one of two such journeys, but a rider may know the other.
 */
export function cancelledTwin(
  context: PlanningContext,
  ends: JourneyEnds,
  request: RaptorRequest,
  journey: Candidate,
): Candidate | undefined {
  const { run, closures } = context.live.overlay;
  if (run.length + closures.size === 0 || isCancelled(journey)) return undefined;

  const barriers = journey.barriers | Barrier.cancelled;
  return journey.rides
    .flatMap((_, index) =>
      cancelledInstead(context, request, journey, index)
        .map(ride => ({ ...journey, barriers, rides: journey.rides.with(index, ride) }))
        .filter(twin => wouldWork(context, ends, request, twin, index)),
    )
    .find(twin => {
      const { start, end } = weigh(context, ends, request, twin);
      return start === journey.start && end === journey.end;
    });
}

function cancelledInstead(
  context: PlanningContext,
  request: RaptorRequest,
  { rides, start, end }: Candidate,
  index: number,
): Ride[] {
  const { timetable, router, live } = context;
  if (rides[index].seated || rides.at(index + 1)?.seated) return [];

  const [from, until] = request.direction === FORWARD ? [start, end] : [-end, -start];
  const day = dayAt(timetable.timeZone, from, FORWARD);
  const schedule = router.schedules.scheduleFor(live.overlay, day, FORWARD);
  const { callsAtStop, calls } = schedule;
  const hasCancellation = (stop: StopIndex): boolean =>
    callsAtStop.rows
      .subarray(callsAtStop.first[stop], callsAtStop.first[stop + 1])
      .some(call => (calls.boardBarriers[call] | calls.alightBarriers[call]) & Barrier.cancelled);

  const fromStops = platformsAt(context, boardingCall(context, rides[index]));
  const toStops = platformsAt(context, alightingCall(context, rides[index]));
  if (![...fromStops, ...toStops].some(hasCancellation)) return [];

  return directRides(schedule, { ...request, fromStops, toStops, from, until })
    .map(({ ride }) => ride)
    .filter(ride =>
      [boardingCall(context, ride), alightingCall(context, ride)].some(
        call => call.cancelled || call.skipped,
      ),
    );
}

/** Had the ride at the index not been cancelled. */
function wouldWork(
  context: PlanningContext,
  ends: JourneyEnds,
  { via, transferTimes }: RaptorRequest,
  twin: Candidate,
  index: number,
): boolean {
  const { rides } = twin;
  const { toFirstStop, fromLastStop } = waysAtEnds(ends.accessEgress, twin);
  const stops = rides.flatMap(ride => callsOfRide(context, ride).map(call => call.stop));

  return (
    toFirstStop.has(stops[0]) &&
    fromLastStop.has(stops[stops.length - 1]) &&
    (via?.kind !== 'stops' || stops.some(stop => via.stops.includes(stop))) &&
    [index, index + 1]
      .filter(change => change > 0 && change < rides.length)
      .every(change => canChange(context, transferTimes, { ...twin, ends }, change))
  );
}
