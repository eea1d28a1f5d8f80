import { z } from 'zod';
import { centsSchema, doneSchema, uuidParamsSchema } from '../basics';
import { endpoint } from '../endpoint';
import { carBookingSchema } from '../sharing';
import { monthSchema } from '../ticketing';

const countSchema = z.int().nonnegative();

const deletionPreviewSchema = z.object({
  /** Valid now or later. */
  validTickets: countSchema,
  monthlyTicket: z
    .object({
      /** The current month, if it is paid. */
      lostMonth: monthSchema.nullable(),
      /** A month paid ahead, which staff refund. */
      refundMonth: monthSchema.nullable(),
    })
    .nullable(),
  /** Upcoming or under way. One under way holds the deletion up. */
  carBookings: z.array(carBookingSchema),
  taxiBusBookings: countSchema,
  checkIn: z.object({
    isCheckedIn: z.boolean(),
    unbilledTrips: countSchema,
    disputedTrips: countSchema,
    /** What deleting charges. */
    dueCents: centsSchema,
    currency: z.string().nullable(),
  }),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const deletionApi = {
  preview: endpoint({
    method: 'get',
    path: '/me/deletion',
    summary: 'What deleting the account would end, cancel or charge now',
    access: 'customer',
    response: deletionPreviewSchema,
  }),
  status: endpoint({
    method: 'get',
    path: '/accounts/{id}/deletion',
    summary: 'Whether an account is gone, for a phone that holds its data and no sign-in',
    access: 'public',
    params: uuidParamsSchema,
    response: z.object({ deleted: z.boolean() }),
  }),
  deleteAccount: endpoint({
    method: 'delete',
    path: '/me',
    summary: 'Settle what is open and delete the account',
    access: 'customer',
    response: doneSchema,
  }),
};
