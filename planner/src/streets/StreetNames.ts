import type { Point } from '@halto/contract';
import { LineIndex } from './LineIndex';
import { EdgeFlag, type StreetMap } from './network';
import { angleBetweenLines, lengthOf, spotAlong, toSpot } from './plane';

const PAVEMENT_METRES = 20;
const PARALLEL_DEGREES = 25;

/** Tells which street a point or an edge is on. */
export class StreetNames {
  private readonly edges: LineIndex;

  constructor(private readonly map: StreetMap) {
    this.edges = new LineIndex(map.edges);
  }

  nearest(point: Point, maxMetres: number): string | null {
    for (const { line } of this.edges.near(toSpot(this.map.plane, point), maxMetres)) {
      const name = this.ofEdge(line);
      if (name) return name;
    }
    return null;
  }

  /** Or ''. A pavement that is mapped apart takes the name of its street. */
  ofEdge(edge: number): string {
    return this.ownName(edge) || (this.isInTheOpen(edge, EdgeFlag.path) ? this.beside(edge) : '');
  }

  private beside(edge: number): string {
    const spots = this.edges.spots(edge);
    const middle = this.edges.project(edge, spotAlong(spots, lengthOf(spots) / 2));
    const course = this.edges.bearingAt(middle);

    const street = this.edges
      .near(middle, PAVEMENT_METRES, EdgeFlag.road)
      .filter(({ line }) => this.isInTheOpen(line, EdgeFlag.road) && this.ownName(line))
      .find(road => angleBetweenLines(course, this.edges.bearingAt(road)) <= PARALLEL_DEGREES);
    return street ? this.ownName(street.line) : '';
  }

  private isInTheOpen(edge: number, kind: number): boolean {
    return (this.map.edges.flags[edge] & (kind | EdgeFlag.underground)) === kind;
  }

  private ownName(edge: number): string {
    return this.map.names[this.map.edgeName[edge]];
  }
}
