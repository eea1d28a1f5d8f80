import { instantSchema, latitudeSchema, longitudeSchema } from '@halto/contract';
import { z } from 'zod';
import {
  OperatorFault,
  type CarOption,
  type OperatorBooking,
  type Rental,
} from '../CarshareOperator';
import { assetSchema, assetTypeSchema, toOperatorCar } from './assets';
import { fareSchema, oneCurrency, toPrice } from './fares';
import { detail, idSchema, words } from './fields';
import { instructionsSchema, toInstructions } from './instructions';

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

const stationSchema = z
  .object({
    stationId: idSchema,
    name: words,
    coordinates: detail(z.object({ lat: latitudeSchema, lng: longitudeSchema })),
    physicalAddress: detail(z.object({ streetAddress: words })),
  })
  .transform(({ stationId, name, coordinates, physicalAddress }) => ({
    id: stationId,
    name,
    address: physicalAddress?.streetAddress,
    lat: coordinates?.lat,
    lon: coordinates?.lng,
  }));

const tripSchema = instructionsSchema.extend({
  id: idSchema.nullish(),
  from: detail(stationSchema),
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

/** An option that cannot be read is undefined. */
export const planningSchema = z.object({ options: z.array(detail(optionSchema)) });
type Planning = z.infer<typeof planningSchema>;

export const bookingSchema = optionSchema.extend({
  state: z.enum(Object.keys(STATES) as (keyof typeof STATES)[]),
  customer: detail(z.object({ id: z.string() })),
});
type Booking = z.infer<typeof bookingSchema>;

function faresOf(option: Option): z.infer<typeof fareSchema>['parts'][] {
  return [option, option.legs?.at(0)].map(priced => priced?.pricing?.parts ?? []);
}

export function currencyOf({ options }: Planning): string | undefined {
  return oneCurrency(
    options.flatMap(option => (option ? faresOf(option).flat() : [])),
    undefined,
  );
}

function detailsOf(option: Option, usualCurrency?: string): Omit<OperatorBooking, 'state'> {
  const leg = option.legs?.at(0);
  const type = leg?.assetType ?? option.mainAssetType;
  const [bookingFare, legFare] = faresOf(option);
  const isPriced = bookingFare.length + legFare.length > 0;

  return {
    reference: option.id ?? undefined,
    legId: leg?.id ?? undefined,
    station: leg?.from ?? option.from,
    pickUpAt: leg?.departureTime ?? option.departureTime ?? undefined,
    returnAt: leg?.arrivalTime ?? option.arrivalTime ?? undefined,
    vehicle: type ? toOperatorCar(type, leg?.asset) : undefined,
    plate: leg && !leg.asset ? null : leg?.asset?.licensePlate,
    price: isPriced ? toPrice(bookingFare, legFare, usualCurrency) : undefined,
    doors: DOORS.get(leg?.state),
    instructions: toInstructions(leg ? [leg, option] : [option]),
    damages: leg?.asset?.damages,
    chargePercent: leg?.asset?.stateOfCharge,
  };
}

export function toOperatorBooking(booking: Booking, usualCurrency?: string): OperatorBooking {
  return { ...detailsOf(booking, usualCurrency), state: STATES[booking.state] };
}

export type PlannedOption = CarOption & Pick<OperatorBooking, 'reference'>;

/** Operators add options of their own accord: other times, stations or kinds of vehicle. */
function toCarOption(
  option: Option,
  rental: Rental,
  usualCurrency?: string,
): PlannedOption | 'unasked' | 'unusable' {
  const type = option.legs?.at(0)?.assetType ?? option.mainAssetType;
  const { reference, station, vehicle, price, pickUpAt, returnAt } = detailsOf(
    option,
    usualCurrency,
  );

  const givenAndAsked = [
    [station?.id, rental.station.id],
    [pickUpAt?.getTime(), Date.parse(rental.pickUpAt)],
    [returnAt?.getTime(), Date.parse(rental.returnAt)],
    [type?.assetClass, 'CAR'],
  ];
  if (givenAndAsked.some(([given, asked]) => given != null && given !== asked)) return 'unasked';
  return vehicle && price ? { ...vehicle, price, reference } : 'unusable';
}

export function toCarOptions(
  { options }: Planning,
  rental: Rental,
  usualCurrency?: string,
): PlannedOption[] {
  const read = options.map(option =>
    option ? toCarOption(option, rental, usualCurrency) : 'unusable',
  );
  const usable = read.filter(option => typeof option !== 'string');

  // An empty list would tell riders that every car is taken.
  if (usable.length === 0 && read.includes('unusable'))
    throw new OperatorFault(
      'unavailable',
      'None of its options has an asset type and a usable price.',
    );
  return usable;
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
