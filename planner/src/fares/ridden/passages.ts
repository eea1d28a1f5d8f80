import { metresBetween } from '@halto/contract';
import {
  findUpdate,
  LONGEST_DELAY_SECONDS,
  NONE,
  readRun,
  runsOnDay,
  serviceDaysBetween,
  startOf,
  type Call,
  type DatedRun,
  type LiveOverlay,
  type PatternIndex,
  type Position,
  type StopIndex,
  type Timetable,
} from '../../timetable/layout';
import { getOrCompute, rangeOf } from '../../timetable/lists';
import type { Range } from './hops';

/** A phone cannot tell a station from the bus stop in front of it. */
const NEXT_DOOR_METRES = 200;

/** A run on its way from one stop to a later one. */
export interface Passage extends DatedRun {
  calls: Call[];
  board: Position;
  alight: Position;
}

type Positions = Map<PatternIndex, Position[]>;

function positionsAt({ visits }: Timetable, platforms: readonly StopIndex[]): Positions {
  const positions: Positions = new Map();
  for (const visit of platforms.flatMap(stop => rangeOf(visits.firstOfStop, stop))) {
    getOrCompute(positions, visits.pattern[visit], () => []).push(visits.position[visit]);
  }
  return positions;
}

/** Where each pattern calls at these platforms, or else next door. */
function positionsNear(timetable: Timetable, platforms: readonly StopIndex[]): Positions {
  const { footpaths, stops } = timetable;
  const nextDoor = platforms.flatMap(stop =>
    rangeOf(footpaths.firstOfStop, stop)
      .map(walk => footpaths.to[walk])
      .filter(other => metresBetween(stops[stop], stops[other]) <= NEXT_DOOR_METRES),
  );
  return new Map([
    ...positionsAt(timetable, [...new Set(nextDoor)]),
    ...positionsAt(timetable, platforms),
  ]);
}

/** The runs that serve two stops in order, and have live times or are due at the second in `due`. */
export function passagesBetween(
  timetable: Timetable,
  overlay: LiveOverlay,
  stops: { from: readonly StopIndex[]; to: readonly StopIndex[] },
  due: Range,
): Passage[] {
  const { patterns, runs, calendar } = timetable;
  const days = serviceDaysBetween(timetable, due[0] - LONGEST_DELAY_SECONDS, due[1]);
  const boardings = positionsNear(timetable, stops.from);

  function mayArrive(dated: DatedRun, alight: Position): boolean {
    const { run, day } = dated;
    if (!runsOnDay(calendar, runs.service[run], day)) return false;

    const planned = startOf(timetable, dated) + runs.timings[runs.timingRow[run] + 2 * alight];
    return (planned >= due[0] && planned <= due[1]) || findUpdate(overlay, run, day) !== NONE;
  }

  function passagesTo(pattern: PatternIndex, alight: Position): Passage[] {
    const board = Math.max(NONE, ...(boardings.get(pattern) ?? []).filter(at => at < alight));
    if (board === NONE) return [];

    return days
      .flatMap(day =>
        rangeOf(patterns.firstRun, pattern)
          .map(run => ({ run, day }))
          .filter(dated => mayArrive(dated, alight)),
      )
      .map(dated => ({ ...dated, board, alight, calls: readRun(timetable, overlay, dated).calls }))
      .filter(({ calls }) => isServed(calls[board]) && isServed(calls[alight]));
  }

  return [...positionsNear(timetable, stops.to)].flatMap(([pattern, positions]) =>
    positions.flatMap(alight => passagesTo(pattern, alight)),
  );
}

export function isServed(call: Call): boolean {
  return !call.cancelled && !call.skipped;
}
