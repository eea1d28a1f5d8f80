import { instantSchema } from '@halto/contract';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import type Provider from 'oidc-provider';
import { z } from 'zod';
import { injectFaults } from '../faults';
import { followAcceptLanguage } from '../german';
import { HOLD_MS, type LedgerBooking } from '../Ledger';
import { customerNumberOf, type OperatorEnvironment, type OperatorState } from '../state';
import { bookingIdOf, bookingMessage, journalMessage, legMessage } from './messages';
import { cancel, change, commit, extend, hold, operateDoors, refusal } from './rules';

type Routes = Hono<OperatorEnvironment>;
type Call = Context<OperatorEnvironment>;

const time = instantSchema.transform(Date.parse);
const tripSchema = z
  .object({ from: z.object({ stationId: z.string() }), departureTime: time, arrivalTime: time })
  .refine(trip => trip.departureTime < trip.arrivalTime);
const holdSchema = z.object({ id: z.string(), customer: z.object({ id: z.string() }) });
const operationSchema = z.object({ operation: z.enum(['COMMIT', 'CANCEL']) });
const legEventSchema = z.object({
  event: z.enum(['TIME_EXTEND', 'SET_IN_USE', 'PAUSE', 'FINISH']),
  time,
});
const supportSchema = z.looseObject({ id: z.string(), comment: z.string() });

async function bodyOf<Body>(call: Call, schema: z.ZodType<Body>): Promise<Body> {
  const body = schema.safeParse(await call.req.json());
  if (!body.success) throw refusal(400, z.prettifyError(body.error));
  return body.data;
}

function identify(
  provider: Provider,
  state: OperatorState,
): MiddlewareHandler<OperatorEnvironment> {
  return async (call, next) => {
    const { partner, switches } = state;
    const headers = call.req.header();
    if (headers['x-api-key'] !== partner.apiKey || headers['maas-id'] !== partner.id) {
      throw refusal(401, 'Unknown partner');
    }
    if (headers['api-version'] !== switches.apiVersion) throw refusal(400, 'Unknown version');

    const token = await provider.AccessToken.find(headers.authorization?.replace('Bearer ', ''));
    call.set('customerId', token?.accountId);
    await next();
  };
}

function customerOf(call: Call): string {
  if (!call.var.customerId) throw refusal(401, 'The token is not valid');
  return call.var.customerId;
}

function ownBooking({ ledger, switches }: OperatorState, call: Call, id: string): LedgerBooking {
  const customerId = customerOf(call);
  const booking = ledger.find(id);
  // "Gone" lets Halto close the bookings that the stand-in forgot at a restart.
  if (!booking) throw refusal(410);
  if (booking.customerId !== customerId || booking.state === 'NEW') throw refusal(404);

  if (booking.state === 'CONDITIONAL_CONFIRMED' && switches.confirms !== 'later')
    booking.state = 'CONFIRMED';
  return booking;
}

function planningRoutes(routes: Routes, state: OperatorState): void {
  const { ledger } = state;

  async function plan(call: Call, customerId: string | null): Promise<Response> {
    const trip = await bodyOf(call, tripSchema);
    const span = { from: trip.departureTime, until: trip.arrivalTime };
    const terms = {
      ...span,
      customerId,
      state: 'NEW',
      raisedPrice: state.switches.raisesPrices,
    } as const;

    const options = ledger.fleet.cars
      .filter(car => car.site.id === trip.from.stationId && ledger.isFree(car, span))
      .map(car => (customerId ? ledger.add({ ...terms, car }) : { ...terms, car, id: car.id }))
      .map((option, index) =>
        bookingMessage(state, option, {
          ...state.switches,
          ...(index > 0 && { omitsCurrency: false }),
        }),
      );
    return call.json({ validUntil: new Date(ledger.now() + HOLD_MS), options }, 201);
  }

  routes.post('/planning/inquiries', injectFaults(state, 'inquiry'), call => plan(call, null));
  routes.post('/planning/offers', injectFaults(state, 'offers'), call =>
    plan(call, customerOf(call)),
  );
}

function bookingRoutes(routes: Routes, state: OperatorState): void {
  routes.post('/bookings', injectFaults(state, 'hold'), async call => {
    const { id, customer } = await bodyOf(call, holdSchema);
    if (customer.id !== customerNumberOf(state, customerOf(call)))
      throw refusal(403, "That is not the token's customer");

    const offer = state.ledger.find(id);
    if (offer?.customerId !== customerOf(call)) throw refusal(410);

    const booking = hold(state, offer);
    return call.json(bookingMessage(state, booking), 201, {
      Expires: new Date(booking.expiresAt).toUTCString(),
    });
  });

  routes.post('/bookings/:id/events', injectFaults(state, 'commit'), async call => {
    const { operation } = await bodyOf(call, operationSchema);
    const booking = ownBooking(state, call, call.req.param('id'));

    (operation === 'COMMIT' ? commit : cancel)(state, booking);
    return call.json(bookingMessage(state, booking));
  });

  routes.get('/bookings', injectFaults(state, 'list'), call => {
    if (!state.switches.listsBookings) throw refusal(501);

    const customerId = customerOf(call);
    const own = state.ledger.all().filter(booking => booking.customerId === customerId);
    return call.json(own.map(booking => bookingMessage(state, booking)));
  });

  routes.get('/bookings/:id', injectFaults(state, 'read'), call =>
    call.json(bookingMessage(state, ownBooking(state, call, call.req.param('id')))),
  );

  routes.put('/bookings/:id', injectFaults(state, 'change'), async call => {
    const trip = await bodyOf(call, tripSchema);
    const booking = ownBooking(state, call, call.req.param('id'));

    change(state, booking, { from: trip.departureTime, until: trip.arrivalTime });
    return call.json(bookingMessage(state, booking));
  });
}

function legRoutes(routes: Routes, state: OperatorState): void {
  routes.post('/legs/:id/events', injectFaults(state, 'legEvent'), async call => {
    const { event, time: until } = await bodyOf(call, legEventSchema);
    const booking = ownBooking(state, call, bookingIdOf(call.req.param('id')));

    // TOMP allows either answer, so each is given somewhere.
    if (event !== 'TIME_EXTEND') {
      operateDoors(state, booking, event);
      return call.body(null, 204);
    }
    extend(state, booking, until);
    return call.json(legMessage(booking));
  });

  routes.get('/payment/journal-entry', injectFaults(state, 'journal'), call => {
    const booking = state.ledger.find(bookingIdOf(call.req.query('id') ?? ''));
    return call.json(
      booking?.customerId === customerOf(call) ? journalMessage(booking, state.switches) : [],
    );
  });
}

function supportRoutes(routes: Routes, state: OperatorState): void {
  routes.post('/support/', injectFaults(state, 'support'), async call => {
    const report = { ...(await bodyOf(call, supportSchema)), status: 'PROCESSING' };

    (ownBooking(state, call, report.id).reports ??= []).push(report);
    return call.json(report);
  });

  routes.get('/support/:id/status', injectFaults(state, 'supportStatus'), call =>
    call.json(ownBooking(state, call, call.req.param('id')).reports ?? []),
  );
}

export function tompRoutes(provider: Provider, state: OperatorState): Routes {
  const routes = new Hono<OperatorEnvironment>();
  routes.use(identify(provider, state), followAcceptLanguage);

  for (const add of [planningRoutes, bookingRoutes, legRoutes, supportRoutes]) add(routes, state);
  return routes;
}
