import { WHOLE_NETWORK, type Validity, type ZoneSpan } from '@halto/contract';
import { formatDuration } from './time';

type Zones = Omit<ZoneSpan, 'zones'> & Partial<ZoneSpan>;

/** "Zone 100", "Zone 100 to 110" or "Zone 100 to 120 via 110". */
export function formatZones({ tariffZoneFrom: from, tariffZoneTo: to, zones = [] }: Zones): string {
  if (from === WHOLE_NETWORK) return 'Whole network';

  const ends = from === to ? `Zone ${from}` : `Zone ${from} to ${to}`;
  const between = zones.filter(zone => zone !== from && zone !== to);

  return between.length > 0 ? `${ends} via ${between.join(', ')}` : ends;
}

/** "for 90 min" or "until 03:00", to follow the word "valid". */
export function formatValidity(validity: Validity): string {
  if ('until' in validity) return `until ${validity.until}`;
  return `for ${validity.minutes < 120 ? `${validity.minutes} min` : formatDuration(validity.minutes)}`;
}
