import { useEffect } from 'react';
import { useDevice } from '../../../device';
import { reconcileFollowedTrip, useFollowing } from '../services/followedTrip';
import { useHistory } from '../services/history';
import { hasUnsent, tripSender } from '../services/reports';
import { followTrips } from '../services/watch';

export function CheckInBackground(): null {
  const device = useDevice();
  const trips = useHistory().data?.trips;
  const waiting = useFollowing(state => (hasUnsent(state.trip) ? 1 : 0));

  useEffect(() => followTrips(device), [device]);
  useEffect(() => void reconcileFollowedTrip(trips ?? []), [trips]);
  tripSender.useRetries(waiting);

  return null;
}
