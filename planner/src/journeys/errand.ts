import {
  DEFAULT_ROUTING_PREFERENCES,
  pointId,
  routingPreferencesSchema,
  type RoutingPreferences,
} from '@halto/contract';
import type { Tariff } from '../fares';
import type { LiveSnapshot } from '../live';
import { resolvePlace, type ResolvedPlace } from '../places/resolvePlace';
import type { Router } from '../search';
import type { StreetRouter } from '../streets';
import type { Timetable } from '../timetable/layout';
import type { CarStation, DirectRequest } from './direct';

/** What changes from one request to the next. */
export interface Situation {
  now: Date;
  live: LiveSnapshot;
  carStations: readonly CarStation[];
}

/** All that one request can draw on. */
export interface World extends Situation {
  timetable: Timetable;
  tariff: Tariff | null;
  streets: StreetRouter;
  router: Router;
}

/** Where a rider wants to go and how, apart from when. */
export interface Errand {
  from: ResolvedPlace;
  via: ResolvedPlace | null;
  to: ResolvedPlace;
  preferences: RoutingPreferences;
}

/** Takes place ids. A preference that is not given has its default. */
export function resolveErrand(
  timetable: Timetable,
  given: { from: string; via?: string | null; to: string } & Partial<RoutingPreferences>,
): Errand {
  const from = resolvePlace(timetable, given.from);
  const to = resolvePlace(timetable, given.to);
  const via = given.via == null ? null : resolvePlace(timetable, given.via);
  const preferences = routingPreferencesSchema.parse({
    ...DEFAULT_ROUTING_PREFERENCES,
    ...Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined)),
    ...(given.modes && { modes: [...new Set(given.modes)] }),
  });

  const isPassedAnyway = via && (isSamePlace(via, from) || isSamePlace(via, to));
  return { from, via: isPassedAnyway ? null : via, to, preferences };
}

export function isSamePlace(a: ResolvedPlace, b: ResolvedPlace): boolean {
  if (a.group !== null && b.group !== null) return a.group === b.group;
  return pointId(a.place) === pointId(b.place);
}

export function directRequestOf({ from, via, to, preferences }: Errand): DirectRequest {
  return { from: from.place, via: via?.place, to: to.place, preferences };
}
