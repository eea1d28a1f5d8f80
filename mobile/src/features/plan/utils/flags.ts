import {
  changesOf,
  isRide,
  t,
  taxiBusBookingFor,
  taxiBusDeadline,
  taxiBusRefusalFor,
  type Change,
  type Journey,
  type Leg,
  type RoutingPreferences,
  type TaxiBusBooking,
} from '@halto/contract';
import type { Tone } from '../../../theme/tokens';
import {
  canStillBook,
  describeCancellation,
  formatDuration,
  formatLine,
  formatPlatform,
  formatTime,
  longWaitMinutes,
  punctualityOf,
  riskOf,
  toneOfNotice,
} from '../../../utils';

/** Something that a rider should know before choosing a journey. */
export interface Flag {
  label: string;
  tone: Tone;
}

export type Needs = Pick<RoutingPreferences, 'stepFree' | 'bikeCarriage'>;

/** What a journey is read against. */
export interface FlagContext {
  needs: Needs;
  /** The live times are young, and are being refreshed. */
  isCurrent: boolean;
  bookings?: TaxiBusBooking[];
  /** With no staff to answer, a taxi-bus is booked with its operator. */
  booksElsewhere?: boolean;
}

const WORST_FIRST: Tone[] = ['danger', 'warning', 'neutral', 'good'];

function flag(tone: Tone, label: string | false | null | undefined): Flag[] {
  return label ? [{ label, tone }] : [];
}

export function bookingFlags(ride: Leg, { bookings }: FlagContext, now: Date): Flag[] {
  if (!ride.bookingRequired || ride.cancelled) return [];

  const status = taxiBusBookingFor(ride, bookings)?.status;
  if (status === 'confirmed') return flag('good', t('plan.flag.taxiBusConfirmed'));
  if (status === 'requested') return flag('warning', t('plan.flag.taxiBusRequested'));

  const refusal = taxiBusRefusalFor(ride, bookings);
  if (refusal) return flag('danger', t('plan.flag.taxiBusRefused', { reason: refusal }));
  if (!canStillBook(ride, now)) return flag('warning', t('plan.flag.bookingClosed'));

  const time = formatTime(taxiBusDeadline(ride.plannedDep));
  return flag('warning', t('plan.flag.bookBy', { time }));
}

function rideFlags(ride: Leg, context: FlagContext, now: Date): Flag[] {
  const line = formatLine(ride);
  const timing = punctualityOf(ride);
  const { platform, formerPlatform, vehicle, notices = [] } = ride;

  return [
    ...flag('danger', ride.cancelled && describeCancellation(ride)),
    ...(timing && timing.tone !== 'good'
      ? flag(
          timing.tone,
          t(timing.onArrival ? 'plan.flag.arrivesOffTime' : 'plan.flag.leavesOffTime', {
            line,
            delay: timing.words,
          }),
        )
      : []),
    ...flag(
      'warning',
      platform && formerPlatform && `${line}: ${formatPlatform(platform, formerPlatform, vehicle)}`,
    ),
    ...bookingFlags(ride, context, now),
    ...notices.flatMap(notice => flag(toneOfNotice(notice), notice.title)),
    ...flag('neutral', ride.longDistance && t('plan.flag.longDistance')),
  ];
}

function changeFlags(change: Change): Flag[] {
  const risk = riskOf(change);
  const wait = longWaitMinutes(change);

  return [
    ...flag('danger', risk === 'lost' && t('plan.flag.missedChange')),
    ...flag('warning', risk === 'tight' && t('plan.flag.tightChange')),
    ...flag(
      'warning',
      wait !== null &&
        t('plan.flag.wait', { duration: formatDuration(wait), stop: change.onto.from.name }),
    ),
  ];
}

/** Each once, the worst first. */
export function flagsOf(journey: Journey, context: FlagContext, now: Date): Flag[] {
  const { legs, cancelled, lastTonight } = journey;
  const { needs } = context;
  const rides = legs.filter(isRide);
  const changes = cancelled ? [] : changesOf(legs);

  const flags = [
    ...changes.flatMap(changeFlags),
    ...rides.flatMap(ride => rideFlags(ride, context, now)),
    ...flag('neutral', lastTonight && t('plan.time.last')),
    ...flag(
      'neutral',
      needs.stepFree && legs.some(leg => leg.stepFree === null) && t('plan.flag.stepFreeUnknown'),
    ),
    ...flag(
      'neutral',
      needs.bikeCarriage && rides.some(ride => !ride.bikeAllowed) && t('plan.flag.bikeUnknown'),
    ),
  ];

  const sorted = WORST_FIRST.flatMap(tone => flags.filter(one => one.tone === tone));
  return sorted.filter(one => one === sorted.find(({ label }) => label === one.label));
}
