import type { StopIndex, Timetable } from '../timetable/layout';
import { rangeOf } from '../timetable/lists';
import { tariffZoneOf } from './area';
import type { Tariff } from './tariff';

/** The next stop of each regional line, and those that are a walk away. */
function stopsAfter(timetable: Timetable, stop: StopIndex): StopIndex[] {
  const { visits, patterns, lines, footpaths } = timetable;

  const ridden = rangeOf(visits.firstOfStop, stop).flatMap(visit => {
    const pattern = visits.pattern[visit];
    const next = patterns.firstCall[pattern] + visits.position[visit] + 1;
    const goesOn = next < patterns.firstCall[pattern + 1];
    return goesOn && !lines[patterns.line[pattern]].longDistance ? patterns.stop[next] : [];
  });
  return [...ridden, ...rangeOf(footpaths.firstOfStop, stop).map(walk => footpaths.to[walk])];
}

/** The zones on the cheapest way between two stops, at any time. Null if none stays in the area. */
export function fewestZonesBetween(
  tariff: Tariff,
  timetable: Timetable,
  from: readonly StopIndex[],
  to: readonly StopIndex[],
): string[] | null {
  const waysByZoneCount: { stop: StopIndex; zones: string[] }[][] = [[]];
  const reached = new Set<StopIndex>();

  function enter(stop: StopIndex, before: string[]): void {
    const zone = reached.has(stop) ? null : tariffZoneOf(tariff, timetable.stops[stop].zone);
    if (zone === null) return;

    const zones = before.includes(zone) ? before : [...before, zone];
    (waysByZoneCount[zones.length] ??= []).push({ stop, zones });
  }

  for (const stop of from) enter(stop, []);
  for (const ways of waysByZoneCount) {
    for (const { stop, zones } of ways) {
      if (to.includes(stop)) return zones;
      if (reached.has(stop)) continue;

      reached.add(stop);
      for (const next of stopsAfter(timetable, stop)) enter(next, zones);
    }
  }
  return null;
}
