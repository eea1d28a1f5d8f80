import { z } from 'zod';
import { instantSchema } from '../basics';
import { endpoint } from '../endpoint';
import { noticeSchema } from './legs';
import { lineColorSchema, placeIdSchema, placeSchema, vehicleSchema } from './places';
import { modeSchema } from './preferences';

export const DEPARTURES_PER_BOARD = 20;

export const departureSchema = z.object({
  tripId: z.string(),
  /** For GET /runs/{id}. */
  runId: z.string(),
  line: z.string(),
  mode: modeSchema,
  vehicle: vehicleSchema,
  lineColor: lineColorSchema.nullable(),
  direction: z.string(),
  platform: z.string().nullable(),
  /** The timetable's platform, present only when live data changed it. */
  formerPlatform: z.string().optional(),
  plannedDep: instantSchema,
  liveDep: instantSchema.nullable(),
  cancelled: z.boolean(),
  /** Present when it is `cancelled` only because the run passes this stop by. */
  skipped: z.literal(true).optional(),
  notices: z.array(noticeSchema),
});
export type Departure = z.infer<typeof departureSchema>;

export const boardSchema = z.object({
  stop: placeSchema,
  departures: z.array(departureSchema),
  /** Notices about the stop itself. */
  notices: z.array(noticeSchema),
  fetchedAt: instantSchema,
  /** The timestamp of the oldest live feed that the board draws on. */
  liveAt: instantSchema.nullable(),
});
export type Board = z.infer<typeof boardSchema>;

export const departuresApi = {
  board: endpoint({
    method: 'get',
    path: '/stops/{id}/departures',
    summary: "The next 20 departures from all of a stop's platforms",
    access: 'public',
    params: z.object({ id: placeIdSchema }),
    query: z.object({ at: instantSchema.optional() }),
    response: boardSchema,
  }),
};
