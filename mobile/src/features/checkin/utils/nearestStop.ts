import {
  METRES_PER_DEGREE_NORTH,
  metresBetween,
  STOP_RADIUS_METRES,
  type CheckInStop,
  type Point,
} from '@halto/contract';

/** From the middle of a station to the end of a long train, or to its furthest exit. */
export const STOP_REACH_METRES = 300;

/** A stop of the tariff area wins over a nearer one outside it, such as a coach bay next door. */
export function nearestStop(
  stops: readonly CheckInStop[],
  point: Point,
  withinMetres = STOP_REACH_METRES,
): CheckInStop | null {
  const reachOf = (stop: CheckInStop): number => Math.max(withinMetres, stop.radiusMetres ?? 0);
  const near = stops
    .filter(stop => Math.abs(stop.lat - point.lat) * METRES_PER_DEGREE_NORTH <= reachOf(stop))
    .map(stop => ({ stop, metres: metresBetween(point, stop) }))
    .filter(({ stop, metres }) => metres <= reachOf(stop))
    .sort((a, b) => a.metres - b.metres)
    .map(({ stop }) => stop);

  return near.find(stop => stop.inArea) ?? near.at(0) ?? null;
}

/** The stop at which a vehicle that stands here would be calling. */
export function stopAt(stops: readonly CheckInStop[], point: Point): CheckInStop | null {
  return nearestStop(stops, point, STOP_RADIUS_METRES);
}
