import {
  LONG_WAIT_SECONDS,
  spareSeconds,
  t,
  TIGHT_CHANGE_SECONDS,
  type Change,
  type Leg,
  type Vehicle,
} from '@halto/contract';
import { formatArrival, formatDuration, formatTime } from './time';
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
  if (change.onto.skips) return t('journey.change.broken');
  if (change.onto.cancelled) return t('journey.change.cancelled');

  const minutes = Math.floor(spareSeconds(change) / 60);
  if (minutes < 0) return t('journey.change.missed', { duration: formatDuration(-minutes) });

  const spare = formatDuration(Math.max(1, minutes));
  if (change.walkSeconds === 0)
    return t(minutes === 0 ? 'journey.change.timeUnder' : 'journey.change.time', { spare });

  const walk = formatDuration(Math.ceil(change.walkSeconds / 60));
  return t(minutes === 0 ? 'journey.change.spareUnder' : 'journey.change.spare', { spare, walk });
}

/** A fallback that an older app has stored does not know its vehicle. */
function nameOfLine(line: string, vehicle?: Vehicle): string {
  if (vehicle) return formatLine({ line, vehicle });
  return /^\d/.test(line) ? t('journey.fallback.line', { line }) : line;
}

/** "If you miss it: S 2 at 08:48, arrive 09:03". Null until the server has worked that out. */
export function describeFallback({ ifMissed: way }: Leg, isLost: boolean): string | null {
  if (way === undefined) return null;

  const occasion = isLost ? 'instead' : 'ifMissed';
  if (!way) return t(`journey.fallback.none.${occasion}`);

  const arrival = formatArrival(way.arriveAt);
  if (way.line === null) return t(`journey.fallback.walk.${occasion}`, { arrival });

  const line = nameOfLine(way.line, way.vehicle);
  return t(`journey.fallback.ride.${occasion}`, { line, time: formatTime(way.departAt), arrival });
}
