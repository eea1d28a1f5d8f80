import type { Point } from '@halto/contract';

/** The named places of a map, as plain data. */
export interface Gazetteer {
  towns: Town[];
  townMarks: TownMarks;
  streets: Street[];
  houses: Houses;
  pois: Poi[];
}

export interface Town extends Point {
  name: string;
  /** How far it is taken to spread. 0 for a town that only addresses name. */
  radiusMetres: number;
}

/** Columns of the spots whose address names a town. */
interface TownMarks {
  town: Int32Array;
  lat: Float64Array;
  lon: Float64Array;
}

interface Named extends Point {
  name: string;
  /** Short forms and other languages. */
  aliases: string[];
  town: string | null;
}

export interface Street extends Named {
  firstHouse: number;
  houseCount: number;
}

/** Columns of all addresses. Those of a street are adjacent, in order of their numbers. */
export interface Houses {
  number: string[];
  street: Int32Array;
  lat: Float64Array;
  lon: Float64Array;
}

export interface Poi extends Named {
  category: string;
  /** From 0 to 1: how likely it is that riders travel there. */
  importance: number;
  address: string | null;
}

export function addressName(street: string, houseNumber: string): string {
  return `${street} ${houseNumber}`;
}
