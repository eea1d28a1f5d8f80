/** Any plain number passes as an index, but one kind of index never passes as another. */
export type Index<Kind extends string> = number & { readonly indexOf?: Kind };

export type StopIndex = Index<'stop'>;
export type GroupIndex = Index<'group'>;
export type LineIndex = Index<'line'>;
export type PatternIndex = Index<'pattern'>;
export type RunIndex = Index<'run'>;
export type TripIndex = Index<'trip'>;
export type ServiceIndex = Index<'service'>;
export type ShapeIndex = Index<'shape'>;
/** An end of a pathway: a StopIndex or, numbered on from there, an entrance and then any other. */
export type NodeIndex = number;
/** A row of the live overlay. */
export type UpdateIndex = Index<'update'>;
/** A call's place along its run, from 0. Unlike `stop_sequence` it has no gaps. */
export type Position = Index<'position'>;
/** A calendar date, as days since 1970-01-01. */
export type Day = Index<'day'>;

/** A run on one service day. */
export interface DatedRun {
  run: RunIndex;
  day: Day;
}

/** Stands where an index points at nothing. */
export const NONE = -1;

/** An Int32Array whose values are indexes of one kind. */
export interface Column<Value extends number> extends Int32Array {
  [row: number]: Value;
}

/** GTFS's three states of `wheelchair_boarding`, `wheelchair_accessible` and `bikes_allowed`. */
export const Allowance = { unknown: 0, yes: 1, no: 2 } as const;
