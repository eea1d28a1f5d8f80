import type { Point } from '@halto/contract';
import type { Trace, Waypoint } from '../../dev/browser/ride/Trace';
import type { Position } from '../../mobile/src/device/location';

export type Move = (trace: Trace) => void;

export function shifted({ lat, lon }: Point, north: number, east = 0): Point {
  return { lat: lat + north / 111_195, lon: lon + east / 71_475 };
}

export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => ((state = Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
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
export function noisyReceiver(
  seed: number,
  hasSpeed: boolean,
): (waypoint: Waypoint, mayFail?: boolean) => Position | null {
  const random = seededRandom(seed);
  const blur = (deviation: number): number =>
    (random() + random() + random() - 1.5) * 2 * deviation;

  return (waypoint: Waypoint, mayFail = true) => {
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
