import type { Point } from '@halto/contract';
import type { TermTable } from '../text/termTable';
import type { TextId, Texts } from '../text/texts';

/**
 * All that can be searched for, with its indexes, ready to use as the cache holds it.
 *
 *   typed word ─ terms ─▶ text ─ firstName ─▶ names ─▶ entry ─ firstHouse ─▶ houses
 *
 * A text stands once, however many entries bear it, so a word is looked up among few texts.
 */
export interface Gazetteer {
  texts: Texts;
  terms: TermTable;
  /** By text: where the rows of `names` with that text start. */
  firstName: Int32Array;
  /** Which entry goes by a text, and how much that name counts beside the entry's own. */
  names: { entry: Uint32Array; weight: Float32Array };
  entries: Entries;
  /** The entries are the streets, then the points of interest, then the stops, busiest first. */
  firstPoi: EntryIndex;
  firstStop: EntryIndex;
  /** The timetable's group of each entry from `firstStop` on. */
  stopGroups: Int32Array;
  /** By street: where its houses start. */
  firstHouse: Int32Array;
  houses: Houses;
  towns: Town<TextId>[];
  /** The packed `PointIndex` of each. */
  trees: Record<'entries' | 'houses', Uint8Array>;
}

export type EntryIndex = number;
/** Of several towns with one name, the first stands for all. */
export type TownIndex = number;

export const NO_TOWN: TownIndex = -1;

/** Columns of the things with a name. The first four hold texts. */
export interface Entries {
  name: Int32Array;
  category: Int32Array;
  street: Int32Array;
  houseNumber: Int32Array;
  town: Int32Array;
  /** From 0 to 1: how likely it is that riders travel there. */
  importance: Float32Array;
  lat: Float64Array;
  lon: Float64Array;
}

/** Columns of all addresses. Those of a street are adjacent, in order of their numbers. */
export interface Houses {
  /** A text. */
  number: Int32Array;
  street: Int32Array;
  lat: Float64Array;
  lon: Float64Array;
}

/** A municipality, or a village or district within one. */
export interface Town<Name = string> extends Point {
  /** Its own first. */
  names: Name[];
  partOf: TownIndex;
}

export function addressName(street: string, houseNumber: string): string {
  return `${street} ${houseNumber}`.trim();
}
