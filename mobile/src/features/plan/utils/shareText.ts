import {
  expectedArrival,
  expectedDeparture,
  isRide,
  shownTime,
  type Journey,
  type Leg,
} from '@halto/contract';
import {
  cancellationLabel,
  describeStreetLeg,
  dotted,
  formatInRegion,
  formatLine,
  formatPlatform,
  formatTime,
  isMyLocation,
  punctualityOf,
} from '../../../utils';
import { formatSpan } from './journeyWords';

function rideLine(ride: Leg): string {
  const leaves = formatTime(expectedDeparture(ride));
  const arrives = formatTime(shownTime(expectedArrival(ride), 'arrival'));
  const timing = punctualityOf(ride);

  return dotted(
    `${leaves} ${formatLine(ride)} from ${ride.from.name} to ${ride.to.name}, arrives ${arrives}`,
    ride.platform && formatPlatform(ride.platform),
    ride.staySeated && 'Stay seated',
    ride.cancelled && cancellationLabel(ride),
    timing?.tone !== 'good' && timing?.words,
  );
}

/** A journey for somebody else, to whom "today" and "My location" would mean nothing. */
export function shareTextOf(journey: Journey): string {
  const { legs } = journey;
  const rides = legs.filter(isRide);
  const names = legs
    .flatMap(leg => [leg.from, leg.to])
    .flatMap(place => (isMyLocation(place) ? [] : place.name));

  return [
    names.length > 1 ? `${names[0]} to ${names[names.length - 1]}` : names.at(0),
    `${formatInRegion(journey.departAt, 'weekdayDay')}, ${formatSpan(journey)}`,
    ...(rides.length > 0 ? rides.map(rideLine) : legs.map(describeStreetLeg)),
  ].join('\n');
}
