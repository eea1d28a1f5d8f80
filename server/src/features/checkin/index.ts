import type { Place } from '@halto/contract';
import { standardProducts } from '@halto/planner';
import type { Queryable } from '../../db/database';
import type { Feature } from '../../feature';
import type { Planning } from '../planning';
import { deleteTrips, readOpenTrips, settleAccount, type OpenTrips } from './account';
import { billPastDays } from './billing';
import type { CheckInDeps } from './deps';
import { serveCheckIn } from './routes';
import {
  findStops,
  findTrips,
  listDisputed,
  quoteSettlement,
  settleTrip,
  type DisputedTrip,
  type FoundTrip,
  type Quote,
} from './staff';
import { createStopDirectory } from './stops';
import { endOverdueTrips } from './trips';

export type { DisputedTrip, FoundTrip, Quote } from './staff';

export interface CheckIn extends Feature {
  onSale: boolean;
  /** For staff: by a trip's number or a customer's address, newest first. */
  find(search: string): Promise<FoundTrip[]>;
  listDisputed(): Promise<DisputedTrip[]>;
  /** For staff: stops of the tariff area, by name or id. Exact matches shut out the rest. */
  findStops(typed: string): Place[];
  /** For staff: what settling a disputed trip at a stop would cost the rider. */
  quote(tripId: string, endStopId: string): Promise<Quote>;
  /** For staff: ends a disputed trip at a stop, or with no charge. The next billing run takes it. */
  settle(tripId: string, endStopId: string | null): Promise<void>;
  readOpen(userId: string): Promise<OpenTrips>;
  /** Before deleting an account, outside any transaction: charges all but its disputed trips. */
  settleAccount(userId: string): Promise<void>;
  /** For deleting an account. The ledger keeps only the days and the amounts. */
  forget(tx: Queryable, userId: string): Promise<void>;
}

export function createCheckIn(
  services: Omit<CheckInDeps, 'stops' | 'tariff'> & { planning: Planning },
): CheckIn {
  const { db, region, payments, planning } = services;
  const hasFares = region.tariff !== null && standardProducts(region.tariff).length > 0;
  const onSale = payments.available && hasFares;
  const stops = createStopDirectory(region);
  const deps = { ...services, stops, tariff: onSale ? region.tariff : null };

  return {
    onSale,
    find: search => findTrips(deps, search),
    listDisputed: () => listDisputed(deps),
    findStops: typed => findStops(stops, planning, typed),
    quote: (tripId, endStopId) => quoteSettlement(deps, tripId, endStopId),
    settle: (tripId, endStopId) => settleTrip(deps, tripId, endStopId),
    readOpen: userId => readOpenTrips(deps, userId),
    settleAccount: userId => settleAccount(deps, userId),
    forget: deleteTrips,
    routes: api => serveCheckIn(api, deps),
    cronJobs: [
      { name: 'end_overdue_trips', cron: '*/5 * * * *', run: now => endOverdueTrips(db, now) },
      // Hourly, since cron keeps UTC and the tariff day ends by the region's clocks.
      { name: 'bill_check_ins', cron: '11 * * * *', run: now => billPastDays(deps, now) },
    ],
  };
}
