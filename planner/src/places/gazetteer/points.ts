import { metresBetween, type Point } from '@halto/contract';
import { sharedCopy } from '../../sharedArrays';

/** The point that lies nearest to the mean of them all. */
export function mostCentral(points: readonly Point[]): Point {
  const mean = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
  const { lat, lon } = points.reduce((a, b) =>
    metresBetween(b, mean) < metresBetween(a, mean) ? b : a,
  );
  return { lat, lon };
}

export function positionColumns(points: readonly Point[]): Record<keyof Point, Float64Array> {
  return {
    lat: sharedCopy(
      Float64Array,
      points.map(point => point.lat),
    ),
    lon: sharedCopy(
      Float64Array,
      points.map(point => point.lon),
    ),
  };
}
