import type { CheckInTrip } from '@halto/contract';
import { useNow } from '../../../hooks';
import { useFollowing } from '../services/followedTrip';
import { useHistory } from '../services/history';
import { activeTrip } from '../utils/tripList';

/** Null from the moment of checking out, whether or not the server has heard of it. */
export function useActiveTrip(): CheckInTrip | null {
  const trip = activeTrip(useHistory().data?.trips ?? [], useNow());
  const endedId = useFollowing(state => state.trip?.ending && state.trip.id);

  return trip?.id === endedId ? null : trip;
}
