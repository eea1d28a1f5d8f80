import type { CheckInStop, CheckInTrip, CheckOut } from '@halto/contract';
import { hasLeft } from '../../mobile/src/features/checkin/utils/beOut';
import { advance, startTrack } from '../../mobile/src/features/checkin/utils/track';
import type { Outing } from './Outing';
import { noisyReceiver } from './receiver';

/** The check-out that the app's own detection makes of an outing, through a noisy receiver. */
export function detect(
  outing: Outing,
  trip: Pick<CheckInTrip, 'lastPlace' | 'lastSeenAt'>,
  stops: CheckInStop[],
  seed: number,
): CheckOut {
  const receive = noisyReceiver(seed, true);
  let track = startTrack(trip);

  const isOut = outing.trace.waypoints.some(waypoint => {
    const fix = receive(waypoint);
    if (fix)
      track = advance(track, { ...fix, timestamp: outing.start * 1000 + fix.timestamp }, stops);
    return hasLeft(track, stops);
  });

  const { end, sightings } = track;
  return {
    stopId: (isOut && end.stop?.id) || null,
    at: new Date(end.timestamp).toISOString(),
    sightings,
  };
}
