import {
  changesOf,
  expectedArrival,
  expectedDeparture,
  isRide,
  spareSeconds,
  type Journey,
  type Leg,
  type Point,
} from '@halto/contract';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { hasSetOff, streetMsLeft } from './legProgress';

/** All that the companion goes by. Times are milliseconds on the server's clock. */
export interface Progress {
  journey: Journey;
  now: number;
  position: Point | null;
}

/**
 * A stretch of time in which the rider does one thing. Each ends where the next begins:
 *
 *     leave | street | board | ride | street | board | ride | street | arrived
 *     leave | street | board | ride | stranded
 *
 * `stranded` has the leg that cannot be ridden.
 */
export interface Stage {
  kind: 'leave' | 'street' | 'board' | 'ride' | 'stranded' | 'arrived';
  leg: Leg;
  from: number;
  until: number;
}

type StageStart = Omit<Stage, 'until'>;

// Timetables in whole minutes have rides that take no time, and those need their cues too.
const SHORTEST_STAGE_MS = 10_000;
const BOARDING_MS = MINUTE;
/** How far a position can move the start or the end of a journey. */
const LEEWAY_MS = 20 * MINUTE;

/** The first ride that is cancelled, or leaves before the rider's vehicle is in. */
export function lostRide(legs: readonly Leg[]): Leg | undefined {
  const gone = changesOf(legs).filter(change => spareSeconds({ ...change, walkSeconds: 0 }) < 0);
  return legs.find(leg => leg.cancelled || gone.some(change => change.onto === leg));
}

export function rideAfter(legs: readonly Leg[], leg: Leg): Leg | undefined {
  return legs.slice(leg.index + 1).find(isRide);
}

export function rideBefore(legs: readonly Leg[], leg: Leg): Leg | undefined {
  return legs.slice(0, leg.index).filter(isRide).at(-1);
}

/** The run that a ride's vehicle goes on as, for a rider who stays seated. */
export function continuationOf(legs: readonly Leg[], ride: Leg): Leg | undefined {
  const next = rideAfter(legs, ride);
  return next?.staySeated && !next.cancelled ? next : undefined;
}

/** How long before a ride leaves the rider is told to board, even if the leg before is not over. */
function boardingNotice(previous: Leg, position: Point | null): number {
  if (isRide(previous)) return 0;

  const isStillOnTheWay = position !== null && streetMsLeft(previous, position) !== null;
  return isStillOnTheWay ? SHORTEST_STAGE_MS : BOARDING_MS;
}

function stageStartsOfLeg({ journey: { legs }, position }: Progress, leg: Leg): StageStart[] {
  const leaves = Date.parse(expectedDeparture(leg));
  const previous = leg.index > 0 ? legs[leg.index - 1] : undefined;
  const reached = previous && Date.parse(expectedArrival(previous));

  if (!isRide(leg)) return [{ kind: 'street', leg, from: reached ?? leaves }];
  if (leg.staySeated) return [{ kind: 'ride', leg, from: reached ?? leaves }];

  const boardsBy = leaves - (previous ? boardingNotice(previous, position) : 0);
  return [
    { kind: 'board', leg, from: Math.min(reached ?? -Infinity, boardsBy) },
    { kind: 'ride', leg, from: leaves },
  ];
}

function arrivalOf({ journey: { legs }, now, position }: Progress): StageStart {
  const leg = legs[legs.length - 1];
  const byClock = Date.parse(expectedArrival(leg));
  const msLeft = position && !isRide(leg) ? streetMsLeft(leg, position) : null;
  if (msLeft === null) return { kind: 'arrived', leg, from: byClock };

  // In whole minutes, or each step would move a scheduled notification.
  const byPosition = Math.ceil((now + msLeft) / MINUTE) * MINUTE;
  return {
    kind: 'arrived',
    leg,
    from: Math.min(Math.max(byClock, byPosition), byClock + LEEWAY_MS),
  };
}

function stageStartsOf(progress: Progress): StageStart[] {
  const { legs } = progress.journey;
  const lost = lostRide(legs);
  if (!lost) return [...legs.flatMap(leg => stageStartsOfLeg(progress, leg)), arrivalOf(progress)];

  const lastRide = rideBefore(legs, lost);
  if (!lastRide) return [{ kind: 'stranded', leg: lost, from: -Infinity }];

  return [
    ...legs.slice(0, lastRide.index + 1).flatMap(leg => stageStartsOfLeg(progress, leg)),
    { kind: 'stranded', leg: lost, from: Date.parse(expectedArrival(lastRide)) },
  ];
}

function withWait([first, ...rest]: StageStart[], { now, position }: Progress): StageStart[] {
  if (first.kind !== 'street') return [first, ...rest];

  const isEarly = now < first.from && now >= first.from - LEEWAY_MS;
  const from = isEarly && position && hasSetOff(first.leg, position) ? now : first.from;
  return [{ kind: 'leave', leg: first.leg, from: -Infinity }, { ...first, from }, ...rest];
}

export function stagesOf(progress: Progress): Stage[] {
  const stages: Stage[] = [];

  for (const start of withWait(stageStartsOf(progress), progress)) {
    const previous = stages.at(-1);
    const from = Math.max(start.from, (previous?.from ?? -Infinity) + SHORTEST_STAGE_MS);
    if (previous) previous.until = from;
    stages.push({ ...start, from, until: Infinity });
  }
  return stages;
}

export function currentStage(progress: Progress): Stage {
  return stagesOf(progress).filter(stage => progress.now < stage.until)[0];
}
