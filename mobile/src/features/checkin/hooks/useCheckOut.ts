import type { CheckInTrip } from '@halto/contract';
import { useAction } from '../../../api';
import { confirm, showToast } from '../../../components/ui';
import { useDevice } from '../../../device';
import { now } from '../../../store';
import { knownStops } from '../services/stopList';
import { asFollowed, currentFix, endTrip } from '../services/trips';
import { stopOfCheckOut } from '../utils/beOut';
import { nearestStop } from '../utils/nearestStop';
import type { NamedStop } from '../utils/logbook';
import type { TripAction } from './useCheckIn';

const STAY = { confirmLabel: 'Yes, check out', cancelLabel: 'Stay checked in' };

/** Null if the rider stays checked in. */
type Answer = { stop: NamedStop | null } | null;

async function askAtKnownStop(stop: NamedStop, hasRidden: boolean): Promise<Answer> {
  const message = hasRidden
    ? 'Stay checked in if you are changing here.'
    : 'You have not ridden anywhere, so there is nothing to pay.';

  return (await confirm({ title: `Check out at ${stop.name}?`, message, ...STAY }))
    ? { stop }
    : null;
}

async function askInDoubt(nearby: NamedStop | null): Promise<Answer> {
  const gotOffNearby =
    nearby &&
    (await confirm({
      title: `Does your trip end at ${nearby.name}?`,
      message: 'It is the nearest stop, but your phone did not notice you getting off.',
      confirmLabel: STAY.confirmLabel,
      cancelLabel: 'No',
    }));
  if (gotOffNearby) return { stop: nearby };

  const leavesItToStaff = await confirm({
    title: 'Check out without an end stop?',
    message:
      'Your phone cannot tell where you got off. Customer service then settles the trip, and nothing is charged until they have.',
    ...STAY,
  });
  return leavesItToStaff ? { stop: null } : null;
}

export function useCheckOut(): TripAction<CheckInTrip> {
  const { location } = useDevice();

  return useAction(async (trip: CheckInTrip) => {
    const fix = await currentFix(location);
    const at = now();
    const { track } = asFollowed(trip);
    const stop = stopOfCheckOut(track, { fix, now: at }, knownStops());

    const visited = [stop?.id, trip.lastPlace.id, ...track.sightings.map(seen => seen.stopId)];
    const hasRidden = visited.some(id => id !== trip.startPlace.id);
    const answer = stop
      ? await askAtKnownStop(stop, hasRidden)
      : await askInDoubt(fix && nearestStop(knownStops(), fix));
    if (!answer) return;

    await endTrip(trip, { ...answer, at: at.toISOString() });
    showToast('You are checked out');
  });
}
