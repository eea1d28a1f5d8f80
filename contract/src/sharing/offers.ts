import { z } from 'zod';
import { instantSchema } from '../basics';
import { endpoint } from '../endpoint';
import { queryLatitude, queryLongitude } from '../query';
import { carPriceSchema } from './carPrice';
import { rentalLimitsSchema, rentalTimesSchema } from './rentalTimes';
import { nearbyStationSchema, stationIdSchema } from './stations';

export const cancellationTermsSchema = z.object({
  freeHoursBefore: z.int().nonnegative(),
  /** Of the time price, for a later cancellation. */
  latePercent: z.int().min(0).max(100),
});
export type CancellationTerms = z.infer<typeof cancellationTermsSchema>;

const carOperatorSchema = z.object({
  provider: z.string(),
  name: z.string(),
  phone: z.string(),
  signUpUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
  limits: rentalLimitsSchema,
  /** Null when only the operator's own terms can say. */
  cancellation: cancellationTermsSchema.nullable(),
  /** Whether cars are unlocked, locked and returned in the app. */
  remoteAccess: z.boolean(),
});
export type CarOperator = z.infer<typeof carOperatorSchema>;

export const carSchema = z.object({
  /** Of one car, or of a class where the operator assigns the car later. */
  id: z.string().min(1).max(500),
  name: z.string(),
  carClass: z.string().nullable(),
  seats: z.int().nullable(),
  gearbox: z.enum(['manual', 'automatic']).nullable(),
  fuel: z.enum(['electric', 'hybrid', 'petrol', 'diesel', 'gas', 'hydrogen']).nullable(),
  rangeKm: z.int().nullable(),
});
export type Car = z.infer<typeof carSchema>;

const busyTimeSchema = z.object({ from: instantSchema, until: instantSchema });
export type BusyTime = z.infer<typeof busyTimeSchema>;

const carOfferSchema = z.object({
  car: carSchema,
  /** Null when the car is not free for these times. */
  price: carPriceSchema.nullable(),
  /** In order, from a day before the pick-up to a day after the return. Null when not known. */
  busyTimes: z.array(busyTimeSchema).nullable(),
  /** For a car that is not free: when it next is, for as long as was asked. */
  nextFree: rentalTimesSchema.nullable(),
});
export type CarOffer = z.infer<typeof carOfferSchema>;

const carOffersSchema = z.object({
  /** The free cars first, cheapest first. */
  cars: z.array(carOfferSchema),
  /** Null while a car is free. */
  alternatives: z
    .object({
      nextFree: rentalTimesSchema.nullable(),
      nearestStation: nearbyStationSchema.nullable(),
    })
    .nullable(),
});
export type CarOffers = z.infer<typeof carOffersSchema>;

export const carSearchSchema = rentalTimesSchema.extend({ stationId: stationIdSchema });
export type CarSearch = z.infer<typeof carSearchSchema>;

export const carChoiceSchema = carSearchSchema.extend({ carId: carSchema.shape.id });
export type CarChoice = z.infer<typeof carChoiceSchema>;

export const MOST_STATIONS_SEARCHED = 10;

const nearbyCarSearchSchema = rentalTimesSchema.extend({ lat: queryLatitude, lon: queryLongitude });
export type NearbyCarSearch = z.infer<typeof nearbyCarSearchSchema>;

const nearbyCarSchema = carOfferSchema
  .pick({ car: true, busyTimes: true })
  .extend({ price: carPriceSchema, station: nearbyStationSchema });
export type NearbyCar = z.infer<typeof nearbyCarSchema>;

const nearbyCarsSchema = z.object({
  /** Nearest first, and cheapest first at each station. */
  cars: z.array(nearbyCarSchema),
  /** False when some of the stations could not be asked. */
  complete: z.boolean(),
});
export type NearbyCars = z.infer<typeof nearbyCarsSchema>;

export const carOffersApi = {
  operator: endpoint({
    method: 'get',
    path: '/carshare/operator',
    summary: 'The operator whose cars can be booked, if there is one',
    access: 'public',
    response: z.object({ operator: carOperatorSchema.nullable() }),
  }),
  list: endpoint({
    method: 'get',
    path: '/carshare/offers',
    summary: "A station's cars and their prices for a span of time",
    access: 'public',
    query: carSearchSchema,
    response: carOffersSchema,
  }),
  nearby: endpoint({
    method: 'get',
    path: '/carshare/cars',
    summary: `The cars that are free for a span of time at the ${MOST_STATIONS_SEARCHED} nearest stations`,
    access: 'public',
    query: nearbyCarSearchSchema,
    response: nearbyCarsSchema,
  }),
  quote: endpoint({
    method: 'get',
    path: '/carshare/quote',
    summary: "One car's price on the linked customer's own tariff",
    access: 'customer',
    query: carChoiceSchema,
    response: z.object({ price: carPriceSchema }),
  }),
};
