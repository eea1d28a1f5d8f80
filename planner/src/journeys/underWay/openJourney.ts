import { isRide, t, type Journey, type Leg } from '@halto/contract';
import { PlanningError } from '../../errors';
import { findAccessEgress } from '../accessEgress';
import { traceDirectWay } from '../directWays';
import { decodeJourneyId, outdatedJourney } from '../ids/journeyIds';
import { directJourney, transitJourney } from '../legs/journeys';
import type { Detail } from '../legs/transitLegs';
import type { JourneyRequest, PlanningContext } from '../request';
import { boardingCall } from '../rideCalls';
import { betweenItsStops, type Itinerary } from './itinerary';

/** A journey, with all that it takes to plan parts of it anew. */
interface OpenedJourney {
  journey: Journey;
  request: JourneyRequest;
  /** Null for a journey with no ride. */
  itinerary: Itinerary | null;
}

/** A journey's id, and the index of one of its legs. */
export interface LegName {
  id: string;
  index: number;
}

/** Takes a journey's `id` or `ridesId`. */
export function openJourney(context: PlanningContext, id: string, detail: Detail): OpenedJourney {
  const key = decodeJourneyId(context.timetable, id);
  if (key.kind === 'rides') {
    const itinerary = betweenItsStops(context, key.rides);
    const journey = transitJourney(context, null, itinerary, detail);
    return { journey, request: itinerary.ends.request, itinerary };
  }

  const { request } = key;
  if (key.kind === 'timed') {
    const { plannedDeparture } = boardingCall(context, key.rides[0]);
    const ends = { request, accessEgress: findAccessEgress(context, request, plannedDeparture) };
    return {
      journey: transitJourney(context, ends, key, detail),
      request,
      itinerary: { ...key, ends },
    };
  }

  const way = traceDirectWay(context.streets, request, key.choice);
  if (!way) throw outdatedJourney();
  return { journey: directJourney(context, request, way, key.start), request, itinerary: null };
}

export function openAtLeg(
  context: PlanningContext,
  { id, index }: LegName,
): OpenedJourney & { before: Leg[] } {
  const opened = openJourney(context, id, 'summary');
  const { legs } = opened.journey;
  if (index >= legs.length)
    throw new PlanningError('unknown_leg', t('planning.refusal.unknownLeg'));

  return { ...opened, before: legs.slice(0, index) };
}

/** The `index` of the answer counts the itinerary's rides, not its legs. */
export function openAtRide(
  context: PlanningContext,
  name: LegName,
): { itinerary: Itinerary; index: number } {
  const { journey, itinerary, before } = openAtLeg(context, name);
  if (!itinerary || !isRide(journey.legs[name.index]))
    throw new PlanningError('not_a_ride', t('planning.refusal.notARide'));

  return { itinerary, index: before.filter(isRide).length };
}
