import type { Point } from '@halto/contract';
import { directions, type Section } from './directions';
import { LineIndex } from './LineIndex';
import { EdgeFlag, NONE, type Anchor, type StreetNetwork } from './network';
import { lengthOf, slice, toPoint, type Spot } from './plane';
import { StreetNames } from './StreetNames';
import type { StreetRoute } from './travel';
import { lengthAfter, type Way } from './WaySearch';

type TracedWay = Way & { arcs: number[] };

/** The path and steps of a way that was searched from its start. */
export function describeWay(
  network: StreetNetwork,
  way: TracedWay,
  [from, to]: [Point, Point],
): Pick<StreetRoute, 'path' | 'steps'> {
  const all = sectionsOf(network, way);
  const travelled = all.filter(section => section.centimetres > 0);
  const sections = travelled.length > 0 ? travelled : [all[0]];

  sections[0].centimetres += way.origin.gap;
  sections[sections.length - 1].centimetres += way.target.gap;

  const { x, y } = network.openings;
  const gateOf = ({ opening }: Anchor): Spot[] =>
    opening === NONE ? [] : [{ x: x[opening], y: y[opening] }];
  const spots = [
    ...gateOf(way.origin),
    ...sections.flatMap((section, at) => section.spots.slice(at === 0 ? 0 : 1)),
    ...gateOf(way.target),
  ];
  return {
    path: [from, ...spots.map(spot => toPoint(network.plane, spot)), to],
    steps: directions(sections, network.plane),
  };
}

function sectionsOf(network: StreetNetwork, way: TracedWay): Section[] {
  const { graph } = network;
  const edges = new LineIndex(network.edges);
  const names = new StreetNames(network);

  return way.arcs.map((arc, at) => {
    const edge = graph.arcEdge[arc];
    const length = graph.arcLength[arc];

    const from = at === 0 ? length - lengthAfter(graph, arc, way.origin) : 0;
    const to = at === way.arcs.length - 1 ? length - lengthAfter(graph, arc, way.target) : length;
    const line = arc === graph.edgeArc[edge] ? edges.spots(edge) : edges.spots(edge).reverse();
    const scale = length > 0 ? lengthOf(line) / length : 0;

    return {
      street: names.ofEdge(edge),
      stairs: (network.edges.flags[edge] & EdgeFlag.stairs) !== 0,
      centimetres: to - from,
      spots: slice(line, from * scale, to * scale),
    };
  });
}
