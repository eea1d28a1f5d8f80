import { LONG_WAIT_SECONDS, type RoutingPreferences } from '@halto/contract';
import { Barrier, HOUR, MINUTE, type RaptorPath } from '../../search';
import type { DatedRun } from '../../timetable/layout';

/** What a journey costs beside its time, in the seconds that a rider would give to be spared it. */
interface Weights {
  transfer: number;
  /** For each second on foot or by bike. */
  street: number;
}

const WEIGHTS = {
  usual: { transfer: 5 * MINUTE, street: 0.5 },
  slowOrStepFree: { transfer: 8 * MINUTE, street: 0.75 },
} satisfies Record<string, Weights>;

/** Journeys that share their longest ride are twins if their times are this close. */
const TWIN_SECONDS = 3 * MINUTE;
/** Some riders mind effort more than the weights say, but none this many times as much. */
const MOST_PATIENCE = 4;
/** Not everybody holds a ticket for these, or wants to book. */
export const SPECIAL_RIDES = Barrier.longDistance | Barrier.taxibus;
const WORTH_A_SPECIAL_RIDE = 2 * HOUR;
const WORTH_BOARDING = 5 * MINUTE;
const SHORT_WALK = 10 * MINUTE;

/** A path with its true times, and with all else that the rule asks about. */
export interface Candidate extends RaptorPath {
  effort: number;
  streetMetres: number;
  longestRide: DatedRun;
}

export function weightsFor({ stepFree, walkSpeed }: RoutingPreferences): Weights {
  return stepFree || walkSpeed === 'slow' ? WEIGHTS.slowOrStepFree : WEIGHTS.usual;
}

/** Takes one wait for each transfer. */
export function effortOf(weights: Weights, streetSeconds: number, waits: number[]): number {
  return waits.reduce(
    (sum, wait) => sum + weights.transfer + Math.max(0, wait - LONG_WAIT_SECONDS),
    weights.street * streetSeconds,
  );
}

/** Whether nobody would take a journey who knew of its rival. No two hide each other. */
export function hides(rival: Candidate, journey: Candidate): boolean {
  if (byCost(rival, journey) >= 0 || !canStandIn(rival, journey)) return false;

  const [loses, gains] = [timeLost(rival, journey), timeLost(journey, rival)];
  const saves = journey.effort - rival.effort;
  if (saves >= loses) return true;
  if (loses === 0 && gains > -saves * MOST_PATIENCE) return true;

  const [one, other] = [rival.longestRide, journey.longestRide];
  return one.run === other.run && one.day === other.day && Math.max(loses, gains) <= TWIN_SECONDS;
}

/** No rival that starts sooner hides the journey, and none whose end plus effort is greater. */
export function rivalBounds(journey: Candidate): { start: number; endWithEffort: number } {
  const { start, end, effort } = journey;
  return {
    start: start - Math.max(TWIN_SECONDS, effort),
    endWithEffort: end + effort + rivalsLag(journey),
  };
}

/** By how much a rival's end plus effort may exceed the journey's. */
export function rivalsLag(journey: Candidate): number {
  return Math.max(TWIN_SECONDS, durationOf(journey) / MOST_PATIENCE);
}

export interface WholeWay {
  mode: 'walk' | 'bike';
  metres: number;
  seconds: number;
}

/** Whether a rider would sooner walk or cycle all the way. */
export function isPointless(
  journey: Candidate,
  { mode, metres, seconds }: WholeWay,
  { modes, stepFree }: RoutingPreferences,
): boolean {
  if (journey.streetMetres >= metres) return true;
  if (mode === 'walk' && !modes.includes('walk')) return false;

  const duration = durationOf(journey);
  if (journey.streetMetres > metres / 2 && seconds - duration < WORTH_BOARDING) return true;
  return mode === 'walk' && !stepFree && duration >= (seconds <= SHORT_WALK ? 1 : 2) * seconds;
}

export function isCancelled({ barriers }: RaptorPath): boolean {
  return (barriers & Barrier.cancelled) !== 0;
}

function canStandIn(rival: Candidate, journey: Candidate): boolean {
  const extra = rival.barriers & ~journey.barriers;
  if (extra & Barrier.cancelled) return false;
  return !(extra & SPECIAL_RIDES) || durationOf(journey) - durationOf(rival) > WORTH_A_SPECIAL_RIDE;
}

/** How much sooner one starts than the other, plus how much later it ends. */
function timeLost(one: Candidate, other: Candidate): number {
  return Math.max(0, other.start - one.start) + Math.max(0, one.end - other.end);
}

function byCost(a: Candidate, b: Candidate): number {
  const effort = a.effort - b.effort;
  const special = (a.barriers & SPECIAL_RIDES) - (b.barriers & SPECIAL_RIDES);
  return durationOf(a) - durationOf(b) + effort || effort || special || a.end - b.end;
}

function durationOf({ start, end }: Candidate): number {
  return end - start;
}
