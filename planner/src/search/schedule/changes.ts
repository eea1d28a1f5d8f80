import {
  findUpdate,
  liveTimetable,
  NONE,
  type LiveOverlay,
  type PatternIndex,
  type Period,
  type Timetable,
  type UpdateIndex,
} from '../../timetable/layout';
import { timeUnderWay } from './draftLanes';

/** When a pattern's runs differ from one overlay to the next. */
export interface Change {
  pattern: PatternIndex;
  periods: readonly Period[];
}

export function changesBetween(
  planned: Timetable,
  before: LiveOverlay,
  after: LiveOverlay,
): Change[] {
  return [...onlyIn(planned, before, after), ...onlyIn(planned, after, before)];
}

function* onlyIn(planned: Timetable, overlay: LiveOverlay, other: LiveOverlay): Generator<Change> {
  const timetable = liveTimetable(planned, overlay);
  // An added run's index means nothing among other additions.
  const firstUnlike = overlay.added?.key === other.added?.key ? Infinity : planned.firstAddedRun;

  for (const [update, run] of overlay.run.entries()) {
    if (run < firstUnlike && isRepeated(overlay, update, other)) continue;

    const period = timeUnderWay(timetable, overlay, { run, day: overlay.day[update] }, update);
    yield { pattern: timetable.runs.pattern[run], periods: [period] };
  }

  for (const [pattern, closures] of overlay.closures) {
    const repeated = new Set(other.closures.get(pattern)?.map(closure => closure.key));
    for (const { key, periods } of closures) if (!repeated.has(key)) yield { pattern, periods };
  }
}

function isRepeated(overlay: LiveOverlay, update: UpdateIndex, other: LiveOverlay): boolean {
  const twin = findUpdate(other, overlay.run[update], overlay.day[update]);
  if (twin === NONE || other.status[twin] !== overlay.status[update]) return false;

  let theirs = other.firstCall[twin];
  for (
    let call = overlay.firstCall[update];
    call < overlay.firstCall[update + 1];
    call++, theirs++
  ) {
    const isSame =
      overlay.stop[call] === other.stop[theirs] &&
      overlay.callState[call] === other.callState[theirs] &&
      overlay.timings[2 * call] === other.timings[2 * theirs] &&
      overlay.timings[2 * call + 1] === other.timings[2 * theirs + 1];
    if (!isSame) return false;
  }
  return true;
}
