import { isOpenCarBooking, type CarBooking } from '@halto/contract';
import type { Queryable } from '../../db/database';
import { SetupError } from '../../errors';
import type { Feature, Services } from '../../feature';
import type { CronJob } from '../../jobs/tasks';
import type { CarshareSettings } from '../../settings/carshare';
import type { Stations } from '../stations';
import { listBookings } from './bookings/queries';
import { reconcileDueBookings } from './bookings/reconcile';
import type { Context } from './context';
import { endLink } from './link/accounts';
import { redirectUriOf } from './link/callbackPage';
import { cleanUpEndedLinks, forgetEndedLinks } from './link/endedLinks';
import { TokenRefreshes } from './link/TokenRefreshes';
import { InquiryBudget } from './offers/InquiryBudget';
import { oidcAccounts } from './operator/oidc';
import { tompBookings } from './operator/tomp';
import { serveCarshare } from './routes';

type CarshareDeps = Services & { stations: Stations };

export interface Carshare extends Feature {
  /** The bookings that are upcoming or under way. */
  openBookingsOf(userId: string): Promise<CarBooking[]>;
  /**
   * For the transaction that deletes an account. It refuses while a booking is under way; otherwise
   * it ends the link, and a job cancels the upcoming bookings and revokes the token.
   */
  closeAccount(transaction: Queryable, userId: string): Promise<void>;
}

function connect(
  deps: CarshareDeps,
  { feed, profile, oidc, tomp, inquiriesPerMinute }: CarshareSettings,
): Context {
  if (!deps.region.config.gbfs.some(({ id, kind }) => id === feed && kind === 'carshare')) {
    throw new SetupError(
      `CARSHARE_FEED is "${feed}", but region.json has no gbfs entry of kind carshare with that id.`,
    );
  }

  const accounts = oidcAccounts(oidc, redirectUriOf(deps.settings.publicUrl), deps.log);
  return {
    ...deps,
    profile,
    operator: { ...accounts, ...tompBookings(tomp, deps.region.tariff?.currency) },
    refreshes: new TokenRefreshes(),
    inquiries: new InquiryBudget(inquiriesPerMinute),
  };
}

export function createCarshare(deps: CarshareDeps): Carshare {
  const { db, clock, settings } = deps;
  const context = settings.carshare && connect(deps, settings.carshare);

  const cronJobs: CronJob[] = [
    { name: 'forget_ended_links', cron: '40 2 * * *', run: now => forgetEndedLinks(db, now) },
  ];
  if (context) {
    cronJobs.push({
      name: 'check_car_bookings',
      cron: '* * * * *',
      run: now => reconcileDueBookings(context, now),
    });
  }

  return {
    routes: api => serveCarshare(api, deps, context),
    cronJobs,
    tasks: context ? [cleanUpEndedLinks(context)] : [],
    async openBookingsOf(userId) {
      const bookings = await listBookings(deps, userId);
      return bookings.filter(booking => isOpenCarBooking(booking, clock.now()));
    },
    async closeAccount(transaction, userId) {
      if (context) await endLink(context, transaction, userId, 'cancel');
    },
  };
}
