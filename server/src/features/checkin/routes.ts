import { checkInApi } from '@halto/contract';
import type { Api } from '../../http/api';
import { afterCheckOut, afterSightings } from './course';
import { presentTrip, readHistory } from './history';
import type { CheckInParts } from './parts';
import { changeTrip, startTrip } from './trips';

export function serveCheckIn(api: Api, parts: CheckInParts): void {
  const { stops } = parts;

  api.serve(checkInApi.stops, ({ query }) =>
    query.knownVersion === stops.list.version ? { ...stops.list, stops: null } : stops.list,
  );
  api.serve(checkInApi.list, ({ customer }) => readHistory(parts, customer.id));

  api.serve(checkInApi.start, async ({ customer, body }) =>
    presentTrip(parts, await startTrip(parts, customer.id, body)),
  );

  api.serve(checkInApi.report, async ({ customer, params, body }) => {
    const trip = await changeTrip(parts, { ...params, userId: customer.id }, (before, now) =>
      afterSightings(before, body.sightings, { stops, now }),
    );
    return presentTrip(parts, trip);
  });

  api.serve(checkInApi.end, async ({ customer, params, body }) => {
    const trip = await changeTrip(parts, { ...params, userId: customer.id }, (before, now) =>
      afterCheckOut(before, body, { stops, now }),
    );
    return presentTrip(parts, trip);
  });
}
