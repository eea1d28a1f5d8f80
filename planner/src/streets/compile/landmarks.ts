import { sharedArray } from '../../sharedArrays';
import { CLOSED, LANDMARK_COUNT, type Landmarks, type StreetGraph } from '../network';
import type { StreetProfile } from '../travel';
import { UNREACHED, WaySearch } from '../WaySearch';

const MOST_UNITS = 2 ** 16 - 1;

/** Measures from junctions all round the rim of the largest island to every other. */
export function measureLandmarks(graph: StreetGraph, profile: StreetProfile): Landmarks {
  // With each edge at its cheaper direction's cost, one table serves ways to and from a landmark.
  const oneWay = graph.arcCost[profile];
  const eitherWay = oneWay.map((cost, arc) => {
    const back = oneWay[graph.arcTwin[arc]];
    return cost === CLOSED || back === CLOSED ? Math.max(cost, back) : Math.min(cost, back);
  });
  const search = new WaySearch({ ...graph, arcCost: { ...graph.arcCost, [profile]: eitherWay } });

  const costs = sharedArray(Uint16Array, graph.junctionX.length * LANDMARK_COUNT);
  let unit = 1;

  rimOf(graph, profile).forEach((junction, landmark) => {
    const exact = search.costsFrom(junction, profile);
    if (landmark === 0) {
      // No two junctions are further apart than twice the way to the furthest from here.
      const furthest = exact.reduce(
        (most, cost) => (cost < UNREACHED && cost > most ? cost : most),
        1,
      );
      unit = Math.ceil((2 * furthest) / MOST_UNITS);
    }
    for (let to = 0; to < exact.length; to++)
      costs[to * LANDMARK_COUNT + landmark] = Math.min(exact[to] / unit, MOST_UNITS);
  });
  return { costs, unit };
}

/** The outermost junction in each direction. */
function rimOf({ island, junctionX, junctionY }: StreetGraph, profile: StreetProfile): number[] {
  const islandOf = island[profile];
  if (islandOf.length === 0) return [];

  const sizes = new Int32Array(islandOf.length);
  let largest = islandOf[0];
  islandOf.forEach(root => {
    if (++sizes[root] > sizes[largest]) largest = root;
  });

  return Array.from({ length: LANDMARK_COUNT }, (_, landmark) => {
    const angle = (2 * Math.PI * (landmark + 0.5)) / LANDMARK_COUNT;
    const [east, north] = [Math.sin(angle), Math.cos(angle)];
    const reach = (junction: number): number =>
      junctionX[junction] * east + junctionY[junction] * north;

    let outermost = largest;
    for (let junction = 0; junction < islandOf.length; junction++) {
      if (islandOf[junction] === largest && reach(junction) > reach(outermost))
        outermost = junction;
    }
    return outermost;
  });
}
