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
  /** Null with no tariff, with no ride, or when a ride is long-distance or leaves the tariff area. */
  fare: fareSchema.nullable(),
  cancelled: z.boolean(),
  /** Present on the last journey to leave before the night's gap in service. */
  lastTonight: z.boolean().optional(),
  fetchedAt: instantSchema,
  /** The timestamp of the oldest live feed that the journey draws on. */
  liveAt: instantSchema.nullable(),
});
export type Journey = z.infer<typeof journeySchema>;

export const JOURNEYS_PER_PAGE = 6;
/** "Tonight" lasts until this hour of the morning. */
export const NIGHT_ENDS_HOUR = 4;

export const journeyQuerySchema = z.object({
  from: placeIdSchema,
  to: placeIdSchema,
  via: placeIdSchema.optional(),
  at: instantSchema.optional(),
  arriveBy: queryBoolean.optional(),
  /** The page that ends with the last journey of the night after `at`. It overrides `arriveBy`. */
  lastTonight: queryBoolean.optional(),
  /** Every journey that is best by the clock, however much effort it takes. */
  all: queryBoolean.optional(),
  ...queryFields(routingPreferencesSchema.shape),
  cursor: z.string().max(500).optional(),
});
export type JourneyQuery = z.infer<typeof journeyQuerySchema>;

export const journeyPageSchema = z.object({
  journeys: z.array(journeySchema),
  /** Walking, cycling and a shared car all the way. On the first page only. */
  direct: z.array(journeySchema),
  /** Present when the walk in `direct` beats every journey. It then counts as one of the six. */
  walkFirst: z.boolean().optional(),
  /** When a whole first page is cancelled: the best journey beyond it, as one of the six. */
  stillRunning: journeySchema.optional(),
  earlier: z.string().nullable(),
  later: z.string().nullable(),
  /** Why `journeys` is empty, when it is. */
  emptyReason: errorBodySchema.nullable(),
  /** When nothing meets a deadline that is ahead: what arrives first from now. It may be a walk. */
  soonest: journeySchema.optional(),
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
