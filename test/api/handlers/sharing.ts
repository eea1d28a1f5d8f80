import {
  carBookingsApi,
  carOffersApi,
  CARSHARE_REFUSALS,
  carTripsApi,
  linkedAccountsApi,
  stationsApi,
  type CarBooking,
  type CarshareRefusal,
  type LinkedAccount,
} from '@halto/contract';
import { isEqual } from 'date-fns/isEqual';
import { at } from '../../fixtures';
import {
  between,
  carBooking,
  driveBack,
  fleet,
  lindauto,
  link,
  nearbyCars,
  stations,
} from '../../fixtures/sharing';
import { found, Refusal, type StandIn } from '../standIn';

export const REDIRECT_URI = 'https://halto.example.org/linked-accounts/callback';

export interface Sharing {
  /** How the next attempt to link ends. */
  consent: 'linked' | 'expired' | 'refused';
  link: LinkedAccount | null;
  fleet: typeof fleet;
  bookings: CarBooking[];
}

export function refusal(code: CarshareRefusal, message: string): Refusal {
  return new Refusal(CARSHARE_REFUSALS[code], code, message);
}

/** The one car that is not free: the Corolla, for a pick-up at 14:00. */
const TAKEN = {
  carId: fleet[2].car.id,
  pickUpAt: at('14:00'),
  nextFree: between('15:30', '18:30'),
};

function carWith(sharing: Sharing, id: string): Sharing['fleet'][number] {
  return found(sharing.fleet.find(({ car }) => car.id === id));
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
  on(carOffersApi.nearby, () => ({ cars: nearbyCars, complete: true }));
  on(carTripsApi.estimate, () => ({ estimate: { cents: 940, currency: 'EUR' } }));
  on(carTripsApi.drive, () => ({ leg: driveBack }));
  on(carOffersApi.quote, ({ query }) => carWith(sharing, query.carId));
  on(carOffersApi.list, ({ query }) => {
    const cars = sharing.fleet.map(offer =>
      offer.car.id === TAKEN.carId && isEqual(query.pickUpAt, TAKEN.pickUpAt)
        ? { ...offer, price: null, nextFree: TAKEN.nextFree }
        : offer,
    );
    const elsewhere = { nextFree: TAKEN.nextFree, nearestStation: stations.hauptbahnhof };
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
    for (const booking of sharing.bookings) booking.linked = false;
    return {};
  });
}

function serveBookings({ on, now }: StandIn, sharing: Sharing): void {
  const withId = (id: string): CarBooking => found(sharing.bookings.find(own => own.id === id));
  const update = ({ id }: { id: string }, changes: Partial<CarBooking>): CarBooking =>
    Object.assign(withId(id), changes);

  on(carBookingsApi.book, ({ body }) => {
    const { car } = carWith(sharing, body.carId);
    const booking = carBooking({ ...body, car }, 100 + sharing.bookings.length);
    sharing.bookings.push(booking);
    return booking;
  });

  const finalCost = { cents: 1588, currency: 'EUR', distanceKm: 31 };
  on(carBookingsApi.list, () => ({ bookings: sharing.bookings }));
  on(carBookingsApi.read, ({ params }) => withId(params.id));
  on(carBookingsApi.change, ({ params, body }) => update(params, body));
  on(carBookingsApi.extend, ({ params, body }) => update(params, body));
  on(carBookingsApi.unlock, ({ params }) =>
    update(params, { status: 'started', doors: 'unlocked' }),
  );
  on(carBookingsApi.lock, ({ params }) => update(params, { doors: 'locked' }));
  on(carBookingsApi.return, ({ params }) =>
    update(params, { status: 'finished', doors: null, finalCost }),
  );
  on(carBookingsApi.report, ({ params, body }) =>
    update(params, { reports: [{ kind: body.kind, at: now().toISOString() }] }),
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
  };

  for (const serve of [serveStations, serveLinks, serveBookings]) serve(standIn, sharing);
  return sharing;
}
