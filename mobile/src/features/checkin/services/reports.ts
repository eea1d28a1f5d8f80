import { checkInApi, type CheckInTrip } from '@halto/contract';
import { call, toApiError } from '../../../api';
import { useFollowing, type FollowedTrip } from './followedTrip';
import { keepTrip } from './history';

export function hasNews(trip: FollowedTrip | null): trip is FollowedTrip {
  return trip !== null && (trip.ending !== null || trip.sentCount < trip.track.sightings.length);
}

/** Null for a trip that the server no longer has. */
async function send({ id, track, sentCount, ending }: FollowedTrip): Promise<CheckInTrip | null> {
  const params = { id };
  const sightings = track.sightings.slice(sentCount);

  try {
    if (!ending) return await call(checkInApi.report, { params, body: { sightings } });

    const body = { stopId: ending.stop?.id ?? null, at: ending.at, sightings };
    return await call(checkInApi.end, { params, body });
  } catch (error) {
    if (toApiError(error).code === 'unknown_trip') return null;
    throw error;
  }
}

async function sendUntilDone(): Promise<void> {
  const sent = useFollowing.getState().trip;
  if (!hasNews(sent)) return;

  const answer = await send(sent);
  if (answer) await keepTrip(answer);

  await useFollowing.setState(({ trip }) => {
    if (trip?.id !== sent.id) return {};
    const isDone = !answer || sent.ending !== null;
    return { trip: isDone ? null : { ...trip, sentCount: sent.track.sightings.length } };
  });
  return sendUntilDone();
}

let sending: Promise<void> | null = null;

/** Tells the server the stops and the check-out that it has yet to hear of, one call at a time. */
export function sendNews(): Promise<void> {
  sending ??= sendUntilDone().finally(() => (sending = null));
  return sending;
}

/** What fails stays on the phone for the next try. */
export function trySendingNews(): void {
  void Promise.allSettled([sendNews()]);
}
