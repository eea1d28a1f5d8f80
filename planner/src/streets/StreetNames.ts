import type { Point } from '@halto/contract';
import { LineIndex } from './LineIndex';
import type { StreetNetwork } from './network';
import { toSpot } from './plane';

/** Tells which street a point is on. */
export class StreetNames {
  private readonly edges: LineIndex;

  constructor(private readonly network: StreetNetwork) {
    this.edges = new LineIndex(network.edges);
  }

  nearest(point: Point, maxMetres: number): string | null {
    const { plane, names, edgeName } = this.network;
    const spot = toSpot(plane, point);

    const [nearest] = this.edges
      .around(spot, maxMetres)
      .map(edge => ({
        name: names[edgeName[edge]],
        metres: this.edges.project(edge, spot).metres,
      }))
      .filter(({ name, metres }) => name !== '' && metres <= maxMetres)
      .sort((a, b) => a.metres - b.metres);
    return nearest?.name ?? null;
  }
}
