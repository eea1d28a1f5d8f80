import {
  t,
  WALK_SPEED_FACTORS,
  type MobilityStation,
  type NearbyStation,
  type WalkSpeed,
} from '@halto/contract';
import type { Tone } from '../../../theme/tokens';

/** "2 of 3 vehicles available". Closed, empty and unknown each have their own words. */
export function describeAvailability(station: MobilityStation): { label: string; tone: Tone } {
  const { kind, open, available, total, freeFloating } = station;

  if (!open) return { label: t('sharing.availability.closed'), tone: 'danger' };
  if (available === null) return { label: t('sharing.availability.unknown'), tone: 'neutral' };
  if (available === 0) return { label: t(`sharing.availability.none.${kind}`), tone: 'warning' };

  const isPartOfFleet = total !== null && total >= available && !freeFloating;
  const label = isPartOfFleet
    ? t(`sharing.availability.ofFleet.${kind}`, { available, count: total })
    : t(`sharing.availability.some.${kind}`, { count: available });
  return { label, tone: 'good' };
}

/** As the crow flies, for a rider who follows the streets. */
const METRES_PER_MINUTE = 58;
const LONGEST_WALK_MINUTES = 30;

/** Null for a station that few would walk to. */
export function walkMinutesTo({ distanceMetres }: NearbyStation, speed: WalkSpeed): number | null {
  const minutes = Math.ceil(distanceMetres / (METRES_PER_MINUTE * WALK_SPEED_FACTORS[speed]));
  return minutes <= LONGEST_WALK_MINUTES ? Math.max(1, minutes) : null;
}
