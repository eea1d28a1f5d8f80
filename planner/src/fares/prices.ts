import { MAX_TICKET_PASSENGERS, type TicketProduct } from '@halto/contract';
import { shownName } from '../timetable/layout';
import { SMALLEST_GROUP, type Product, type Tariff } from './tariff';

const PARTY_SIZES = Array.from({ length: MAX_TICKET_PASSENGERS }, (_, index) => index + 1);

/** The code and the price of one ticket for so many zones. */
export function priceLevel(
  product: Product,
  zoneCount: number,
): { productCode: string; priceCents: number } {
  const level = Math.min(zoneCount, product.centsByZonesTouched.length);
  return {
    productCode: `${product.code}.${level}`,
    priceCents: product.centsByZonesTouched[level - 1],
  };
}

/** Every product at the level for so many zones, in the tariff's order. */
export function productsFor(tariff: Tariff, zoneCount: number): TicketProduct[] {
  return tariff.products.map(product => {
    const { validity, groupSize } = product;
    const { productCode, priceCents } = priceLevel(product, zoneCount);

    return {
      productCode,
      productName: shownName(product),
      validity,
      groupSize,
      prices: partyPrices(priceCents, groupSize),
    };
  });
}

function partyPrices(priceCents: number, groupSize: number | null): TicketProduct['prices'] {
  if (groupSize === null) {
    return PARTY_SIZES.map(passengers => ({ passengers, priceCents: priceCents * passengers }));
  }
  return PARTY_SIZES.slice(SMALLEST_GROUP - 1, groupSize).map(passengers => ({
    passengers,
    priceCents,
  }));
}
