import { t } from '@halto/contract';
import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Screen, UnderlineTabs } from '../../../components/ui';
import type { TicketsTab } from '../routes';

const TABS: TicketsTab[] = ['wallet', 'checkIn', 'monthly'];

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
  const tabs = TABS.map(value => ({ value, label: t(`tickets.tabs.${value}`) }));

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [tab, hasMonthlyTicket]);

  return (
    <Screen
      title={t('common.tabs.Tickets')}
      scrollRef={scrollRef}
      toolbar={
        <UnderlineTabs
          label={t('tickets.kinds')}
          options={tabs}
          value={tab}
          onChange={onChangeTab}
        />
      }
    >
      {children}
    </Screen>
  );
}
