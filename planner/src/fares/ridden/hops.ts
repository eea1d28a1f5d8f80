import type { Point } from '@halto/contract';
import type { TripMade } from '../dayFare';

/** A phone at a stop, at a time in epoch seconds. */
export interface Halt extends Point {
  stopId: string;
  time: number;
}

/**
 * A vehicle's way from one halt at a stop to the next. It is plain data, and holds all that the
 * timetable and the live times said of it when it was reported.
 */
export interface Hop {
  from: Halt;
  /** How long the phone stood at `from`, if a vehicle had brought it there from no stop. */
  haltedSeconds?: number;
  /** Null while the vehicle has reached no other stop, as a car may never do. */
  to: Halt | null;
  /**
   * How long the phone had no position on the way. Null if it told neither that nor when it set
   * off: `from` is then its last arrival.
   */
  unseenSeconds: number | null;
  fits: Fit[];
}

export type Range = readonly [least: number, most: number];

/** A run that could have carried the phone to the end of a hop. */
export interface Fit extends RideMade {
  /** The same for all of one run's fits. */
  run: string;
  /** More than one if the vehicle also halted beside stops that are not its own. */
  hopCount: number;
  /** Seconds by which the phone was behind the run, as it left and as it arrived. */
  behind: readonly [leaving: Range, arriving: Range];
  /** How much speaks against it: calls without a halt, and halts without a call. */
  doubts: number;
}

export interface RideMade extends TripMade {
  /** Of the platform at which it ended. */
  stopId: string;
  /** By a long-distance service, or beyond the area. `zones` holds only what the tariff covers. */
  leavesTariff: boolean;
}

/** Seconds. Timetables are rounded to the minute, and a red light takes another. */
export const SLACK = 90;
export const LATENESS = { slight: 3 * 60, most: 30 * 60 };

const LONGEST_RED_LIGHT_SECONDS = 120;

/** Whether the phone left again so soon that the rider may never have got off. */
export function wentStraightOn({ to }: Hop, onward: Hop): boolean {
  return to === null || onward.from.time - to.time <= LONGEST_RED_LIGHT_SECONDS;
}

/** Whether a drive that began at no stop may only have paused where this hop begins. */
export function beganMidway({ haltedSeconds = Infinity }: Hop): boolean {
  return haltedSeconds <= LONGEST_RED_LIGHT_SECONDS;
}

export function gapBetween(a: Range, b: Range): number {
  return Math.max(0, a[0] - b[1], b[0] - a[1]);
}

/** How late the run must have been, at the least. */
export function latenessOf({ behind: [leaving, arriving] }: Pick<Fit, 'behind'>): number {
  return Math.max(0, leaving[0], arriving[0]);
}
