import {
  LONG_WAIT_SECONDS,
  shownTime,
  spareSeconds,
  TIGHT_CHANGE_SECONDS,
  type Change,
  type Fallback,
  type Leg,
} from '@halto/contract';
import { formatDuration, formatTime } from './time';
import { formatLine } from './words';

export type ChangeRisk = 'easy' | 'tight' | 'lost';

export function riskOf(change: Change): ChangeRisk {
  const spare = spareSeconds(change);
  if (spare < 0 || change.onto.cancelled) return 'lost';
  return spare < TIGHT_CHANGE_SECONDS ? 'tight' : 'easy';
}

/** Null for a wait that is not worth a word. */
export function longWaitMinutes(change: Change): number | null {
  const spare = spareSeconds(change);
  return spare > LONG_WAIT_SECONDS ? Math.floor(spare / 60) : null;
}

/** "1 min to spare after 2 min on foot". */
export function describeChange(change: Change): string {
  if (change.onto.skips) return 'This connection no longer works';
  if (change.onto.cancelled) return 'This connection is cancelled';

  const spareMinutes = Math.floor(spareSeconds(change) / 60);
  if (spareMinutes < 0) return `You would miss it by ${formatDuration(-spareMinutes)}`;

  const spare = spareMinutes === 0 ? 'Under 1 min' : formatDuration(spareMinutes);
  if (change.walkSeconds === 0) return `${spare} to change`;
  return `${spare} to spare after ${formatDuration(Math.ceil(change.walkSeconds / 60))} on foot`;
}

function describeWayOn(fallback: Fallback | null): string {
  if (!fallback) return 'nothing else tonight';

  const arrival = `arrive ${formatTime(shownTime(fallback.arriveAt, 'arrival'))}`;
  if (fallback.line === null) return `walk the rest, ${arrival}`;

  const bare = /^\d/.test(fallback.line) ? `line ${fallback.line}` : fallback.line;
  const line = fallback.vehicle ? formatLine(fallback) : bare;
  return `${line} at ${formatTime(fallback.departAt)}, ${arrival}`;
}

/** "If you miss it: S 2 at 08:48, arrive 09:03". Null until the server has worked that out. */
export function describeFallback({ ifMissed }: Leg, isLost: boolean): string | null {
  if (ifMissed === undefined) return null;

  const way = describeWayOn(ifMissed);
  return isLost ? `Instead: ${way}` : `If you miss it: ${way}`;
}
