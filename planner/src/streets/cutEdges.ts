import type { Point } from '@halto/contract';
import type { MapNode, OsmMap, Tags } from '../osm';
import { barrierAccess, SHUT, wayAccess, type Access } from './access';
import { STREET_PROFILES } from './travel';

export interface DraftEdge {
  from: number;
  to: number;
  points: Point[];
  access: Access;
  /** Those of its way. */
  tags: Tags;
}

export interface Draft {
  junctions: Point[];
  edges: DraftEdge[];
}

/**
 * Cuts the usable ways into edges where they meet. A barrier becomes edges of no length that carry
 * its rules, so the way stays open up to it from both sides.
 */
export function cutEdges(map: Pick<OsmMap, 'ways' | 'barriers'>): Draft {
  const ways = map.ways
    .map(way => ({ ...way, access: wayAccess(way.tags) }))
    .filter(({ access }) => STREET_PROFILES.some(profile => Math.min(...access[profile]) < SHUT));
  const meetings = repeatedIds(ways.flatMap(way => way.nodes));

  const { junctions, edges }: Draft = { junctions: [], edges: [] };
  const junctionOfNode = new Map<number, number>();

  function junctionAt(node: MapNode, tags: Tags): number {
    const junction = junctionOfNode.get(node.node) ?? junctions.push(node) - 1;
    junctionOfNode.set(node.node, junction);

    const barrier = map.barriers.get(node.node);
    if (!barrier) return junction;

    const before = junctions.push(node) - 1;
    edges.push({
      from: before,
      to: junction,
      points: [node, node],
      access: barrierAccess(barrier),
      tags,
    });
    return before;
  }

  for (const { nodes, tags, access } of ways) {
    let first = 0;
    for (let last = 1; last < nodes.length; last++) {
      const id = nodes[last].node;
      if (last < nodes.length - 1 && !meetings.has(id) && !map.barriers.has(id)) continue;

      const [from, to] = [junctionAt(nodes[first], tags), junctionAt(nodes[last], tags)];
      edges.push({ from, to, points: nodes.slice(first, last + 1), access, tags });
      first = last;
    }
  }
  return { junctions, edges };
}

function repeatedIds(nodes: readonly MapNode[]): Set<number> {
  const ids = new Float64Array(nodes.map(node => node.node)).sort();
  return new Set(ids.filter((id, at) => id === ids[at + 1]));
}
