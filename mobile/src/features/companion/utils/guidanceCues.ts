import { expectedArrival, isRide, t, type Leg } from '@halto/contract';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import {
  describeService,
  describeStep,
  formatDistance,
  formatDuration,
  formatLine,
  legMinutes,
  placeName,
} from '../../../utils';
import {
  ALIGHT_NOTICE_MS,
  arrivalOf,
  continuationOf,
  departureOf,
  describeLoss,
  legKey,
  rideAfter,
  rideMsLeft,
  ridesBefore,
  turnAhead,
  type Stage,
  type Whereabouts,
} from '../../../whereabouts';
import { arrivalTime, departureFacts, describeWay, formatWait } from './words';

export interface Cue {
  /** Stays the same for as long as the cue need not be repeated. */
  id: string;
  title: string;
  body: string;
  /** It is worth saying between these two times. */
  from: number;
  until: number;
}

type Words = Pick<Cue, 'title' | 'body'>;

/** A stop that has moved off by this much since its warning needs a new one. */
const WARN_AGAIN_MINUTES = 3;
const FIRST_BOARDING_NOTICE_MS = 5 * MINUTE;

export function cueId(legs: readonly Leg[], leg: Leg, event: string): string {
  return `${legKey(legs, leg)}:${event}`;
}

function streetWords(legs: readonly Leg[], leg: Leg): Words {
  const next = legs.at(leg.index + 1);
  const start = leg.steps?.at(0);
  const sentences = [
    t('companion.cue.takes', { duration: formatDuration(legMinutes(leg)) }),
    start?.street && `${describeStep(start)}.`,
    next && isRide(next) && t('companion.cue.lineLeaves', departureFacts(next)),
  ];

  return { title: describeWay(legs, leg), body: sentences.filter(Boolean).join(' ') };
}

function rideWords({ journey: { legs }, now }: Whereabouts, ride: Leg): Words {
  const continuation = continuationOf(legs, ride);
  const halts = (ride.intermediateStops ?? []).filter(
    stop => !stop.skipped && Date.parse(expectedArrival(stop)) >= now,
  );
  const stop = ride.to.name;
  const boarded = t(continuation ? 'companion.cue.ride' : 'companion.cue.rideStops', {
    line: formatLine(ride),
    count: halts.length + 1,
  });

  return {
    title: ride.staySeated
      ? t('companion.cue.nowRunsAs', { service: describeService(ride) })
      : boarded,
    body: continuation
      ? t('companion.cue.goesOnAs', { stop, line: formatLine(continuation) })
      : t('companion.cue.reach', { stop, time: arrivalTime(ride) }),
  };
}

function afterAlighting({ journey, lost }: Whereabouts, ride: Leg): string {
  const next = rideAfter(journey.legs, ride);
  if (!next) return t('companion.cue.lastRide');
  if (next === lost) return `${describeLoss(next)}.`;

  return t('companion.cue.change', departureFacts(next));
}

/** By the live time, or sooner when the position shows that the stop is close. */
export function alightingTime({ now, position, stage }: Whereabouts, ride: Leg): number {
  const isOnIt = stage.kind === 'ride' && stage.leg === ride && now >= departureOf(ride);
  const msLeft = (isOnIt && position ? rideMsLeft(ride, position, now) : null) ?? Infinity;
  return Math.min(arrivalOf(ride), msLeft <= ALIGHT_NOTICE_MS ? now + msLeft : Infinity);
}

