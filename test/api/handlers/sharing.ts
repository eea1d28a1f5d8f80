import {
  carBookingsApi,
  carOffersApi,
  CARSHARE_REFUSALS,
  isSameCarPrice,
  linkedAccountsApi,
  rentalMinutes,
  stationsApi,
  type CarBooking,
  type CarChoice,
  type CarOffer,
  type CarshareRefusal,
  type LinkedAccount,
  type RentalTimes,
} from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { carBooking, fleet, lindauto, link, stations } from '../../fixtures/sharing';
import { Refusal, type StandIn } from '../standIn';

export const REDIRECT_URI = 'https://halto.example.org/linked-accounts/callback';

export interface Sharing {
  /** How the next attempt to link ends. */
  consent: 'linked' | 'expired' | 'refused';
  link: LinkedAccount | null;
  fleet: typeof fleet;
  bookings: CarBooking[];
  /** Makes the booking, and then answers with a 503. */
  losesReply: boolean;
}

export function refusal(code: CarshareRefusal, message: string): Refusal {
  return new Refusal(CARSHARE_REFUSALS[code], code, message);
}

function found<Item>(item: Item | undefined): Item {
  if (!item) throw new Refusal(404, 'not_found', 'This was not found.');
  return item;
}

function offerFor(listed: Sharing['fleet'][number], times: RentalTimes): CarOffer {
  const clash = listed.busyTimes.find(
    ({ from, until }) =>
      new Date(from) < new Date(times.returnAt) && new Date(times.pickUpAt) < new Date(until),
  );
  if (!clash) return listed;

  const returnAt = addMinutes(clash.until, rentalMinutes(times)).toISOString();
  return { ...listed, price: null, nextFree: { pickUpAt: clash.until, returnAt } };
}

function requireLink(sharing: Sharing): void {
  if (!sharing.link) throw refusal('link_required', 'Link your Lindauto account first.');
  if (sharing.link.status === 'expired') throw refusal('link_expired', 'link expired');
}

function freeCar(sharing: Sharing, choice: CarChoice): Pick<CarBooking, 'car' | 'price'> {
  requireLink(sharing);

  const listed = found(sharing.fleet.find(({ car }) => car.id === choice.carId));
  const { car, price } = offerFor(listed, choice);
  if (!price) throw refusal('car_taken', 'Someone else has just booked this car.');
  return { car, price };
}

function serveStations({ on }: StandIn, sharing: Sharing): void {
  const all = Object.values(stations);

  for (const endpoint of [stationsApi.inBox, stationsApi.nearby]) {
    on(endpoint, ({ query }) => ({
      stations: all.filter(({ kind }) => !query.kind || kind === query.kind),
    }));
  }
  on(stationsApi.read, ({ params }) => found(all.find(({ id }) => id === params.id)));

  on(carOffersApi.operator, () => ({ operator: lindauto }));
  on(carOffersApi.quote, ({ query }) => freeCar(sharing, query));
  on(carOffersApi.list, ({ query }) => {
    const cars = sharing.fleet.map(listed => offerFor(listed, query));
    const elsewhere = { nextFree: cars[0].nextFree, nearestStation: stations.hauptbahnhof };
    return { cars, alternatives: cars.some(({ price }) => price) ? null : elsewhere };
  });
}

function serveLinks({ on, now }: StandIn, sharing: Sharing): void {
  on(linkedAccountsApi.list, () => ({ linkedAccounts: sharing.link ? [sharing.link] : [] }));
  on(linkedAccountsApi.start, () => ({
    authorizationUrl: 'https://lindauto.example.org/auth',
    redirectUri: REDIRECT_URI,
  }));

  on(linkedAccountsApi.complete, () => {
    if (sharing.consent === 'refused') throw refusal('link_declined', 'You declined the link.');
    sharing.link = { ...link, linkedAt: now().toISOString(), status: sharing.consent };
    return {};
  });

  on(linkedAccountsApi.unlink, () => {
    sharing.link = null;
    return {};
  });
}

function serveBookings({ on, now }: StandIn, sharing: Sharing): void {
  const byKey = new Map<string, CarBooking>();
  const withId = (id: string): CarBooking => found(sharing.bookings.find(own => own.id === id));

  function checked(booking: CarBooking): CarBooking {
    const linked = sharing.link?.status === 'linked';
    return { ...booking, linked, checkedAt: linked ? now().toISOString() : booking.checkedAt };
  }

  function update({ id }: { id: string }, changes: Partial<CarBooking>): CarBooking {
    requireLink(sharing);
    return checked(Object.assign(withId(id), changes));
  }

  on(carBookingsApi.book, ({ headers: { 'idempotency-key': key }, body }) => {
    const earlier = byKey.get(key);
    if (earlier) return checked(earlier);

    const booking = carBooking({ ...body, ...freeCar(sharing, body) }, 100 + byKey.size);
    if (!isSameCarPrice(booking.price, body.price))
      throw refusal('price_changed', 'The price has changed.');

    byKey.set(key, booking);
    sharing.bookings.push(booking);
    if (sharing.losesReply) throw new Refusal(503, 'database_down', 'Try again in a moment.');
    return checked(booking);
  });

  const finalCost = { cents: 1588, currency: 'EUR', distanceKm: 31 };
  on(carBookingsApi.list, () => ({ bookings: sharing.bookings.map(checked) }));
  on(carBookingsApi.read, ({ params }) => checked(withId(params.id)));
  on(carBookingsApi.change, ({ params, body }) => update(params, body));
  on(carBookingsApi.extend, ({ params, body }) => update(params, body));
  on(carBookingsApi.unlock, ({ params }) =>
    update(params, { status: 'started', doors: 'unlocked' }),
  );
  on(carBookingsApi.lock, ({ params }) => update(params, { doors: 'locked' }));
  on(carBookingsApi.return, ({ params }) =>
    update(params, { status: 'finished', doors: null, finalCost }),
  );
  on(carBookingsApi.cancel, ({ params }) =>
    update(params, { status: 'cancelled', cancelledBy: 'rider' }),
  );
}

export function install(standIn: StandIn): Sharing {
  const sharing: Sharing = {
    consent: 'linked',
    link: null,
    fleet,
    bookings: [],
    losesReply: false,
  };

  for (const serve of [serveStations, serveLinks, serveBookings]) serve(standIn, sharing);
  return sharing;
}
