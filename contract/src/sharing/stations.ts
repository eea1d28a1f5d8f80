import { z } from 'zod';
import { instantSchema } from '../basics';
import { endpoint } from '../endpoint';
import { pointSchema } from '../geo';
import { queryBoundingBox, queryLatitude, queryLongitude } from '../query';

export const MOST_STATIONS_IN_BOX = 500;
export const MOST_NEARBY_STATIONS = 50;

/** `feed:station_id`. */
export const stationIdSchema = z.string().min(1).max(500);

const mobilityKindSchema = z.enum(['carshare', 'bike']);
export type MobilityKind = z.infer<typeof mobilityKindSchema>;

export const mobilityStationSchema = pointSchema.extend({
  id: stationIdSchema,
  kind: mobilityKindSchema,
  operator: z.string(),
  name: z.string(),
  address: z.string().nullable(),
  /** One vehicle that is parked away from any station. */
  freeFloating: z.boolean(),
  open: z.boolean(),
  /** Null when the operator does not say, which is not the same as none. */
  available: z.int().nonnegative().nullable(),
  /** How many vehicles are based here, where the operator lists them. */
  total: z.int().nonnegative().nullable(),
  /** Whether its cars can be booked in the app. */
  bookable: z.boolean(),
  offerUrl: z.string().nullable(),
  updatedAt: instantSchema,
});
export type MobilityStation = z.infer<typeof mobilityStationSchema>;

export const nearbyStationSchema = mobilityStationSchema.extend({ distanceMetres: z.int() });
export type NearbyStation = z.infer<typeof nearbyStationSchema>;

export const stationsApi = {
  inBox: endpoint({
    method: 'get',
    path: '/mobility-stations',
    summary: `Up to ${MOST_STATIONS_IN_BOX} car and bike stations in a box, the first ones spread all over it`,
    access: 'public',
    query: z.object({ bbox: queryBoundingBox, kind: mobilityKindSchema.optional() }),
    response: z.object({ stations: z.array(mobilityStationSchema) }),
  }),
  nearby: endpoint({
    method: 'get',
    path: '/mobility-stations/nearby',
    summary: `The ${MOST_NEARBY_STATIONS} nearest car and bike stations`,
    access: 'public',
    query: z.object({
      lat: queryLatitude,
      lon: queryLongitude,
      kind: mobilityKindSchema.optional(),
    }),
    response: z.object({ stations: z.array(nearbyStationSchema) }),
  }),
  read: endpoint({
    method: 'get',
    path: '/mobility-stations/{id}',
    summary: 'One car or bike station',
    access: 'public',
    params: z.object({ id: stationIdSchema }),
    response: mobilityStationSchema,
  }),
};
