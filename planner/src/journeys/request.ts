import {
  placeSchema,
  pointId,
  routingPreferencesOf,
  type RoutingPreferences,
} from '@halto/contract';
import type { z } from 'zod';
import type { Tariff } from '../fares';
import type { LiveSnapshot } from '../live';
import { resolvePlace, type ResolvedPlace } from '../places/resolvePlace';
import type { Router } from '../search';
import type { StreetRouter } from '../streets';
import type { Timetable } from '../timetable/layout';

export const carStationSchema = placeSchema.omit({ kind: true });
export interface CarStation extends z.infer<typeof carStationSchema> {
  /** Each is a time for which one car is free, in epoch milliseconds. Few feeds list them. */
  freeSlots?: { from: number; until: number }[];
  emptyNow?: boolean;
}

/** What changes from one request to the next. */
export interface Conditions {
  now: Date;
  live: LiveSnapshot;
  carStations: readonly CarStation[];
  /** Asked often during a search. Once it says yes, the call ends as `search_stopped`. */
  shouldStop?: () => boolean;
}

/** All that one request can draw on. */
export interface PlanningContext extends Conditions {
  timetable: Timetable;
  tariff: Tariff | null;
  streets: StreetRouter;
  router: Router;
}

/** Where a rider wants to go and how, apart from when. */
export interface JourneyRequest {
  from: ResolvedPlace;
  via: ResolvedPlace | null;
  to: ResolvedPlace;
  preferences: RoutingPreferences;
}

/** Takes place ids. A preference that is not given has its default. */
export function resolveRequest(
  timetable: Timetable,
  given: { from: string; via?: string | null; to: string } & Partial<RoutingPreferences>,
): JourneyRequest {
  const from = resolvePlace(timetable, given.from);
  const to = resolvePlace(timetable, given.to);
  const via = given.via == null ? null : resolvePlace(timetable, given.via);
  const preferences = routingPreferencesOf(given);
  preferences.modes = [...new Set(preferences.modes)];

  const isPassedAnyway = via && (isSamePlace(via, from) || isSamePlace(via, to));
  return { from, via: isPassedAnyway ? null : via, to, preferences };
}

export function isSamePlace(a: ResolvedPlace, b: ResolvedPlace): boolean {
  if (a.group !== null && b.group !== null) return a.group === b.group;
  return pointId(a.place) === pointId(b.place);
}
