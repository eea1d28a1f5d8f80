import {
  expectedDeparture,
  isRide,
  t,
  type Fare,
  type Journey,
  type Leg,
  type TextKey,
} from '@halto/contract';
import {
  aloud,
  describeCountdown,
  describeStreetLeg,
  dotted,
  formatArrival,
  formatDuration,
  formatLine,
  formatMoney,
  formatTime,
  formatValidity,
  formatZones,
  hasLeft,
  mentionPlatform,
  otherDay,
} from '../../../utils';

/** "08:04 – 08:33". */
export function formatSpan(journey: Journey): string {
  return `${formatTime(journey.departAt)} – ${formatArrival(journey.arriveAt)}`;
}

export function describeTransfers({ transfers }: Journey): string {
  return transfers === 0 ? t('plan.card.direct') : t('plan.card.transfers', { count: transfers });
}

/** The journey needs a ticket that the app cannot sell. */
export function lacksTicket({ legs, fare, cancelled }: Journey): boolean {
  return !fare && !cancelled && legs.some(isRide);
}

export function formatPrice(fare: Fare): string {
  return formatMoney(fare.priceCents, fare.currency);
}

/** "Zone 100 to 110 · Valid for 90 min". */
export function describeFare(fare: Fare): string {
  return dotted(formatZones(fare), formatValidity(fare.validity));
}

/** When and where to stand for a ride: a text and its values. */
export function boardingOf(ride: Leg): [TextKey, Record<'time' | 'stop' | 'platform', string>] {
  const platform = ride.platform ? mentionPlatform(ride.platform, ride.vehicle) : '';
  return [
    platform ? 'plan.card.boardingAtPlatform' : 'plan.card.boarding',
    { time: formatTime(expectedDeparture(ride)), stop: ride.from.name, platform },
  ];
}

/** "Bus 12 then S 2". */
export function describeLines(rides: Leg[]): string {
  return rides.map(formatLine).reduce((before, line) => t('plan.card.then', { before, line }));
}

/** A whole result in one sentence. That it has left comes first, so that nobody listens in vain. */
export function speakJourney(journey: Journey, now: Date): string {
  const { fare, cancelled } = journey;
  const rides = journey.legs.filter(isRide);
  const isGone = hasLeft(journey, now);

  return aloud(() => [
    isGone && describeCountdown(journey, now),
    otherDay(journey.departAt, now),
    t('plan.card.span', {
      departure: formatTime(journey.departAt),
      arrival: formatArrival(journey.arriveAt),
    }),
    formatDuration(journey.durationMin),
    ...(rides.length > 0
      ? [describeLines(rides), describeTransfers(journey)]
      : journey.legs.map(describeStreetLeg)),
    fare && !cancelled && formatPrice(fare),
    lacksTicket(journey) && t('plan.noTicket'),
    !isGone && describeCountdown(journey, now),
    rides.length > 0 && t(...boardingOf(rides[0])),
  ]);
}
