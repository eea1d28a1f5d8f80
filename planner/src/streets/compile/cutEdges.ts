import { Columns } from '../../gtfs/columns';
import { SHUT } from '../access';
import { STREET_PROFILES } from '../travel';
import type { RawStreets } from './rawStreets';

/** Columns by edge. `first` and `last` are points of `RawStreets.ways`. */
export interface Edges extends Record<
  'from' | 'to' | 'first' | 'last' | 'way' | 'type',
  Int32Array
> {
  /** The point at each junction. */
  junctions: Int32Array;
}

/**
 * Cuts ways into edges where they meet. A barrier becomes edges of no length that carry its rules,
 * so the way stays open up to it from both sides.
 */
export function cutEdges({ ways, wayTypes, barriers }: RawStreets, uses: Uint8Array): Edges {
  const { nodes } = ways;
  const junctions = new Columns(rows => ({ point: new Int32Array(rows) }));
  const edges = new Columns(rows => ({
    from: new Int32Array(rows),
    to: new Int32Array(rows),
    first: new Int32Array(rows),
    last: new Int32Array(rows),
    way: new Int32Array(rows),
    type: new Int32Array(rows),
  }));

  const stopsSomeone = new Uint8Array(uses.length);
  for (const [node, type] of barriers) {
    if (STREET_PROFILES.some(profile => wayTypes[type].access[profile][0] === SHUT))
      stopsSomeone[node] = 1;
  }

  function addJunction(point: number): number {
    const junction = junctions.addRow();
    junctions.arrays.point[junction] = point;
    return junction;
  }

  function addEdge(way: number, [from, to]: number[], [first, last]: number[], type: number): void {
    const edge = edges.addRow();
    const columns = edges.arrays;
    columns.from[edge] = from;
    columns.to[edge] = to;
    columns.first[edge] = first;
    columns.last[edge] = last;
    columns.way[edge] = way;
    columns.type[edge] = type;
  }

  // Counted from 1, so that the nodes of buildings and the like leave their memory untouched.
  const junctionOfNode = new Int32Array(uses.length);

  function junctionAt(way: number, point: number): number {
    const node = nodes[point];
    const junction = (junctionOfNode[node] ||= addJunction(point) + 1) - 1;
    if (!stopsSomeone[node]) return junction;

    const before = addJunction(point);
    addEdge(way, [before, junction], [point, point], barriers.get(node) ?? 0);
    return before;
  }

  for (let way = 0; way < ways.length; way++) {
    const end = ways.lastPoint(way);
    for (let first = ways.firstPoint(way), last = first + 1; last <= end; last++) {
      if (last < end && uses[nodes[last]] === 1 && !stopsSomeone[nodes[last]]) continue;

      const ends = [junctionAt(way, first), junctionAt(way, last)];
      addEdge(way, ends, [first, last], ways.kindOf(way));
      first = last;
    }
  }

  const column = (name: keyof typeof edges.arrays): Int32Array =>
    edges.arrays[name].subarray(0, edges.length);
  return {
    from: column('from'),
    to: column('to'),
    first: column('first'),
    last: column('last'),
    way: column('way'),
    type: column('type'),
    junctions: junctions.arrays.point.subarray(0, junctions.length),
  };
}
