import type { Vehicle } from '@halto/contract';

const EXACT_TYPES: Record<number, Vehicle | undefined> = {
  0: 'tram',
  1: 'metro',
  2: 'train',
  3: 'bus',
  4: 'ferry',
  5: 'tram',
  6: 'cablecar',
  7: 'funicular',
  11: 'bus',
  12: 'metro',
  715: 'taxibus',
};

/** Extended route types, by their hundreds. Flights (1100) are no part of a regional journey. */
const FAMILIES: Record<number, Vehicle | undefined> = {
  100: 'train',
  200: 'bus',
  300: 'train',
  400: 'metro',
  500: 'metro',
  600: 'metro',
  700: 'bus',
  800: 'bus',
  900: 'tram',
  1000: 'ferry',
  1200: 'ferry',
  1300: 'cablecar',
  1400: 'funicular',
  1500: 'bus',
  1600: 'bus',
  1700: 'bus',
};

export function vehicleOf(routeType: number): Vehicle | undefined {
  return EXACT_TYPES[routeType] ?? FAMILIES[routeType - (routeType % 100)];
}
