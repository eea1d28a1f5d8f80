import { expectedArrival, expectedDeparture, shownTime, type Journey } from '@halto/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { fareFor } from '../../fares';
import type { Ride, Rides } from '../../search';
import { findUpdate, instantOf, NONE } from '../../timetable/layout';
import type { DirectWay } from '../direct';
import type { Errand, World } from '../errand';
import { encodeJourneyId } from '../ids/journeyIds';
import { callsOfRide } from '../rideCalls';
import { streetLegs, type UnnumberedLeg } from './streetLegs';
import type { Doorsteps } from './stretches';
import { timedLegs, type Detail } from './timedLegs';

export function timedJourney(
  world: World,
  doorsteps: Doorsteps | null,
  journey: Rides,
  detail: Detail,
): Journey {
  const { timetable, tariff } = world;
  const { rides, ridesBeforeVia } = journey;
  const ridesId = encodeJourneyId(timetable, { kind: 'rides', rides });
  const stopsRidden = rides.map(ride => callsOfRide(world, ride).map(call => call.plannedStop));

  return {
    id: doorsteps
      ? encodeJourneyId(timetable, {
          kind: 'timed',
          errand: doorsteps.errand,
          rides,
          ridesBeforeVia,
        })
      : ridesId,
    ridesId,
    ...sumUp(world, timedLegs(world, doorsteps, journey, detail)),
    transfers: rides.filter(ride => !ride.seated).length - 1,
    fare: fareFor(tariff, timetable, stopsRidden),
    liveAt: oldestFeedTime(world, rides),
  };
}

export function directJourney(
  world: World,
  errand: Errand,
  { choice, legs }: DirectWay,
  start: number,
): Journey {
  return {
    id: encodeJourneyId(world.timetable, { kind: 'direct', errand, choice, start }),
    ridesId: null,
    ...sumUp(world, streetLegs(legs, { planned: start, live: null })),
    transfers: 0,
    fare: null,
    liveAt: null,
  };
}

function sumUp(
  { now }: World,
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

function oldestFeedTime({ live: { overlay } }: World, rides: readonly Ride[]): string | null {
  const updates = rides
    .map(({ run, day }) => findUpdate(overlay, run, day))
    .filter(update => update !== NONE);
  return updates.length === 0
    ? null
    : instantOf(Math.min(...updates.map(update => overlay.feedTime[update])));
}
