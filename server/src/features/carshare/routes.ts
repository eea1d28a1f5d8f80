import {
  carBookingsApi,
  carOffersApi,
  carTripsApi,
  linkedAccountsApi,
  t,
  type CarBooking,
} from '@halto/contract';
import type { Customer } from '../../db/tables';
import type { Services } from '../../feature';
import type { Api } from '../../http/api';
import { book } from './bookings/book';
import {
  cancelCommand,
  changeCommand,
  doorCommand,
  executeCommand,
  extendCommand,
  type BookingCommand,
} from './bookings/commands';
import { listBookings, storedBooking } from './bookings/queries';
import { readBooking } from './bookings/reconcile';
import { reportProblem } from './bookings/reports';
import type { Context } from './context';
import { endLink, listLinks } from './link/accounts';
import { completeLink, startLink } from './link/attempts';
import { serveCallbackPage } from './link/callbackPage';
import { estimateTrip } from './offers/estimate';
import { findNearbyCars } from './offers/nearbyCars';
import { listOffers, quote } from './offers/offers';
import { OperatorFault } from './operator/CarshareOperator';
import { customRefusal, refusal } from './refusals';

/** Runs what needs the operator. A fault of the operator's that nothing dealt with is a 503. */
async function withOperator<Answer>(
  connected: Context | null,
  work: (context: Context) => Promise<Answer>,
): Promise<Answer> {
  if (!connected) throw customRefusal('carshare_off', t('carBooking.off'));

  return work(connected).catch((error: unknown) => {
    throw error instanceof OperatorFault ? refusal(connected, 'operator_down', error) : error;
  });
}

function serveOffers(api: Api, connected: Context | null): void {
  api.serve(carOffersApi.operator, () => ({ operator: connected?.profile ?? null }));

  api.serve(carOffersApi.list, ({ query }, http) =>
    withOperator(connected, context => listOffers(context, query, http.var.client)),
  );

  api.serve(carOffersApi.nearby, ({ query }, http) =>
    withOperator(connected, context => findNearbyCars(context, query, http.var.client)),
  );

  api.serve(carTripsApi.estimate, async ({ query }, http) => ({
    estimate: connected && (await estimateTrip(connected, query, http.var.client)),
  }));

  api.serve(carOffersApi.quote, ({ customer, query }) =>
    withOperator(connected, context => quote(context, customer.id, query)),
  );
}

function serveLinks(api: Api, connected: Context | null): void {
  serveCallbackPage(api);

  const connectedTo = (provider: string): Context | null =>
    connected?.profile.provider === provider ? connected : null;

  api.serve(linkedAccountsApi.start, ({ customer, body }) =>
    withOperator(connectedTo(body.provider), context => startLink(context, customer.id)),
  );

  api.serve(linkedAccountsApi.complete, async ({ customer, body }) => {
    await withOperator(connected, context => completeLink(context, customer.id, body.callbackUrl));
    return {};
  });

  api.serve(linkedAccountsApi.list, async ({ customer }) => ({
    linkedAccounts: connected ? await listLinks(connected, customer.id) : [],
  }));

  api.serve(linkedAccountsApi.unlink, async ({ customer, params }) => {
    await withOperator(connectedTo(params.provider), context =>
      context.db.transaction(transaction => endLink(context, transaction, customer.id, 'keep')),
    );
    return {};
  });
}

function serveBookings(api: Api, services: Services, connected: Context | null): void {
  api.serve(carBookingsApi.book, ({ customer, headers, body }) => {
    const order = { ...body, userId: customer.id, idempotencyKey: headers['idempotency-key'] };
    return withOperator(connected, context => book(context, order));
  });

  api.serve(carBookingsApi.list, async ({ customer }) => ({
    bookings: await listBookings(services, customer.id),
  }));

  api.serve(carBookingsApi.read, ({ customer, params }) => {
    const bookingId = { userId: customer.id, id: params.id };
    return connected ? readBooking(connected, bookingId) : storedBooking(services, bookingId);
  });
}

function serveCommands(api: Api, connected: Context | null): void {
  const run = (
    { customer, params }: { customer: Customer; params: { id: string } },
    command: BookingCommand,
  ): Promise<CarBooking> =>
    withOperator(connected, context =>
      executeCommand(context, { userId: customer.id, id: params.id }, command),
    );

  api.serve(carBookingsApi.change, call => run(call, changeCommand(call.body)));
  api.serve(carBookingsApi.extend, call => run(call, extendCommand(call.body.returnAt)));
  api.serve(carBookingsApi.cancel, call => run(call, cancelCommand(call.body.feeCents)));

  for (const action of ['unlock', 'lock', 'return'] as const) {
    api.serve(carBookingsApi[action], call => run(call, doorCommand(action)));
  }

  api.serve(carBookingsApi.report, ({ customer, params, headers, body }) => {
    const problem = { ...body, key: headers['idempotency-key'] };
    return withOperator(connected, context =>
      reportProblem(context, { userId: customer.id, id: params.id }, problem),
    );
  });
}

/** With no operator connected, past bookings stay readable and the rest is refused. */
export function serveCarshare(api: Api, services: Services, connected: Context | null): void {
  serveOffers(api, connected);
  serveLinks(api, connected);
  serveBookings(api, services, connected);
  serveCommands(api, connected);
}
