import type { LineList, MapNode } from '../../osm';
import type { Plane } from '../network';
import type { Obstacles } from '../Obstacles';
import { bearing, between, crossingShare, distance, toSpot, turnAngle, type Spot } from '../plane';

interface Site {
  ways: LineList;
  plane: Plane;
  /** More than 1 at a node where ways meet. */
  uses: Uint8Array;
  obstacles: Obstacles;
}

interface Corner extends Spot {
  node: MapNode;
  ring: number;
  metresAlong: number;
  /** Positive to the right, which is into the square. */
  turn: number;
}

/** A path across is laid where the ways so far are longer than it by this factor and margin. */
const DETOUR = { factor: 1.05, metres: 8 };
/** People walk round a corner that juts out by this much, and head for a nook that is this sharp. */
const CORNER_DEGREES = { jutting: 15, nook: 60 };
/** The work grows with the cube of this. Any further corners are reached along the outline. */
const MOST_CORNERS = 64;

/**
 * Adds straight ways between the entrances and corners of a square, as few as keep every walk near
 * its shortest: a greedy spanner (Althöfer and others, 1993) of the visibility graph.
 */
export function crossSquare(site: Site, outline: readonly number[]): void {
  const { ways, uses, obstacles } = site;
  const rings = outline.map((way, ring) => cornersOf(site, way, ring));
  const all = rings.flatMap(ring => ring.slice(1));

  const isEntrance = (corner: Corner): boolean => uses[corner.node.node] > 1;
  if (!all.some(isEntrance)) return;

  const rank = (corner: Corner): number => (isEntrance(corner) ? -180 : corner.turn);
  const corners = all
    .filter(corner => rank(corner) < -CORNER_DEGREES.jutting || corner.turn > CORNER_DEGREES.nook)
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MOST_CORNERS);
  const walks = corners.map(from => corners.map(to => alongOutline(rings, from, to)));

  for (const { from, to, metres } of pairsByDistance(corners)) {
    if (walks[from][to] <= metres * DETOUR.factor + DETOUR.metres) continue;

    const [start, end] = [corners[from], corners[to]];
    if (!staysInside(rings, start, end) || obstacles.separate(start, end)) continue;

    ways.add([start.node, end.node], ways.kindOf(outline[0]), ways.names[ways.nameOf(outline[0])]);
    shorten(walks, from, to, metres);
  }
}

/** The last is at the same node as the first. */
function cornersOf({ ways, plane }: Site, way: number, ring: number): Corner[] {
  const nodes = ways.nodesOf(way);
  const spots = nodes.map(node => toSpot(plane, node));
  let metresAlong = 0;
  let unusedTurn = 0;

  return spots.map(({ x, y }, at) => {
    if (at === 0) return { x, y, node: nodes[at], ring, metresAlong, turn: 0 };

    const [before, after] = [spots[at - 1], spots.at(at + 1) ?? spots[1]];
    metresAlong += distance(before, spots[at]);

    // The slight turns of a curve add up, so that a round fountain has corners too.
    const turn = unusedTurn + turnAngle(bearing(before, spots[at]), bearing(spots[at], after));
    unusedTurn = turn < 0 && turn >= -CORNER_DEGREES.jutting ? turn : 0;
    return { x, y, node: nodes[at], ring, metresAlong, turn };
  });
}

function alongOutline(rings: readonly Corner[][], from: Corner, to: Corner): number {
  if (from.ring !== to.ring) return Infinity;

  const ring = rings[from.ring];
  const metres = Math.abs(to.metresAlong - from.metresAlong);
  return Math.min(metres, ring[ring.length - 1].metresAlong - metres);
}

function pairsByDistance(spots: readonly Spot[]): { from: number; to: number; metres: number }[] {
  const pairs = [];
  for (let from = 0; from < spots.length; from++) {
    for (let to = 0; to < from; to++)
      pairs.push({ from, to, metres: distance(spots[from], spots[to]) });
  }
  return pairs.sort((a, b) => a.metres - b.metres);
}

/** Whether a line crosses no ring, and its middle lies inside an odd number of them. */
function staysInside(rings: readonly Spot[][], from: Spot, to: Spot): boolean {
  const middle = between(from, to, 0.5);
  let isInside = false;

  for (const ring of rings) {
    for (let at = 1; at < ring.length; at++) {
      const a = ring[at - 1];
      const b = ring[at];
      const share = crossingShare(from, to, a, b);
      if (share > 1e-6 && share < 1 - 1e-6) return false;

      if (a.y > middle.y !== b.y > middle.y) {
        const passesEast = a.x + ((b.x - a.x) * (middle.y - a.y)) / (b.y - a.y) > middle.x;
        if (passesEast) isInside = !isInside;
      }
    }
  }
  return isInside;
}

/** Brings the shortest walks between all corners up to date with a new way between two. */
function shorten(walks: number[][], one: number, other: number, metres: number): void {
  for (const row of walks) {
    const [near, far] = row[one] < row[other] ? [one, other] : [other, one];
    const across = row[near] + metres;
    if (across >= row[far]) continue;

    for (let to = 0; to < row.length; to++) row[to] = Math.min(row[to], across + walks[far][to]);
  }
}
