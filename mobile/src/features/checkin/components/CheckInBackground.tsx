import { useEffect } from 'react';
import { useDevice } from '../../../device';
import { useIsOnline, useOnResume } from '../../../hooks';
import { useUser } from '../../../store';
import { agreeWith, useFollowing } from '../services/followedTrip';
import { useHistory } from '../services/history';
import { hasNews, trySendingNews } from '../services/reports';
import { followTrips } from '../services/watch';

const RETRY_MS = 15_000;

export function CheckInBackground(): null {
  const device = useDevice();
  const trips = useHistory().data?.trips;
  const isOnline = useIsOnline();
  const isSignedIn = useUser() !== null;
  const canSend = useFollowing(state => hasNews(state.trip)) && isOnline && isSignedIn;

  useEffect(() => followTrips(device), [device]);
  useEffect(() => void agreeWith(trips ?? []), [trips]);
  useOnResume(() => canSend && trySendingNews());

  useEffect(() => {
    if (!canSend) return;

    trySendingNews();
    const timer = setInterval(trySendingNews, RETRY_MS);
    return () => clearInterval(timer);
  }, [canSend]);

  return null;
}
