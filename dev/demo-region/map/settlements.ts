import { blocksBetween, type Spot } from '../grid';

export interface Settlement {
  name: string;
  kind: 'town' | 'suburb' | 'village';
  centre: Spot;
  /** How far its side streets reach, in blocks. */
  reach: readonly [east: number, north: number];
  zone: string;
}

export const SETTLEMENTS: Settlement[] = [
  { name: 'Lindach', kind: 'town', centre: [0, 2], reach: [15, 16], zone: '100' },
  { name: 'Weststadt', kind: 'suburb', centre: [-14, 5], reach: [6, 10], zone: '100' },
  { name: 'Südstadt', kind: 'suburb', centre: [-1, -11], reach: [17, 4.5], zone: '100' },
  { name: 'Sonnenberg', kind: 'suburb', centre: [-4, 22], reach: [5, 5.5], zone: '100' },
  { name: 'Gartenstadt', kind: 'suburb', centre: [16, 21], reach: [9, 5.5], zone: '100' },
  { name: 'Ostfeld', kind: 'suburb', centre: [21, 3], reach: [7.5, 3.5], zone: '100' },
  { name: 'Lerchenberg', kind: 'suburb', centre: [23, 36], reach: [5.5, 3.5], zone: '110' },
  { name: 'Weiler', kind: 'village', centre: [-34, 8], reach: [4, 2.5], zone: '110' },
  { name: 'Mühlhausen', kind: 'village', centre: [48, 10], reach: [4.5, 3.5], zone: '110' },
  { name: 'Birkenfeld', kind: 'village', centre: [18, 52], reach: [2.5, 4], zone: '110' },
  { name: 'Talheim', kind: 'village', centre: [-8, -35], reach: [2.5, 3.5], zone: '110' },
  { name: 'Rosenau', kind: 'village', centre: [39, -24], reach: [3.5, 2.5], zone: '110' },
  { name: 'Eschenau', kind: 'village', centre: [-56, 8], reach: [4.5, 2.5], zone: '120' },
  { name: 'Waldheim', kind: 'village', centre: [18, 70], reach: [3, 4.5], zone: '120' },
  { name: 'Steinbach', kind: 'village', centre: [-8, -56], reach: [2.5, 3.5], zone: '120' },
  { name: 'Oberried', kind: 'village', centre: [48, 30], reach: [2.5, 2.5], zone: '120' },
  { name: 'Seestadt', kind: 'town', centre: [140, 7], reach: [5, 3.5], zone: '500' },
  { name: 'Bergen', kind: 'town', centre: [-130, 7], reach: [5, 3.5], zone: '600' },
];

export function settlementAt(spot: Spot): Settlement {
  return SETTLEMENTS.reduce((nearest, other) =>
    blocksBetween(spot, other.centre) < blocksBetween(spot, nearest.centre) ? other : nearest,
  );
}

/** The name that follows the street in an address. */
export function postalTownAt(spot: Spot): string {
  const { kind, name } = settlementAt(spot);
  return kind === 'suburb' ? 'Lindach' : name;
}
