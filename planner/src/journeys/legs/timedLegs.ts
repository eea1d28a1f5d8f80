import { encodePath, type RoutingPreferences } from '@halto/contract';
import { ceilMinute, floorMinute, type Ride, type Rides } from '../../search';
import type { DirectLeg } from '../direct';
import type { World } from '../errand';
import { alightingCall, arrivesAt, boardingCall, leavesAt, vehicleOf } from '../rideCalls';
import { changeRulesFor } from '../searchRequest';
import { fallbackFor } from './fallbacks';
import { rideLeg } from './rideLeg';
import { ridePath } from './ridePath';
import { moved, shownSeconds, streetLegs, type Moment, type UnnumberedLeg } from './streetLegs';
import { preferencesOf, stretchesBefore, traceStretch, type Doorsteps } from './stretches';

/** Only one journey read by its id has paths, steps and fallbacks. */
export type Detail = 'summary' | 'full';

export function timedLegs(
  world: World,
  doorsteps: Doorsteps | null,
  journey: Rides,
  detail: Detail,
): UnnumberedLeg[] {
  const { rides } = journey;
  const preferences = preferencesOf(doorsteps);
  const stretches = (index: number): DirectLeg[] =>
    stretchesBefore(world, doorsteps, journey, index).map(stretch =>
      detail === 'full' ? traceStretch(world, stretch, preferences) : stretch,
    );

  const legs = rides.flatMap((ride, index) => {
    const before = stretches(index);
    const leg = rideLeg(world, ride, rides.at(index + 1)?.seated ?? false);

    if (detail === 'full') leg.path = encodePath(ridePath(world.timetable, ride));
    if (index === 0) return [...legsToFirstRide(world, before, ride), leg];

    if (detail === 'full' && !ride.seated)
      leg.ifMissed = fallbackFor(world, doorsteps, journey, index, shownSeconds(before));
    return [...changeLegs(world, preferences, before, [rides[index - 1], ride]), leg];
  });

  const lastArrival = arrivalOf(world, rides[rides.length - 1]);
  return [...legs, ...streetLegs(stretches(rides.length), moved(lastArrival, ceilMinute))];
}

function legsToFirstRide(world: World, stretches: DirectLeg[], ride: Ride): UnnumberedLeg[] {
  const { plannedDeparture: planned, liveDeparture: live } = boardingCall(world, ride);
  return streetLegs(
    stretches,
    moved({ planned, live }, time => floorMinute(time) - shownSeconds(stretches)),
  );
}

/** A change that works never looks as if it did not: its walk is fitted between the two rides. */
function changeLegs(
  world: World,
  preferences: RoutingPreferences,
  stretches: DirectLeg[],
  [off, onto]: [Ride, Ride],
): UnnumberedLeg[] {
  const exit = alightingCall(world, off);
  const entry = boardingCall(world, onto);
  const arrival = arrivalOf(world, off);
  const gap = leavesAt(entry) - arrivesAt(exit);

  const walk = stretches.reduce((sum, stretch) => sum + stretch.seconds, 0);
  const byRule = changeRulesFor(world, preferences).secondsBetween(
    vehicleOf(world, off, exit.stop),
    vehicleOf(world, onto, entry.stop),
  );
  const works = gap >= (stretches.length === 1 ? Math.min(walk, byRule) : walk);
  if (!works) return streetLegs(stretches, moved(arrival, ceilMinute));

  const fitted = stretches.map(stretch => ({
    ...stretch,
    seconds: Math.min(stretch.seconds, gap),
  }));
  const shownGap = floorMinute(leavesAt(entry)) - ceilMinute(arrivesAt(exit));
  return shownGap < 0
    ? streetLegs(fitted, arrival, gap)
    : streetLegs(fitted, moved(arrival, ceilMinute), shownGap);
}

function arrivalOf(world: World, ride: Ride): Moment {
  const { plannedArrival, liveArrival } = alightingCall(world, ride);
  return { planned: plannedArrival, live: liveArrival };
}
