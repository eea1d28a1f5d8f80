import {
  expectedDeparture,
  isRide,
  shownTime,
  type Fare,
  type Journey,
  type Leg,
} from '@halto/contract';
import {
  countOf,
  describeCountdown,
  describeStreetLeg,
  dotted,
  formatDuration,
  formatLine,
  formatMoney,
  formatTime,
  formatValidity,
  formatZones,
  hasLeft,
  otherDay,
  spoken,
} from '../../../utils';

export const NO_TICKET = 'Ticket not available in app';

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

/** The journey needs a ticket that the app cannot sell. */
export function lacksTicket({ legs, fare, cancelled }: Journey): boolean {
  return !fare && !cancelled && legs.some(isRide);
}

export function formatPrice(fare: Fare): string {
  return formatMoney(fare.priceCents, fare.currency);
}

/** "Zone 100 to 110 · valid for 90 min". */
export function describeFare(fare: Fare): string {
  return dotted(formatZones(fare), `valid ${formatValidity(fare.validity)}`);
}

function speakBoarding(ride: Leg): string {
  const time = formatTime(expectedDeparture(ride));
  if (!ride.platform) return `${time} from ${ride.from.name}`;
  return `${time} from ${ride.from.name}, platform ${ride.platform}`;
}

/** A whole result in one sentence. That it has left comes first, so that nobody listens in vain. */
export function speakJourney(journey: Journey, now: Date): string {
  const { fare, cancelled } = journey;
  const rides = journey.legs.filter(isRide);
  const countdown = describeCountdown(journey, now);
  const isGone = hasLeft(journey, now);

  return spoken(
    isGone && countdown,
    otherDay(journey.departAt, now),
    `Depart ${formatTime(journey.departAt)}, arrive ${arrivalTime(journey)}`,
    formatDuration(journey.durationMin),
    ...(rides.length > 0
      ? [rides.map(formatLine).join(' then '), describeTransfers(journey)]
      : journey.legs.map(describeStreetLeg)),
    fare && !cancelled && formatPrice(fare),
    lacksTicket(journey) && NO_TICKET,
    !isGone && countdown,
    rides.length > 0 && speakBoarding(rides[0]),
  );
}
