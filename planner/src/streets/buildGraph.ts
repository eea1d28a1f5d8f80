import { metresAlong, type Point } from '@halto/contract';
import KDBush from 'kdbush';
import { sharedArray, sharedCopy } from '../sharedArrays';
import { SHUT } from './access';
import type { Draft } from './cutEdges';
import { findIslands } from './islands';
import { CENTIMETRES_PER_METRE, CLOSED, FORK, NONE, type Plane, type StreetGraph } from './network';
import { toSpot } from './plane';
import type { StreetProfile } from './travel';

type Arcs = Pick<StreetGraph, 'junctionArcs' | 'arcEnd' | 'arcTwin' | 'arcEdge' | 'edgeArc'>;

/** Only a misplaced node makes an edge longer than 200 km, and its cost would overflow. */
const MAX_EDGE_CENTIMETRES = 200_000 * CENTIMETRES_PER_METRE;

export function buildGraph(scattered: Draft, plane: Plane): StreetGraph {
  const draft = withNeighboursTogether(scattered);
  const arcs = layArcs(draft);
  const spots = draft.junctions.map(junction => toSpot(plane, junction));
  const edgeLength = draft.edges.map(edge => centimetresAlong(edge.points));

  const arcCost = byProfile(profile => {
    const costs = sharedArray(Int32Array, arcs.arcEnd.length);
    draft.edges.forEach(({ access }, edge) => {
      // Of two equally long walks, the step-free one wins.
      const tieBreak = profile === 'walk' && access.stepFree[0] === SHUT ? 1 : 0;
      const cost = (effort: number): number =>
        effort === SHUT || edgeLength[edge] > MAX_EDGE_CENTIMETRES
          ? CLOSED
          : Math.ceil(edgeLength[edge] * effort) + tieBreak;

      costs[arcs.edgeArc[edge]] = cost(access[profile][0]);
      costs[arcs.arcTwin[arcs.edgeArc[edge]]] = cost(access[profile][1]);
    });
    return costs;
  });

  return {
    ...arcs,
    junctionX: sharedCopy(
      Float32Array,
      spots.map(spot => spot.x),
    ),
    junctionY: sharedCopy(
      Float32Array,
      spots.map(spot => spot.y),
    ),
    arcLength: sharedCopy(
      Int32Array,
      arcs.arcEdge.map(edge => edgeLength[edge]),
    ),
    arcCost,
    arcOnward: byProfile(profile => onwardArcs(arcs, arcCost[profile])),
    island: byProfile(profile => sharedCopy(Int32Array, findIslands(arcs, arcCost[profile]))),
  };
}

function byProfile<Value>(make: (profile: StreetProfile) => Value): Record<StreetProfile, Value> {
  return { walk: make('walk'), stepFree: make('stepFree'), bike: make('bike'), car: make('car') };
}

/** Numbers the junctions in the order of a k-d tree, so that a search stays in nearby memory. */
function withNeighboursTogether({ junctions, edges }: Draft): Draft {
  const tree = new KDBush(junctions.length, 8);
  for (const { lat, lon } of junctions) tree.add(lon, lat);
  const order = tree.finish().range(-180, -90, 180, 90);

  const renumbered = new Int32Array(junctions.length);
  order.forEach((junction, position) => (renumbered[junction] = position));
  return {
    junctions: order.map(junction => junctions[junction]),
    edges: edges.map(edge => ({ ...edge, from: renumbered[edge.from], to: renumbered[edge.to] })),
  };
}

function layArcs({ junctions, edges }: Draft): Arcs {
  const junctionArcs = sharedArray(Int32Array, junctions.length + 1);
  for (const { from, to } of edges) {
    junctionArcs[from + 1]++;
    junctionArcs[to + 1]++;
  }
  for (let at = 1; at < junctionArcs.length; at++) junctionArcs[at] += junctionArcs[at - 1];

  const freeArc = junctionArcs.slice();
  const edgeArc = sharedArray(Int32Array, edges.length);
  const arcEnd = sharedArray(Int32Array, edges.length * 2);
  const arcTwin = sharedArray(Int32Array, edges.length * 2);
  const arcEdge = sharedArray(Int32Array, edges.length * 2);

  edges.forEach(({ from, to }, edge) => {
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

function centimetresAlong(points: readonly Point[]): number {
  return Math.ceil(metresAlong(points) * CENTIMETRES_PER_METRE);
}
