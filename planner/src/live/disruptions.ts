import { hash } from 'node:crypto';
import {
  fitsRun,
  plannedStopsOf,
  type Closure,
  type Day,
  type PatternIndex,
  type RunIndex,
  type Scope,
  type StopIndex,
} from '../timetable/layout';
import { getOrCompute, rangeOf, rowsWith } from '../timetable/lists';
import type { FeedIndex } from './FeedIndex';
import { referredDay, referredRuns } from './matchRun';
import type { Alert, InformedEntity, TripReference } from './message';

/** An alert in the timetable's terms. It applies wherever one of its scopes fits. */
export interface Disruption extends Omit<Alert, 'entities'> {
  scopes: Scope[];
}

function linesOf(index: FeedIndex, entity: InformedEntity): Scope['lines'] {
  const { agencyId, routeType, stopId } = entity;
  const routeId = entity.routeId ?? entity.trip?.routeId ?? null;
  if (routeId === null && agencyId === null && routeType === null) return null;

  const named = routeId === null ? index.lines : [index.lineOf(routeId) ?? []].flat();
  const lines = named.filter(line => {
    // A feed with one agency need not give it an id.
    const facts = index.timetable.lines[line];
    const agencyFits = agencyId === null || facts.agencyId === '' || facts.agencyId === agencyId;
    return agencyFits && (routeType === null || facts.routeType === routeType);
  });

  // Many feeds name their agency on every entity. With a stop, that is still about the stop itself.
  const isAboutStop = stopId !== null && routeId === null && lines.length === index.lines.length;
  return isAboutStop ? null : new Set(lines);
}

function runsOf(index: FeedIndex, trip: TripReference | null): Scope['runs'] {
  if (!trip || (trip.tripId ?? trip.startTime ?? trip.startDay) === null) return null;
  return new Map(
    referredRuns(index, trip).map(run => [run, referredDay(index.timetable, trip, run)]),
  );
}

function scopeOf(index: FeedIndex, entity: InformedEntity): Scope {
  const runs = runsOf(index, entity.trip);
  return {
    lines: linesOf(index, entity),
    direction: entity.direction ?? (runs ? null : (entity.trip?.direction ?? null)),
    runs,
    stops: entity.stopId === null ? null : new Set(index.stopsOf(entity.stopId)),
  };
}

function namesSomething({ lines, runs, stops }: Scope): boolean {
  const lists = [lines, runs, stops].filter(list => list !== null);
  return lists.length > 0 && lists.every(list => list.size > 0);
}

/** All that may have a run that fits. */
function patternsOf(index: FeedIndex, { lines, runs, stops }: Scope): Set<PatternIndex> {
  if (runs) return new Set(Array.from(runs.keys(), run => index.timetable.runs.pattern[run]));
  if (stops) return new Set([...stops].flatMap(stop => index.patternsAround(stop)));
  return new Set([...(lines ?? [])].flatMap(line => index.patternsOf(line)));
}

/** The same scope for those of its runs that riders see as another feed has them. */
function onKeptRuns(index: FeedIndex, scope: Scope): Scope {
  const { timetable } = index;
  const { twins, stops, groups } = timetable;
  const named = scope.stops;
  const kept = new Map<RunIndex, Day | null>();

  for (const pattern of twins.copy.length > 0 ? patternsOf(index, scope) : []) {
    const runs = rangeOf(timetable.patterns.firstRun, pattern);
    if (named && !plannedStopsOf(timetable, runs[0]).some(stop => named.has(stop))) continue;

    for (const run of runs) {
      const day = scope.runs?.get(run) ?? null;
      if (!fitsRun(timetable, scope, { run, day: day ?? 0 })) continue;

      for (const row of rowsWith(twins.copy, run))
        kept.set(twins.kept[row], day === null ? null : day + twins.daysLater[row]);
    }
  }

  const platformsBeside = (stop: StopIndex): StopIndex[] => groups[stops[stop].group].stops;
  return {
    lines: null,
    direction: null,
    runs: kept,
    stops: named && new Set([...named].flatMap(platformsBeside)),
  };
}

/** Puts one feed's alerts in the timetable's terms, and files its closures under their patterns. */
export function resolveAlerts(
  index: FeedIndex,
  alerts: readonly Alert[],
  closures: Map<PatternIndex, Closure[]>,
): Disruption[] {
  return alerts.flatMap(({ entities, notice, ...alert }) => {
    const { periods, closes } = alert;
    const when = hash('sha1', JSON.stringify([index.feed, periods]));

    const scopes = entities.flatMap(entity => {
      const own = scopeOf(index, entity);
      const both = namesSomething(own) ? [own, onKeptRuns(index, own)].filter(namesSomething) : [];

      for (const scope of closes ? both : []) {
        const closure = { ...scope, periods, key: `${when} ${JSON.stringify(entity)}` };
        for (const pattern of patternsOf(index, scope))
          getOrCompute(closures, pattern, () => []).push(closure);
      }
      return both;
    });

    const id = `${index.feed}:${notice.id}`;
    return scopes.length === 0 ? [] : { ...alert, notice: { ...notice, id }, scopes };
  });
}
