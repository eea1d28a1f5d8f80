import { isRide, shownTime, type Fare, type Journey } from '@halto/contract';
import {
  countOf,
  dotted,
  formatDuration,
  formatLine,
  formatMoney,
  formatTime,
  formatValidity,
  formatZones,
  minutesUntil,
  spoken,
} from '../../../utils';
import type { Flag } from './flags';

export const NO_TICKET = 'Ticket not available in app';

const COUNTDOWN_MINUTES = 60;

function arrivalTime(journey: Journey): string {
  return formatTime(shownTime(journey.arriveAt, 'arrival'));
}

/** "08:04 – 08:33". */
export function formatSpan(journey: Journey): string {
  return `${formatTime(journey.departAt)} – ${arrivalTime(journey)}`;
}

export function describeTransfers({ transfers }: Journey): string {
  return transfers === 0 ? 'Direct' : countOf(transfers, 'transfer');
}

/** "Leave in 4 min", within an hour of the departure. */
export function describeCountdown(journey: Journey, now: Date): string | null {
  const minutes = minutesUntil(journey.departAt, now);
  if (journey.cancelled || Math.abs(minutes) >= COUNTDOWN_MINUTES) return null;

  if (minutes < 0) return `Started ${formatDuration(-minutes)} ago`;
  return minutes === 0 ? 'Leave now' : `Leave in ${formatDuration(minutes)}`;
}

export function formatPrice(fare: Fare): string {
  return formatMoney(fare.priceCents, fare.currency);
}

/** "Zone 100 to 110 · valid for 90 min". */
export function describeFare(fare: Fare): string {
  return dotted(formatZones(fare), `valid ${formatValidity(fare.validity)}`);
}

/** A whole result in one sentence, problems first. */
export function speakJourney(journey: Journey, flags: Flag[], now: Date): string {
  return spoken(
    ...flags.map(flag => flag.label),
    `Depart ${formatTime(journey.departAt)}`,
    `arrive ${arrivalTime(journey)}`,
    formatDuration(journey.durationMin),
    journey.legs.filter(isRide).map(formatLine).join(' then '),
    describeTransfers(journey),
    !journey.cancelled && (journey.fare ? formatPrice(journey.fare) : NO_TICKET),
    describeCountdown(journey, now),
  );
}
