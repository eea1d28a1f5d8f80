import { encodePath, type RoutingPreferences } from '@halto/contract';
import { ceilMinute, floorMinute, type Ride, type Rides } from '../../search';
import type { StreetLeg } from '../directWays';
import { transferTimesFor } from '../raptorRequest';
import type { PlanningContext } from '../request';
import { alightingCall, arrivesAt, boardingCall, leavesAt, vehicleOf } from '../rideCalls';
import { rideLeg } from './rideLeg';
import { ridePath } from './ridePath';
import {
  moved,
  preferencesOf,
  scheduleLegs,
  shownSeconds,
  streetLegsBefore,
  traceLeg,
  type JourneyEnds,
  type LegTime,
  type UnnumberedLeg,
} from './streetLegs';

/** Only one journey read by its id has paths and steps. */
export type Detail = 'summary' | 'full';

export function transitLegs(
  context: PlanningContext,
  ends: JourneyEnds | null,
  journey: Rides,
  detail: Detail,
): UnnumberedLeg[] {
  const { rides } = journey;
  const preferences = preferencesOf(ends);
  const streetLegs = (index: number): StreetLeg[] =>
    streetLegsBefore(context, ends, journey, index).map(leg =>
      detail === 'full' ? traceLeg(context, leg, preferences) : leg,
    );

  const legs = rides.flatMap((ride, index) => {
    const before = streetLegs(index);
    const leg = rideLeg(context, ride, rides.at(index + 1)?.seated ?? false);
    markVia(context, ends, leg);

    if (detail === 'full') leg.path = encodePath(ridePath(context.timetable, ride));
    if (index === 0) return [...legsToFirstRide(context, before, ride), leg];
    return [...transferLegs(context, preferences, before, [rides[index - 1], ride]), leg];
  });

  const lastArrival = arrivalOf(context, rides[rides.length - 1]);
  return [...legs, ...scheduleLegs(streetLegs(rides.length), moved(lastArrival, ceilMinute))];
}

function markVia(
  { timetable }: PlanningContext,
  ends: JourneyEnds | null,
  leg: UnnumberedLeg,
): void {
  const group = ends?.request.via?.group;
  if (group == null) return;

  const ids = timetable.groups[group].stops.map(stop => timetable.stops[stop].id);
  for (const stop of leg.intermediateStops ?? []) if (ids.includes(stop.id)) stop.via = true;
}

function legsToFirstRide(
  context: PlanningContext,
  streetLegs: StreetLeg[],
  ride: Ride,
): UnnumberedLeg[] {
  const { plannedDeparture: planned, liveDeparture: live } = boardingCall(context, ride);
  return scheduleLegs(
    streetLegs,
    moved({ planned, live }, time => floorMinute(time) - shownSeconds(streetLegs)),
  );
}

/** A transfer that works never looks as if it did not: its walk is fitted between the two rides. */
function transferLegs(
  context: PlanningContext,
  preferences: RoutingPreferences,
  streetLegs: StreetLeg[],
  [off, onto]: [Ride, Ride],
): UnnumberedLeg[] {
  const alighting = alightingCall(context, off);
  const boarding = boardingCall(context, onto);
  const arrival = arrivalOf(context, off);
  const gap = leavesAt(boarding) - arrivesAt(alighting);

  const walk = streetLegs.reduce((sum, leg) => sum + leg.seconds, 0);
  const byRule = transferTimesFor(context, preferences).secondsBetween(
    vehicleOf(context, off, alighting.stop),
    vehicleOf(context, onto, boarding.stop),
  );
  const works = gap >= (streetLegs.length === 1 ? Math.min(walk, byRule) : walk);
  if (!works) return scheduleLegs(streetLegs, moved(arrival, ceilMinute));

  const fitted = streetLegs.map(leg => ({ ...leg, seconds: Math.min(leg.seconds, gap) }));
  const shownGap = floorMinute(leavesAt(boarding)) - ceilMinute(arrivesAt(alighting));
  return shownGap < 0
    ? scheduleLegs(fitted, arrival, gap)
    : scheduleLegs(fitted, moved(arrival, ceilMinute), shownGap);
}

function arrivalOf(context: PlanningContext, ride: Ride): LegTime {
  const { plannedArrival, liveArrival } = alightingCall(context, ride);
  return { planned: plannedArrival, live: liveArrival };
}
