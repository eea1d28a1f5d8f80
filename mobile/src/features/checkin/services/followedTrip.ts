import {
  checkInApi,
  MAX_SIGHTINGS,
  tripDeadline,
  type CheckInTrip,
  type RequestOf,
} from '@halto/contract';
import { queueCall } from '../../../api';
import { createStoredStore } from '../../../store';
import type { NamedStop } from '../utils/logbook';
import { startTrack, type Track } from '../utils/track';

export interface Ending {
  stop: NamedStop | null;
  at: string;
}

export interface FollowedTrip {
  id: string;
  deadline: number;
  track: Track;
  /** How many of the track's sightings the server has. */
  sentCount: number;
  /** Set from the check-out until the server has heard of it. */
  ending: Ending | null;
}

interface Following {
  /** The id of a check-in that this phone asked for, until the answer is known. */
  requestedId: string | null;
  trip: FollowedTrip | null;
}

/** Version 1 noted no departures. The server then takes a ride to have left from its last arrival. */
function fromVersion1({ requestedId, trip }: Following): Following {
  if (!trip) return { requestedId, trip };

  const { halt, phase } = trip.track;
  const ride = phase === 'riding' || phase === 'halted' ? { unseenSeconds: 0 } : null;
  return {
    requestedId,
    trip: { ...trip, track: { ...trip.track, end: halt, departure: null, ride } },
  };
}

export const useFollowing = createStoredStore<Following>({
  name: 'followedTrip',
  version: 2,
  migrate: stored => fromVersion1(stored as Following),
  initial: { requestedId: null, trip: null },
  owner: 'account',
  beforeWipe: ({ trip }) =>
    trip?.ending && queueCall(checkInApi.end, checkOutRequest(trip, trip.ending)),
});

export function unsentSightings({ track, sentCount }: FollowedTrip): Track['sightings'] {
  return track.sightings.slice(sentCount, sentCount + MAX_SIGHTINGS);
}

export function checkOutRequest(
  trip: FollowedTrip,
  { stop, at }: Ending,
): RequestOf<typeof checkInApi.end> {
  const sightings = unsentSightings(trip);
  return { params: { id: trip.id }, body: { stopId: stop?.id ?? null, at, sightings } };
}

export function toFollow(trip: CheckInTrip): FollowedTrip {
  const deadline = tripDeadline(trip.startAt).getTime();
  return { id: trip.id, deadline, track: startTrack(trip), sentCount: 0, ending: null };
}

/** Only the phone that checked in follows a trip: another on the same account may lie at home. */
export async function reconcileFollowedTrip(trips: CheckInTrip[]): Promise<void> {
  const { requestedId, trip: followed } = useFollowing.getState();

  const requested = trips.find(trip => trip.id === requestedId);
  const isOver = trips.some(trip => trip.id === followed?.id && trip.status !== 'active');

  if (requested) {
    const trip = requested.status === 'active' ? toFollow(requested) : null;
    await useFollowing.setState({ requestedId: null, trip });
  } else if (isOver && !followed?.ending) {
    await useFollowing.setState({ trip: null });
  }
}
