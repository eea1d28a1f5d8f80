import {
  carTripsApi,
  departuresApi,
  journeysApi,
  placesApi,
  runsApi,
  underWayApi,
} from '@halto/contract';
import {
  departureBoard,
  wholeRun,
  type LoadedRegion,
  type PlaceFinder,
  type Conditions,
} from '@halto/planner';
import type { Api, HttpContext } from '../../http/api';
import type { PlannerCall } from './messages';
import type { PlaceSearch } from './placeSearch';
import type { PlannerPool } from './pool';
import { withRefusals } from './refusals';

interface RouteDeps {
  region: LoadedRegion;
  pool: PlannerPool;
  places: PlaceFinder;
  placeSearch: PlaceSearch;
  conditions(): Conditions;
}

export function servePlanning(
  api: Api,
  { region, pool, places, placeSearch, conditions }: RouteDeps,
): void {
  async function inWorker(call: PlannerCall, context: HttpContext): Promise<Response> {
    return context.body(await pool.run(call), 200, { 'Content-Type': 'application/json' });
  }

  api.serve(journeysApi.plan, ({ query }, context) => inWorker({ kind: 'plan', query }, context));
  api.serve(journeysApi.read, ({ params }, context) =>
    inWorker({ kind: 'read', id: params.id }, context),
  );
  api.serve(underWayApi.onward, ({ params, query }, context) =>
    inWorker({ kind: 'onward', leg: params, query }, context),
  );
  api.serve(underWayApi.alternatives, ({ params, query }, context) =>
    inWorker({ kind: 'alternatives', leg: params, query }, context),
  );
  api.serve(carTripsApi.drive, ({ query }, context) => inWorker({ kind: 'drive', query }, context));
  api.serve(placesApi.search, async ({ query }) => ({ places: await placeSearch.search(query) }));

  // These are quick, and are answered on this thread so that they never queue behind searches.
  api.serve(placesApi.reverse, ({ query }) => ({ places: places.reverse(query) }));
  api.serve(placesApi.nearbyStops, ({ query }) => ({ stops: places.nearbyStops(query) }));
  api.serve(placesApi.stopsInBox, ({ query }) => ({ stops: places.stopsInBox(query.bbox) }));
  api.serve(runsApi.read, ({ params }) =>
    withRefusals(() => wholeRun(region.timetable, params.id, conditions())),
  );
  api.serve(departuresApi.board, ({ params, query }) => {
    const present = conditions();
    const at = query.at ? new Date(query.at) : present.now;
    return withRefusals(() => departureBoard(region.timetable, params.id, at, present));
  });
}
