import type { Feature, Services } from './feature';
import { createAuth, type Auth } from './features/auth';
import { createCarshare, type Carshare } from './features/carshare';
import { createChat, type Chat } from './features/chat';
import { createCheckIn, type CheckIn } from './features/checkin';
import { createConsole } from './features/console';
import { createDeletion } from './features/deletion';
import { createFavourites } from './features/favourites';
import { createPayments, type PaymentProvider, type Payments } from './features/payments';
import { createPlanning, type Planning } from './features/planning';
import { createPreferences } from './features/preferences';
import { createRealtime, type LiveMessages, type Realtime } from './features/realtime';
import { createStations, type Stations } from './features/stations';
import { createSubscriptions, type Subscriptions } from './features/subscriptions';
import { createTaxiBus, type TaxiBus } from './features/taxibus';
import { createTickets, type Tickets } from './features/tickets';

export interface Features {
  auth: Auth;
  realtime: Realtime;
  stations: Stations;
  planning: Planning;
  carshare: Carshare;
  payments: Payments;
  tickets: Tickets;
  subscriptions: Subscriptions;
  checkIn: CheckIn;
  taxiBus: TaxiBus;
  chat: Chat;
  favourites: Feature;
  preferences: Feature;
  console: Feature;
  deletion: Feature;
}

/** What an app on an earlier region knows, so that a feed's outage loses nothing at a change. */
export interface Handover {
  runningStations?: Stations;
  liveMessages?: LiveMessages;
}

/** If a feature cannot start, nothing new is left running. */
export async function createFeatures(
  services: Services,
  provider: PaymentProvider | null,
  { runningStations, liveMessages }: Handover = {},
): Promise<Features> {
  const realtime = createRealtime(services, liveMessages);
  const stations = runningStations ?? createStations(services);
  let planning: Planning | undefined;

  try {
    planning = await createPlanning({ ...services, realtime, stations });
    return addFeatures(services, provider, { realtime, stations, planning });
  } catch (error) {
    await Promise.all([
      realtime.close?.(),
      runningStations ?? stations.close?.(),
      planning?.close?.(),
    ]);
    throw error;
  }
}

/** Each feature is handed the ones it builds on, so this order is also the order of dependence. */
function addFeatures(
  services: Services,
  provider: PaymentProvider | null,
  { realtime, stations, planning }: Pick<Features, 'realtime' | 'stations' | 'planning'>,
): Features {
  const auth = createAuth(services);
  const carshare = createCarshare({ ...services, stations });

  const payments = createPayments({ ...services, provider });
  const tickets = createTickets({ ...services, payments, planning });
  const subscriptions = createSubscriptions({ ...services, payments });
  const checkIn = createCheckIn({
    ...services,
    payments,
    planning,
    realtime,
    subscriptions,
    tickets,
  });
  const sales = { payments, tickets, subscriptions, checkIn };

  const taxiBus = createTaxiBus({ ...services, planning });
  const chat = createChat(services);

  return {
    auth,
    realtime,
    stations,
    planning,
    carshare,
    ...sales,
    taxiBus,
    chat,
    favourites: createFavourites(services),
    preferences: createPreferences(services),
    console: createConsole({ ...services, ...sales, auth, taxiBus, chat }),
    deletion: createDeletion({ ...services, ...sales, auth, taxiBus, carshare }),
  };
}
