import { useEffect, type ReactElement } from 'react';
import { showTab, type ScreenProps } from '../../../navigation';
import { useAccountOwner } from '../../../store';
import { useWallet } from '../services/wallet';
import { TicketScreenView } from './TicketScreen.view';

export function TicketScreen({ navigation, route }: ScreenProps<'Ticket'>): ReactElement | null {
  const opened = route.params.ticket;
  const ticket = useWallet().data?.tickets.find(({ id }) => id === opened.id) ?? opened;
  const isFromWallet = navigation.getState().routes[0].name === 'Tickets';

  // The screen may lie open in another tab while its owner signs out.
  const isOwn = useAccountOwner()?.id === ticket.userId;
  useEffect(() => {
    if (!isOwn) navigation.popToTop();
  }, [isOwn, navigation]);

  function openWallet(): void {
    // Back in this tab, the rider wants their journey.
    navigation.goBack();
    showTab('Tickets', { tab: 'wallet' });
  }

  if (!isOwn) return null;
  return <TicketScreenView ticket={ticket} onOpenWallet={isFromWallet ? undefined : openWallet} />;
}
