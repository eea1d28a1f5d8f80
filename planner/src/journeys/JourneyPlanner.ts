import {
  DEFAULT_ROUTING_PREFERENCES,
  type DriveQuery,
  type Journey,
  type JourneyPage,
  type JourneyQuery,
  type Leg,
  type OnwardQuery,
  type WaysOn,
} from '@halto/contract';
import type { Tariff } from '../fares';
import { BACKWARD, dayAt, FORWARD, Router } from '../search';
import { StreetRouter, type StreetNetwork } from '../streets';
import { liveTimetable, type Timetable } from '../timetable/layout';
import { withLastTonight } from './lastTonight';
import { withFallbacks } from './legs/fallbacks';
import { planPage } from './planPage';
import { transferTimesFor } from './raptorRequest';
import type { Conditions, PlanningContext } from './request';
import { planAlternatives } from './underWay/alternatives';
import { planOnward } from './underWay/onward';
import { openJourney, type LegName } from './underWay/openJourney';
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
    const { journey, request, itinerary } = openJourney(context, id, 'full');
    if (!itinerary) return { ...journey, id };

    const detailed = withFallbacks(context, itinerary, journey);
    if (journey.id === journey.ridesId) return detailed;
    return { ...withLastTonight(context, request, detailed, itinerary), id };
  }

  onward(leg: LegName, query: OnwardQuery, conditions: Conditions): WaysOn {
    return planOnward(this.contextOf(conditions), leg, query);
  }

  alternatives(
    leg: LegName,
    { at }: OnwardQuery,
    conditions: Conditions,
  ): Pick<WaysOn, 'journeys'> {
    return { journeys: planAlternatives(this.contextOf(conditions), leg, at) };
  }

  drive(query: DriveQuery, conditions: Conditions): Leg {
    return planDrive(this.contextOf(conditions), query);
  }

  /** Does ahead of time what the first search of a day, or on new live data, would wait for. */
  prepare(conditions: Conditions): void {
    const context = this.contextOf(conditions);
    const today = dayAt(context.timetable.timeZone, conditions.now.getTime() / 1000, FORWARD);

    // A forward search takes its lower bounds from the backward table.
    transferTimesFor(context, DEFAULT_ROUTING_PREFERENCES).table(BACKWARD);
    context.router.schedules.scheduleFor(conditions.live.overlay, today, FORWARD);
  }

  private contextOf(conditions: Conditions): PlanningContext {
    const { timetable, router } = this.region;
    const { overlay, schedules } = conditions.live;

    router.schedules.adopt(overlay, schedules);
    return { ...this.region, ...conditions, timetable: liveTimetable(timetable, overlay) };
  }
}
