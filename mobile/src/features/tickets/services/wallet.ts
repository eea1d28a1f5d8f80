import { t, ticketsApi, type Ticket, type WalletPage } from '@halto/contract';
import { call, queueCall } from '../../../api';
import { createMirror } from '../../../api/mirror';
import type { Billing } from '../../../device';
import { now } from '../../../store';
import { purchase, type Redeem, type Sale } from '../../payments';
import { groupTickets } from '../utils/ticketStatus';

function signOutWarning({ tickets }: WalletPage): string | null {
  const count = groupTickets(tickets, now()).usable.length;
  return count > 0 ? t('tickets.wallet.signOutWarning', { count }) : null;
}

const mirror = createMirror({
  name: 'wallet',
  version: 1,
  endpoint: ticketsApi.list,
  request: { query: {} },
  signOutWarning,
});

export const { useSync: useWalletSync, useAnswer: useWallet } = mirror;

export const redeemTicket: Redeem = async body => {
  const ticket = await call(ticketsApi.redeem, { body });

  await mirror.update(page => ({
    tickets: [ticket, ...(page?.tickets ?? []).filter(other => other.id !== ticket.id)].sort(
      (a, b) => Date.parse(b.validUntil) - Date.parse(a.validUntil),
    ),
    older: page?.older ?? null,
  }));
};

export async function payForTicket(
  billing: Billing,
  { id, productCode, passengers }: Ticket,
): Promise<Sale> {
  const sale = await purchase(billing, { productCode, passengers, orderId: id }, redeemTicket);

  if (sale.outcome === 'refused') await queueCall(ticketsApi.reportRefusal, { params: { id } });
  return sale;
}
