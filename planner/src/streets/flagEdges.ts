import type { Tags } from '../osm';
import { wayKind } from './access';
import type { DraftEdge } from './cutEdges';
import { CENTIMETRES_PER_METRE, CLOSED, EdgeFlag, type StreetGraph } from './network';
import type { StreetProfile } from './travel';

/** Ways that add up to less than this and join no others are a yard or a slip in the map. */
const TINY_ISLAND_METRES = 1000;

export function flagEdges(edges: readonly DraftEdge[], graph: StreetGraph): number[] {
  const leadsOnByFoot = mainlandTest(graph, 'walk');
  const leadsOnStepFree = mainlandTest(graph, 'stepFree');
  const leadsOnByBike = mainlandTest(graph, 'bike');
  const leadsOnByCar = mainlandTest(graph, 'car');

  return edges.map(({ tags }, edge) => {
    const kind = wayKind(tags);
    const stairs = kind === 'steps' && graph.arcCost.stepFree[graph.edgeArc[edge]] === CLOSED;
    const behindSteps = leadsOnByFoot(edge) && !leadsOnStepFree(edge);
    const noStopping = /^(motorway|trunk)/.test(kind) || tags.motorroad === 'yes';

    return (
      (stairs ? EdgeFlag.stairs : 0) |
      (behindSteps ? EdgeFlag.behindSteps : 0) |
      (isOutOfSight(tags) ? EdgeFlag.outOfSight : 0) |
      (kind === 'platform' ? EdgeFlag.platform : 0) |
      (leadsOnByFoot(edge) ? EdgeFlag.walkStart : 0) |
      (leadsOnByBike(edge) ? EdgeFlag.bikeStart : 0) |
      (leadsOnByCar(edge) && !noStopping ? EdgeFlag.carStart : 0)
    );
  });
}

function isOutOfSight(tags: Tags): boolean {
  const belowGround = tags.tunnel === 'yes' || tags.level?.includes('-') === true;
  return belowGround || tags.indoor === 'yes' || tags.highway === 'corridor';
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
