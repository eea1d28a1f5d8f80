import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation';
import { CheckInPanel, useActiveTrip } from '../../checkin';
import { MonthlyPanel, useSubscription } from '../../subscription';
import { TicketsScreenView } from './TicketsScreen.view';
import { WalletPanel } from './WalletPanel';

export function TicketsScreen({ navigation, route }: ScreenProps<'Tickets'>): ReactElement {
  // A rider who restarts the app on the way must find their barcode without a search.
  const [wasCheckedIn] = useState(useActiveTrip() !== null);
  const tab = route.params?.tab ?? (wasCheckedIn ? 'checkIn' : 'wallet');
  const subscription = useSubscription().data?.subscription;

  return (
    <TicketsScreenView
      tab={tab}
      hasMonthlyTicket={Boolean(subscription?.lastPaidMonth)}
      onChangeTab={chosen => navigation.setParams({ tab: chosen })}
    >
      {tab === 'wallet' && <WalletPanel />}
      {tab === 'checkIn' && <CheckInPanel />}
      {tab === 'monthly' && <MonthlyPanel />}
    </TicketsScreenView>
  );
}
