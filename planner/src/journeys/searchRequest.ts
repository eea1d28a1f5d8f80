import { TAXIBUS_NOTICE_MINUTES, type RoutingPreferences } from '@halto/contract';
import {
  barriersFor,
  ceilMinute,
  MINUTE,
  NEVER,
  type ChangeRules,
  type Direction,
  type SearchRequest,
  type StopLink,
} from '../search';
import type { Approaches, WaysByStop } from './approaches';
import type { Errand, World } from './errand';
import type { StreetWay } from './streetWays';

export function changeRulesFor(
  { router }: World,
  { walkSpeed, stepFree }: RoutingPreferences,
): ChangeRules {
  return router.changesFor({
    walkSpeed,
    stepFree,
    leastSeconds: 2 * MINUTE,
    bufferSeconds: MINUTE,
  });
}

export function searchRequestFor(
  world: World,
  errand: Errand,
  approaches: Approaches,
  direction: Direction,
): SearchRequest {
  const { preferences } = errand;
  return {
    direction,
    origin: linksOf(approaches.fromOrigin),
    destination: linksOf(approaches.toDestination),
    via: viaOf(world, errand, approaches),
    maxTransfers: preferences.maxTransfers,
    avoid: barriersFor(preferences),
    bookableFrom: Math.ceil(world.now.getTime() / 1000) + TAXIBUS_NOTICE_MINUTES * MINUTE,
    changes: changeRulesFor(world, preferences),
  };
}

function viaOf({ timetable }: World, errand: Errand, { via }: Approaches): SearchRequest['via'] {
  if (via) {
    return {
      kind: 'point',
      inbound: linksOf(via.inbound),
      outbound: linksOf(via.outbound),
      secondsFromOrigin: secondsOf(via.fromOrigin),
      secondsToDestination: secondsOf(via.toDestination),
    };
  }

  const group = errand.via?.group ?? null;
  return group === null ? null : { kind: 'stops', stops: timetable.groups[group].stops };
}

function linksOf(ways: WaysByStop): StopLink[] {
  return Array.from(ways, ([stop, way]) => ({ stop, seconds: secondsOf(way) }));
}

function secondsOf(way: StreetWay | null): number {
  return way ? ceilMinute(way.seconds) : NEVER;
}
