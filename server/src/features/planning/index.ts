import type { Journey, ListedPlace } from '@halto/contract';
import { PlaceFinder, type Conditions } from '@halto/planner';
import type { Feature, Services } from '../../feature';
import type { Realtime } from '../realtime';
import type { Stations } from '../stations';
import { startPlaceSearch } from './placeSearch';
import { startPool } from './pool';
import { servePlanning } from './routes';

export interface Planning extends Feature {
  /** Takes a journey's `id` or `ridesId`. Throws an ApiError for a bad or outdated one. */
  readJourney(id: string): Promise<Journey>;
  searchStops(typed: string): ListedPlace[];
}

interface PlanningDeps extends Services {
  realtime: Realtime;
  stations: Stations;
}

export async function createPlanning(deps: PlanningDeps): Promise<Planning> {
  const { region, settings, clock, log, workersDir, realtime, stations } = deps;
  const conditions = (): Conditions => ({
    now: clock.now(),
    live: realtime.snapshot(),
    carStations: stations.carStations(),
  });

  const pool = startPool({ region, workers: settings.plannerWorkers, workersDir, conditions, log });
  const started = Promise.all([startPlaceSearch(deps), pool.prepare()]);
  const places = new PlaceFinder(region.gazetteer, region.timetable, region.streets);
  const [placeSearch] = await started;

  realtime.onChange(() => {
    pool
      .prepare()
      .catch((error: unknown) => log.warn({ err: error }, 'Live times were not prepared'));
  });

  return {
    routes: api => servePlanning(api, { region, pool, places, placeSearch, conditions }),
    readJourney: async id => JSON.parse(await pool.run({ kind: 'read', id })) as Journey,
    searchStops: typed => places.search({ q: typed, kind: 'stop' }),
    async close() {
      await Promise.all([pool.close(), placeSearch.close()]);
    },
  };
}
