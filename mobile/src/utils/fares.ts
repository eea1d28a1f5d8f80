import { t, WHOLE_NETWORK, type Validity, type ZoneSpan } from '@halto/contract';
import { formatAmount } from './speech';
import { formatDuration } from './time';

type Zones = Omit<ZoneSpan, 'zones'> & Partial<ZoneSpan>;

/** "Zone 100", "Zone 100 to 110" or "Zone 100 to 120 via 110". */
export function formatZones({ tariffZoneFrom: from, tariffZoneTo: to, zones = [] }: Zones): string {
  if (from === WHOLE_NETWORK) return t('journey.zones.wholeNetwork');

  const via = zones.filter(zone => zone !== from && zone !== to).join(', ');
  if (from === to) return t(via ? 'journey.zones.oneVia' : 'journey.zones.one', { from, via });
  return t(via ? 'journey.zones.spanVia' : 'journey.zones.span', { from, to, via });
}

/** "Valid for 90 min" or "Valid until 03:00". */
export function formatValidity(validity: Validity): string {
  if ('until' in validity) return t('journey.validity.until', { time: validity.until });

  const { minutes } = validity;
  const duration = minutes < 120 ? formatAmount(minutes, 'minutes') : formatDuration(minutes);
  return t('journey.validity.for', { duration });
}
