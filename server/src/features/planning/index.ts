import type { Journey, ListedPlace } from '@halto/contract';
import { PlaceFinder, type Conditions } from '@halto/planner';
import type { Feature, Services } from '../../feature';
import type { Realtime } from '../realtime';
import type { Stations } from '../stations';
import { servePlanning } from './routes';
import { startSearches } from './searches';

/** Purchases and bookings take turns as one client, whatever else their address is asking for. */
const OTHER_FEATURES = { client: 'server' };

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
  const { region, clock, realtime, stations } = deps;
  const conditions = (): Conditions => ({
    now: clock.now(),
    live: realtime.snapshot(),
    carStations: stations.carStations(),
  });

  const searches = await startSearches(deps, conditions);
  const places = new PlaceFinder(region.gazetteer, region.timetable, region.streets);
  realtime.onChange(searches.prepare);

  return {
    routes: api => servePlanning(api, { region, searches, places, conditions }),
    readJourney: async id =>
      JSON.parse(await searches.journeys({ kind: 'read', id }, OTHER_FEATURES)) as Journey,
    searchStops: typed => places.search({ q: typed, kind: 'stop' }),
    threadHealth: searches.health,
    close: searches.close,
  };
}
