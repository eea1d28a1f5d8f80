import {
  expectedArrival,
  expectedDeparture,
  isRide,
  t,
  type Leg,
  type TextValues,
} from '@halto/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  formatArrival,
  formatDuration,
  formatLine,
  formatPlatform,
  formatTime,
  mentionPlatform,
  placeName,
  streetMode,
} from '../../../utils';

/** "2 min", or null once the time has come. */
export function formatWait(milliseconds: number): string | null {
  const minutes = Math.ceil(milliseconds / millisecondsInMinute);
  return minutes > 0 ? formatDuration(minutes, { afterPreposition: true }) : null;
}

export function departureTime(leg: Leg): string {
  return formatTime(expectedDeparture(leg));
}

export function arrivalTime(leg: Leg): string {
  return formatArrival(expectedArrival(leg));
}

export function departurePlatform({ platform, formerPlatform, vehicle }: Leg): string | null {
  return platform ? formatPlatform(platform, formerPlatform, vehicle) : null;
}

/** When and where a ride leaves, as the values of a text. */
export function departureFacts(ride: Leg): TextValues {
  const place = departurePlatform(ride) ?? ride.from.name;
  return { line: formatLine(ride), time: departureTime(ride), place };
}

/** "Walk to Marktplatz" or, within a station, "Walk to platform 2". */
export function describeWay(legs: readonly Leg[], leg: Leg): string {
  const next = legs.at(leg.index + 1);
  const mode = streetMode(leg);
  if (!next || !isRide(next) || leg.from.name !== leg.to.name)
    return t(`journey.goTo.${mode}`, { place: placeName(leg.to) });

  return next.platform
    ? t(`journey.goTo.${mode}`, { place: mentionPlatform(next.platform, next.vehicle) })
    : t(`companion.cue.goToLine.${mode}`, { line: formatLine(next) });
}
