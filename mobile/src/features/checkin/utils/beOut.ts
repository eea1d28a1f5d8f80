import type { CheckInStop } from '@halto/contract';
import { secondsBetween, sureMetres, type Fix } from './fixes';
import type { NamedStop } from './logbook';
import { nearestStop } from './nearestStop';
import { advanceAtOnce, lastFix, type Track } from './track';

// A trip ends at the time of getting off, so taking long to be sure costs the rider nothing.
const LONGEST_WAIT_MINUTES = 65;
/** Between stops. After it, the phone is in a house that a car or a bike took it to. */
const LONGEST_HOLD_MINUTES = 150;
const LONGEST_CHANGE = { minutes: 15, metres: 700 };
const WAITING_AREA_METRES = 150;
const FRESH_FIX_MS = 60_000;

/** Whether the rider has left their last vehicle for good. The trip then ended at `track.end`. */
export function hasLeft(track: Track, stops: readonly CheckInStop[]): boolean {
  const { phase, halt, slowSince, recent } = track;
  if (phase === 'riding') return false;

  const minutes = secondsBetween(slowSince, lastFix(track)) / 60;
  if (phase === 'halted' && !halt.stop) return minutes >= LONGEST_HOLD_MINUTES;
  if (minutes >= LONGEST_WAIT_MINUTES) return true;
  if (phase !== 'walking' || !halt.stop) return false;

  const isPastChanging = (fix: Fix): boolean =>
    minutes >= LONGEST_CHANGE.minutes || sureMetres(slowSince, fix) >= LONGEST_CHANGE.metres;
  return recent.every(fix => isPastChanging(fix) && !nearestStop(stops, fix, WAITING_AREA_METRES));
}

/** Where the trip ends if the rider checks out now. Null when the phone cannot vouch for a stop. */
export function stopOfCheckOut(
  before: Track,
  { fix, now }: { fix: Fix | null; now: Date },
  stops: readonly CheckInStop[],
): NamedStop | null {
  const track = fix ? advanceAtOnce(before, fix, stops) : before;
  const isFresh = now.getTime() - lastFix(track).timestamp <= FRESH_FIX_MS;
  const isSure = track.phase === 'walking' || (track.phase !== 'riding' && isFresh);
  const isBetweenStops = track.phase === 'halted' && track.ride;
  return isSure && !isBetweenStops ? track.end.stop : null;
}
