import { TAXIBUS_NOTICE_MINUTES, type RoutingPreferences } from '@halto/contract';
import {
  barriersFor,
  ceilMinute,
  MINUTE,
  NEVER,
  type Direction,
  type RaptorRequest,
  type StopLink,
  type TransferTimes,
} from '../search';
import type { AccessEgress, WaysByStop } from './accessEgress';
import type { JourneyRequest, PlanningContext } from './request';
import type { StreetWay } from './streetWays';

export function transferTimesFor(
  { router }: PlanningContext,
  { walkSpeed, stepFree }: RoutingPreferences,
): TransferTimes {
  return router.transferTimesFor({
    walkSpeed,
    stepFree,
    minSeconds: 2 * MINUTE,
    slackSeconds: MINUTE,
  });
}

export function raptorRequestFor(
  context: PlanningContext,
  request: JourneyRequest,
  accessEgress: AccessEgress,
  direction: Direction,
): RaptorRequest {
  const { preferences } = request;
  return {
    direction,
    access: linksOf(accessEgress.access),
    egress: linksOf(accessEgress.egress),
    via: viaOf(context, request, accessEgress),
    maxTransfers: preferences.maxTransfers,
    avoid: barriersFor(preferences),
    bookableFrom: Math.ceil(context.now.getTime() / 1000) + TAXIBUS_NOTICE_MINUTES * MINUTE,
    transferTimes: transferTimesFor(context, preferences),
    shouldStop: context.shouldStop,
  };
}

function viaOf(
  { timetable }: PlanningContext,
  request: JourneyRequest,
  { via }: AccessEgress,
): RaptorRequest['via'] {
  if (via) {
    return {
      kind: 'point',
      inbound: linksOf(via.inbound),
      outbound: linksOf(via.outbound),
      secondsFromOrigin: secondsOf(via.fromOrigin),
      secondsToDestination: secondsOf(via.toDestination),
    };
  }

  const group = request.via?.group ?? null;
  return group === null ? null : { kind: 'stops', stops: timetable.groups[group].stops };
}

function linksOf(ways: WaysByStop): StopLink[] {
  return Array.from(ways, ([stop, way]) => ({ stop, seconds: secondsOf(way) }));
}

function secondsOf(way: StreetWay | null): number {
  return way ? ceilMinute(way.seconds) : NEVER;
}
