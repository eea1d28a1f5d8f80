import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation';
import { MonthlyPanel } from '../../subscription';
import { TicketsScreenView } from './TicketsScreen.view';
import { WalletPanel } from './WalletPanel';

export function TicketsScreen({ navigation, route }: ScreenProps<'Tickets'>): ReactElement {
  const tab = route.params?.tab ?? 'wallet';

  return (
    <TicketsScreenView tab={tab} onChangeTab={chosen => navigation.setParams({ tab: chosen })}>
      {tab === 'wallet' && <WalletPanel />}
      {tab === 'monthly' && <MonthlyPanel />}
    </TicketsScreenView>
  );
}
