import { paymentsApi } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { refresh, useApiQuery } from '../../../api';
import { useOnResume } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { CheckInPanel, useActiveTrip } from '../../checkin';
import { RefundsDue } from '../../payments';
import { MonthlyPanel, useSubscription } from '../../subscription';
import { TicketsScreenView } from './TicketsScreen.view';
import { WalletPanel } from './WalletPanel';

export function TicketsScreen({ navigation, route }: ScreenProps<'Tickets'>): ReactElement {
  // A rider who restarts the app on the way must find their barcode without a search.
  const [wasCheckedIn] = useState(useActiveTrip() !== null);
  const tab = route.params?.tab ?? (wasCheckedIn ? 'checkIn' : 'wallet');
  const subscription = useSubscription().data?.subscription;
  const refunds = useApiQuery(paymentsApi.listRefunds, {}).data?.refunds ?? [];
  useOnResume(() => void refresh(paymentsApi.listRefunds));

  return (
    <TicketsScreenView
      tab={tab}
      hasMonthlyTicket={Boolean(subscription?.lastPaidMonth)}
      onChangeTab={chosen => navigation.setParams({ tab: chosen })}
    >
      <RefundsDue refunds={refunds} />
      {tab === 'wallet' && <WalletPanel />}
      {tab === 'checkIn' && <CheckInPanel />}
      {tab === 'monthly' && <MonthlyPanel />}
    </TicketsScreenView>
  );
}