/** A warning's id ends in how late the ride then was, so that a growing delay brings another. */
function alightingCues(whereabouts: Whereabouts, stage: Stage, given: readonly string[]): Cue[] {
  const { journey, now } = whereabouts;
  const { leg, until } = stage;
  const arrives = alightingTime(whereabouts, leg);
  const from = Math.max(stage.from, arrives - ALIGHT_NOTICE_MS);

  const id = cueId(journey.legs, leg, 'alight');
  const delay = Math.round((arrivalOf(leg) - Date.parse(leg.plannedArr)) / MINUTE);
  const warned = given.filter(one => one.startsWith(id)).map(one => Number(one.slice(id.length)));
  if (warned.some(before => delay < before + WARN_AGAIN_MINUTES)) return [];

  const stop = leg.to.name;
  const duration = formatWait(arrives - Math.max(now, from));
  const warning = {
    id: `${id}${delay}`,
    title: duration
      ? t('companion.cue.getOffIn', { stop, duration })
      : t('companion.cue.getOffNow', { stop }),
    body: afterAlighting(whereabouts, leg),
    from,
    until,
  };
  if (warned.length === 0) return [warning];

  const correction = {
    id: cueId(journey.legs, leg, `stay-on-${warned.length}`),
    title: t('companion.cue.stayOn', { line: formatLine(leg) }),
    body: t('companion.cue.reachLater', { stop, time: arrivalTime(leg) }),
    from: stage.from,
    until: from,
  };
  return [correction, warning];
}

function rideCues(whereabouts: Whereabouts, stage: Stage, given: readonly string[]): Cue[] {
  const { legs } = whereabouts.journey;
  const { leg, from, until } = stage;
  const start = { id: cueId(legs, leg, 'start'), ...rideWords(whereabouts, leg), from, until };
  if (continuationOf(legs, leg)) return [start];

  // The warning replaces the start, but never the word to stay seated while the doors are open.
  const alighting = alightingCues(whereabouts, stage, given);
  const warnsAt = alighting.at(0)?.from ?? -Infinity;
  return [{ ...start, until: leg.staySeated ? until : warnsAt }, ...alighting];
}

function turnCues(whereabouts: Whereabouts, { leg, from }: Stage, given: readonly string[]): Cue[] {
  const { now, position } = whereabouts;
  const { legs } = whereabouts.journey;
  if (!position || now < from) return [];

  const ids = (leg.steps ?? []).map((_, index) => cueId(legs, leg, `turn-${index}`));
  const turn = turnAhead(leg, position, ids.map(id => given.includes(id)).lastIndexOf(true));
  if (!turn) return [];

  // A slow walker needs the way for as long as the ride can be caught.
  const next = rideAfter(legs, leg);
  const until = next ? departureOf(next) : Infinity;
  const body = t('companion.cue.carryOn', { distance: formatDistance(turn.step.distanceMetres) });
  return [{ id: ids[turn.index], title: describeStep(turn.step), body, from: now, until }];
}

function stageCues(whereabouts: Whereabouts, stage: Stage, given: readonly string[]): Cue[] {
  const { legs } = whereabouts.journey;
  const { kind, leg, from, until } = stage;
  const timing = { id: cueId(legs, leg, kind), from, until };

  switch (kind) {
    case 'street':
      return [{ ...timing, ...streetWords(legs, leg) }, ...turnCues(whereabouts, stage, given)];
    case 'board':
      return [
        {
          ...timing,
          // A change of platform is told, also to a rider who has been sent to the old one.
          id: leg.formerPlatform ? `${timing.id}-${leg.platform}` : timing.id,
          from: leg.index === 0 ? until - FIRST_BOARDING_NOTICE_MS : from,
          title: t('companion.cue.take', { service: describeService(leg) }),
          body: t('companion.cue.leaves', departureFacts(leg)),
        },
      ];
    case 'ride':
      return rideCues(whereabouts, stage, given);
    case 'arrived':
      return [{ ...timing, title: t('companion.arrived'), body: `${placeName(leg.to)}.` }];
    case 'leave':
      return [];
  }
}

/** The cues of the stages that the rider can still go through. Nobody is led towards a lost ride. */
export function guidanceCues(whereabouts: Whereabouts, given: readonly string[]): Cue[] {
  const { journey, state, stage, ahead, lost } = whereabouts;
  if (state === 'leftBehind') return [];

  const lastIndex = lost ? (ridesBefore(journey.legs, lost).at(-1)?.index ?? -1) : Infinity;
  return [stage, ...ahead]
    .filter(({ leg }) => leg.index <= lastIndex)
    .flatMap(one => stageCues(whereabouts, one, given));
}
