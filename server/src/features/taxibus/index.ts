import { taxiBusApi } from '@halto/contract';
import type { Queryable } from '../../db/database';
import type { Feature, Services } from '../../feature';
import type { Api } from '../../http/api';
import type { Planning } from '../planning';
import { followCancelledRuns } from './cancelledRuns';
import { sendCallOffs } from './mails';
import {
  countOpen,
  countUnanswered,
  describeToRider,
  findBooking,
  listBookings,
  listRequests,
  type StaffBooking,
} from './records';
import { requestRide } from './requests';
import {
  cancelBooking,
  confirmRequest,
  dropRiderless,
  forgetRider,
  rejectRequest,
  rejectUnanswered,
  withdrawConfirmation,
} from './status';

export type { StaffBooking } from './records';

export interface TaxiBus extends Feature {
  /** For staff: the unanswered requests and then the other coming pick-ups, soonest first. */
  listRequests(): Promise<StaffBooking[]>;
  /** For staff. Safe to repeat. */
  confirm(bookingId: string): Promise<void>;
  /** For staff: the rider reads the reason. Safe to repeat. */
  reject(bookingId: string, reason: string): Promise<void>;
  /** For staff: cancels a confirmed booking, and the rider reads the reason. Safe to repeat. */
  withdraw(bookingId: string, reason: string): Promise<void>;
  countUnanswered(): Promise<number>;
  countOpen(userId: string): Promise<number>;
  /** For deleting an account. Staff hear of each pick-up that is off, but not whose it was. */
  forget(tx: Queryable, userId: string): Promise<void>;
}

export function createTaxiBus(deps: Services & { planning: Planning }): TaxiBus {
  const { db, clock } = deps;

  function routes(api: Api): void {
    api.serve(taxiBusApi.book, async ({ customer, body }) =>
      describeToRider(await requestRide(deps, customer.id, body), customer.id),
    );
    api.serve(taxiBusApi.list, async ({ customer }) => ({
      bookings: await listBookings(db, customer.id, clock.now()),
    }));
    api.serve(taxiBusApi.read, async ({ customer, params }) =>
      describeToRider(await findBooking(db, { id: params.id, userId: customer.id }), customer.id),
    );
    api.serve(taxiBusApi.cancel, async ({ customer, params }) =>
      describeToRider(
        await cancelBooking(deps, { id: params.id, userId: customer.id }),
        customer.id,
      ),
    );
  }

  return {
    listRequests: () => listRequests(db, clock.now()),
    confirm: bookingId => confirmRequest(deps, bookingId),
    reject: (bookingId, reason) => rejectRequest(deps, bookingId, reason),
    withdraw: (bookingId, reason) => withdrawConfirmation(deps, bookingId, reason),
    countUnanswered: () => countUnanswered(db),
    countOpen: userId => countOpen(db, userId, clock.now()),
    forget: (tx, userId) => forgetRider(deps, tx, userId),
    routes,
    tasks: [sendCallOffs(deps)],
    cronJobs: [
      {
        name: 'reject_unanswered_taxibuses',
        cron: '* * * * *',
        run: now => rejectUnanswered(deps, now),
      },
      {
        name: 'follow_cancelled_taxibuses',
        cron: '* * * * *',
        run: now => followCancelledRuns(deps, now),
      },
      {
        name: 'drop_riderless_taxibuses',
        cron: '37 * * * *',
        run: now => dropRiderless(deps, now),
      },
    ],
  };
}
