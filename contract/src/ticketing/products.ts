import { z } from 'zod';
import { centsSchema } from '../basics';
import { validitySchema } from '../planning';

export const MAX_TICKET_PASSENGERS = 5;
export const ticketPassengersSchema = z.int().min(1).max(MAX_TICKET_PASSENGERS);

// A ticket's code ends in its price level, as in `single.2`, so it is never one of these two.
export const MONTHLY_PRODUCT = 'monthly';
/** Free. Buying it is how a rider adds a payment method. */
export const ENROLMENT_PRODUCT = 'enrolment';

export type ProductKind = 'ticket' | typeof MONTHLY_PRODUCT | typeof ENROLMENT_PRODUCT;

export function kindOfProduct(productCode: string): ProductKind {
  return productCode === MONTHLY_PRODUCT || productCode === ENROLMENT_PRODUCT
    ? productCode
    : 'ticket';
}

/** A product of the tariff at one price level. */
export const ticketProductSchema = z.object({
  productCode: z.string(),
  productName: z.string(),
  validity: validitySchema,
  /** How many passengers one price covers. Null when each pays the price. */
  groupSize: z.int().nullable(),
  /** One entry for each number of passengers that it is sold for, fewest first. */
  prices: z.array(z.object({ passengers: ticketPassengersSchema, priceCents: centsSchema })).min(1),
});
export type TicketProduct = z.infer<typeof ticketProductSchema>;

/** Null when the product is not sold for that many. */
export function priceForPassengers(product: TicketProduct, passengers: number): number | null {
  return product.prices.find(price => price.passengers === passengers)?.priceCents ?? null;
}
