import { z } from 'zod';
import { centsSchema } from '../basics';
import { endpoint } from '../endpoint';
import { legSchema, placeIdSchema } from '../planning';
import { queryFields } from '../query';
import { rentalKmSchema } from './bookings';
import { carSearchSchema } from './offers';

const USUAL_STAY_MINUTES = 60;

/** A car must go back to its station, so a journey by car takes it both ways, with a stay between. */
export function roundTripMinutes(driveMinutes: number): number {
  return 2 * driveMinutes + USUAL_STAY_MINUTES;
}

const driveQuerySchema = z.object({ from: placeIdSchema, to: placeIdSchema });
export type DriveQuery = z.infer<typeof driveQuerySchema>;

const carTripSchema = carSearchSchema.extend(queryFields({ distanceKm: rentalKmSchema }));
export type CarTrip = z.infer<typeof carTripSchema>;

const carEstimateSchema = z.object({ cents: centsSchema, currency: z.string() });
export type CarEstimate = z.infer<typeof carEstimateSchema>;

export const carTripsApi = {
  estimate: endpoint({
    method: 'get',
    path: '/carshare/estimate',
    summary: "What a station's cheapest free car costs for a trip, if that can be said",
    access: 'public',
    query: carTripSchema,
    response: z.object({ estimate: carEstimateSchema.nullable() }),
  }),
  drive: endpoint({
    method: 'get',
    path: '/carshare/drive',
    summary: 'A drive that starts now, such as the way back to a station',
    access: 'public',
    query: driveQuerySchema,
    response: z.object({ leg: legSchema }),
  }),
};
