import { expectedArrival, expectedDeparture, isRide, type Leg } from '@halto/contract';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import {
  countOf,
  describeStep,
  formatDistance,
  formatDuration,
  formatLine,
  legMinutes,
} from '../../../utils';
import { legKey } from './legKeys';
import { continuationOf, lostRide, rideAfter, stagesOf, type Progress, type Stage } from './stages';
import { disruptionsOf } from './disruptions';
import { rideMsLeft, turnAhead } from './legProgress';
import {
  arrivalTime,
  departureTime,
  describeDeparture,
  describeLoss,
  describeService,
  describeWay,
  formatWait,
} from './words';

export interface Cue {
  /** Stays the same when the journey's times change. */
  id: string;
  title: string;
  body: string;
  /** It is worth saying between these two times. */
  from: number;
  until: number;
}

type Words = Pick<Cue, 'title' | 'body'>;

const ALIGHT_NOTICE_MS = 2 * MINUTE;
const FIRST_BOARDING_NOTICE_MS = 5 * MINUTE;

function cueId(legs: readonly Leg[], leg: Leg, event: string): string {
  return `${legKey(legs, leg)}:${event}`;
}

function streetWords(legs: readonly Leg[], leg: Leg): Words {
  const next = legs.at(leg.index + 1);
  const start = leg.steps?.at(0);
  const sentences = [
    `It takes ${formatDuration(legMinutes(leg))}.`,
    start?.street && `${describeStep(start)}.`,
    next && isRide(next) && `${formatLine(next)} leaves at ${departureTime(next)}.`,
  ];

  return { title: describeWay(legs, leg), body: sentences.filter(Boolean).join(' ') };
}

function rideWords(legs: readonly Leg[], ride: Leg): Words {
  const continuation = continuationOf(legs, ride);
  const stops = (ride.intermediateStops ?? []).filter(stop => !stop.skipped).length + 1;
  const length = continuation ? '' : ` for ${countOf(stops, 'stop')}`;

  return {
    title: ride.staySeated
      ? `Stay seated, this is now ${describeService(ride)}`
      : `Ride ${formatLine(ride)}${length}`,
    body: continuation
      ? `Stay seated at ${ride.to.name}, where it goes on as ${formatLine(continuation)}.`
      : `You reach ${ride.to.name} at ${arrivalTime(ride)}.`,
  };
}

function afterAlighting(legs: readonly Leg[], ride: Leg): string {
  const next = rideAfter(legs, ride);
  if (!next) return 'This is your last ride.';
  if (next === lostRide(legs)) return `${describeLoss(next)}.`;

  return `Change to ${formatLine(next)}, ${describeDeparture(next)}.`;
}

/** By the live time, or sooner when the position shows that the stop is close. */
export function alightingTime({ now, position }: Progress, ride: Leg): number {
  const hasLeft = now >= Date.parse(expectedDeparture(ride));
  const msLeft = position && hasLeft ? rideMsLeft(ride, position, now) : null;
  const byPosition = msLeft !== null && msLeft <= ALIGHT_NOTICE_MS ? now + msLeft : Infinity;
  return Math.min(Date.parse(expectedArrival(ride)), byPosition);
}

function rideCues(progress: Progress, stage: Stage): Cue[] {
  const { legs } = progress.journey;
  const { leg, from, until } = stage;
  const start = { id: cueId(legs, leg, 'start'), ...rideWords(legs, leg), from, until };
  if (continuationOf(legs, leg)) return [start];

  const arrives = alightingTime(progress, leg);
  const warnsAt = Math.max(from, arrives - ALIGHT_NOTICE_MS);
  const wait = formatWait(arrives - Math.max(progress.now, warnsAt));

  return [
    // The warning replaces the start, but never the word to stay seated while the doors are open.
    { ...start, until: leg.staySeated ? until : warnsAt },
    {
      id: cueId(legs, leg, 'alight'),
      title: `Get off at ${leg.to.name} ${wait ? `in ${wait}` : 'now'}`,
      body: afterAlighting(legs, leg),
      from: warnsAt,
      until,
    },
  ];
}

function turnCues(progress: Progress, { leg, from }: Stage, given: readonly string[]): Cue[] {
  const { now, position } = progress;
  const { legs } = progress.journey;
  if (!position || now < from) return [];

  const ids = (leg.steps ?? []).map((_, index) => cueId(legs, leg, `turn-${index}`));
  const turn = turnAhead(leg, position, ids.map(id => given.includes(id)).lastIndexOf(true));
  if (!turn) return [];

  // A slow walker needs the way for as long as the ride can be caught.
  const next = rideAfter(legs, leg);
  const until = next ? Date.parse(expectedDeparture(next)) : Infinity;
  const body = `Carry on for ${formatDistance(turn.step.distanceMetres)}.`;
  return [{ id: ids[turn.index], title: describeStep(turn.step), body, from: now, until }];
}

function stageCues(progress: Progress, stage: Stage, given: readonly string[]): Cue[] {
  const { legs } = progress.journey;
  const { kind, leg, from, until } = stage;
  const timing = { id: cueId(legs, leg, kind), from, until };

  switch (kind) {
    case 'street':
      return [{ ...timing, ...streetWords(legs, leg) }, ...turnCues(progress, stage, given)];
    case 'board':
      return [
        {
          ...timing,
          from: leg.index === 0 ? until - FIRST_BOARDING_NOTICE_MS : from,
          title: `Take ${describeService(leg)}`,
          body: `It leaves ${describeDeparture(leg)}.`,
        },
      ];
    case 'ride':
      return rideCues(progress, stage);
    case 'arrived':
      return [{ ...timing, title: 'You have arrived', body: `${leg.to.name}.` }];
    case 'leave':
    case 'stranded':
      return [];
  }
}

function replanningCues(progress: Progress): Cue[] {
  return disruptionsOf(progress).map(({ ride, title }) => ({
    id: cueId(progress.journey.legs, ride, 'replan'),
    title,
    body: 'Halto can find you another way.',
    from: progress.now,
    until: Infinity,
  }));
}

/** What to tell the rider now and later, in order. `given` holds the ids of what they were told. */
export function cuesOf(
  progress: Progress,
  given: readonly string[],
): { due: Cue[]; coming: Cue[] } {
  const { now } = progress;
  const cues = stagesOf(progress)
    .flatMap(stage => stageCues(progress, stage, given))
    .concat(replanningCues(progress))
    .filter(cue => !given.includes(cue.id) && Math.max(now, cue.from) < cue.until);

  return { due: cues.filter(cue => cue.from <= now), coming: cues.filter(cue => cue.from > now) };
}
