import { z } from 'zod';
import { instantSchema, typedText, uuidParamsSchema } from '../basics';
import { endpoint } from '../endpoint';
import { t } from '../language';
import { journeyIdSchema } from '../planning';

export const MOST_TAXIBUS_PASSENGERS = 8;
const MAX_REJECTION_LENGTH = 300;

const PASSENGER_RANGE = {
  error: (): string => t('taxiBus.refusal.passengers', { most: MOST_TAXIBUS_PASSENGERS }),
};
const passengersSchema = z
  .int(PASSENGER_RANGE)
  .min(1, PASSENGER_RANGE)
  .max(MOST_TAXIBUS_PASSENGERS, PASSENGER_RANGE);

export const rejectionReasonSchema = typedText(MAX_REJECTION_LENGTH).min(
  1,
  'Give the rider a reason.',
);

export const taxiBusRequestSchema = z.object({
  ridesId: journeyIdSchema,
  /** Counts the journey's rides from 0, leaving its walks out. */
  rideIndex: z.int().nonnegative(),
  passengers: passengersSchema,
  bike: z.boolean(),
});
export type TaxiBusRequest = z.infer<typeof taxiBusRequestSchema>;

export const taxiBusBookingSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  /** What a rider and staff read out to each other. */
  number: z.string(),
  /** A `ridesId`, and the leg's index in the journey that it names. */
  journeyId: journeyIdSchema,
  legIndex: z.int(),
  passengers: passengersSchema,
  bike: z.boolean(),
  status: z.enum(['requested', 'confirmed', 'rejected', 'cancelled']),
  /** Why it was rejected, or cancelled by the service. Null if the rider cancelled it. */
  reason: z.string().nullable(),
  tripId: z.string(),
  line: z.string(),
  pickupStop: z.string(),
  pickupAt: instantSchema,
  dropOffStop: z.string(),
  dropOffAt: instantSchema,
});
export type TaxiBusBooking = z.infer<typeof taxiBusBookingSchema>;

export const taxiBusApi = {
  book: endpoint({
    method: 'post',
    path: '/taxibus-bookings',
    summary: 'Request a taxi-bus ride. Safe to repeat',
    access: 'customer',
    body: taxiBusRequestSchema,
    response: taxiBusBookingSchema,
    status: 201,
  }),
  list: endpoint({
    method: 'get',
    path: '/taxibus-bookings',
    summary: 'Up to 100 bookings: the open ones and then the rest, latest pick-up first',
    access: 'customer',
    response: z.object({ bookings: z.array(taxiBusBookingSchema) }),
  }),
  read: endpoint({
    method: 'get',
    path: '/taxibus-bookings/{id}',
    summary: 'One booking with its status',
    access: 'customer',
    params: uuidParamsSchema,
    response: taxiBusBookingSchema,
  }),
  cancel: endpoint({
    method: 'post',
    path: '/taxibus-bookings/{id}/cancel',
    summary: 'Cancel a booking before its pick-up. Safe to repeat',
    access: 'customer',
    params: uuidParamsSchema,
    response: taxiBusBookingSchema,
  }),
};
