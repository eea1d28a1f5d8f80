import { z } from 'zod';
import { instantSchema } from '../basics';
import { pointSchema } from '../geo';
import { lineColorSchema, placeSchema, vehicleSchema } from './places';
import { modeSchema } from './preferences';

/** From the mildest to the gravest. */
export const SEVERITIES = ['info', 'warning', 'severe'] as const;

/** A disruption notice, in plain text. */
export const noticeSchema = z.object({
  id: z.string(),
  title: z.string(),
  text: z.string().nullable(),
  /** The operator's page about it. */
  url: z.string().startsWith('https://').optional(),
  /** Absent where the operator does not say. */
  severity: z.enum(SEVERITIES).optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const turnSchema = z.enum([
  'start',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'u_turn',
]);
export type Turn = z.infer<typeof turnSchema>;

/** One stretch of a street leg. Its point is where the turn is made. */
export const streetStepSchema = pointSchema.extend({
  turn: turnSchema,
  street: z.string().nullable(),
  stairs: z.boolean(),
  /** What the signs say along this stretch of a station. */
  sign: z.string().optional(),
  distanceMetres: z.int(),
});
export type StreetStep = z.infer<typeof streetStepSchema>;

// A live time is null without live data, and equals the planned time when the run is on time.
const callTimes = {
  plannedDep: instantSchema,
  liveDep: instantSchema.nullable(),
  plannedArr: instantSchema,
  liveArr: instantSchema.nullable(),
};

export const intermediateStopSchema = placeSchema.extend({
  ...callTimes,
  skipped: z.boolean(),
  /** Present on the search's via, where the rider only passes through it. */
  via: z.boolean().optional(),
});
export type IntermediateStop = z.infer<typeof intermediateStopSchema>;

/** The next way on for a rider who misses a connection. */
export const fallbackSchema = z.object({
  /** Null when walking the rest is the best way on. */
  line: z.string().nullable(),
  vehicle: vehicleSchema.optional(),
  departAt: instantSchema,
  /** At the journey's destination. */
  arriveAt: instantSchema,
  /** The journey that goes this way. One that an older app has stored lacks it. */
  journeyId: z.string().optional(),
});
export type Fallback = z.infer<typeof fallbackSchema>;

const rideDetails = z.object({
  tripId: z.string(),
  /** For GET /runs/{id}. */
  runId: z.string(),
  vehicle: vehicleSchema,
  lineColor: lineColorSchema.nullable(),
  /** The run is cancelled, or it skips the stop where this leg starts or ends. */
  cancelled: z.boolean(),
  /** Present when the run goes but skips one of the leg's ends. The start wins over the end. */
  skips: z.enum(['from', 'to']),
  intermediateStops: z.array(intermediateStopSchema),
  arrivalPlatform: z.string().nullable(),
  /** The timetable's platforms, present only when live data changed them. */
  formerPlatform: z.string(),
  formerArrivalPlatform: z.string(),
  bikeAllowed: z.boolean().nullable(),
  /** Present on a long-distance train or coach, where no regional ticket is valid. */
  longDistance: z.boolean(),
  /** The vehicle of the leg before goes on as this run. */
  staySeated: z.boolean(),
  notices: z.array(noticeSchema),
  /** On each ride that is boarded, from GET /journeys/{id}. Null: nothing else runs tonight. */
  ifMissed: fallbackSchema.nullable(),
});

const streetDetails = z.object({
  distanceMetres: z.int(),
  /** Unrounded, unlike the difference of the leg's times. */
  durationSeconds: z.int(),
  /** The map has no way here, so the distance is 1.3 times the straight line. */
  estimated: z.boolean(),
  /** From GET /journeys/{id}. */
  steps: z.array(streetStepSchema),
  /** On a `carshare` leg: the station where the car is picked up and returned. */
  stationId: z.string(),
});

export const legSchema = z.object({
  index: z.int(),
  mode: modeSchema,
  from: placeSchema,
  to: placeSchema,
  ...callTimes,
  line: z.string().nullable(),
  direction: z.string().nullable(),
  platform: z.string().nullable(),
  /** Null when the data does not say. */
  stepFree: z.boolean().nullable(),
  bookingRequired: z.boolean(),
  /** An encoded polyline, from GET /journeys/{id}. */
  path: z.string().optional(),
  ...rideDetails.partial().shape,
  ...streetDetails.partial().shape,
});
export type Leg = z.infer<typeof legSchema>;

export function isRide(leg: Pick<Leg, 'mode'>): boolean {
  return leg.mode === 'bus' || leg.mode === 'rail' || leg.mode === 'taxibus';
}

export function isWalk({ legs }: { legs: readonly Leg[] }): boolean {
  return legs.every(leg => leg.mode === 'walk');
}
