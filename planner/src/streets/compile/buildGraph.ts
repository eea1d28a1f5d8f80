import { metresBetween } from '@halto/contract';
import KDBush from 'kdbush';
import type { LineList } from '../../osm';
import { sharedArray } from '../../sharedArrays';
import { SHUT } from '../access';
import {
  CENTIMETRES_PER_METRE,
  CLOSED,
  FORK,
  NONE,
  type Plane,
  type StreetGraph,
} from '../network';
import { toSpot } from '../plane';
import type { StreetProfile } from '../travel';
import type { RawStreets } from './rawStreets';
import type { Edges } from './cutEdges';
import { findIslands } from './islands';
import { measureLandmarks } from './landmarks';

type Arcs = Pick<StreetGraph, 'junctionArcs' | 'arcEnd' | 'arcTwin' | 'arcEdge' | 'edgeArc'>;

/** Only a misplaced node makes an edge longer than 200 km, and its cost would overflow. */
const MAX_EDGE_CENTIMETRES = 200_000 * CENTIMETRES_PER_METRE;

export function buildGraph(
  { ways, wayTypes }: RawStreets,
  scattered: Edges,
  plane: Plane,
): StreetGraph {
  const edges = withNeighboursTogether(scattered, ways);
  const arcs = layArcs(edges);
  const { edgeArc, arcTwin } = arcs;

  const junctionX = sharedArray(Float32Array, edges.junctions.length);
  const junctionY = sharedArray(Float32Array, edges.junctions.length);
  edges.junctions.forEach((point, junction) => {
    ({ x: junctionX[junction], y: junctionY[junction] } = toSpot(plane, ways.nodeAt(point)));
  });

  const arcLength = sharedArray(Int32Array, arcTwin.length);
  edgeArc.forEach((arc, edge) => {
    const length = centimetresAlong(ways, edges.first[edge], edges.last[edge]);
    arcLength[arc] = arcLength[arcTwin[arc]] = Math.min(length, MAX_EDGE_CENTIMETRES);
  });

  const arcCost = byProfile(profile => {
    const costs = sharedArray(Int32Array, arcTwin.length);
    const efforts = wayTypes.map(({ access }) => access[profile]);
    // Of two equally long walks, the step-free one wins.
    const tieBreaks = wayTypes.map(({ access }) =>
      Number(profile === 'walk' && access.stepFree[0] === SHUT),
    );

    edgeArc.forEach((arc, edge) => {
      const type = edges.type[edge];
      costs[arc] = costOf(arcLength[arc], efforts[type][0], tieBreaks[type]);
      costs[arcTwin[arc]] = costOf(arcLength[arc], efforts[type][1], tieBreaks[type]);
    });
    return costs;
  });

  const graph = {
    ...arcs,
    junctionX,
    junctionY,
    arcLength,
    arcCost,
    arcOnward: byProfile(profile => onwardArcs(arcs, arcCost[profile])),
    island: byProfile(profile => findIslands(arcs, arcCost[profile])),
    landmarks: {},
  };
  return {
    ...graph,
    landmarks: { bike: measureLandmarks(graph, 'bike'), car: measureLandmarks(graph, 'car') },
  };
}

function costOf(centimetres: number, effort: number, tieBreak: number): number {
  const isClosed = effort === SHUT || centimetres === MAX_EDGE_CENTIMETRES;
  return isClosed ? CLOSED : Math.ceil(centimetres * effort) + tieBreak;
}

function byProfile<Value>(make: (profile: StreetProfile) => Value): Record<StreetProfile, Value> {
  return { walk: make('walk'), stepFree: make('stepFree'), bike: make('bike'), car: make('car') };
}

/** Numbers the junctions in the order of a k-d tree, so that a search stays in nearby memory. */
function withNeighboursTogether(edges: Edges, ways: LineList): Edges {
  const tree = new KDBush(edges.junctions.length, 8, Float32Array);
  for (const point of edges.junctions) {
    const { lat, lon } = ways.nodeAt(point);
    tree.add(lon, lat);
  }
  const order = Int32Array.from(tree.finish().range(-180, -90, 180, 90));

  const renumbered = new Int32Array(order.length);
  order.forEach((junction, position) => (renumbered[junction] = position));
  return {
    ...edges,
    junctions: order.map(junction => edges.junctions[junction]),
    from: edges.from.map(junction => renumbered[junction]),
    to: edges.to.map(junction => renumbered[junction]),
  };
}

function layArcs(edges: Edges): Arcs {
  const edgeCount = edges.from.length;
  const junctionArcs = sharedArray(Int32Array, edges.junctions.length + 1);
  for (let edge = 0; edge < edgeCount; edge++) {
    junctionArcs[edges.from[edge] + 1]++;
    junctionArcs[edges.to[edge] + 1]++;
  }
  for (let at = 1; at < junctionArcs.length; at++) junctionArcs[at] += junctionArcs[at - 1];

  const freeArc = junctionArcs.slice();
  const edgeArc = sharedArray(Int32Array, edgeCount);
  const arcEnd = sharedArray(Int32Array, edgeCount * 2);
  const arcTwin = sharedArray(Int32Array, edgeCount * 2);
  const arcEdge = sharedArray(Int32Array, edgeCount * 2);

  edges.from.forEach((from, edge) => {
    const to = edges.to[edge];
    const along = freeArc[from]++;
    const against = freeArc[to]++;
    edgeArc[edge] = along;
    arcEnd[along] = to;
    arcEnd[against] = from;
    arcTwin[along] = against;
    arcTwin[against] = along;
    arcEdge[along] = arcEdge[against] = edge;
  });
  return { junctionArcs, arcEnd, arcTwin, arcEdge, edgeArc };
}

function onwardArcs({ junctionArcs, arcEnd, arcTwin }: Arcs, cost: Int32Array): Int32Array {
  const onward = sharedArray(Int32Array, arcEnd.length).fill(NONE);

  arcEnd.forEach((junction, arc) => {
    for (let next = junctionArcs[junction]; next < junctionArcs[junction + 1]; next++) {
      // Either direction counts, since searches also run backwards.
      const usable = cost[next] !== CLOSED || cost[arcTwin[next]] !== CLOSED;
      if (usable && next !== arcTwin[arc]) onward[arc] = onward[arc] === NONE ? next : FORK;
    }
  });
  return onward;
}

function centimetresAlong(ways: LineList, first: number, last: number): number {
  let metres = 0;
  for (let point = first; point < last; point++)
    metres += metresBetween(ways.nodeAt(point), ways.nodeAt(point + 1));
  return Math.ceil(metres * CENTIMETRES_PER_METRE);
}
