import { isOpenCarBooking, type CarBooking } from '@halto/contract';
import type { Queryable } from '../../db/database';
import { SetupError } from '../../errors';
import type { Feature, Services } from '../../feature';
import type { Sweep } from '../../jobs/tasks';
import type { CarshareSettings } from '../../settings/carshare';
import type { Stations } from '../stations';
import { checkDueBookings } from './bookings/follow';
import { listBookings } from './bookings/queries';
import type { Context } from './context';
import { endLink } from './link/accounts';
import { redirectUriOf } from './link/callbackPage';
import { forgetEndedLinks, windUpEndedLinks } from './link/endedLinks';
import { Renewals } from './link/Renewals';
import { InquiryBudget } from './offers/InquiryBudget';
import { oidcAccounts } from './operator/oidc';
import { tompBookings } from './operator/tomp';
import { serveCarshare } from './routes';

type Parts = Services & { stations: Stations };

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
  parts: Parts,
  { feed, profile, oidc, tomp, inquiriesPerMinute }: CarshareSettings,
): Context {
  if (!parts.region.config.gbfs.some(({ id, kind }) => id === feed && kind === 'carshare')) {
    throw new SetupError(
      `CARSHARE_FEED is "${feed}", but region.json has no gbfs entry of kind carshare with that id.`,
    );
  }

  const accounts = oidcAccounts(oidc, redirectUriOf(parts.settings.publicUrl), parts.log);
  return {
    ...parts,
    profile,
    operator: { ...accounts, ...tompBookings(tomp) },
    renewals: new Renewals(),
    inquiries: new InquiryBudget(inquiriesPerMinute),
  };
}

export function createCarshare(parts: Parts): Carshare {
  const { db, clock, settings } = parts;
  const context = settings.carshare && connect(parts, settings.carshare);

  const sweeps: Sweep[] = [
    { name: 'forget_ended_links', cron: '40 2 * * *', run: now => forgetEndedLinks(db, now) },
  ];
  if (context) {
    sweeps.push({
      name: 'check_car_bookings',
      cron: '* * * * *',
      run: now => checkDueBookings(context, now),
    });
  }

  return {
    routes: api => serveCarshare(api, parts, context),
    sweeps,
    tasks: context ? [windUpEndedLinks(context)] : [],
    async openBookingsOf(userId) {
      const bookings = await listBookings(parts, userId);
      return bookings.filter(booking => isOpenCarBooking(booking, clock.now()));
    },
    async closeAccount(transaction, userId) {
      if (context) await endLink(context, transaction, userId, 'cancel');
    },
  };
}
