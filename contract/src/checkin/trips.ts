import { z } from 'zod';
import { centsSchema, instantSchema, uuidParamsSchema } from '../basics';
import { endpoint } from '../endpoint';
import { placeIdSchema, placeSchema } from '../planning';

/** An arrival and a departure for each stop of a six-hour ride. */
export const MAX_SIGHTINGS = 1000;

export const checkInStopSchema = placeSchema.omit({ kind: true }).extend({
  inArea: z.boolean(),
  /** How far from its middle vehicles halt, where that is further than at a plain stop. */
  radiusMetres: z.int().optional(),
});
export type CheckInStop = z.infer<typeof checkInStopSchema>;

/** The rider's vehicle halted at a stop, or left it. Nothing finer about a trip leaves the phone. */
export const sightingSchema = z.object({
  stopId: placeIdSchema,
  at: instantSchema,
  leaving: z.boolean().optional(),
  /** On leaving: how long the phone stood here, if a vehicle had brought it from no stop. */
  haltedSeconds: z.int().min(0).optional(),
  /** On arriving: how long the phone had no position since it left the last stop. */
  unseenSeconds: z.int().min(0).optional(),
});
export type Sighting = z.infer<typeof sightingSchema>;

const sightings = z.array(sightingSchema).max(MAX_SIGHTINGS);

export const checkOutSchema = z.object({
  /** Null when the phone cannot tell where the trip ended, which leaves it to staff. */
  stopId: placeIdSchema.nullable(),
  /** When it really ended, however much later this is sent. */
  at: instantSchema,
  /** Those that could not be sent on the way, oldest first. */
  sightings: sightings.optional(),
});
export type CheckOut = z.infer<typeof checkOutSchema>;

export const disputeReasonSchema = z.enum(['timed_out', 'end_unknown', 'outside_area']);
export type DisputeReason = z.infer<typeof disputeReasonSchema>;

export const checkInTripSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  /** The number in its barcode. */
  number: z.string(),
  status: z.enum(['active', 'ended', 'billed', 'disputed']),
  disputeReason: disputeReasonSchema.nullable(),
  tariffDay: z.iso.date(),
  startAt: instantSchema,
  startPlace: placeSchema,
  /** When its first ride began, once it has ended. */
  boardedAt: instantSchema.nullish(),
  /** The last known stop. Once the trip has ended, the last one that a run explains. */
  lastPlace: placeSchema,
  lastSeenAt: instantSchema,
  endAt: instantSchema.nullable(),
  endPlace: placeSchema.nullable(),
  /** While it is active. */
  barcode: z.string().nullable(),
  /** What it adds to its day's fare: provisional when ended, final when billed, else null. */
  fareCents: centsSchema.nullable(),
  currency: z.string(),
  /** Why it is left out of its day's fare. */
  exemption: z.enum(['no_ride', 'monthly_ticket', 'waived']).nullable(),
  /** The name of a ticket from the rider's wallet that covers all or some of it. */
  coveredBy: z.string().nullish(),
  /** Billed, and no payment method paid. */
  owed: z.boolean(),
});
export type CheckInTrip = z.infer<typeof checkInTripSchema>;

export const tripHistorySchema = z.object({
  /** The latest ones, newest first. */
  trips: z.array(checkInTripSchema),
  owedCents: centsSchema,
  /** Whether a charge for it was refused. If not, there was no payment method to try. */
  wasRefused: z.boolean().optional(),
});
export type TripHistory = z.infer<typeof tripHistorySchema>;

export const checkInApi = {
  stops: endpoint({
    method: 'get',
    path: '/checkin-stops',
    summary: 'Every stop of the region, so that a phone finds its own without sending a position',
    access: 'public',
    query: z.object({ knownVersion: z.string().max(100).optional() }),
    /** `stops` is null when the phone has this version. */
    response: z.object({ version: z.string(), stops: z.array(checkInStopSchema).nullable() }),
  }),
  list: endpoint({
    method: 'get',
    path: '/checkins',
    summary: "The customer's active and past trips, with their fares",
    access: 'customer',
    response: tripHistorySchema,
  }),
  start: endpoint({
    method: 'post',
    path: '/checkins',
    summary: 'Check in at a stop. Safe to repeat with the same id',
    access: 'customer',
    body: z.object({ id: z.uuid().optional(), stopId: placeIdSchema }),
    response: checkInTripSchema,
    status: 201,
  }),
  report: endpoint({
    method: 'post',
    path: '/checkins/{id}/sightings',
    summary: 'Note stops on the way, oldest first. Safe to repeat',
    access: 'customer',
    params: uuidParamsSchema,
    body: z.object({ sightings }),
    response: checkInTripSchema,
  }),
  end: endpoint({
    method: 'post',
    path: '/checkins/{id}/end',
    summary: 'Check out. Safe to repeat',
    access: 'customer',
    params: uuidParamsSchema,
    body: checkOutSchema,
    response: checkInTripSchema,
  }),
};
