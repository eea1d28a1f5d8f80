import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Screen, UnderlineTabs } from '../../../components/ui';
import type { TicketsTab } from '../routes';

const TABS = [
  { value: 'wallet', label: 'Wallet' },
  { value: 'checkIn', label: 'Check in' },
  { value: 'monthly', label: 'Monthly ticket' },
] as const;

interface TicketsScreenViewProps {
  tab: TicketsTab;
  /** A new monthly ticket takes its form's place, and is shown from the top. */
  hasMonthlyTicket?: boolean;
  onChangeTab: (tab: TicketsTab) => void;
  children: ReactNode;
}

export function TicketsScreenView({
  tab,
  hasMonthlyTicket,
  onChangeTab,
  children,
}: TicketsScreenViewProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [tab, hasMonthlyTicket]);

  return (
    <Screen
      title="Tickets"
      scrollRef={scrollRef}
      toolbar={
        <UnderlineTabs label="Kinds of ticket" options={TABS} value={tab} onChange={onChangeTab} />
      }
    >
      {children}
    </Screen>
  );
}
