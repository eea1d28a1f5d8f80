import { METRES_PER_DEGREE_NORTH, metresPerDegreeEast, type Point } from '@halto/contract';

/** A place on the town plan, in blocks east and north of the Marktplatz. */
export type Spot = readonly [east: number, north: number];

const MARKTPLATZ: Point = { lat: 49.55, lon: 10.2 };
const BLOCK_METRES = 140;
const METRES_PER_DEGREE_EAST = metresPerDegreeEast(MARKTPLATZ.lat);

/** The plan is drawn on squared paper. Long and short waves bend it into a grown town. */
export function pointAt([east, north]: Spot): Point {
  const x = east + 2.6 * Math.sin(north / 11) + 0.55 * Math.sin(north / 2.9 - east / 7);
  const y = north - 2.4 * Math.sin(east / 13) + 0.5 * Math.sin(east / 3.3 + north / 9);

  return {
    lat: Number((MARKTPLATZ.lat + (y * BLOCK_METRES) / METRES_PER_DEGREE_NORTH).toFixed(6)),
    lon: Number((MARKTPLATZ.lon + (x * BLOCK_METRES) / METRES_PER_DEGREE_EAST).toFixed(6)),
  };
}

/** Reads a line of corners written as "0,0 4,0 6,2". */
export function corners(text: string): Spot[] {
  return text.split(' ').map(pair => {
    const [east, north] = pair.split(',').map(Number);
    return [east, north];
  });
}

export function keyOf(spot: Spot): string {
  return spot.join();
}

export function blocksBetween(from: Spot, to: Spot): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** The spot at `share` of the way from one spot to the next, `right` blocks off to the side. */
export function along(from: Spot, to: Spot, share: number, right = 0): Spot {
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  const aside = right / blocksBetween(from, to);
  return [from[0] + east * share + north * aside, from[1] + north * share - east * aside];
}

/** A spot every half block, so that straight and diagonal lines share a spot where they cross. */
export function trace(line: readonly Spot[]): Spot[] {
  const stretches = line.slice(1).flatMap((to, index) => {
    const from = line[index];
    const [east, north] = [to[0] - from[0], to[1] - from[1]];
    const count = Math.ceil(2 * Math.max(Math.abs(east), Math.abs(north)));

    return Array.from({ length: count }, (_, step): Spot => [
      from[0] + (east * (step + 1)) / count,
      from[1] + (north * (step + 1)) / count,
    ]);
  });
  return [line[0], ...stretches];
}

/** Cuts the corners of a line until it flows. */
export function rounded(line: readonly Spot[], passes = 3): Spot[] {
  if (passes === 0) return [...line];

  const cut = line
    .slice(1)
    .flatMap((to, index) => [along(line[index], to, 0.25), along(line[index], to, 0.75)]);
  return rounded([line[0], ...cut, line[line.length - 1]], passes - 1);
}
