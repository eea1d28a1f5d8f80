import type { ReactElement } from 'react';
import { requestSignIn, showTab, useAppNavigation } from '../../../navigation';
import { useUser } from '../../../store';
import { useIsOnSale, useWaitingReceipts } from '../../payments';
import { useSubscription } from '../../subscription';
import { useOlderTickets } from '../hooks/useOlderTickets';
import { useWallet } from '../services/wallet';
import { WalletPanelView } from './WalletPanel.view';

export function WalletPanel(): ReactElement {
  const navigation = useAppNavigation();
  const wallet = useWallet();
  const isSignedIn = useUser() !== null;

  return (
    <WalletPanelView
      wallet={wallet}
      older={useOlderTickets(wallet.data?.older ?? null)}
      subscription={useSubscription().data?.subscription ?? null}
      isOnSale={useIsOnSale('tickets')}
      isWaiting={useWaitingReceipts('ticket').length > 0}
      onOpen={ticket => navigation.navigate('Ticket', { ticket })}
      onOpenMonthly={() => navigation.navigate('Tickets', { tab: 'monthly' })}
      onPlan={() => showTab('Plan')}
      onSignIn={isSignedIn ? undefined : () => void requestSignIn()}
    />
  );
}
