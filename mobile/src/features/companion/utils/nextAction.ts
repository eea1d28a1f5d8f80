import { delayMinutes, expectedDeparture, isRide, shownTime, type Leg } from '@halto/contract';
import type { Tone } from '../../../theme/tokens';
import {
  dotted,
  formatDayTime,
  formatDelay,
  formatLine,
  formatPlatform,
  toneOfDelay,
} from '../../../utils';
import { continuationOf, type Whereabouts } from '../../../whereabouts';
import { alightingTime } from './guidanceCues';
import {
  arrivalTime,
  departurePlatform,
  departureTime,
  describeService,
  formatWait,
} from './words';

interface Action {
  /** "Get off". */
  label: string;
  /** Null when there is nothing to wait for. */
  at: number | null;
  place: string;
  /** "Platform D · 08:15". */
  detail: string;
}

export interface NextAction extends Omit<Action, 'at'> {
  /** "2 min" or "now". It finishes the label. */
  countdown: string | null;
  /** Of the ride that the rider is on or heading for. Null without live data. */
  delay: { label: string; tone: Tone } | null;
}

function departing(label: string, leg: Leg): Action {
  return {
    label,
    at: shownTime(expectedDeparture(leg), 'departure').getTime(),
    place: leg.from.name,
    detail: dotted(departurePlatform(leg), departureTime(leg)),
  };
}

function arriving(label: string, leg: Leg, at: number): Action {
  const { arrivalPlatform: platform, formerArrivalPlatform: former } = leg;

  return {
    label,
    at,
    place: leg.to.name,
    detail: dotted(
      platform && formatPlatform(platform, former),
      arrivalTime({ ...leg, liveArr: new Date(at).toISOString() }),
    ),
  };
}

function resting(label: string, place: string, detail = ''): Action {
  return { label, place, detail, at: null };
}

function actionOf(whereabouts: Whereabouts): Action {
  const { journey, state, stage, ride, lost } = whereabouts;
  const { legs } = journey;
  const { kind, leg, until } = stage;
  const next = legs.at(leg.index + 1);

  if (state === 'leftBehind' && ride)
    return resting('Missed it?', describeService(ride), `${ride.from.name} to ${ride.to.name}`);
  if (lost && lost === ride)
    return resting('You need another way', `to ${legs[legs.length - 1].to.name}`);

  switch (kind) {
    case 'leave':
      return {
        ...departing('Leave', leg),
        place: `for ${leg.to.name}`,
        detail: formatDayTime(expectedDeparture(leg)),
      };
    case 'street':
      return next && isRide(next)
        ? departing(`${formatLine(next)} leaves`, next)
        : arriving('Arrive', leg, until);
    case 'board':
      return departing('Board', leg);
    case 'ride':
      return arriving(
        continuationOf(legs, leg) ? 'Stay seated: the line changes' : 'Get off',
        leg,
        alightingTime(whereabouts, leg),
      );
    case 'arrived':
      return resting('You have arrived', leg.to.name);
  }
}

function delayOf({ ride, stage: { kind, leg } }: Whereabouts): NextAction['delay'] {
  if (!ride) return null;

  const minutes =
    kind === 'ride'
      ? delayMinutes(ride.plannedArr, ride.liveArr, 'arrival')
      : delayMinutes(ride.plannedDep, ride.liveDep, 'departure');
  if (minutes === null) return null;

  const subject = ride === leg ? '' : `${formatLine(ride)} is `;
  return { label: subject + formatDelay(minutes), tone: toneOfDelay(minutes) };
}

export function nextActionOf(whereabouts: Whereabouts): NextAction {
  const { at, label, place, detail } = actionOf(whereabouts);
  const action = { place, detail, delay: delayOf(whereabouts) };
  if (at === null) return { ...action, label, countdown: null };

  const wait = formatWait(at - whereabouts.now);
  return { ...action, label: wait ? `${label} in` : label, countdown: wait ?? 'now' };
}
