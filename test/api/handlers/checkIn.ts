import { checkInApi, type CheckInTrip } from '@halto/contract';
import { stops } from '../../fixtures';
import { activeTripOf, checkInStops, tripOf } from '../../fixtures/checkIns';
import type { StandIn } from '../standIn';

interface CheckIns {
  trips: CheckInTrip[];
}

export function install({ on, now }: StandIn): CheckIns {
  const state: CheckIns = { trips: [] };

  function keep(trip: CheckInTrip): CheckInTrip {
    state.trips = [trip];
    return trip;
  }

  on(checkInApi.stops, () => ({ version: '1', stops: checkInStops }));
  on(checkInApi.list, () => ({ trips: state.trips, owedCents: 0 }));
  on(checkInApi.report, ({ params }) => state.trips[0] ?? activeTripOf(params));
  on(checkInApi.start, ({ body: { id } }) =>
    keep(activeTripOf({ id, startAt: now().toISOString() })),
  );

  on(checkInApi.end, ({ params: { id }, body }) => {
    const lastPlace = Object.values(stops).find(stop => stop.id === body.stopId) ?? stops.campus;
    return keep(tripOf(0, { id, lastPlace, endAt: body.at }));
  });

  return state;
}
