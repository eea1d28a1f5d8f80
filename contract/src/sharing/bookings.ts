import { z } from 'zod';
import { centsSchema, errorBodySchema, instantSchema, uuidParamsSchema } from '../basics';
import { endpoint } from '../endpoint';
import { t } from '../language';
import { carPriceSchema } from './carPrice';
import { cancellationTermsSchema, carChoiceSchema, carSchema } from './offers';
import { carDamageSchema, carInstructionSchema, carProblemSchema } from './rentalDay';
import { rentalTimesSchema } from './rentalTimes';
import { mobilityStationSchema } from './stations';

const MOST_RENTAL_KM = 10_000;
export const MOST_LISTED_CAR_BOOKINGS = 200;

const DISTANCE = { error: () => t('carBooking.wholeKilometres', { most: MOST_RENTAL_KM }) };
export const rentalKmSchema = z.int(DISTANCE).min(0, DISTANCE).max(MOST_RENTAL_KM, DISTANCE);

export const carBookingSchema = rentalTimesSchema.extend({
  id: z.uuid(),
  /** While `confirming`, the booking may or may not exist at the operator. */
  status: z.enum(['confirming', 'confirmed', 'started', 'finished', 'cancelled', 'failed']),
  /** The operator's own number for it. */
  reference: z.string(),
  operator: z.string(),
  operatorPhone: z.string(),
  station: mobilityStationSchema.pick({
    id: true,
    name: true,
    address: true,
    lat: true,
    lon: true,
  }),
  car: carSchema,
  plate: z.string().nullable(),
  price: carPriceSchema,
  /** The rider's estimate. */
  distanceKm: rentalKmSchema,
  cancellation: cancellationTermsSchema.nullable(),
  remoteAccess: z.boolean(),
  doors: z.enum(['locked', 'unlocked']).nullable(),
  /** Empty again once the rider can no longer need them. */
  instructions: z.array(carInstructionSchema).default([]),
  /** Null when the operator does not say, which is not the same as none. */
  damages: z.array(carDamageSchema).nullable().default(null),
  chargePercent: z.int().nullable().default(null),
  /** The problems that the operator has been told of. */
  reports: z.array(z.object({ kind: carProblemSchema.shape.kind, at: instantSchema })).default([]),
  /** What the operator has changed of its own accord since the rider last acted on the booking. */
  operatorChanges: z.array(z.enum(['station', 'car', 'times', 'price'])).default([]),
  /** `operator` covers whatever was not done in this app. */
  cancelledBy: z.enum(['rider', 'operator']).nullable(),
  failure: errorBodySchema.nullable(),
  /** What the operator bills, once it has said so. */
  finalCost: z
    .object({ cents: z.int(), currency: z.string(), distanceKm: z.number().nullable() })
    .nullable(),
  /** Without a working link, the booking is as it was at `checkedAt`. */
  linked: z.boolean(),
  checkedAt: instantSchema,
});
export type CarBooking = z.infer<typeof carBookingSchema>;

export type OperatorChange = CarBooking['operatorChanges'][number];

const carOrderSchema = carChoiceSchema.extend({
  distanceKm: rentalKmSchema,
  /** As the rider saw it. */
  price: carPriceSchema,
});
export type CarOrder = z.infer<typeof carOrderSchema>;

const onceOnlyHeaders = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[!-~]{8,200}$/, { error: () => t('carBooking.unusableKey') }),
});

const onBooking = {
  access: 'customer',
  params: uuidParamsSchema,
  response: carBookingSchema,
} as const;

export const carBookingsApi = {
  book: endpoint({
    method: 'post',
    path: '/carshare/bookings',
    summary: 'Book a car, once for each key however often it is sent',
    access: 'customer',
    headers: onceOnlyHeaders,
    body: carOrderSchema,
    response: carBookingSchema,
    status: 201,
  }),
  list: endpoint({
    method: 'get',
    path: '/carshare/bookings',
    summary: `Up to ${MOST_LISTED_CAR_BOOKINGS} bookings: those not ended first, then by latest pick-up`,
    access: 'customer',
    response: z.object({ bookings: z.array(carBookingSchema) }),
  }),
  read: endpoint({
    ...onBooking,
    method: 'get',
    path: '/carshare/bookings/{id}',
    summary: 'One booking, checked with the operator if it answers promptly',
  }),
  change: endpoint({
    ...onBooking,
    method: 'put',
    path: '/carshare/bookings/{id}',
    summary: 'Change the times of a booking that has not begun',
    body: rentalTimesSchema,
  }),
  extend: endpoint({
    ...onBooking,
    method: 'post',
    path: '/carshare/bookings/{id}/extend',
    summary: 'Keep the car for longer',
    body: rentalTimesSchema.pick({ returnAt: true }),
  }),
  cancel: endpoint({
    ...onBooking,
    method: 'post',
    path: '/carshare/bookings/{id}/cancel',
    summary: 'Cancel, for no more than the fee that the rider saw',
    body: z.object({ feeCents: centsSchema.nullable() }),
  }),
  unlock: endpoint({
    ...onBooking,
    method: 'post',
    path: '/carshare/bookings/{id}/unlock',
    summary: 'Unlock the car, which starts the rental',
  }),
  lock: endpoint({
    ...onBooking,
    method: 'post',
    path: '/carshare/bookings/{id}/lock',
    summary: 'Lock the car and keep it',
  }),
  return: endpoint({
    ...onBooking,
    method: 'post',
    path: '/carshare/bookings/{id}/return',
    summary: 'Lock the car and end the rental',
  }),
  report: endpoint({
    ...onBooking,
    method: 'post',
    path: '/carshare/bookings/{id}/problems',
    summary: 'Tell the operator of a problem, once for each key however often it is sent',
    headers: onceOnlyHeaders,
    body: carProblemSchema,
  }),
};
