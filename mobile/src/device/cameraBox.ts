import { METRES_PER_DEGREE_NORTH, metresPerDegreeEast, type BoundingBox } from '@halto/contract';
import type { MapCamera } from './map';

const SMALLEST_SPAN_METRES = 200;

/** Room in points round what a camera fits, so that a pin at the edge shows whole. */
export function cameraPadding(camera: MapCamera): number {
  return 'fit' in camera ? 28 : 0;
}

/** The area that a camera must show. Null when it has nothing to fit. */
export function cameraBox(camera: MapCamera): BoundingBox | null {
  const points = 'fit' in camera ? camera.fit : [camera.centre];
  if (points.length === 0) return null;

  const metres = 'fit' in camera ? SMALLEST_SPAN_METRES : camera.spanMetres;
  const [south, north] = range(
    points.map(point => point.lat),
    metres / METRES_PER_DEGREE_NORTH,
  );
  const [west, east] = range(
    points.map(point => point.lon),
    metres / metresPerDegreeEast(points[0].lat),
  );

  return [west, south, east, north];
}

function range(values: number[], smallestSpan: number): [number, number] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max(0, smallestSpan - (high - low)) / 2;

  return [low - margin, high + margin];
}
