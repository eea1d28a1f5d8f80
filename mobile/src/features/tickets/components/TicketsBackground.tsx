import { useReceiptDelivery } from '../../payments';
import { redeemTicket, useWalletSync } from '../services/wallet';

export function TicketsBackground(): null {
  useWalletSync();
  useReceiptDelivery('ticket', redeemTicket);
  return null;
}
