import {
  METRES_PER_DEGREE_NORTH,
  metresBetween,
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
  const near = stops
    .filter(stop => Math.abs(stop.lat - point.lat) * METRES_PER_DEGREE_NORTH <= withinMetres)
    .map(stop => ({ stop, metres: metresBetween(point, stop) }))
    .filter(({ metres }) => metres <= withinMetres)
    .sort((a, b) => a.metres - b.metres)
    .map(({ stop }) => stop);

  return near.find(stop => stop.inArea) ?? near.at(0) ?? null;
}
