import {
  changesOf,
  expectedArrival,
  expectedDeparture,
  isRide,
  shownTime,
  spareSeconds,
  type Journey,
  type Leg,
} from '@halto/contract';
import { formatDuration, formatLine, formatTime, minutesUntil, otherDay } from '../../../utils';
import { continuationOf, type Start } from '../../../whereabouts';

/** A sentence, and the place in it that is set in bold. */
export interface Instruction {
  sentence: string;
  place: string;
}

/** When the journey was to arrive, before any delay. */
export function dueAt({ legs }: Journey): string {
  return legs[legs.length - 1].plannedArr;
}

function minutesLost({ arriveAt }: Journey, due: string): number {
  return minutesUntil(shownTime(arriveAt, 'arrival'), shownTime(due, 'arrival'));
}

/** "Arrive 08:39", with the day if that is not the planned one. */
export function describeArrival({ arriveAt }: Journey, planned: Journey, now: Date): string {
  const time = formatTime(shownTime(arriveAt, 'arrival'));
  const day = otherDay(arriveAt, now);
  return day && day !== otherDay(planned.arriveAt, now)
    ? `${day}, arrive ${time}`
    : `Arrive ${time}`;
}

/** "6 min later". */
export function describeCost(journey: Journey, due: string): string {
  const minutes = minutesLost(journey, due);
  if (minutes === 0) return 'As planned';
  return minutes > 0 ? `${formatDuration(minutes)} later` : `${formatDuration(-minutes)} sooner`;
}

/** The extra time that a swapped ride leaves for the change after it, if the arrival is the same. */
export function describeGain(
  [journey, ride]: [Journey, Leg],
  [planned, own]: [Journey, Leg],
): string | null {
  const change = changesOf(journey.legs).find(({ off }) => off === ride);
  const before = changesOf(planned.legs).find(({ off }) => off === own);
  if (!change || !before || minutesLost(journey, planned.arriveAt) !== 0) return null;

  const minutes = Math.floor((spareSeconds(change) - spareSeconds(before)) / 60);
  return minutes > 0 ? `${formatDuration(minutes)} more to change` : null;
}

/** The leg at whose end the rider leaves this ride's vehicle. */
function lastLegOn(legs: readonly Leg[], ride: Leg): Leg {
  const next = continuationOf(legs, ride);
  return next ? lastLegOn(legs, next) : ride;
}

function instructAboard({ legs }: Journey, planned: Leg): Instruction {
  const exit = lastLegOn(legs, legs[0]);
  const place = exit.to.name;
  const time = formatTime(shownTime(expectedArrival(exit), 'arrival'));
  const staysOn =
    place !== planned.to.name && Date.parse(exit.plannedArr) >= Date.parse(planned.plannedArr);

  return {
    place,
    sentence: staysOn ? `Stay on until ${place}, ${time}` : `Get off at ${place}, ${time}`,
  };
}

/** What a rider does next who takes this way in place of the planned one. */
export function instructionFor(way: Journey, planned: Journey, start: Start): Instruction {
  if (start.kind === 'aboard') return instructAboard(way, lastLegOn(planned.legs, start.leg));

  const ride = way.legs.find(isRide);
  const place = ride?.from.name ?? way.legs[way.legs.length - 1].to.name;
  const isCycling = way.legs[0].mode === 'bike';
  if (!ride) return { place, sentence: isCycling ? `Cycle to ${place}` : `Walk to ${place}` };

  const [line, time] = [formatLine(ride), formatTime(expectedDeparture(ride))];
  if (way.legs[0].from.name !== place) {
    const sentence = isCycling
      ? `Cycle to ${place} for ${line} at ${time}`
      : `Walk to ${place} for ${line} at ${time}`;
    return { place, sentence };
  }
  const sentence = ride.platform
    ? `Take ${line} at ${time} from ${place}, platform ${ride.platform}`
    : `Take ${line} at ${time} from ${place}`;
  return { place, sentence };
}

/** A start as the rider would state it. `guess` is the one that the app chose. */
export function describeStart(start: Start, guess: Start): string {
  if (start.kind !== 'onFoot')
    return start.kind === 'aboard' ? `I am on ${formatLine(start.leg)}` : 'I have not set off';
  if (guess.kind === 'aboard') return 'I am not on it';

  const { place } = start;
  return place.kind === 'stop' ? `I am at ${place.name}` : 'I am on my way';
}
