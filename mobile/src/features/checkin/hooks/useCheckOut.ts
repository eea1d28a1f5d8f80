import { t, type CheckInTrip } from '@halto/contract';
import { useAction, type Action } from '../../../api';
import { confirm, showToast } from '../../../components/ui';
import { useDevice } from '../../../device';
import { now } from '../../../store';
import { knownStops } from '../services/stopList';
import { asFollowed, currentFix, endTrip } from '../services/trips';
import { stopOfCheckOut } from '../utils/beOut';
import { nearestStop } from '../utils/nearestStop';
import type { NamedStop } from '../utils/logbook';

/** Null if the rider stays checked in. */
type Answer = { stop: NamedStop | null } | null;

function confirmCheckOut(
  title: string,
  message: string,
  cancelLabel = t('checkIn.checkOut.stay'),
): Promise<boolean> {
  return confirm({ title, message, confirmLabel: t('checkIn.checkOut.confirm'), cancelLabel });
}

async function askAtKnownStop(stop: NamedStop, hasRidden: boolean): Promise<Answer> {
  const message = hasRidden ? t('checkIn.checkOut.changing') : t('checkIn.checkOut.notRidden');

  return (await confirmCheckOut(t('checkIn.checkOut.atStop', { stop: stop.name }), message))
    ? { stop }
    : null;
}

async function askInDoubt(nearby: NamedStop | null): Promise<Answer> {
  const gotOffNearby =
    nearby &&
    (await confirmCheckOut(
      t('checkIn.checkOut.nearby.title', { stop: nearby.name }),
      t('checkIn.checkOut.nearby.message'),
      t('checkIn.checkOut.nearby.no'),
    ));
  if (gotOffNearby) return { stop: nearby };

  const leavesItToStaff = await confirmCheckOut(
    t('checkIn.checkOut.noStop.title'),
    t('checkIn.checkOut.noStop.message'),
  );
  return leavesItToStaff ? { stop: null } : null;
}

export function useCheckOut(): Action<CheckInTrip> {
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
    showToast(t('checkIn.checkOut.done'));
  });
}
