import { groupBy } from '../../groupBy';
import {
  plannedStopsOf,
  type Continuations,
  type RunIndex,
  type Timetable,
} from '../../timetable/layout';
import type { AddedRun } from './addedRun';

/** A replacement is the vehicle of its original, at each end where the two are at one stop. */
export function withReplacedLinks(planned: Timetable, added: readonly AddedRun[]): Continuations {
  const { continuations, firstAddedRun, stops } = planned;
  const replacements = groupBy(
    [...added.keys()].filter(place => added[place].replaces),
    place => added[place].original,
  );
  if (replacements.size === 0) return continuations;

  // A replacement comes before its original, since the first link that holds on a day is followed.
  function standingFor(run: RunIndex, end: 0 | -1): RunIndex[] {
    const places = replacements.get(run)?.filter(place => {
      const [own] = added[place].calls.slice(end);
      const [original] = plannedStopsOf(planned, run).subarray(end);
      return stops[own.stop].group === stops[original].group;
    });
    return [...(places ?? []).map(place => firstAddedRun + place), run];
  }

  const links: { from: RunIndex; to: RunIndex; pair: number }[] = [];
  continuations.from.forEach((run, pair) => {
    for (const from of standingFor(run, -1)) {
      for (const to of standingFor(continuations.to[pair], 0)) links.push({ from, to, pair });
    }
  });
  links.sort((a, b) => a.from - b.from);

  return {
    from: new Int32Array(links.map(({ from }) => from)),
    to: new Int32Array(links.map(({ to }) => to)),
    daysLater: new Uint8Array(links.map(({ pair }) => continuations.daysLater[pair])),
    seated: new Uint8Array(links.map(({ pair }) => continuations.seated[pair])),
  };
}
