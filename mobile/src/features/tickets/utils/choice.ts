import {
  ticketPeriod,
  validUntil,
  type TicketOffer,
  type TicketOrder,
  type TicketProduct,
} from '@halto/contract';
import { regionTimeZone } from '../../../store';
import { minutesUntil } from '../../../utils';

/** A rider who leaves this soon may well catch an earlier bus, so their ticket starts at once. */
const LEAVING_SOON_MINUTES = 15;

/** What the rider has picked so far. */
export type PartialChoice = Partial<Pick<TicketOrder, 'productCode' | 'passengers' | 'start'>>;

export interface Choice extends Omit<TicketOrder, 'ridesId'> {
  product: TicketProduct;
  validFrom: Date;
  validUntil: Date;
  hasDeparted: boolean;
  endsBeforeArrival: boolean;
  /** For a day ticket near the day's end: a cheaper ticket that would be valid for longer. */
  outlastedBy: { productName: string; validUntil: Date } | null;
}

/** The price for that many passengers, or for the nearest number that the product is sold for. */
export function nearestPrice(
  { prices }: TicketProduct,
  passengers = 1,
): TicketProduct['prices'][number] {
  return prices.find(price => price.passengers >= passengers) ?? prices[prices.length - 1];
}

/** Fills in what the rider has left open. */
export function completeChoice(offer: TicketOffer, picked: PartialChoice, now: Date): Choice {
  const product =
    offer.products.find(({ productCode }) => productCode === picked.productCode) ??
    offer.products[0];
  const departure = new Date(offer.departAt);
  const hasDeparted = departure <= now;

  const start = hasDeparted ? 'now' : (picked.start ?? usualStart(offer, product, now));
  const period = ticketPeriod(product.validity, {
    wantedFrom: start === 'now' ? now : departure,
    now,
    timeZone: regionTimeZone(),
  });

  return {
    product,
    productCode: product.productCode,
    ...nearestPrice(product, picked.passengers),
    start,
    ...period,
    hasDeparted,
    endsBeforeArrival: period.validUntil < new Date(offer.arriveAt),
    outlastedBy: 'until' in product.validity ? longerAndCheaper(offer, product, period) : null,
  };
}

/** The dearest such ticket, since the cheapest may be a concession. */
function longerAndCheaper(
  { products }: TicketOffer,
  chosen: TicketProduct,
  period: Pick<Choice, 'validFrom' | 'validUntil'>,
): Choice['outlastedBy'] {
  const priceOf = (product: TicketProduct): number => nearestPrice(product).priceCents;

  const longer = products
    .filter(product => priceOf(product) < priceOf(chosen))
    .sort((a, b) => priceOf(b) - priceOf(a))
    .map(({ productName, validity }) => ({
      productName,
      validUntil: validUntil(validity, period.validFrom, regionTimeZone()),
    }))
    .find(other => other.validUntil > period.validUntil);
  return longer ?? null;
}

function usualStart(
  { departAt, arriveAt }: TicketOffer,
  { validity }: TicketProduct,
  now: Date,
): TicketOrder['start'] {
  const lastsTheJourney = validUntil(validity, now, regionTimeZone()) >= new Date(arriveAt);
  return lastsTheJourney && minutesUntil(departAt, now) <= LEAVING_SOON_MINUTES
    ? 'now'
    : 'departure';
}
