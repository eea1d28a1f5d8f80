import polyline from '@mapbox/polyline';
import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Rounded down, so that a distance worked out from it is never too long. */
export const METRES_PER_DEGREE_NORTH = Math.floor(EARTH_RADIUS_METRES * RADIANS_PER_DEGREE);

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE_NORTH * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The straight line between two points, along the globe. */
export function metresBetween(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const squeeze = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);

  return (
    2 *
    EARTH_RADIUS_METRES *
    Math.asin(Math.min(1, Math.sqrt(north * north + squeeze * east * east)))
  );
}

export function metresAlong(path: readonly Point[]): number {
  let metres = 0;
  for (let at = 1; at < path.length; at++) metres += metresBetween(path[at - 1], path[at]);
  return metres;
}

/** Paths travel as encoded polylines of precision 5, about a metre. */
export function encodePath(points: readonly Point[]): string {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePath(path: string): Point[] {
  return polyline.decode(path).map(([lat, lon]) => ({ lat, lon }));
}
