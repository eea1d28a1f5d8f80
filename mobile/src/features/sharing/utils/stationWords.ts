import type { MobilityKind, MobilityStation } from '@halto/contract';
import type { Tone } from '../../../theme/tokens';
import { countOf } from '../../../utils';

const VEHICLES: Record<MobilityKind, string> = { carshare: 'vehicle', bike: 'bike' };

/** "2 of 3 vehicles available". Closed, empty and unknown each have their own words. */
export function describeAvailability(station: MobilityStation): { label: string; tone: Tone } {
  const { open, available, total, freeFloating } = station;
  const vehicle = VEHICLES[station.kind];

  if (!open) return { label: 'Closed', tone: 'danger' };
  if (available === null) return { label: 'Availability unknown', tone: 'neutral' };
  if (available === 0) return { label: `No ${vehicle}s available`, tone: 'warning' };

  const isPartOfFleet = total !== null && total >= available && !freeFloating;
  const count = isPartOfFleet
    ? `${available} of ${countOf(total, vehicle)}`
    : countOf(available, vehicle);
  return { label: `${count} available`, tone: 'good' };
}
