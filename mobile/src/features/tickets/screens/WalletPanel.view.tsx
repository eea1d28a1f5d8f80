import { t, type Subscription, type Ticket, type WalletPage } from '@halto/contract';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { ErrorBanner, QueryState } from '../../../components/common';
import { SavedCopyNotice } from '../../../components/common/SavedCopyNotice';
import { Banner, Button, EmptyState } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { hasBegun, PaymentWaiting, SalesUnavailable } from '../../payments';
import { isRunning, MonthCard, ticketToShow } from '../../subscription';
import { TicketCard } from '../components/TicketCard';
import { TicketGroup } from '../components/TicketGroup';
import type { OlderTickets } from '../hooks/useOlderTickets';
import { groupTickets } from '../utils/ticketStatus';

/** Each barcode takes a moment to draw, so any further tickets are rows that open. */
const MOST_OPEN_CARDS = 3;

interface WalletPanelViewProps {
  wallet: Remote<WalletPage>;
  older: OlderTickets;
  subscription: Subscription | null;
  isOnSale: boolean;
  /** A ticket is paid, and the server has yet to issue it. */
  isWaiting: boolean;
  onOpen: (ticket: Ticket) => void;
  onOpenMonthly: () => void;
  onPlan: () => void;
  /** Given while the rider is not signed in. */
  onSignIn?: () => void;
}

function NothingValid({ isOnSale, onPlan, onSignIn }: WalletPanelViewProps): ReactElement {
  if (!isOnSale) return <SalesUnavailable />;

  return onSignIn ? (
    <EmptyState
      icon={TicketIcon}
      title={t('tickets.wallet.guest.title')}
      message={t('tickets.wallet.guest.message')}
      action={{ label: t('common.signIn'), onPress: onSignIn }}
    />
  ) : (
    <EmptyState
      icon={TicketIcon}
      title={t('tickets.wallet.empty.title')}
      message={t('tickets.wallet.empty.message')}
      action={{ label: t('tickets.wallet.empty.plan'), onPress: onPlan }}
    />
  );
}

export function WalletPanelView(props: WalletPanelViewProps): ReactElement {
  const { wallet, older, subscription, isWaiting, onOpen, onOpenMonthly, onSignIn } = props;
  const now = useNow();
  if (!wallet.data && !subscription)
    return onSignIn ? <NothingValid {...props} /> : <QueryState query={wallet} />;

  const tickets = new Map(
    [...(wallet.data?.tickets ?? []), ...older.tickets].map(ticket => [ticket.id, ticket]),
  );
  const { usable, expired, voided } = groupTickets([...tickets.values()], now);
  const groupProps = { now, onOpen };

  const month = subscription && ticketToShow(subscription, now);
  const monthCard = subscription && <MonthCard subscription={subscription} now={now} />;
  const isMonthValid = month !== null && hasBegun(month, now);
  const needsAttention =
    subscription && isRunning(subscription, now) && (!month || subscription.dueMonth !== null);

  return (
    <>
      <SavedCopyNotice
        message={t('tickets.wallet.savedCopy')}
        error={wallet.error}
        onSignIn={onSignIn}
      />
      {isWaiting && <PaymentWaiting />}
      {needsAttention && (
        <Banner
          tone="warning"
          message={t('tickets.wallet.notRenewed')}
          action={{ label: t('tickets.wallet.details'), onPress: onOpenMonthly }}
        />
      )}

      {isMonthValid && monthCard}
      {usable.slice(0, MOST_OPEN_CARDS).map(ticket => (
        <TicketCard key={ticket.id} ticket={ticket} now={now} />
      ))}
      {!isMonthValid && monthCard}
      {usable.length === 0 && !month && !isWaiting && (
        <NothingValid {...props} onSignIn={undefined} />
      )}

      <TicketGroup
        title={t('tickets.wallet.more')}
        tickets={usable.slice(MOST_OPEN_CARDS)}
        showsStatus
        {...groupProps}
      />
      <TicketGroup
        title={t('tickets.wallet.voided')}
        tickets={voided}
        showsStatus
        {...groupProps}
      />
      <TicketGroup title={t('tickets.wallet.expired')} tickets={expired} {...groupProps} />
      <ErrorBanner error={older.error} />
      {older.onLoad && (
        <Button
          label={t('tickets.wallet.older')}
          variant="link"
          busy={older.pending}
          onPress={older.onLoad}
        />
      )}
    </>
  );
}
