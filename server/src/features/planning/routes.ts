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
import type { Caller } from '../../threads/ThreadPool';
import type { PlannerCall } from './messages';
import { withRefusals } from './refusals';
import type { Searches } from './searches';

interface RouteDeps {
  region: LoadedRegion;
  searches: Searches;
  places: PlaceFinder;
  conditions(): Conditions;
}

async function respond(
  context: HttpContext,
  search: (caller: Caller) => Promise<string>,
): Promise<Response> {
  const json = await search({ client: context.var.client, signal: context.req.raw.signal });
  return context.body(json, 200, { 'Content-Type': 'application/json' });
}

export function servePlanning(api: Api, { region, searches, places, conditions }: RouteDeps): void {
  const inWorker = (call: PlannerCall, context: HttpContext): Promise<Response> =>
    respond(context, caller => searches.journeys(call, caller));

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
  api.serve(placesApi.search, ({ query }, context) =>
    respond(context, caller => searches.places(query, caller)),
  );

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
