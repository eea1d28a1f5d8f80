import { carPartSchema, t, type Car, type CarDamage } from '@halto/contract';
import { z } from 'zod';
import { anyCarId, type OperatorCar } from '../CarshareOperator';
import { detail, idSchema, readableItems, words } from './fields';

const MOST_DAMAGES = 100;

const propertiesSchema = detail(
  z.object({
    name: words,
    brand: words,
    model: words,
    fuel: words,
    gearbox: words,
    persons: detail(z.int().positive()),
  }),
);

export const assetTypeSchema = z.object({
  id: idSchema,
  assetClass: words,
  assetSubClass: words,
  sharedProperties: propertiesSchema,
});

const damageSchema = z
  .object({
    vehicleComponent: z.string().toLowerCase().pipe(carPartSchema).catch('other'),
    vehicleComponentName: words,
    description: words,
  })
  .transform((damage): CarDamage => ({
    part: damage.vehicleComponent,
    description: [damage.vehicleComponentName, damage.description].filter(Boolean).join(': '),
  }));

export const assetSchema = z.object({
  id: idSchema,
  licensePlate: words,
  stateOfCharge: detail(z.int().min(0).max(100)),
  damages: detail(readableItems(damageSchema).transform(all => all.slice(0, MOST_DAMAGES))),
  overriddenProperties: propertiesSchema,
});

const FUELS = new Map<string | undefined, Car['fuel']>([
  ['ELECTRIC', 'electric'],
  ['GASOLINE', 'petrol'],
  ['DIESEL', 'diesel'],
  ['HYBRID_GASOLINE', 'hybrid'],
  ['HYBRID_DIESEL', 'hybrid'],
  ['HYBRID_GAS', 'hybrid'],
  ['GAS', 'gas'],
  ['HYDROGEN', 'hydrogen'],
]);

const GEARBOXES = new Map<string | undefined, Car['gearbox']>([
  ['MANUAL', 'manual'],
  ['AUTOMATIC', 'automatic'],
  ['SEMIAUTOMATIC', 'automatic'],
]);

export function toOperatorCar(
  type: z.infer<typeof assetTypeSchema>,
  asset: z.infer<typeof assetSchema> | null | undefined,
): OperatorCar {
  const own = asset?.overriddenProperties;
  const shared = type.sharedProperties;
  const model = [own?.brand ?? shared?.brand, own?.model ?? shared?.model]
    .filter(Boolean)
    .join(' ');

  const car: Car = {
    id: asset?.id ?? anyCarId(type.id),
    name: model || (own?.name ?? shared?.name ?? t('carBooking.unnamed.carshare')),
    carClass: type.assetSubClass ?? null,
    seats: own?.persons ?? shared?.persons ?? null,
    gearbox: GEARBOXES.get(own?.gearbox ?? shared?.gearbox) ?? null,
    fuel: FUELS.get(own?.fuel ?? shared?.fuel) ?? null,
    // TOMP's schema allows no range above 100 metres, so it is taken from GBFS.
    rangeKm: null,
  };
  return { car, typeId: type.id, anyOfType: !asset };
}
