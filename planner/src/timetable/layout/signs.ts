import { metresBetween, t, type Mode } from '@halto/contract';
import { patternCall, plannedStopsOf, type Call } from './calls';
import { NONE, type Position, type RunIndex } from './indexes';
import { shownName } from './names';
import { CallRule, type Timetable, type TimetableLine } from './timetable';

export function lineOf({ lines, patterns, runs }: Timetable, run: RunIndex): TimetableLine {
  return lines[patterns.line[runs.pattern[run]]];
}

export function lineName(line: TimetableLine): string {
  return line.isExtra ? t('planning.extraRun') : shownName(line);
}

/** A call's headsign, else the run's last stop or, if that is where it stands, the furthest one. */
export function directionAt(timetable: Timetable, run: RunIndex, position: Position): string {
  const { patterns, runs, headsigns, stops } = timetable;
  const atStop = patterns.headsign[patternCall(timetable, run, position)];
  const headsign = atStop === NONE ? runs.headsign[run] : atStop;
  if (headsign !== NONE) return shownName(headsigns[headsign]);

  const ahead = plannedStopsOf(timetable, run).subarray(position);
  const [here, last] = [stops[ahead[0]], stops[ahead[ahead.length - 1]]];
  if (here.group !== last.group && here.name !== last.name) return shownName(last);

  const furthest = ahead.reduce((best, stop) =>
    metresBetween(here, stops[stop]) > metresBetween(here, stops[best]) ? stop : best,
  );
  return shownName(stops[furthest]);
}

/** The mode of a ride that starts at a call: a taxi-bus wherever boarding must be booked. */
export function modeAt(timetable: Timetable, run: RunIndex, position: Position): Mode {
  const rules = timetable.patterns.rules[patternCall(timetable, run, position)];
  return rules & CallRule.bookToBoard ? 'taxibus' : lineOf(timetable, run).mode;
}

/** The timetable's platform, if live data moved the call to one of another name. */
export function formerPlatformAt({ stops }: Timetable, call: Call): string | null {
  const { platform } = stops[call.plannedStop];
  return platform === stops[call.stop].platform ? null : platform;
}
