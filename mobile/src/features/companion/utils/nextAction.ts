import {
  delayMinutes,
  expectedDeparture,
  isRide,
  shownTime,
  t,
  type Leg,
  type TextKey,
} from '@halto/contract';
import type { Tone } from '../../../theme/tokens';
import {
  describeRoute,
  describeService,
  dotted,
  formatDayTime,
  formatDelay,
  formatLine,
  formatPlatform,
  placeName,
  toneOfDelay,
} from '../../../utils';
import { continuationOf, type Whereabouts } from '../../../whereabouts';
import { alightingTime } from './guidanceCues';
import { arrivalTime, departurePlatform, departureTime, formatWait } from './words';

type Verb = 'leave' | 'catch' | 'arrive' | 'board' | 'staySeated' | 'getOff';

interface Target {
  place: string;
  /** "Platform D · 08:15". */
  detail: string;
}

interface Action extends Target {
  verb: Verb;
  leg: Leg;
  at: number;
}

/** There is nothing to wait for. */
interface Rest extends Target {
  label: string;
}

export interface NextAction extends Target {
  /** "Get off in". */
  label: string;
  /** "2 min" or "now". It stands under the label. */
  countdown: string | null;
  /** Of the ride that the rider is on or heading for. Null without live data. */
  delay: { label: string; tone: Tone } | null;
}

function departing(verb: Verb, leg: Leg): Action {
  return {
    verb,
    leg,
    at: shownTime(expectedDeparture(leg), 'departure').getTime(),
    place: leg.from.name,
    detail: dotted(departurePlatform(leg), departureTime(leg)),
  };
}

function arriving(verb: Verb, leg: Leg, at: number): Action {
  const { arrivalPlatform: platform, formerArrivalPlatform: former } = leg;

  return {
    verb,
    leg,
    at,
    place: placeName(leg.to),
    detail: dotted(
      platform && formatPlatform(platform, former, leg.vehicle),
      arrivalTime({ ...leg, liveArr: new Date(at).toISOString() }),
    ),
  };
}

function resting(label: TextKey, place: string, detail = ''): Rest {
  return { label: t(label), place, detail };
}

function actionOf(whereabouts: Whereabouts): Action | Rest {
  const { journey, state, stage, ride, lost } = whereabouts;
  const { legs } = journey;
  const { kind, leg, until } = stage;
  const next = legs.at(leg.index + 1);

  if (state === 'leftBehind' && ride)
    return resting(
      'companion.action.missed',
      describeService(ride),
      describeRoute(ride.from, ride.to),
    );
  if (lost && lost === ride)
    return resting(
      'companion.action.needsAnotherWay',
      t('journey.toPlace', { place: placeName(legs[legs.length - 1].to) }),
    );

  switch (kind) {
    case 'leave':
      return {
        ...departing('leave', leg),
        place: t('companion.action.heading', { place: placeName(leg.to) }),
        detail: formatDayTime(expectedDeparture(leg)),
      };
    case 'street':
      return next && isRide(next) ? departing('catch', next) : arriving('arrive', leg, until);
    case 'board':
      return departing('board', leg);
    case 'ride':
      return arriving(
        continuationOf(legs, leg) ? 'staySeated' : 'getOff',
        leg,
        alightingTime(whereabouts, leg),
      );
    case 'arrived':
      return resting('companion.arrived', placeName(leg.to));
  }
}

function delayOf({ ride, stage: { kind, leg } }: Whereabouts): NextAction['delay'] {
  if (!ride) return null;

  const minutes =
    kind === 'ride'
      ? delayMinutes(ride.plannedArr, ride.liveArr, 'arrival')
      : delayMinutes(ride.plannedDep, ride.liveDep, 'departure');
  if (minutes === null) return null;

  const delay = formatDelay(minutes);
  const label =
    ride === leg ? delay : t('companion.action.delay', { line: formatLine(ride), delay });
  return { label, tone: toneOfDelay(minutes) };
}

export function nextActionOf(whereabouts: Whereabouts): NextAction {
  const action = actionOf(whereabouts);
  const delay = delayOf(whereabouts);
  if ('label' in action) return { ...action, delay, countdown: null };

  const { verb, leg, at, ...target } = action;
  const wait = formatWait(at - whereabouts.now);
  const label = t(wait ? `companion.action.soon.${verb}` : `companion.action.due.${verb}`, {
    line: formatLine(leg),
  });
  return { ...target, delay, label, countdown: wait ?? t('companion.action.now') };
}

/** "Get off in 2 min". */
export function headlineOf({ label, countdown }: NextAction): string {
  return countdown ? `${label} ${countdown}` : label;
}
