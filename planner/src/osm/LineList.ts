import { Columns } from '../gtfs/columns';
import { UNITS_PER_DEGREE, type MapNode } from './features';

/** Keeps millions of a map's lines, each with a name and a number that says what it is. */
export class LineList {
  /** The first is the empty name. */
  readonly names = [''];
  private readonly nameNumbers = new Map([['', 0]]);

  private readonly lines = new Columns(rows => ({
    last: new Int32Array(rows),
    kind: new Int32Array(rows),
    name: new Int32Array(rows),
  }));
  private readonly points = new Columns(rows => ({
    node: new Int32Array(rows),
    lat: new Int32Array(rows),
    lon: new Int32Array(rows),
  }));

  get length(): number {
    return this.lines.length;
  }

  /** The node at each point of all lines. */
  get nodes(): Int32Array {
    return this.points.arrays.node.subarray(0, this.points.length);
  }

  /** Returns the line's number. */
  add(nodes: readonly MapNode[], kind = 0, name = ''): number {
    for (const { node, lat, lon } of nodes) {
      const point = this.points.addRow();
      this.points.arrays.node[point] = node;
      this.points.arrays.lat[point] = Math.round(lat * UNITS_PER_DEGREE);
      this.points.arrays.lon[point] = Math.round(lon * UNITS_PER_DEGREE);
    }
    if (!this.nameNumbers.has(name)) this.nameNumbers.set(name, this.names.push(name) - 1);

    const line = this.lines.addRow();
    this.lines.arrays.last[line] = this.points.length - 1;
    this.lines.arrays.kind[line] = kind;
    this.lines.arrays.name[line] = this.nameNumbers.get(name) ?? 0;
    return line;
  }

  kindOf(line: number): number {
    return this.lines.arrays.kind[line];
  }

  /** An index into `names`. */
  nameOf(line: number): number {
    return this.lines.arrays.name[line];
  }

  firstPoint(line: number): number {
    return line === 0 ? 0 : this.lastPoint(line - 1) + 1;
  }

  lastPoint(line: number): number {
    return this.lines.arrays.last[line];
  }

  nodeAt(point: number): MapNode {
    const { node, lat, lon } = this.points.arrays;
    return {
      node: node[point],
      lat: lat[point] / UNITS_PER_DEGREE,
      lon: lon[point] / UNITS_PER_DEGREE,
    };
  }

  nodesOf(line: number): MapNode[] {
    const nodes: MapNode[] = [];
    for (let point = this.firstPoint(line); point <= this.lastPoint(line); point++)
      nodes.push(this.nodeAt(point));
    return nodes;
  }
}
