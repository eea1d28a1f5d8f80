import type { Point } from '@halto/contract';
import { Columns } from '../gtfs/columns';
import {
  MapFault,
  UNITS_PER_DEGREE,
  type ElementSink,
  type FeatureListener,
  type MapFeature,
  type MapNode,
  type Tags,
  type WayMember,
} from './features';
import { IdIndex, UNKNOWN } from './IdIndex';

const AREA_RELATIONS = new Set(['multipolygon', 'boundary', 'site', 'building']);
const SECTION = { nodes: 0, ways: 1, relations: 2 };

/** Gives elements their shapes. It keeps 16 bytes for each node, and no tags. */
export class FeatureAssembler implements ElementSink {
  private readonly nodeIds = new IdIndex();
  private readonly nodes = new Columns(rows => ({
    lat: new Int32Array(rows),
    lon: new Int32Array(rows),
  }));

  private readonly wayIds = new IdIndex();
  /** A way's rows in `wayNodes` run from the end of the way before up to its own. */
  private readonly ways = new Columns(rows => ({ end: new Int32Array(rows) }));
  private readonly wayNodes = new Columns(rows => ({ node: new Int32Array(rows) }));

  private section = SECTION.nodes;

  constructor(private readonly onFeature: FeatureListener) {}

  node(id: number, lat: number, lon: number, tags: Tags | null): void {
    this.enter(SECTION.nodes);
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
      throw new MapFault(`puts node ${id} outside the globe`);

    const node = this.nodes.addRow();
    this.nodeIds.add(id);
    this.nodes.arrays.lat[node] = Math.round(lat * UNITS_PER_DEGREE);
    this.nodes.arrays.lon[node] = Math.round(lon * UNITS_PER_DEGREE);

    if (tags) this.onFeature({ type: 'node', tags, node, lat, lon, lines: [], innerLines: [] });
  }

  way(id: number, nodeIds: readonly number[], tags: Tags | null): void {
    this.enter(SECTION.ways);
    for (const nodeId of nodeIds) {
      const row = this.wayNodes.addRow();
      this.wayNodes.arrays.node[row] = this.nodeIds.numberOf(nodeId);
    }

    const way = this.ways.addRow();
    this.wayIds.add(id);
    this.ways.arrays.end[way] = this.wayNodes.length;

    if (tags && this.isMapped(way)) this.onFeature(new Shape('way', tags, this, [way], []));
  }

  relation(members: readonly WayMember[], tags: Tags | null): void {
    this.enter(SECTION.relations);
    if (!tags || !AREA_RELATIONS.has(tags.type ?? '')) return;

    const [outer, inner] = [new Set<number>(), new Set<number>()];
    for (const { id, role } of members) {
      const way = this.wayIds.numberOf(id);
      if (way !== UNKNOWN && this.isMapped(way)) (role === 'inner' ? inner : outer).add(way);
    }
    if (outer.size > 0) this.onFeature(new Shape('relation', tags, this, [...outer], [...inner]));
  }

  linesOf(ways: readonly number[]): MapNode[][] {
    const { lat, lon } = this.nodes.arrays;
    const lines: MapNode[][] = [];

    for (const way of ways) {
      let line: MapNode[] = [];
      for (let row = this.firstRowOf(way); row < this.ways.arrays.end[way]; row++) {
        const node = this.wayNodes.arrays.node[row];
        if (node === UNKNOWN) {
          line = [];
          continue;
        }
        line.push({ node, lat: lat[node] / UNITS_PER_DEGREE, lon: lon[node] / UNITS_PER_DEGREE });
        if (line.length === 2) lines.push(line);
      }
    }
    return lines;
  }

  private isMapped(way: number): boolean {
    const { node } = this.wayNodes.arrays;
    for (let row = this.firstRowOf(way) + 1; row < this.ways.arrays.end[way]; row++) {
      if (node[row - 1] !== UNKNOWN && node[row] !== UNKNOWN) return true;
    }
    return false;
  }

  private firstRowOf(way: number): number {
    return way === 0 ? 0 : this.ways.arrays.end[way - 1];
  }

  private enter(section: number): void {
    if (section < this.section)
      throw new MapFault('is not sorted into nodes, ways and relations; "osmium sort" does that');
    this.section = section;
  }
}

class Shape implements MapFeature {
  readonly node = UNKNOWN;
  private knownLines: MapNode[][] | null = null;
  private middle: Point | null = null;

  constructor(
    readonly type: 'way' | 'relation',
    readonly tags: Tags,
    private readonly map: FeatureAssembler,
    private readonly outer: number[],
    private readonly inner: number[],
  ) {}

  get lines(): MapNode[][] {
    return (this.knownLines ??= this.map.linesOf([...this.outer, ...this.inner]));
  }

  get innerLines(): MapNode[][] {
    return this.lines.slice(this.lines.length - this.map.linesOf(this.inner).length);
  }

  get lat(): number {
    return (this.middle ??= middleOf(this.lines)).lat;
  }

  get lon(): number {
    return (this.middle ??= middleOf(this.lines)).lon;
  }
}

function middleOf(lines: readonly Point[][]): Point {
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const { lat, lon } of line) {
      south = Math.min(south, lat);
      north = Math.max(north, lat);
      west = Math.min(west, lon);
      east = Math.max(east, lon);
    }
  }
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
