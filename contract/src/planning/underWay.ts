import { z } from 'zod';
import { instantSchema } from '../basics';
import { endpoint } from '../endpoint';
import { queryBoolean, queryNumber } from '../query';
import { journeyIdSchema, journeyPageSchema } from './journeys';
import { placeIdSchema } from './places';

/** How far from its times a rider's position may show a vehicle to be. */
export const MOST_SECONDS_OFF_TIME = 6 * 3600;

const legParamsSchema = z.object({ id: journeyIdSchema, index: queryNumber(z.int().min(0)) });

/** The time to answer for, when it is not now. */
const timeQuerySchema = z.object({ at: instantSchema.optional() });

const onwardQuerySchema = timeQuerySchema.extend({
  /** Where a rider is who is not aboard. The legs before the one named are behind them. */
  from: placeIdSchema.optional(),
  /**
   * How far behind its expected times the rider's position shows the vehicle to be. It decides the
   * ways and their order. Their times stay those that their ids give, and the caller moves them.
   */
  lateSeconds: queryNumber(
    z.int().min(-MOST_SECONDS_OFF_TIME).max(MOST_SECONDS_OFF_TIME),
  ).optional(),
  /** Every journey that is best by the clock, as in a page's query. */
  all: queryBoolean.optional(),
});
export type OnwardQuery = z.infer<typeof onwardQuerySchema>;

const waysOnSchema = journeyPageSchema.pick({ journeys: true, emptyReason: true });
export type WaysOn = z.infer<typeof waysOnSchema>;

export const underWayApi = {
  onward: endpoint({
    method: 'get',
    path: '/journeys/{id}/legs/{index}/onward',
    summary: 'Ways on for a rider who is aboard this ride now, or at `from`; soonest arrival first',
    access: 'public',
    params: legParamsSchema,
    query: onwardQuerySchema,
    response: waysOnSchema,
  }),
  alternatives: endpoint({
    method: 'get',
    path: '/journeys/{id}/legs/{index}/alternatives',
    summary: 'The journey with this ride swapped for the departure before it and the next three',
    access: 'public',
    params: legParamsSchema,
    query: timeQuerySchema,
    response: journeyPageSchema.pick({ journeys: true }),
  }),
};
