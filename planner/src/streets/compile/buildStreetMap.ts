import { LineList } from '../../osm';
import { sharedCopy } from '../../sharedArrays';
import { SHUT } from '../access';
import { Obstacle, Opening, type StreetMap } from '../network';
import { Obstacles } from '../Obstacles';
import { buildGraph } from './buildGraph';
import { cutEdges } from './cutEdges';
import { flagEdges } from './flagEdges';
import { packLines, packList, planeOf } from './packLines';
import type { RawStreets } from './rawStreets';
import { crossSquare } from './squares';

export function buildStreetMap(raw: RawStreets): StreetMap {
  const { ways } = raw;
  const plane = planeOf(ways.length > 0 ? ways : raw.obstacles);
  const obstacles = packList(raw.obstacles, plane);

  const site = { ways, plane, uses: countUses(ways), obstacles: new Obstacles(obstacles) };
  for (const outline of raw.squares) crossSquare(site, outline);

  const edges = cutEdges(raw, countUses(ways));
  const graph = buildGraph(raw, edges, plane);
  const { openings, coastEnds } = findGaps(raw);

  return {
    plane,
    graph,
    edges: packLines(ways, plane, edges, flagEdges(raw, edges, graph)),
    edgeName: sharedCopy(
      Int32Array,
      edges.way.map(way => ways.nameOf(way)),
    ),
    names: ways.names,
    obstacles,
    openings: packList(openings, plane),
    coastEnds: packList(coastEnds, plane),
    tracks: packList(raw.tracks, plane),
    stopPositions: packList(raw.stopPositions, plane),
  };
}

/** How often lines pass each node: never, once, or 2 for more. */
function countUses({ nodes }: LineList): Uint8Array {
  const uses = new Uint8Array(nodes.reduce((most, node) => Math.max(most, node), -1) + 1);
  for (let point = 0; point < nodes.length; point++)
    uses[nodes[point]] = Math.min(uses[nodes[point]] + 1, 2);
  return uses;
}

/** The gates in obstacles, and the ends that touch no other obstacle. */
function findGaps({
  obstacles,
  barriers,
  wayTypes,
}: RawStreets): Record<'openings' | 'coastEnds', LineList> {
  const { nodes } = obstacles;
  const uses = countUses(obstacles);
  const [openings, coastEnds] = [new LineList(), new LineList()];

  for (let line = 0; line < obstacles.length; line++) {
    const ends = obstacles.kindOf(line) === Obstacle.coast ? coastEnds : openings;
    const [first, last] = [obstacles.firstPoint(line), obstacles.lastPoint(line)];

    for (let point = first; point <= last; point++) {
      const gate = barriers.get(nodes[point]);
      if ((point === first || point === last) && uses[nodes[point]] === 1) {
        ends.add([obstacles.nodeAt(point)], Opening.public);
      } else if (gate !== undefined) {
        const isShut = wayTypes[gate].access.walk[0] === SHUT;
        openings.add([obstacles.nodeAt(point)], isShut ? Opening.private : Opening.public);
      }
    }
  }
  return { openings, coastEnds };
}
