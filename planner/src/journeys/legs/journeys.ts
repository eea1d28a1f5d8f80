import { expectedArrival, expectedDeparture, shownTime, type Journey } from '@halto/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { fareFor } from '../../fares';
import type { Ride, Rides } from '../../search';
import { findUpdate, instantOf, NONE } from '../../timetable/layout';
import type { DirectWay } from '../directWays';
import { encodeJourneyId } from '../ids/journeyIds';
import type { JourneyRequest, PlanningContext } from '../request';
import { callsOfRide } from '../rideCalls';
import { scheduleLegs, type JourneyEnds, type UnnumberedLeg } from './streetLegs';
import { transitLegs, type Detail } from './transitLegs';

export function transitJourney(
  context: PlanningContext,
  ends: JourneyEnds | null,
  journey: Rides,
  detail: Detail,
): Journey {
  const { timetable, tariff } = context;
  const { rides, ridesBeforeVia } = journey;
  const ridesId = encodeJourneyId(timetable, { kind: 'rides', rides });
  const stopsRidden = rides.map(ride => callsOfRide(context, ride).map(call => call.plannedStop));
  const legs = transitLegs(context, ends, journey, detail);

  return {
    id: ends
      ? encodeJourneyId(timetable, { kind: 'timed', request: ends.request, rides, ridesBeforeVia })
      : ridesId,
    ridesId,
    ...sumUp(context, legs),
    transfers: rides.filter(ride => !ride.seated).length - 1,
    fare: legs.some(leg => leg.longDistance) ? null : fareFor(tariff, timetable, stopsRidden),
    liveAt: oldestFeedTime(context, rides),
  };
}

export function directJourney(
  context: PlanningContext,
  request: JourneyRequest,
  { choice, legs }: DirectWay,
  start: number,
): Journey {
  return {
    id: encodeJourneyId(context.timetable, { kind: 'direct', request, choice, start }),
    ridesId: null,
    ...sumUp(context, scheduleLegs(legs, { planned: start, live: null })),
    transfers: 0,
    fare: null,
    liveAt: null,
  };
}

function sumUp(
  { now }: PlanningContext,
  legs: readonly UnnumberedLeg[],
): Pick<Journey, 'departAt' | 'arriveAt' | 'durationMin' | 'legs' | 'cancelled' | 'fetchedAt'> {
  const departAt = expectedDeparture(legs[0]);
  const arriveAt = expectedArrival(legs[legs.length - 1]);

  return {
    departAt,
    arriveAt,
    durationMin: differenceInMinutes(
      shownTime(arriveAt, 'arrival'),
      shownTime(departAt, 'departure'),
    ),
    legs: legs.map((leg, index) => ({ index, ...leg })),
    cancelled: legs.some(leg => leg.cancelled),
    fetchedAt: now.toISOString(),
  };
}

function oldestFeedTime(
  { live: { overlay } }: PlanningContext,
  rides: readonly Ride[],
): string | null {
  const updates = rides
    .map(({ run, day }) => findUpdate(overlay, run, day))
    .filter(update => update !== NONE);
  return updates.length === 0
    ? null
    : instantOf(Math.min(...updates.map(update => overlay.feedTime[update])));
}
