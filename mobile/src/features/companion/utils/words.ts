import { expectedArrival, expectedDeparture, isRide, shownTime, type Leg } from '@halto/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatDuration, formatLine, formatPlatform, formatTime, streetVerb } from '../../../utils';

/** "2 min", or null once the time has come. */
export function formatWait(milliseconds: number): string | null {
  return milliseconds > 0 ? formatDuration(Math.ceil(milliseconds / millisecondsInMinute)) : null;
}

export function departureTime(leg: Leg): string {
  return formatTime(expectedDeparture(leg));
}

export function arrivalTime(leg: Leg): string {
  return formatTime(shownTime(expectedArrival(leg), 'arrival'));
}

export function departurePlatform({ platform, formerPlatform }: Leg): string | null {
  return platform ? formatPlatform(platform, formerPlatform) : null;
}

/** "Bus 12 to Klinikum". */
export function describeService(ride: Leg): string {
  return ride.direction ? `${formatLine(ride)} to ${ride.direction}` : formatLine(ride);
}

/** "at 08:18 from Platform 2". */
export function describeDeparture(ride: Leg): string {
  return `at ${departureTime(ride)} from ${departurePlatform(ride) ?? ride.from.name}`;
}

/** "Walk to Marktplatz" or, within a station, "Walk to platform 2". */
export function describeWay(legs: readonly Leg[], leg: Leg): string {
  const next = legs.at(leg.index + 1);
  if (!next || !isRide(next) || leg.from.name !== leg.to.name)
    return `${streetVerb(leg)} to ${leg.to.name}`;

  return `${streetVerb(leg)} to ${next.platform ? `platform ${next.platform}` : formatLine(next)}`;
}
