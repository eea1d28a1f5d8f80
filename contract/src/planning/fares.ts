import { z } from 'zod';
import { centsSchema } from '../basics';

/** A product lasts for some minutes, or until the next time the region's clocks show `until`. */
export const validitySchema = z.union([
  z.object({ minutes: z.int().positive() }),
  z.object({ until: z.iso.time({ precision: -1 }) }),
]);
export type Validity = z.infer<typeof validitySchema>;

/** The ticket that one passenger needs for a journey. */
export const fareSchema = z.object({
  tariffZoneFrom: z.string(),
  tariffZoneTo: z.string(),
  /** Names the product and its price level. */
  productCode: z.string(),
  productName: z.string(),
  priceCents: centsSchema,
  currency: z.string(),
  validity: validitySchema,
});
export type Fare = z.infer<typeof fareSchema>;
