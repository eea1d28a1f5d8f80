import { WHOLE_NETWORK } from '@halto/contract';
import { getOrCompute } from '../timetable/lists';
import type { Tariff } from './tariff';

const spellings = new WeakMap<readonly string[], Map<string, string>>();

/** Spreadsheets and data frames save the number 100 as 100.0 or 100,00. */
function withoutDecimals(zone: string): string {
  return zone.replace(/^(\d+)[.,]0{1,2}$/, '$1');
}

/** A stop's zone as the tariff spells it. Null outside the tariff area. */
export function tariffZoneOf({ zones }: Tariff, stopZone: string | null): string | null {
  if (zones.length === 0) return WHOLE_NETWORK;
  if (stopZone === null) return null;

  const known = getOrCompute(spellings, zones, () => {
    const bySpelling = new Map(zones.map(zone => [withoutDecimals(zone), zone]));
    for (const zone of zones) bySpelling.set(zone, zone);
    return bySpelling;
  });
  return known.get(stopZone) ?? known.get(withoutDecimals(stopZone)) ?? null;
}
