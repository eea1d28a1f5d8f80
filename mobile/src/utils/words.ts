import { t, type Leg, type Vehicle } from '@halto/contract';
import { formatDuration } from './time';

/** "3 min late", "2 min early" or "on time". */
export function formatDelay(minutes: number): string {
  if (minutes === 0) return t('formats.onTime');
  return t(minutes > 0 ? 'formats.late' : 'formats.early', {
    duration: formatDuration(Math.abs(minutes)),
  });
}

/** Some languages have one word for where trains stop, and one for the rest. */
function platformKind(vehicle?: Vehicle): 'track' | 'kerb' {
  return vehicle === 'train' || vehicle === 'metro' ? 'track' : 'kerb';
}

/** "platform 5", for the middle of a sentence. */
export function mentionPlatform(platform: string, vehicle?: Vehicle): string {
  return t(`journey.platform.${platformKind(vehicle)}`, { platform });
}

/** "Platform 5" or "Platform 5 (was 2)". */
export function formatPlatform(platform: string, former?: string, vehicle?: Vehicle): string {
  const words = t(`formats.platform.${platformKind(vehicle)}`, { platform });
  return former ? t('formats.platform.changed', { platform: words, former }) : words;
}

/** "Bus 12" or "Tram 5". A train such as "S 2" already says what it is. */
export function formatLine({
  line,
  vehicle = 'bus',
}: {
  line: string | null;
  vehicle?: Vehicle;
}): string {
  const kind = t(`formats.vehicle.${vehicle}`);
  if (!line) return kind;

  const namesItself = vehicle === 'train' && /^\D+\d/.test(line);
  return namesItself ? line : `${kind} ${line}`;
}

/** "Bus 12 to Klinikum". */
export function describeService(ride: Pick<Leg, 'line' | 'vehicle' | 'direction'>): string {
  const line = formatLine(ride);
  return ride.direction ? t('journey.service', { line, direction: ride.direction }) : line;
}
