import { z } from 'zod';
import { errorBodySchema, instantSchema } from '../basics';
import { endpoint } from '../endpoint';
import { queryBoolean, queryFields } from '../query';
import { fareSchema } from './fares';
import { legSchema } from './legs';
import { placeIdSchema } from './places';
import { routingPreferencesSchema } from './preferences';

export const journeyIdSchema = z.string().min(1).max(6000);

export const journeySchema = z.object({
  id: journeyIdSchema,
  /** The id of the rides alone, without the rider's doorstep, for calls that carry a token. */
  ridesId: journeyIdSchema.nullable(),
  /** When to leave and when to expect to arrive, by live times where there are some. */
  departAt: instantSchema,
  arriveAt: instantSchema,
  durationMin: z.int(),
  transfers: z.int(),
  legs: z.array(legSchema),
  /** Null with no tariff, with no ride, or when a ride leaves the tariff area. */
  fare: fareSchema.nullable(),
  cancelled: z.boolean(),
  fetchedAt: instantSchema,
  /** The timestamp of the oldest live feed that the journey draws on. */
  liveAt: instantSchema.nullable(),
});
export type Journey = z.infer<typeof journeySchema>;

export const JOURNEYS_PER_PAGE = 6;

export const journeyQuerySchema = z.object({
  from: placeIdSchema,
  to: placeIdSchema,
  via: placeIdSchema.optional(),
  at: instantSchema.optional(),
  arriveBy: queryBoolean.optional(),
  ...queryFields(routingPreferencesSchema.shape),
  cursor: z.string().max(500).optional(),
});
export type JourneyQuery = z.infer<typeof journeyQuerySchema>;

export const journeyPageSchema = z.object({
  journeys: z.array(journeySchema),
  /** Walking, cycling and a shared car all the way. On the first page only. */
  direct: z.array(journeySchema),
  earlier: z.string().nullable(),
  later: z.string().nullable(),
  /** Why `journeys` is empty, when it is. */
  emptyReason: errorBodySchema.nullable(),
});
export type JourneyPage = z.infer<typeof journeyPageSchema>;

export const journeysApi = {
  plan: endpoint({
    method: 'get',
    path: '/journeys',
    summary: 'A page of journeys between two places',
    access: 'public',
    query: journeyQuerySchema,
    response: journeyPageSchema,
  }),
  read: endpoint({
    method: 'get',
    path: '/journeys/{id}',
    summary: 'One journey with fresh live times, paths and transfer fallbacks',
    access: 'public',
    params: z.object({ id: journeyIdSchema }),
    response: journeySchema,
  }),
};
