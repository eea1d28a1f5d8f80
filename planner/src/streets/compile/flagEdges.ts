import { CENTIMETRES_PER_METRE, CLOSED, EdgeFlag, type StreetGraph } from '../network';
import type { StreetProfile } from '../travel';
import type { RawStreets } from './rawStreets';
import type { Edges } from './cutEdges';

/** Ways that add up to less than this and join no others are a yard or a slip in the map. */
const TINY_ISLAND_METRES = 1000;

export function flagEdges(
  { ways, wayTypes }: RawStreets,
  edges: Edges,
  graph: StreetGraph,
): Int32Array {
  const leadsOnByFoot = mainlandTest(graph, 'walk');
  const leadsOnStepFree = mainlandTest(graph, 'stepFree');
  const leadsOnByBike = mainlandTest(graph, 'bike');
  const leadsOnByCar = mainlandTest(graph, 'car');

  return edges.way.map((way, edge) => {
    const { flags } = wayTypes[ways.kindOf(way)];
    const hasRamp = graph.arcCost.stepFree[graph.edgeArc[edge]] !== CLOSED;
    const byFoot = leadsOnByFoot(edge);

    return (
      (hasRamp ? flags & ~EdgeFlag.stairs : flags) |
      (byFoot && !leadsOnStepFree(edge) ? EdgeFlag.behindSteps : 0) |
      (byFoot ? EdgeFlag.walkStart : 0) |
      (leadsOnByBike(edge) ? EdgeFlag.bikeStart : 0) |
      (leadsOnByCar(edge) && !(flags & EdgeFlag.noStopping) ? EdgeFlag.carStart : 0)
    );
  });
}

/** Tells whether an edge is open to a profile and belongs to the largest island or a sizeable one. */
function mainlandTest(graph: StreetGraph, profile: StreetProfile): (edge: number) => boolean {
  const { arcEnd, arcTwin, arcLength, edgeArc } = graph;
  const [cost, island] = [graph.arcCost[profile], graph.island[profile]];

  const islandOf = (edge: number): number => island[arcEnd[edgeArc[edge]]];
  const isUsable = (edge: number): boolean => {
    const against = arcTwin[edgeArc[edge]];
    const open = cost[edgeArc[edge]] !== CLOSED || cost[against] !== CLOSED;
    return open && arcLength[against] > 0 && island[arcEnd[against]] === islandOf(edge);
  };

  const sizes = new Float64Array(island.length);
  edgeArc.forEach((arc, edge) => {
    if (isUsable(edge)) sizes[islandOf(edge)] += arcLength[arc];
  });

  const largest = sizes.reduce((most, size) => Math.max(most, size), 0);
  const sizeable = Math.min(largest, TINY_ISLAND_METRES * CENTIMETRES_PER_METRE);
  return edge => isUsable(edge) && sizes[islandOf(edge)] >= sizeable;
}
