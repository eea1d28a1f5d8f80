import type { Car } from '@halto/contract';
import { z } from 'zod';
import { oneLine } from '../../../../feeds/oneLine';

/** Nothing that only describes a car is worth refusing an answer for. */
function detail<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

const words = detail(z.string().transform(oneLine).pipe(z.string().min(1)));

export const idSchema = z
  .string()
  .min(1)
  .max(400)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u);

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

export const assetSchema = z.object({
  id: idSchema,
  licensePlate: words,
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

export function toCar(
  type: z.infer<typeof assetTypeSchema>,
  asset: z.infer<typeof assetSchema> | null | undefined,
): Car {
  const own = asset?.overriddenProperties;
  const shared = type.sharedProperties;
  const model = [own?.brand ?? shared?.brand, own?.model ?? shared?.model]
    .filter(Boolean)
    .join(' ');

  return {
    id: asset?.id ?? `class:${type.id}`,
    name: model || (own?.name ?? shared?.name ?? 'Car'),
    carClass: type.assetSubClass ?? null,
    seats: own?.persons ?? shared?.persons ?? null,
    gearbox: GEARBOXES.get(own?.gearbox ?? shared?.gearbox) ?? null,
    fuel: FUELS.get(own?.fuel ?? shared?.fuel) ?? null,
    // TOMP's schema allows no range above 100 metres, so it is taken from GBFS.
    rangeKm: null,
  };
}
