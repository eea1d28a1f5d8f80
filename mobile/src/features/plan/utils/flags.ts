import {
  changesOf,
  isRide,
  taxiBusDeadline,
  type Journey,
  type Leg,
  type RoutingPreferences,
} from '@halto/contract';
import type { Tone } from '../../../theme/tokens';
import {
  canStillBook,
  formatLine,
  formatPlatform,
  formatTime,
  punctualityOf,
  riskOf,
} from '../../../utils';

/** Something that a rider should know before choosing a journey. */
export interface Flag {
  label: string;
  tone: Tone;
}

export type Needs = Pick<RoutingPreferences, 'stepFree' | 'bikeCarriage'>;

const WORST_FIRST: Tone[] = ['danger', 'warning', 'neutral'];

function flag(tone: Tone, label: string | false | null | undefined): Flag[] {
  return label && tone !== 'good' ? [{ label, tone }] : [];
}

export function bookingFlags(ride: Leg, now: Date): Flag[] {
  if (!ride.bookingRequired || ride.cancelled) return [];
  if (!canStillBook(ride, now)) return flag('warning', 'Taxi-bus booking has closed');

  return flag('warning', `Book the taxi-bus by ${formatTime(taxiBusDeadline(ride.plannedDep))}`);
}

function rideFlags(ride: Leg, now: Date): Flag[] {
  const name = formatLine(ride);
  const timing = punctualityOf(ride);
  const { platform, formerPlatform, notices = [] } = ride;

  return [
    ...flag('danger', ride.cancelled && `${name} is cancelled`),
    ...(timing
      ? flag(timing.tone, `${name} ${timing.onArrival ? 'arrives' : 'is'} ${timing.words}`)
      : []),
    ...flag(
      'warning',
      platform && formerPlatform && `${name}: ${formatPlatform(platform, formerPlatform)}`,
    ),
    ...bookingFlags(ride, now),
    ...notices.flatMap(notice => flag('warning', notice.title)),
  ];
}

/** Each once, the worst first. */
export function flagsOf({ legs, cancelled }: Journey, needs: Needs, now: Date): Flag[] {
  const rides = legs.filter(isRide);
  const risks = cancelled ? [] : changesOf(legs).map(riskOf);

  const flags = [
    ...flag('danger', risks.includes('lost') && 'A connection will be missed'),
    ...flag('warning', risks.includes('tight') && 'Tight transfer'),
    ...rides.flatMap(ride => rideFlags(ride, now)),
    ...flag(
      'neutral',
      needs.stepFree && legs.some(leg => leg.stepFree === null) && 'Step-free access not confirmed',
    ),
    ...flag(
      'neutral',
      needs.bikeCarriage && rides.some(ride => !ride.bikeAllowed) && 'Bike carriage not confirmed',
    ),
  ];

  const distinct = [...new Map(flags.map(one => [one.label, one])).values()];
  return WORST_FIRST.flatMap(tone => distinct.filter(one => one.tone === tone));
}
