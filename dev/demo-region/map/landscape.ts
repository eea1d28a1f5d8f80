import { along, blocksBetween, corners, rounded, trace, type Spot } from '../grid';
import type { Tags, Way } from './roads';

const RIVER = trace(
  rounded(
    corners(
      '-90,-4 -66,-14 -46,-5 -30,-11 -20,-6 -12,-5.5 -4,-3.5 3,-3.4 11,-5.8 19,-4 30,-9 44,-3 62,-10 90,-2',
    ),
  ),
);
const RIVER_HALF_WIDTH = 0.32;

export const MAIN_TRACK = trace(corners('-134,10.5 144,10.5'));

const BRANCH = trace(rounded(corners('14,10.5 20.5,10.5 20.5,18'))).concat(
  trace(corners('20.5,18.5 20.5,71')),
);
export const WALDHEIM_TRACK = [...MAIN_TRACK.filter(([east]) => east < BRANCH[0][0]), ...BRANCH];

interface Area {
  southWest: Spot;
  northEast: Spot;
  tags: Tags;
}

function area(name: string, box: string, tags: Tags): Area {
  const [southWest, northEast] = corners(box);
  return { southWest, northEast, tags: { name, ...tags } };
}

const AREAS = [
  area('Stadtpark', '1.2,4.6 6.8,9.6', { leisure: 'park' }),
  area('Burggarten', '0.3,19.2 6,24.5', { leisure: 'park' }),
  area('Westpark', '-13.8,1.2 -10.2,4.8', { leisure: 'park' }),
  area('Achwiesen', '8,-10 18,-6.2', { leisure: 'park' }),
  area('Botanischer Garten', '14.4,26.2 19.6,31.5', { leisure: 'park' }),
  area('Südfriedhof', '0.3,-19.8 3.8,-15.2', { landuse: 'cemetery' }),
  area('Stadtwald', '-24,28 9,52', { landuse: 'forest' }),
  area('Hohenbucher Forst', '29,15 45,33', { landuse: 'forest' }),
  area('Talheimer Holz', '-34,-46 -13,-20', { landuse: 'forest' }),
  area('Rosenauer See', '37,-34 48,-27.5', { natural: 'water', water: 'lake' }),
];

function outline({ southWest: [west, south], northEast: [east, north] }: Area): Spot[] {
  const start: Spot = [(west + east) / 2, south];
  return trace(rounded([start, [east, south], [east, north], [west, north], [west, south], start]));
}

function riverBank(side: number): Spot[] {
  return RIVER.slice(1).map((to, index) => along(RIVER[index], to, 0.5, side * RIVER_HALF_WIDTH));
}

export function landscape(): Way[] {
  const banks = [...riverBank(1), ...riverBank(-1).reverse()];

  return [
    { spots: RIVER, tags: { waterway: 'river', name: 'Ach' } },
    { spots: [...banks, banks[0]], tags: { natural: 'water', water: 'river' } },
    { spots: MAIN_TRACK, tags: { railway: 'rail', usage: 'main' } },
    { spots: BRANCH, tags: { railway: 'rail', usage: 'branch' } },
    ...AREAS.map(place => ({ spots: outline(place), tags: place.tags })),
  ];
}

function isInside([east, north]: Spot, { southWest, northEast }: Area): boolean {
  return east > southWest[0] && east < northEast[0] && north > southWest[1] && north < northEast[1];
}

function isNear(spot: Spot, line: Spot[], blocks: number): boolean {
  return line.some(
    other => Math.abs(other[0] - spot[0]) < blocks && blocksBetween(spot, other) < blocks,
  );
}

/** Nothing is built in a park, on the river bank or on the tracks. */
export function isBuildable(spot: Spot): boolean {
  return !(
    AREAS.some(place => isInside(spot, place)) ||
    isNear(spot, RIVER, 0.75) ||
    isNear(spot, MAIN_TRACK, 0.35) ||
    isNear(spot, BRANCH, 0.35)
  );
}
