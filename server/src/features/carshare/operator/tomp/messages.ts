import { instantSchema } from '@halto/contract';
import { z } from 'zod';
import {
  OperatorFault,
  type CarOption,
  type OperatorBooking,
  type Rental,
} from '../CarshareOperator';
import { assetSchema, assetTypeSchema, idSchema, toCar } from './assets';
import { fareSchema, toPrice } from './fares';

const STATES = {
  NEW: 'undecided',
  PENDING: 'held',
  CONDITIONAL_CONFIRMED: 'undecided',
  CONFIRMED: 'confirmed',
  STARTED: 'started',
  FINISHED: 'finished',
  CANCELLED: 'cancelled',
  REJECTED: 'rejected',
  RELEASED: 'lapsed',
  EXPIRED: 'lapsed',
} as const;

const DOORS = new Map<unknown, OperatorBooking['doors']>([
  ['IN_USE', 'unlocked'],
  ['PAUSED', 'locked'],
]);

const time = instantSchema.transform(text => new Date(text)).nullish();

const tripSchema = z.object({
  id: idSchema.nullish(),
  from: z.object({ stationId: z.string().nullish() }).nullish(),
  departureTime: time,
  arrivalTime: time,
  pricing: fareSchema.nullish(),
});

const legSchema = tripSchema.extend({
  state: z.string().nullish(),
  assetType: assetTypeSchema,
  asset: assetSchema.nullish(),
});

/** A booking with one leg may leave `legs` out, and say the same on itself. */
const optionSchema = tripSchema.extend({
  legs: z.array(legSchema).nullish(),
  mainAssetType: assetTypeSchema.nullish(),
});
type Option = z.infer<typeof optionSchema>;

export const planningSchema = z.object({ options: z.array(optionSchema) });

export const bookingSchema = optionSchema.extend({
  state: z.enum(Object.keys(STATES) as (keyof typeof STATES)[]),
});

function detailsOf(option: Option): Omit<OperatorBooking, 'state'> {
  const leg = option.legs?.at(0);
  const type = leg?.assetType ?? option.mainAssetType;

  return {
    legId: leg?.id ?? undefined,
    pickUpAt: leg?.departureTime ?? option.departureTime ?? undefined,
    returnAt: leg?.arrivalTime ?? option.arrivalTime ?? undefined,
    car: type ? toCar(type, leg?.asset) : undefined,
    plate: leg?.asset?.licensePlate,
    price: toPrice([option, leg].flatMap(priced => priced?.pricing?.parts ?? [])),
    doors: DOORS.get(leg?.state),
  };
}

export function toOperatorBooking(booking: z.infer<typeof bookingSchema>): OperatorBooking {
  return { ...detailsOf(booking), state: STATES[booking.state] };
}

/** Null for what operators add of their own accord: other times, stations or kinds of vehicle. */
export function toCarOption(option: Option, rental: Rental): CarOption | null {
  const leg = option.legs?.at(0);
  const type = leg?.assetType ?? option.mainAssetType;
  const { car, price, pickUpAt, returnAt } = detailsOf(option);

  const givenAndAsked = [
    [leg?.from?.stationId ?? option.from?.stationId, rental.station.id],
    [pickUpAt?.getTime(), Date.parse(rental.pickUpAt)],
    [returnAt?.getTime(), Date.parse(rental.returnAt)],
    [type?.assetClass, 'CAR'],
  ];
  if (givenAndAsked.some(([given, asked]) => given != null && given !== asked)) return null;

  // To pass over it would tell riders that a free car is taken.
  if (!type || !car || !price) {
    throw new OperatorFault(
      'unavailable',
      'It offers an option with no asset type or no usable price.',
    );
  }
  return { car, price, classId: leg?.asset ? null : type.id };
}

export function planningRequest({ station, pickUpAt, returnAt }: Rental): object {
  const place = {
    stationId: station.id,
    name: station.name,
    coordinates: { lat: station.lat, lng: station.lon },
  };
  return {
    from: place,
    to: place,
    departureTime: pickUpAt,
    arrivalTime: returnAt,
    nrOfTravelers: 1,
  };
}
