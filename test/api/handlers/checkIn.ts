import { checkInApi, type CheckInTrip, type Place } from '@halto/contract';
import { stops } from '../../fixtures';
import { activeTripOf, checkInStops } from '../../fixtures/checkIns';
import { Refusal, type StandIn } from '../standIn';

export interface CheckIns {
  /** Newest first. */
  trips: CheckInTrip[];
}

const FLAT_FARE_CENTS = 280;

function stopWith(id: string | null): Place | undefined {
  return Object.values(stops).find(stop => stop.id === id);
}

export function install({ on, now }: StandIn): CheckIns {
  const state: CheckIns = { trips: [] };
  const own = (userId: string): CheckInTrip[] => state.trips.filter(trip => trip.userId === userId);

  function find(userId: string, id: string): CheckInTrip {
    const found = own(userId).find(trip => trip.id === id);
    if (!found) throw new Refusal(404, 'unknown_trip', 'This trip does not exist any more.');
    return found;
  }

  on(checkInApi.stops, () => ({ version: '1', stops: checkInStops }));
  on(checkInApi.list, (_, user) => ({ trips: own(user.id), owedCents: 0 }));
  on(checkInApi.report, ({ params }, user) => find(user.id, params.id));

  on(checkInApi.start, ({ body: { stopId, ...chosen } }, user) => {
    if (own(user.id).some(trip => trip.status === 'active'))
      throw new Refusal(409, 'already_checked_in', 'You are already checked in.');

    const start = { startAt: now().toISOString(), startPlace: stopWith(stopId) };
    state.trips.unshift(activeTripOf({ ...chosen, ...start, userId: user.id }));
    return state.trips[0];
  });

  on(checkInApi.end, ({ params, body }, user) => {
    const trip = find(user.id, params.id);
    const stop = stopWith(body.stopId);
    const outcome: Partial<CheckInTrip> = stop
      ? { status: 'ended', lastPlace: stop, endPlace: stop, fareCents: FLAT_FARE_CENTS }
      : { status: 'disputed', disputeReason: 'end_unknown', endPlace: trip.lastPlace };

    return Object.assign(trip, outcome, { endAt: body.at, barcode: null });
  });

  return state;
}
