import {
  expectedArrival,
  expectedDeparture,
  isRide,
  shownTime,
  t,
  type Journey,
  type Leg,
  type TicketOffer,
} from '@halto/contract';
import { productsFor, zonesTouched, type LoadedRegion } from '@halto/planner';
import { min } from 'date-fns';
import { ApiError } from '../../errors';

export function createOfferMaker({
  tariff,
  timetable,
}: LoadedRegion): (journey: Journey) => TicketOffer {
  const zoneOfStop = new Map(timetable.stops.map(stop => [stop.id, stop.zone]));

  return journey => {
    const rides = journey.legs.filter(isRide);
    if (rides.some(ride => ride.longDistance)) {
      throw new ApiError(422, 'outside_tariff', t('tickets.refusal.longDistance'));
    }

    const stops = rides.flatMap(ride => [ride.from, ...(ride.intermediateStops ?? []), ride.to]);
    const span =
      tariff &&
      zonesTouched(
        tariff,
        stops.map(stop => zoneOfStop.get(stop.id) ?? null),
      );
    if (!span) {
      throw new ApiError(422, 'outside_tariff', t('tickets.refusal.outsideTariff'));
    }

    return {
      ...span,
      departAt: earliestDeparture(rides[0]).toISOString(),
      arriveAt: expectedArrival(rides[rides.length - 1]),
      currency: tariff.currency,
      products: productsFor(tariff, span.zones.length),
    };
  };
}

/** A late bus may still catch up, and the ticket must hold when it does. */
function earliestDeparture(ride: Leg): Date {
  return min([ride.plannedDep, expectedDeparture(ride)].map(time => shownTime(time, 'departure')));
}
