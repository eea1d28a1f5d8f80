import { checkInApi, type CheckInTrip } from '@halto/contract';
import { call, createSender, toApiError } from '../../../api';
import { checkOutRequest, unsentSightings, useFollowing, type FollowedTrip } from './followedTrip';
import { keepTrip } from './history';

/** A departure waits for the next arrival. */
export function hasUnsent(trip: FollowedTrip | null): trip is FollowedTrip {
  return (
    trip !== null && (trip.ending !== null || unsentSightings(trip).some(seen => !seen.leaving))
  );
}

let latestAnswer: CheckInTrip | null = null;

/** The trip as the server last answered a report of it. */
export function answerAbout(id: string): CheckInTrip | null {
  return latestAnswer?.id === id ? latestAnswer : null;
}

/** Null for a trip that the server no longer has. */
async function send(trip: FollowedTrip): Promise<CheckInTrip | null> {
  try {
    if (trip.ending) return await call(checkInApi.end, checkOutRequest(trip, trip.ending));

    const sightings = unsentSightings(trip);
    return await call(checkInApi.report, { params: { id: trip.id }, body: { sightings } });
  } catch (error) {
    if (toApiError(error).code === 'unknown_trip') return null;
    throw error;
  }
}

async function sendUntilDone(): Promise<void> {
  const sent = useFollowing.getState().trip;
  if (!hasUnsent(sent)) return;

  const answer = await send(sent);
  latestAnswer = answer;
  if (answer) await keepTrip(answer);

  await useFollowing.setState(({ trip }) => {
    if (trip?.id !== sent.id) return {};
    const isDone = !answer || sent.ending !== null;
    return { trip: isDone ? null : { ...trip, sentCount: sent.track.sightings.length } };
  });
  return sendUntilDone();
}

/** Tells the server the stops and the check-out that it has yet to hear of. */
export const tripSender = createSender(sendUntilDone);
