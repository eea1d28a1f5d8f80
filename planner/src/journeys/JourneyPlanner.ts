import {
  DEFAULT_ROUTING_PREFERENCES,
  type Journey,
  type JourneyPage,
  type JourneyQuery,
} from '@halto/contract';
import type { Tariff } from '../fares';
import { BACKWARD, dayAt, FORWARD, Router } from '../search';
import { StreetRouter, type StreetNetwork } from '../streets';
import type { Timetable } from '../timetable/layout';
import { findApproaches } from './approaches';
import { traceDirectWay } from './direct';
import { directRequestOf, type Situation, type World } from './errand';
import { decodeJourneyId, outdatedJourney } from './ids/journeyIds';
import { directJourney, timedJourney } from './legs/journeys';
import { planPage } from './pages/planPage';
import { changeRulesFor } from './searchRequest';

interface PlanningData {
  timetable: Timetable;
  streets: StreetNetwork;
  tariff: Tariff | null;
}

/** Plans on one region. It holds the memory that searches work in, so each thread has its own. */
export class JourneyPlanner {
  private readonly region: Omit<World, keyof Situation>;

  constructor({ timetable, streets, tariff }: PlanningData) {
    this.region = {
      timetable,
      tariff,
      streets: new StreetRouter(streets),
      router: new Router(timetable),
    };
  }

  plan(query: JourneyQuery, situation: Situation): JourneyPage {
    return planPage({ ...this.region, ...situation }, query);
  }

  /**
   * Rebuilds a journey from its `id` or `ridesId`, with paths, steps and fallbacks. An `id` comes
   * back as it was given, even in an older form, since phones know a journey by it.
   */
  read(id: string, situation: Situation): Journey {
    const world = { ...this.region, ...situation };
    const recipe = decodeJourneyId(world.timetable, id);
    if (recipe.kind === 'rides')
      return timedJourney(world, null, { ...recipe, ridesBeforeVia: null }, 'full');

    const { errand } = recipe;
    if (recipe.kind === 'timed') {
      const doorsteps = { errand, approaches: findApproaches(world, errand) };
      return { ...timedJourney(world, doorsteps, recipe, 'full'), id };
    }

    const way = traceDirectWay(world.streets, directRequestOf(errand), recipe.choice);
    if (!way) throw outdatedJourney();
    return { ...directJourney(world, errand, way, recipe.start), id };
  }

  /** Does ahead of time what the first search of a day, or on new live data, would wait for. */
  prepare(situation: Situation): void {
    const world = { ...this.region, ...situation };
    const today = dayAt(world.timetable.timeZone, situation.now.getTime() / 1000, FORWARD);

    // A forward search takes its lower bounds from the backward table.
    changeRulesFor(world, DEFAULT_ROUTING_PREFERENCES).table(BACKWARD);
    world.router.workspaceFor(situation.live.overlay, today, FORWARD);
  }
}
