import { ENROLMENT_PRODUCT, MONTHLY_PRODUCT, priceForPassengers } from '@halto/contract';
import { productsFor, type Tariff } from '@halto/planner';
import type { Quote } from '../../app/billing/testCards';

/** A store has a price list of its own. This one mirrors the tariff. */
export function quote(
  tariff: Tariff | null,
  productCode: string,
  passengers: number,
): Quote | null {
  if (!tariff) return null;

  const { currency, monthly } = tariff;
  if (productCode === ENROLMENT_PRODUCT)
    return { name: 'Add a payment method', amountCents: 0, currency };
  if (productCode === MONTHLY_PRODUCT)
    return monthly && { name: monthly.name, amountCents: monthly.cents, currency };

  const product = Array.from({ length: tariff.zones.length || 1 })
    .flatMap((_, index) => productsFor(tariff, index + 1))
    .find(candidate => candidate.productCode === productCode);
  const amountCents = product && priceForPassengers(product, passengers);

  return amountCents ? { name: product.productName, amountCents, currency } : null;
}
