import {
  DEFAULT_ROUTING_PREFERENCES,
  type DriveQuery,
  type Journey,
  type JourneyPage,
  type JourneyQuery,
  type Leg,
} from '@halto/contract';
import type { Tariff } from '../fares';
import { BACKWARD, dayAt, FORWARD, Router } from '../search';
import { StreetRouter, type StreetNetwork } from '../streets';
import { liveTimetable, type Timetable } from '../timetable/layout';
import { findAccessEgress } from './accessEgress';
import { traceDirectWay } from './directWays';
import { decodeJourneyId, outdatedJourney } from './ids/journeyIds';
import { withLastTonight } from './lastTonight';
import { directJourney, transitJourney } from './legs/journeys';
import { planPage } from './planPage';
import { transferTimesFor } from './raptorRequest';
import type { Conditions, PlanningContext } from './request';
import { boardingCall } from './rideCalls';
import { planDrive } from './sharedCar';

interface PlanningData {
  timetable: Timetable;
  streets: StreetNetwork;
  tariff: Tariff | null;
}

/** Plans on one region. It holds the memory that searches work in, so each thread has its own. */
export class JourneyPlanner {
  private readonly region: Omit<PlanningContext, keyof Conditions>;

  constructor({ timetable, streets, tariff }: PlanningData) {
    this.region = {
      timetable,
      tariff,
      streets: new StreetRouter(streets),
      router: new Router(timetable),
    };
  }

  plan(query: JourneyQuery, conditions: Conditions): JourneyPage {
    return planPage(this.contextOf(conditions), query);
  }

  /**
   * Rebuilds a journey from its `id` or `ridesId`, with paths, steps and fallbacks. An `id` comes
   * back as it was given, even in an older form, since phones know a journey by it.
   */
  read(id: string, conditions: Conditions): Journey {
    const context = this.contextOf(conditions);
    const key = decodeJourneyId(context.timetable, id);
    if (key.kind === 'rides')
      return transitJourney(context, null, { ...key, ridesBeforeVia: null }, 'full');

    const { request } = key;
    if (key.kind === 'timed') {
      const { plannedDeparture } = boardingCall(context, key.rides[0]);
      const ends = { request, accessEgress: findAccessEgress(context, request, plannedDeparture) };
      const journey = transitJourney(context, ends, key, 'full');
      return { ...withLastTonight(context, request, journey, key), id };
    }

    const way = traceDirectWay(context.streets, request, key.choice);
    if (!way) throw outdatedJourney();
    return { ...directJourney(context, request, way, key.start), id };
  }

  drive(query: DriveQuery, conditions: Conditions): Leg | null {
    return planDrive(this.contextOf(conditions), query);
  }

  /** Does ahead of time what the first search of a day, or on new live data, would wait for. */
  prepare(conditions: Conditions): void {
    const context = this.contextOf(conditions);
    const today = dayAt(context.timetable.timeZone, conditions.now.getTime() / 1000, FORWARD);

    // A forward search takes its lower bounds from the backward table.
    transferTimesFor(context, DEFAULT_ROUTING_PREFERENCES).table(BACKWARD);
    context.router.memoryFor(conditions.live.overlay, today, FORWARD);
  }

  private contextOf(conditions: Conditions): PlanningContext {
    const { timetable, router } = this.region;
    const { overlay, schedules } = conditions.live;

    router.schedules.adopt(overlay, schedules);
    return { ...this.region, ...conditions, timetable: liveTimetable(timetable, overlay) };
  }
}
