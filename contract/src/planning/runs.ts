import { z } from 'zod';
import { instantSchema } from '../basics';
import { endpoint } from '../endpoint';
import { intermediateStopSchema, noticeSchema } from './legs';
import { lineColorSchema, vehicleSchema } from './places';
import { modeSchema } from './preferences';

const runCallSchema = intermediateStopSchema.extend({
  platform: z.string().nullable(),
  /** The timetable's platform, present only when live data changed it. */
  formerPlatform: z.string().optional(),
});
export type RunCall = z.infer<typeof runCallSchema>;

/** One vehicle's trip on one day, from its first stop to its last. */
const runSchema = z.object({
  id: z.string().min(1).max(1000),
  tripId: z.string(),
  line: z.string(),
  mode: modeSchema,
  vehicle: vehicleSchema,
  lineColor: lineColorSchema.nullable(),
  direction: z.string(),
  operator: z.string().nullable(),
  cancelled: z.boolean(),
  /** An encoded polyline. */
  path: z.string(),
  notices: z.array(noticeSchema),
  calls: z.array(runCallSchema),
  fetchedAt: instantSchema,
  /** The timestamp of the live feed that tells of the run. */
  liveAt: instantSchema.nullable(),
});
export type Run = z.infer<typeof runSchema>;

export const runsApi = {
  read: endpoint({
    method: 'get',
    path: '/runs/{id}',
    summary: "A vehicle's whole run, by the `runId` of a ride or a departure",
    access: 'public',
    params: runSchema.pick({ id: true }),
    response: runSchema,
  }),
};
