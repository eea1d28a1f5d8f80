import { carBookingsApi, carOffersApi, linkedAccountsApi, type CarBooking } from '@halto/contract';
import type { Customer } from '../../db/tables';
import type { Services } from '../../feature';
import type { Api } from '../../http/api';
import { book } from './bookings/book';
import { readBooking } from './bookings/follow';
import { fulfil } from './bookings/manage';
import { listBookings, storedBooking } from './bookings/queries';
import { toCancel, toChange, toExtend, toWorkDoors, type Wish } from './bookings/wishes';
import type { Context } from './context';
import { endLink, listLinks } from './link/accounts';
import { completeLink, startLink } from './link/attempts';
import { serveCallbackPage } from './link/callbackPage';
import { listOffers, quote } from './offers/offers';
import { OperatorFault } from './operator/CarshareOperator';
import { refusal, refusalSaying } from './refusals';

/** Runs what needs the operator. A fault of the operator's that nothing dealt with is a 503. */
async function using<Answer>(
  connected: Context | null,
  work: (context: Context) => Promise<Answer>,
): Promise<Answer> {
  if (!connected) throw refusalSaying('carshare_off', 'Cars cannot be booked in the app here.');

  return work(connected).catch((error: unknown) => {
    throw error instanceof OperatorFault ? refusal(connected, 'operator_down', error) : error;
  });
}

function serveOffers(api: Api, connected: Context | null): void {
  api.serve(carOffersApi.operator, () => ({ operator: connected?.profile ?? null }));

  api.serve(carOffersApi.list, ({ query }, http) =>
    using(connected, context => listOffers(context, query, http.var.client)),
  );

  api.serve(carOffersApi.quote, ({ customer, query }) =>
    using(connected, context => quote(context, customer.id, query)),
  );
}

function serveLinks(api: Api, connected: Context | null): void {
  serveCallbackPage(api);

  const connectedTo = (provider: string): Context | null =>
    connected?.profile.provider === provider ? connected : null;

  api.serve(linkedAccountsApi.start, ({ customer, body }) =>
    using(connectedTo(body.provider), context => startLink(context, customer.id)),
  );

  api.serve(linkedAccountsApi.complete, async ({ customer, body }) => {
    await using(connected, context => completeLink(context, customer.id, body.callbackUrl));
    return {};
  });

  api.serve(linkedAccountsApi.list, async ({ customer }) => ({
    linkedAccounts: connected ? await listLinks(connected, customer.id) : [],
  }));

  api.serve(linkedAccountsApi.unlink, async ({ customer, params }) => {
    await using(connectedTo(params.provider), context =>
      context.db.transaction(transaction => endLink(context, transaction, customer.id, 'keep')),
    );
    return {};
  });
}

function serveBookings(api: Api, services: Services, connected: Context | null): void {
  api.serve(carBookingsApi.book, ({ customer, headers, body }) => {
    const order = { ...body, userId: customer.id, idempotencyKey: headers['idempotency-key'] };
    return using(connected, context => book(context, order));
  });

  api.serve(carBookingsApi.list, async ({ customer }) => ({
    bookings: await listBookings(services, customer.id),
  }));

  api.serve(carBookingsApi.read, ({ customer, params }) => {
    const bookingId = { userId: customer.id, id: params.id };
    return connected ? readBooking(connected, bookingId) : storedBooking(services, bookingId);
  });
}

function serveWishes(api: Api, connected: Context | null): void {
  const grant = (
    { customer, params }: { customer: Customer; params: { id: string } },
    wishIn: (context: Context) => Wish,
  ): Promise<CarBooking> =>
    using(connected, context =>
      fulfil(context, { userId: customer.id, id: params.id }, wishIn(context)),
    );

  api.serve(carBookingsApi.change, call => grant(call, context => toChange(context, call.body)));
  api.serve(carBookingsApi.extend, call =>
    grant(call, context => toExtend(context, call.body.returnAt)),
  );
  api.serve(carBookingsApi.cancel, call =>
    grant(call, context => toCancel(context, call.body.feeCents)),
  );

  for (const action of ['unlock', 'lock', 'return'] as const) {
    api.serve(carBookingsApi[action], call => grant(call, context => toWorkDoors(context, action)));
  }
}

/** With no operator connected, past bookings stay readable and the rest is refused. */
export function serveCarshare(api: Api, services: Services, connected: Context | null): void {
  serveOffers(api, connected);
  serveLinks(api, connected);
  serveBookings(api, services, connected);
  serveWishes(api, connected);
}
