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
import type { Situation, World } from './errand';
import { planPage } from './pages/planPage';
import { readJourney } from './readJourney';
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

  /** Rebuilds a journey from its `id` or `ridesId`, with paths, steps and fallbacks. */
  read(id: string, situation: Situation): Journey {
    return readJourney({ ...this.region, ...situation }, id);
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
