import type { Subscription, Ticket, TicketOffer } from '@halto/contract';

/** The name of a ticket that the rider holds and that is valid for the whole journey. */
export function coveringTicket(
  offer: TicketOffer,
  tickets: Ticket[],
  subscription: Subscription | null,
): string | null {
  const lasts = ({ validFrom, validUntil }: Pick<Ticket, 'validFrom' | 'validUntil'>): boolean =>
    Date.parse(validFrom) <= Date.parse(offer.departAt) &&
    Date.parse(validUntil) >= Date.parse(offer.arriveAt);

  if (subscription?.tickets.some(lasts)) return subscription.productName;

  const held = tickets.find(
    ticket =>
      ticket.status === 'issued' &&
      lasts(ticket) &&
      offer.zones.every(zone => ticket.zones.includes(zone)),
  );
  return held?.productName ?? null;
}
