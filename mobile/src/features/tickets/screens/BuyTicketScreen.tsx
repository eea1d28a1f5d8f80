import { ticketsApi, type TicketOrder } from '@halto/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { call, refresh, useApiQuery } from '../../../api';
import type { ScreenProps } from '../../../navigation';
import { useIsOnSale, useSale, useWaitingReceipts } from '../../payments';
import { useSubscription } from '../../subscription';
import { payForTicket, useWallet } from '../services/wallet';
import type { Choice, PartialChoice } from '../utils/choice';
import { coveringTicket } from '../utils/coverage';
import { BuyTicketScreenView } from './BuyTicketScreen.view';

export function BuyTicketScreen({ navigation, route }: ScreenProps<'BuyTicket'>): ReactElement {
  const { journey } = route.params;
  const { fare, ridesId } = journey;
  const isOnSale = useIsOnSale('tickets');
  const request = isOnSale && fare && ridesId ? { query: { ridesId } } : null;
  const offer = useApiQuery(ticketsApi.offer, request);

  const [picked, setPicked] = useState<PartialChoice>({ productCode: fare?.productCode });
  const [orderId, setOrderId] = useState<string | null>(null);
  const tickets = useWallet().data?.tickets ?? [];
  const subscription = useSubscription().data?.subscription ?? null;
  const waiting = useWaitingReceipts('ticket');

  const { payment, pay } = useSale<TicketOrder>(
    async (billing, order) => {
      const ticket = await call(ticketsApi.order, { body: order });
      setOrderId(ticket.id);
      return payForTicket(billing, ticket);
    },
    () => refresh(ticketsApi.offer),
  );

  // The ticket may come at once, or from a receipt that gets through after a dead spot.
  const issued = tickets.find(({ id, status }) => id === orderId && status === 'issued');
  useEffect(() => {
    if (issued) navigation.replace('Ticket', { ticket: issued });
  }, [issued, navigation]);

  function payFor({ productCode, passengers, start, priceCents }: Choice): void {
    if (ridesId) pay({ ridesId, productCode, passengers, start, priceCents });
  }

  const isWaiting = waiting.length > 0 && !payment.pending;
  const isPaid = isWaiting && waiting.some(receipt => receipt.orderId === orderId);
  const whyNoOffer = isOnSale ? 'outsideTariff' : 'notOnSale';

  return (
    <BuyTicketScreenView
      offer={request ? offer : whyNoOffer}
      journey={journey}
      coveredBy={offer.data && !issued ? coveringTicket(offer.data, tickets, subscription) : null}
      picked={picked}
      payment={payment}
      isWaiting={isWaiting}
      onChange={change => setPicked({ ...picked, ...change })}
      onPay={isPaid ? undefined : payFor}
    />
  );
}
