import type { Point } from '@halto/contract';
import { Trace, type Waypoint } from '../../../../../../dev/browser/ride/Trace';
import { hasLeft } from '../../utils/beOut';
import type { Fix } from '../../utils/fixes';
import { advance, startTrack } from '../../utils/track';

export type Move = (trace: Trace) => void;

function shifted({ lat, lon }: Point, north: number, east = 0): Point {
  return { lat: lat + north / 111_195, lon: lon + east / 71_475 };
}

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

const withoutSignal = new WeakSet<Waypoint>();

export function unseen(...moves: Move[]): Move {
  return trace => {
    const first = trace.waypoints.length;
    moves.forEach(move => move(trace));
    trace.waypoints.slice(first).forEach(waypoint => withoutSignal.add(waypoint));
  };
}

/** Blurs each fix, and now and then loses it or its speed, or throws it far off. */
function noisyReceiver(seed: number, hasSpeed: boolean) {
  let state = seed;
  const random = () => ((state = Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const blur = (deviation: number) => (random() + random() + random() - 1.5) * 2 * deviation;

  return (waypoint: Waypoint, mayFail = true): Fix | null => {
    const luck = mayFail ? random() : 1;
    if (withoutSignal.has(waypoint) || luck < 0.05) return null;

    const [error, accuracyMetres] = luck < 0.06 ? [400, 25] : luck < 0.1 ? [60, 120] : [8, 15];
    const speed = Math.max(0, waypoint.metresPerSecond + blur(random() < 0.01 ? 5 : 0.3));
    return {
      ...shifted(waypoint, blur(error), blur(error)),
      accuracyMetres,
      metresPerSecond: hasSpeed && random() > 0.05 ? speed : null,
      timestamp: waypoint.second * 1000,
    };
  };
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

  const { stop, timestamp } = track.halt;
  return {
    track,
    left: isOut ? { stopId: stop?.id ?? null, second: timestamp / 1000 } : null,
    fixNow: receive(trace.last, false),
    lastSecond: trace.last.second,
  };
}
