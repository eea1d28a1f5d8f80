import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RegionConfig } from '@halto/planner';
import type { Clock, Environment } from '@halto/server';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { COMPANY, type OperatorCustomer, type Partner } from './company';
import type { Fleet } from './fleet';
import { gbfsRoutes } from './gbfs';
import { Ledger, type LedgerBooking, type Span } from './Ledger';
import { createProvider } from './oauth/provider';
import { oauthRoutes } from './oauth/routes';
import { TokenStore } from './oauth/TokenStore';
import type { OperatorState } from './state';
import { USUAL_SWITCHES, type Move } from './switches';
import { tompRoutes } from './tomp/routes';
import { reassign } from './tomp/rules';

const ACCESS_TOKEN_SECONDS = 3600;

interface OperatorOptions {
  clock: Clock;
  /** Halto's PUBLIC_URL. */
  publicUrl: string;
  fleet: Fleet;
  customers: OperatorCustomer[];
}

export interface StandInOperator {
  state: OperatorState;
  tokens: TokenStore;
  /** What connects a Halto server to it. */
  settings: Environment;
  feed: RegionConfig['gbfs'][number];
  /** Other customers book one car of a station, or all of them. */
  occupy(cars: { stationId: string; carId?: string }, span: Span): void;
  /** Cancels every confirmed booking that was made through Halto. */
  cancelBookings(): void;
  /** Changes every confirmed booking that was made through Halto. */
  moveBookings(move: Move): void;
  reset(): void;
  close(): Promise<void>;
}

function settingsFor(url: string, partner: Partner): Environment {
  return {
    CARSHARE_FEED: COMPANY.id,
    CARSHARE_NAME: COMPANY.name,
    CARSHARE_PHONE: COMPANY.phone,
    CARSHARE_SIGN_UP_URL: `${COMPANY.website}/join`,
    CARSHARE_TERMS_URL: `${COMPANY.website}/terms`,
    CARSHARE_FREE_CANCEL_HOURS: String(COMPANY.freeCancelHours),
    CARSHARE_LATE_CANCEL_PERCENT: String(COMPANY.lateCancelPercent),
    CARSHARE_REMOTE_ACCESS: 'true',
    CARSHARE_ISSUER: url,
    CARSHARE_CLIENT_ID: partner.id,
    CARSHARE_CLIENT_SECRET: partner.clientSecret,
    CARSHARE_API_URL: `${url}/tomp`,
    CARSHARE_API_KEY: partner.apiKey,
    CARSHARE_MAAS_ID: partner.id,
    CARSHARE_AVAILABILITY_URL: `${url}/gbfs/vehicle_availability.json`,
    // Everything comes from one address here.
    CARSHARE_INQUIRIES_PER_MINUTE: '1000000',
  };
}

function initialState(): Pick<
  OperatorState,
  'switches' | 'faults' | 'exchanges' | 'accessTokenSeconds'
> {
  return {
    switches: { ...USUAL_SWITCHES },
    faults: [],
    exchanges: [],
    accessTokenSeconds: ACCESS_TOKEN_SECONDS,
  };
}

function controlsOf(
  state: OperatorState,
  tokens: TokenStore,
): Pick<StandInOperator, 'occupy' | 'cancelBookings' | 'moveBookings' | 'reset'> {
  const { ledger } = state;
  const confirmed = (): LedgerBooking[] =>
    ledger.all().filter(booking => booking.customerId && booking.state === 'CONFIRMED');

  return {
    occupy({ stationId, carId }, { from, until }) {
      const cars = ledger.fleet.cars.filter(
        car => car.site.id === stationId && car.id === (carId ?? car.id),
      );
      for (const car of cars)
        ledger.add({ car, from, until, customerId: null, state: 'CONFIRMED' });
    },
    cancelBookings() {
      for (const booking of confirmed()) booking.state = 'CANCELLED';
    },
    moveBookings(move) {
      for (const booking of confirmed()) reassign(ledger, booking, move);
    },
    reset() {
      Object.assign(state, initialState());
      ledger.clear();
      tokens.revoke();
    },
  };
}

/** A car-sharing operator on loopback: OpenID Connect, TOMP and GBFS. */
export async function startOperator({
  clock,
  publicUrl,
  fleet,
  customers,
}: OperatorOptions): Promise<StandInOperator> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  // In a frame of the browser app, only this host name is same-site and so keeps its cookies.
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;

  const partner: Partner = {
    id: 'halto',
    clientSecret: crypto.randomUUID(),
    apiKey: crypto.randomUUID(),
    redirectUri: `${publicUrl}/linked-accounts/callback`,
  };
  const state: OperatorState = {
    ...initialState(),
    ledger: new Ledger(fleet, clock),
    partner,
    customers,
  };
  const tokens = new TokenStore();
  const provider = createProvider(url, state, tokens);

  const routes = new Hono()
    .route('/gbfs', gbfsRoutes(state.ledger, `${url}/gbfs`))
    .route('/tomp', tompRoutes(provider, state))
    .route('/', oauthRoutes(provider, state));
  server.on('request', getRequestListener(routes.fetch));

  return {
    ...controlsOf(state, tokens),
    state,
    tokens,
    settings: settingsFor(url, partner),
    feed: { id: COMPANY.id, kind: 'carshare', url: `${url}/gbfs/gbfs.json` },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
