import { isRide, t, type Journey } from '@halto/contract';
import { daysBetween, formatDay, formatDuration, minutesUntil } from '../../../utils';

/** By day, a shorter gap is only a thin timetable. */
const NOTABLE_GAP_MINUTES = 180;

export interface ResultHeading {
  day: string;
  /** "Nothing leaves for 5 h 17 min". */
  gap: string | null;
}

function isService({ legs, cancelled }: Journey): boolean {
  return !cancelled && legs.some(isRide);
}

function describeGap(journey: Journey, above: Journey[], searchedFrom?: string): string | null {
  const last = above.filter(isService).at(-1);
  const since = last?.departAt ?? searchedFrom;
  if (!since || !isService(journey)) return null;

  const minutes = minutesUntil(journey.departAt, since);
  const isNotable = minutes >= NOTABLE_GAP_MINUTES || (last?.lastTonight && !journey.lastTonight);
  return isNotable ? t('plan.results.gap', { duration: formatDuration(minutes) }) : null;
}

/**
 * The heading above each journey, where a day or a gap in service ends. `searchedFrom` is the
 * departure time that was asked for, from which a gap above the first journey counts.
 */
export function headingsOf(
  journeys: Journey[],
  now: Date,
  searchedFrom?: string,
): (ResultHeading | null)[] {
  return journeys.map((journey, index) => {
    const above = journeys.slice(0, index);
    const gap = describeGap(journey, above, searchedFrom);
    const isNewDay = daysBetween(above.at(-1)?.departAt ?? now, journey.departAt) !== 0;

    return isNewDay || gap ? { day: formatDay(journey.departAt), gap } : null;
  });
}
