import {
  METRES_PER_DEGREE_NORTH,
  metresBetween,
  metresPerDegreeEast,
  type BoundingBox,
  type Point,
} from '@halto/contract';
import KDBush from 'kdbush';

export interface Positions {
  lat: ArrayLike<number>;
  lon: ArrayLike<number>;
}

interface Neighbour {
  index: number;
  metres: number;
}

const FIRST_LOOK_METRES = 50;

/** Finds positions by their straight-line distance from a point. */
export class PointIndex {
  private readonly tree: KDBush;

  /** Building takes time, unless it is given the `packed` index of the same positions. */
  constructor(
    private readonly positions: Positions,
    readonly packed = packIndex(positions),
  ) {
    this.tree = KDBush.from(packed.buffer);
  }

  static of(points: readonly Point[]): PointIndex {
    return new PointIndex({
      lat: points.map(point => point.lat),
      lon: points.map(point => point.lon),
    });
  }

  point(index: number): Point {
    return { lat: this.positions.lat[index], lon: this.positions.lon[index] };
  }

  inBox(box: BoundingBox): number[] {
    return this.tree.range(...box);
  }

  /** Nearest first. */
  within(centre: Point, metres: number): Neighbour[] {
    const north = metres / METRES_PER_DEGREE_NORTH;
    const east = metres / metresPerDegreeEast(centre.lat);

    return this.inBox([
      centre.lon - east,
      centre.lat - north,
      centre.lon + east,
      centre.lat + north,
    ])
      .map(index => ({ index, metres: metresBetween(centre, this.point(index)) }))
      .filter(neighbour => neighbour.metres <= metres)
      .sort((a, b) => a.metres - b.metres);
  }

  nearest(centre: Point, maxMetres: number, count: number): Neighbour[] {
    for (let metres = FIRST_LOOK_METRES; ; metres *= 3) {
      const found = this.within(centre, Math.min(metres, maxMetres));
      if (found.length >= count || metres >= maxMetres) return found.slice(0, count);
    }
  }
}

function packIndex({ lat, lon }: Positions): Uint8Array {
  const tree = new KDBush(lat.length, undefined, Float64Array, SharedArrayBuffer);
  for (let index = 0; index < lat.length; index++) tree.add(lon[index], lat[index]);
  return new Uint8Array(tree.finish().data);
}
