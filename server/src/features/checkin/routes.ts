import { checkInApi } from '@halto/contract';
import type { Api } from '../../http/api';
import type { CheckInDeps } from './deps';
import { presentTrip, readHistory } from './history';
import { afterCheckOut, afterSightings } from './transitions';
import { changeTrip, startTrip } from './trips';

export function serveCheckIn(api: Api, deps: CheckInDeps): void {
  const { stops } = deps;

  api.serve(checkInApi.stops, ({ query }) => {
    const list = stops.list();
    return query.knownVersion === list.version ? { ...list, stops: null } : list;
  });
  api.serve(checkInApi.list, ({ customer }) => readHistory(deps, customer.id));

  api.serve(checkInApi.start, async ({ customer, body }) =>
    presentTrip(deps, await startTrip(deps, customer.id, body)),
  );

  api.serve(checkInApi.report, async ({ customer, params, body }) => {
    const trip = await changeTrip(deps, { ...params, userId: customer.id }, (before, now) =>
      afterSightings(before, body.sightings, { ...deps, now }),
    );
    return presentTrip(deps, trip);
  });

  api.serve(checkInApi.end, async ({ customer, params, body }) => {
    const trip = await changeTrip(deps, { ...params, userId: customer.id }, (before, now) =>
      afterCheckOut(before, body, { ...deps, now }),
    );
    return presentTrip(deps, trip);
  });
}
