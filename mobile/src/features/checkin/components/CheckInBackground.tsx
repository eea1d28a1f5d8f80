import { useEffect } from 'react';
import { useDevice } from '../../../device';
import { useDelivery } from '../../../hooks';
import { agreeWith, useFollowing } from '../services/followedTrip';
import { useHistory } from '../services/history';
import { hasNews, trySendingNews } from '../services/reports';
import { followTrips } from '../services/watch';

export function CheckInBackground(): null {
  const device = useDevice();
  const trips = useHistory().data?.trips;
  const waiting = useFollowing(state => (hasNews(state.trip) ? 1 : 0));

  useEffect(() => followTrips(device), [device]);
  useEffect(() => void agreeWith(trips ?? []), [trips]);
  useDelivery(waiting, trySendingNews);

  return null;
}
