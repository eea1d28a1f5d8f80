import { METRES_PER_DEGREE_NORTH, metresPerDegreeEast, type Point } from '@halto/contract';

/** Measures from one point as if the earth were flat: quick, and close enough within a region. */
export class Ruler {
  private readonly lat: number;
  private readonly lon: number;
  private readonly metresEast: number;

  constructor({ lat, lon }: Point) {
    this.lat = lat;
    this.lon = lon;
    this.metresEast = metresPerDegreeEast(lat);
  }

  metresTo(lat: number, lon: number): number {
    const north = (lat - this.lat) * METRES_PER_DEGREE_NORTH;
    const east = (lon - this.lon) * this.metresEast;
    return Math.sqrt(north * north + east * east);
  }
}

/** The point that lies nearest to the mean of them all. */
export function mostCentral(points: readonly Point[]): Point {
  if (points.length <= 2) return points[0];

  const mean = new Ruler({
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  });
  return points.reduce((a, b) =>
    mean.metresTo(b.lat, b.lon) < mean.metresTo(a.lat, a.lon) ? b : a,
  );
}

/** Sweeps from south to north, so that thousands of namesakes are not all compared. */
export function forEachPairWithin<Spot extends Point>(
  spots: readonly Spot[],
  maxMetres: number,
  visit: (one: Spot, other: Spot, metres: number) => void,
): void {
  if (spots.length < 2) return;
  const sorted = spots.toSorted((a, b) => a.lat - b.lat);

  sorted.forEach((one, at) => {
    const ruler = new Ruler(one);
    const furthest = one.lat + maxMetres / METRES_PER_DEGREE_NORTH;

    for (let next = at + 1; next < sorted.length && sorted[next].lat <= furthest; next++) {
      const metres = ruler.metresTo(sorted[next].lat, sorted[next].lon);
      if (metres <= maxMetres) visit(one, sorted[next], metres);
    }
  });
}

const CELLS_PER_DEGREE = 500;
/** Cell numbers repeat after 65 degrees, which keeps them small enough to be quick keys. */
const CELL_BITS = 15;
const CELL_MASK = 2 ** (2 * CELL_BITS) - 1;

/** The number of the cell, some 200 m across, that holds a point. */
export function cellOf({ lat, lon }: Point): number {
  return cellBeside(0, Math.floor(lat * CELLS_PER_DEGREE), Math.floor(lon * CELLS_PER_DEGREE));
}

export function cellBeside(cell: number, north: number, east: number): number {
  return (cell + (north << CELL_BITS) + east) & CELL_MASK;
}
