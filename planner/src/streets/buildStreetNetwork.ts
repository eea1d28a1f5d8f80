import type { Point } from '@halto/contract';
import type { OsmMap } from '../osm';
import { sharedCopy } from '../sharedArrays';
import { buildGraph } from './buildGraph';
import { cutEdges } from './cutEdges';
import { flagEdges } from './flagEdges';
import { LineIndex, packLines } from './LineIndex';
import { nameEdges } from './nameEdges';
import { NONE, type Anchor, type AnchorTable, type Lines, type StreetNetwork } from './network';
import { planeAround, toSpot } from './plane';
import type { Positions } from './PointIndex';
import { Snapper } from './Snapper';

/** Without a map the network is empty, and every way on it is an estimate. */
export function buildStreetNetwork(map: OsmMap | null, stops: Positions): StreetNetwork {
  const draft = map ? cutEdges(map) : { junctions: [], edges: [] };
  const shapes = draft.edges.map(edge => edge.points);
  const plane = planeAround(shapes);
  const flatten = (lines: Point[][]): Lines =>
    packLines(lines.map(line => line.map(point => toSpot(plane, point))));

  const graph = buildGraph(draft, plane);
  const edges = flatten(shapes);
  const edgeFlags = sharedCopy(Uint8Array, flagEdges(draft.edges, graph));

  const edgeNames = nameEdges(draft.edges, new LineIndex(edges));
  const names = [...new Set(['', ...edgeNames])];
  const nameNumbers = new Map(names.map((name, number) => [name, number]));

  const snapper = new Snapper({ plane, graph, edges, edgeFlags });
  const stopPoints = Array.from(stops.lat, (lat, stop) => ({ lat, lon: stops.lon[stop] }));

  return {
    plane,
    graph,
    edges,
    edgeName: sharedCopy(
      Int32Array,
      edgeNames.map(name => nameNumbers.get(name) ?? 0),
    ),
    edgeFlags,
    names,
    waters: flatten(map?.waters ?? []),
    stops: { lat: sharedCopy(Float64Array, stops.lat), lon: sharedCopy(Float64Array, stops.lon) },
    stopAnchors: {
      walk: anchorTable(stopPoints.map(point => snapper.snap(point, 'walk'))),
      bike: anchorTable(stopPoints.map(point => snapper.snap(point, 'bike'))),
    },
  };
}

function anchorTable(anchors: readonly (Anchor | null)[]): AnchorTable {
  const column = (key: keyof Anchor): Int32Array =>
    sharedCopy(
      Int32Array,
      anchors.map(anchor => anchor?.[key] ?? NONE),
    );
  return { edge: column('edge'), along: column('along'), gap: column('gap') };
}
