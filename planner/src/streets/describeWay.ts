import type { Point } from '@halto/contract';
import { directions, type Section } from './directions';
import type { LineIndex } from './LineIndex';
import { EdgeFlag, type StreetNetwork } from './network';
import { lengthOf, slice, toPoint } from './plane';
import type { StreetRoute } from './travel';
import { lengthAfter, type Way } from './WaySearch';

type TracedWay = Way & { arcs: number[] };

/** The path and steps of a way that was searched from its start. */
export function describeWay(
  network: StreetNetwork,
  edges: LineIndex,
  way: TracedWay,
  [from, to]: [Point, Point],
): Pick<StreetRoute, 'path' | 'steps'> {
  const all = way.arcs.map((_, at) => sectionOf(network, edges, way, at));
  const travelled = all.filter(section => section.centimetres > 0);
  const sections = travelled.length > 0 ? travelled : [all[0]];

  sections[0].centimetres += way.origin.gap;
  sections[sections.length - 1].centimetres += way.target.gap;

  const spots = sections.flatMap((section, at) => section.spots.slice(at === 0 ? 0 : 1));
  return {
    path: [from, ...spots.map(spot => toPoint(network.plane, spot)), to],
    steps: directions(sections, network.plane),
  };
}

function sectionOf(network: StreetNetwork, edges: LineIndex, way: TracedWay, at: number): Section {
  const { graph } = network;
  const arc = way.arcs[at];
  const edge = graph.arcEdge[arc];
  const length = graph.arcLength[arc];

  const from = at === 0 ? length - lengthAfter(graph, arc, way.origin) : 0;
  const to = at === way.arcs.length - 1 ? length - lengthAfter(graph, arc, way.target) : length;
  const line = arc === graph.edgeArc[edge] ? edges.spots(edge) : edges.spots(edge).reverse();
  const scale = length > 0 ? lengthOf(line) / length : 0;

  return {
    street: network.names[network.edgeName[edge]],
    stairs: (network.edgeFlags[edge] & EdgeFlag.stairs) !== 0,
    centimetres: to - from,
    spots: slice(line, from * scale, to * scale),
  };
}
