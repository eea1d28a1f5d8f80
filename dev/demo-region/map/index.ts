import { keyOf, pointAt, type Spot } from '../grid';
import { landscape } from './landscape';
import { encodeOsmPbf, type OsmData } from './osmPbf';
import { housesAlong, PLACE_NAMES, POINTS_OF_INTEREST } from './places';
import { BRIDGES_AND_COUNTRY_ROADS, OLD_TOWN_STREETS, PATHS, TOWN_ROADS, type Way } from './roads';
import { sideStreets } from './sideStreets';

/** Ways added together share a node wherever they share a spot, which makes it a junction. */
function addWays({ nodes, ways }: OsmData, layer: Way[]): void {
  const nodeIds = new Map<string, number>();

  function nodeAt(spot: Spot): number {
    const id = nodeIds.get(keyOf(spot)) ?? nodes.push({ ...pointAt(spot), tags: {} });
    nodeIds.set(keyOf(spot), id);
    return id;
  }

  for (const { spots, tags } of layer) ways.push({ nodeIds: spots.map(nodeAt), tags });
}

export function demoMap(): Uint8Array {
  const roads = [...TOWN_ROADS, ...OLD_TOWN_STREETS, ...BRIDGES_AND_COUNTRY_ROADS, ...PATHS];
  const streets = sideStreets(roads);
  const houses = [...TOWN_ROADS, ...OLD_TOWN_STREETS, ...streets].flatMap(housesAlong);

  const data: OsmData = { nodes: [], ways: [] };
  addWays(data, [...roads, ...streets]);
  addWays(data, landscape());
  for (const { spot, tags } of [...PLACE_NAMES, ...houses, ...POINTS_OF_INTEREST]) {
    data.nodes.push({ ...pointAt(spot), tags });
  }
  return encodeOsmPbf(data);
}
