import {
  expectedArrival,
  expectedDeparture,
  isRide,
  t,
  type Journey,
  type Leg,
} from '@halto/contract';
import {
  cancellationLabel,
  describeRoute,
  describeStreetLeg,
  dotted,
  formatArrival,
  formatInRegion,
  formatLine,
  formatPlatform,
  formatTime,
  isMyLocation,
  placeName,
  punctualityOf,
} from '../../../utils';
import { formatSpan } from './journeyWords';

function rideLine(ride: Leg): string {
  const leaves = formatTime(expectedDeparture(ride));
  const arrives = formatArrival(expectedArrival(ride));
  const timing = punctualityOf(ride);

  return dotted(
    t('plan.share.ride', {
      leaves,
      line: formatLine(ride),
      from: ride.from.name,
      to: ride.to.name,
      arrives,
    }),
    ride.platform && formatPlatform(ride.platform, undefined, ride.vehicle),
    ride.staySeated && t('journey.staySeated'),
    ride.cancelled && cancellationLabel(ride),
    timing?.tone !== 'good' && timing?.words,
  );
}

/** A journey for somebody else, to whom "today" and "My location" would mean nothing. */
export function shareTextOf(journey: Journey): string {
  const { legs } = journey;
  const rides = legs.filter(isRide);
  const places = legs.flatMap(leg => [leg.from, leg.to]).filter(place => !isMyLocation(place));

  return [
    places.length > 1
      ? describeRoute(places[0], places[places.length - 1])
      : places.map(placeName).at(0),
    `${formatInRegion(journey.departAt, 'weekdayDay')}, ${formatSpan(journey)}`,
    ...(rides.length > 0 ? rides.map(rideLine) : legs.map(describeStreetLeg)),
  ].join('\n');
}
