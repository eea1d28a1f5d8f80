import type { Vehicle } from '@halto/contract';
import { countOf } from './amounts';
import { formatDuration } from './time';

type Part = string | false | null | undefined;

/** "Stop · Lindach · 12, 33", without the parts that are missing. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

const UNITS: Record<string, string> = { min: 'minute', h: 'hour', km: 'kilometre', m: 'metre' };

/** One sentence for a screen reader or the voice, with its units spelled out. */
export function spoken(...parts: Part[]): string {
  return parts
    .filter(Boolean)
    .join(', ')
    .replace(/ · /g, ', ')
    .replace(/(\d+(?:\.\d+)?) (min|h|km|m)(?=$|[\s,.:;)])/g, (_, amount: string, unit: string) =>
      countOf(Number(amount), UNITS[unit]),
    );
}

/** "3 min late", "2 min early" or "on time". */
export function formatDelay(minutes: number): string {
  if (minutes === 0) return 'on time';
  return `${formatDuration(Math.abs(minutes))} ${minutes > 0 ? 'late' : 'early'}`;
}

/** "Platform 5" or "Platform 5 (was 2)". */
export function formatPlatform(platform: string, former?: string): string {
  return former ? `Platform ${platform} (was ${former})` : `Platform ${platform}`;
}

const VEHICLE_NAMES: Record<Vehicle, string> = {
  bus: 'Bus',
  tram: 'Tram',
  metro: 'Metro',
  train: 'Train',
  ferry: 'Ferry',
  cablecar: 'Cable car',
  funicular: 'Funicular',
  taxibus: 'Taxi-bus',
};

/** "Bus 12" or "Tram 5". A train such as "S 2" already says what it is. */
export function formatLine({
  line,
  vehicle = 'bus',
}: {
  line: string | null;
  vehicle?: Vehicle;
}): string {
  if (!line) return VEHICLE_NAMES[vehicle];

  const namesItself = vehicle === 'train' && /^\D+\d/.test(line);
  return namesItself ? line : `${VEHICLE_NAMES[vehicle]} ${line}`;
}
