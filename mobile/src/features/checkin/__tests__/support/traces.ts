import { Trace } from '../../../../../../dev/browser/ride/Trace';
import { noisyReceiver, shifted, type Move } from '../../../../../../test/checkin/receiver';
import { hasLeft } from '../../utils/beOut';
import { advance, startTrack } from '../../utils/track';

/** One line that runs north: A at 0 m, B at 600 m, C at 1.2 km and D at 5 km. */
export const STOPS = Object.entries({ A: 0, B: 600, C: 1200, D: 5000 }).map(([id, north]) => ({
  ...shifted({ lat: 50, lon: 10 }, north),
  id,
  name: id,
  inArea: true,
}));

export function ride(north: number, metresPerSecond = 10): Move {
  return trace => trace.follow([shifted(trace.last, north)], metresPerSecond);
}

export function walk(north: number, east = 0): Move {
  return trace => trace.follow([shifted(trace.last, north, east)], 1.3);
}

export function stand(minutes: number): Move {
  return trace => trace.wait(minutes * 60);
}

export function repeat(times: number, ...moves: Move[]): Move[] {
  return Array.from({ length: times }, () => moves).flat();
}

/** Checks in at A, makes the moves, and stops watching once the rider seems to have left. */
export function follow(moves: Move[], seed: number, { hasSpeed = true } = {}) {
  const trace = new Trace(STOPS[0], () => 3);
  moves.forEach(move => move(trace));

  const receive = noisyReceiver(seed, hasSpeed);
  let track = startTrack({
    lastPlace: { ...STOPS[0], kind: 'stop' },
    lastSeenAt: new Date(0).toISOString(),
  });

  const isOut = trace.waypoints.slice(0, -1).some(waypoint => {
    const fix = receive(waypoint);
    if (fix) track = advance(track, fix, STOPS);
    return hasLeft(track, STOPS);
  });

  const { stop, timestamp } = track.end;
  return {
    track,
    left: isOut ? { stopId: stop?.id ?? null, second: timestamp / 1000 } : null,
    fixNow: receive(trace.last, false),
    lastSecond: trace.last.second,
  };
}
