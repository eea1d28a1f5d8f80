import { z } from 'zod';
import { endpoint } from '../endpoint';
import { queryNumber } from '../query';
import { journeyIdSchema, journeyPageSchema } from './journeys';
import { placeIdSchema } from './places';

/** How far from its times a rider's position may show a vehicle to be. */
export const MOST_SECONDS_OFF_TIME = 6 * 3600;

const legParamsSchema = z.object({ id: journeyIdSchema, index: queryNumber(z.int().min(0)) });

const onwardQuerySchema = z.object({
  /** Where a rider is who is not aboard. The legs before the one named are behind them. */
  from: placeIdSchema.optional(),
  /** How late the rider's position shows the vehicle to be. It counts where live data is silent. */
  lateSeconds: queryNumber(
    z.int().min(-MOST_SECONDS_OFF_TIME).max(MOST_SECONDS_OFF_TIME),
  ).optional(),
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
    response: journeyPageSchema.pick({ journeys: true }),
  }),
};
