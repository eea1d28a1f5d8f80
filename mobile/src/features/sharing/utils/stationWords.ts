import {
  WALK_SPEED_FACTORS,
  type MobilityKind,
  type MobilityStation,
  type NearbyStation,
  type WalkSpeed,
} from '@halto/contract';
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

/** As the crow flies, for a rider who follows the streets. */
const METRES_PER_MINUTE = 58;
const LONGEST_WALK_MINUTES = 30;

/** Null for a station that few would walk to. */
export function walkMinutesTo({ distanceMetres }: NearbyStation, speed: WalkSpeed): number | null {
  const minutes = Math.ceil(distanceMetres / (METRES_PER_MINUTE * WALK_SPEED_FACTORS[speed]));
  return minutes <= LONGEST_WALK_MINUTES ? Math.max(1, minutes) : null;
}
