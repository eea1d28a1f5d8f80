import {
  changesOf,
  expectedArrival,
  expectedDeparture,
  isRide,
  shownTime,
  spareSeconds,
  t,
  type Journey,
  type Leg,
  type TextKey,
} from '@halto/contract';
import {
  formatArrival,
  formatDuration,
  formatLine,
  formatTime,
  mentionPlatform,
  minutesUntil,
  otherDay,
  placeName,
  streetMode,
} from '../../../utils';
import { continuationOf, type Start } from '../../../whereabouts';

/** A text and its values, of which the place is set in bold. */
type Instruction = [TextKey, { place: string } & Record<string, string>];

/** When the journey was to arrive, before any delay. */
export function dueAt({ legs }: Journey): string {
  return legs[legs.length - 1].plannedArr;
}

function minutesLost({ arriveAt }: Journey, due: string): number {
  return minutesUntil(shownTime(arriveAt, 'arrival'), shownTime(due, 'arrival'));
}

/** "Arrive 08:39", with the day if that is not the planned one. */
export function describeArrival({ arriveAt }: Journey, planned: Journey, now: Date): string {
  const time = formatArrival(arriveAt);
  const day = otherDay(arriveAt, now);
  return day && day !== otherDay(planned.arriveAt, now)
    ? t('plan.way.arriveOn', { day, time })
    : t('plan.way.arrive', { time });
}

/** "6 min later". */
export function describeCost(journey: Journey, due: string): string {
  const minutes = minutesLost(journey, due);
  if (minutes === 0) return t('plan.way.asPlanned');
  const duration = formatDuration(Math.abs(minutes));
  return t(minutes > 0 ? 'plan.way.later' : 'plan.way.sooner', { duration });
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
  return minutes > 0 ? t('plan.way.moreToChange', { duration: formatDuration(minutes) }) : null;
}

/** The leg at whose end the rider leaves this ride's vehicle. */
function lastLegOn(legs: readonly Leg[], ride: Leg): Leg {
  const next = continuationOf(legs, ride);
  return next ? lastLegOn(legs, next) : ride;
}

function instructAboard({ legs }: Journey, planned: Leg): Instruction {
  const exit = lastLegOn(legs, legs[0]);
  const place = exit.to.name;
  const time = formatArrival(expectedArrival(exit));
  const staysOn =
    place !== planned.to.name && Date.parse(exit.plannedArr) >= Date.parse(planned.plannedArr);

  return [staysOn ? 'plan.way.stayOn' : 'plan.way.getOff', { place, time }];
}

/** What a rider does next who takes this way in place of the planned one. */
export function instructionFor(way: Journey, planned: Journey, start: Start): Instruction {
  if (start.kind === 'aboard') return instructAboard(way, lastLegOn(planned.legs, start.leg));

  const ride = way.legs.find(isRide);
  const place = placeName(ride?.from ?? way.legs[way.legs.length - 1].to);
  const mode = streetMode(way.legs[0]);
  if (!ride) return [`journey.goTo.${mode}`, { place }];

  const values = { place, line: formatLine(ride), time: formatTime(expectedDeparture(ride)) };
  if (way.legs[0].from.name !== ride.from.name)
    return [mode === 'bike' ? 'plan.way.cycleFor' : 'plan.way.walkFor', values];
  if (!ride.platform) return ['plan.way.take', values];

  const platform = mentionPlatform(ride.platform, ride.vehicle);
  return ['plan.way.takeAtPlatform', { ...values, platform }];
}

/** A start as the rider would state it. `guess` is the one that the app chose. */
export function describeStart(start: Start, guess: Start): string {
  if (start.kind !== 'onFoot')
    return start.kind === 'aboard'
      ? t('plan.start.aboard', { line: formatLine(start.leg) })
      : t('plan.start.notSetOff');
  if (guess.kind === 'aboard') return t('plan.start.notAboard');

  const { place } = start;
  return place.kind === 'stop'
    ? t('plan.start.atStop', { stop: place.name })
    : t('plan.start.onTheWay');
}
