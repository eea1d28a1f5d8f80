import { checkInApi, type CheckInTrip } from '@halto/contract';
import { call } from '../../../api';
import type { LocationService } from '../../../device';
import { toServerTime } from '../../../store';
import { randomUuid } from '../../../utils/randomUuid';
import type { Fix } from '../utils/fixes';
import { withNamedEnd } from '../utils/logbook';
import { isUsable, lastFix } from '../utils/track';
import {
  reconcileFollowedTrip,
  toFollow,
  useFollowing,
  type Ending,
  type FollowedTrip,
} from './followedTrip';
import { keepTrip } from './history';
import { tripSender } from './reports';

export async function currentFix(location: LocationService): Promise<Fix | null> {
  const position = await location.current();
  if (!position || !isUsable(position)) return null;

  return { ...position, timestamp: toServerTime(position.timestamp).getTime() };
}

/** The id is on disk first, so a check-in whose answer is lost is still known as this phone's. */
export async function startTrip(stopId: string): Promise<void> {
  const failure = await tripSender.sendNow();
  if (failure) throw failure;

  const id = useFollowing.getState().requestedId ?? randomUuid();
  await useFollowing.setState({ requestedId: id });

  const trip = await call(checkInApi.start, { body: { id, stopId } });
  await reconcileFollowedTrip([trip]);
  await keepTrip(trip);
}

/** A phone that did not check in takes the trip up from its last known stop. */
export function asFollowed(trip: CheckInTrip): FollowedTrip {
  const followed = useFollowing.getState().trip;
  return followed?.id === trip.id ? followed : toFollow(trip);
}

/** Needs no signal: the check-out is on disk, with its time, before it is sent. */
export async function endTrip(trip: CheckInTrip, ending: Ending): Promise<void> {
  const followed = asFollowed(trip);
  const times = { lastFixAt: lastFix(followed.track).timestamp, now: Date.parse(ending.at) };
  const track = ending.stop ? withNamedEnd(followed.track, ending.stop, times) : followed.track;

  await useFollowing.setState({ trip: { ...followed, track, ending: followed.ending ?? ending } });
  await tripSender.sendNow();
}
