import { checkInApi, t, type CheckInTrip } from '@halto/contract';
import { createMirror } from '../../../api/mirror';
import { now } from '../../../store';
import { activeTrip } from '../utils/tripList';
import { useFollowing } from './followedTrip';

const mirror = createMirror({
  name: 'checkIns',
  version: 1,
  endpoint: checkInApi.list,
  request: {},
  signOutWarning: ({ trips }) =>
    activeTrip(trips, now()) && !useFollowing.getState().trip?.ending
      ? t('checkIn.signOutWarning')
      : null,
});

export const useHistory = mirror.useAnswer;

export function keepTrip(trip: CheckInTrip): Promise<void> {
  return mirror.update(history => {
    const others = history?.trips.filter(({ id }) => id !== trip.id) ?? [];
    const trips = [trip, ...others].sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt));
    return { owedCents: 0, ...history, trips };
  });
}
