import {
  changesOf,
  expectedDeparture,
  isRide,
  spareSeconds,
  type Fallback,
  type Journey,
  type Leg,
} from '@halto/contract';
import { ceilMinute, HOUR } from '../../search';
import { traceDirectWay } from '../directWays';
import { endOfNight } from '../endOfNight';
import type { PlanningContext } from '../request';
import { alightingCall, arrivesAt, boardingCall, leavesAt } from '../rideCalls';
import { fromRide, type Itinerary } from '../underWay/itinerary';
import { WayOnSearch, type WayOn } from '../underWay/WayOnSearch';
import { directJourney, transitJourney } from './journeys';

/** A loss up to this is worth naming even if it runs into the next morning. */
const BEARABLE_LOSS = 2 * HOUR;

/** Gives each ride that is boarded the quickest way on for a rider who does not get it. */
export function withFallbacks(
  context: PlanningContext,
  itinerary: Itinerary,
  journey: Journey,
): Journey {
  const rides = journey.legs.filter(isRide);
  const lost = changesOf(journey.legs)
    .filter(change => !change.off.cancelled && (change.onto.cancelled || spareSeconds(change) < 0))
    .map(change => change.onto);

  const fallbackFor = (leg: Leg, index: number): Fallback | null => {
    if (lost.includes(leg)) return insteadOf(context, itinerary, index);
    return afterMissing(context, index === 0 ? fromRide(context, itinerary, 0) : itinerary, index);
  };
  const legs = journey.legs.map(leg =>
    isRide(leg) && !leg.staySeated
      ? { ...leg, ifMissed: fallbackFor(leg, rides.indexOf(leg)) }
      : leg,
  );
  return { ...journey, legs };
}

/** The rider goes on from where they get off, and need not wait for the lost ride's time. */
function insteadOf(context: PlanningContext, itinerary: Itinerary, index: number): Fallback | null {
  const [off, lost] = itinerary.rides.slice(index - 1);
  const knownAt = Math.min(context.now.getTime() / 1000, leavesAt(boardingCall(context, lost)));
  const now = Math.max(Math.ceil(knownAt), arrivesAt(alightingCall(context, off)));

  const ways = new WayOnSearch(context, itinerary, index - 1).after(off, { now, lateSeconds: 0 });
  return quickestTonight(context, itinerary, index, ways, now);
}

/** The rider reaches the stop just after the vehicle has left. */
function afterMissing(
  context: PlanningContext,
  itinerary: Itinerary,
  index: number,
): Fallback | null {
  const missed = boardingCall(context, itinerary.rides[index]);
  const stranded = leavesAt(missed) + 1;

  const ways = new WayOnSearch(context, itinerary, index).from(missed.stop, stranded);
  const byRide = quickestTonight(context, itinerary, index, ways, stranded);
  if (!itinerary.ends.accessEgress.egress.has(missed.stop)) return byRide;

  const onFoot = walkAllOf(context, fromRide(context, itinerary, index), ceilMinute(stranded));
  return onFoot && (!byRide || onFoot.arriveAt <= byRide.arriveAt) ? onFoot : byRide;
}

function quickestTonight(
  context: PlanningContext,
  { rides }: Itinerary,
  index: number,
  ways: readonly WayOn[],
  time: number,
): Fallback | null {
  const way = ways.at(-1);
  const usualEnd = arrivesAt(alightingCall(context, rides[rides.length - 1]));
  if (!way || way.end > Math.max(endOfNight(context, time), usualEnd + BEARABLE_LOSS)) return null;

  const journey = transitJourney(context, way.ends, way, 'summary');
  const rideLegs = journey.legs.filter(isRide);
  const next = rideLegs.at(index) ?? journey.legs.at(rideLegs[index - 1].index + 1);
  return next ? fallbackOf(journey, next) : null;
}

function walkAllOf(
  context: PlanningContext,
  { ends: { request } }: Itinerary,
  start: number,
): Fallback | null {
  const mode = request.preferences.bikeCarriage ? 'bike' : 'walk';
  const way = traceDirectWay(context.streets, request, { mode });
  const journey = way && directJourney(context, request, way, start);
  return journey && fallbackOf(journey, journey.legs[0]);
}

function fallbackOf({ id, arriveAt }: Journey, next: Leg): Fallback {
  const { line, vehicle } = next;
  return { line, vehicle, departAt: expectedDeparture(next), arriveAt, journeyId: id };
}
