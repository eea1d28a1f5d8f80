import type { Ticket, WalletPage } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, stale } from '../../../../../dev/storybook/remote';
import { subscriptionOf, ticketOf, tickets } from '../../../../../test/fixtures/ticketing';
import { TicketsScreenView } from './TicketsScreen.view';
import { WalletPanelView } from './WalletPanel.view';

const holding = (...held: Ticket[]): WalletPage => ({ tickets: held, older: null });
const noOlder = { tickets: [], pending: false, error: null };

const meta = {
  title: 'Tickets/Wallet',
  parameters: { isTab: true },
  component: WalletPanelView,
  render: args => (
    <TicketsScreenView tab="wallet" onChangeTab={action('tab')}>
      <WalletPanelView {...args} />
    </TicketsScreenView>
  ),
  args: {
    wallet: loaded(holding(tickets.valid, tickets.expired)),
    older: noOlder,
    subscription: null,
    isOnSale: true,
    isWaiting: false,
    onOpen: action('open'),
    onOpenMonthly: action('monthly'),
    onPlan: action('plan'),
  },
} satisfies Meta<typeof WalletPanelView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Valid: Story = {};
export const Offline: Story = { args: { wallet: stale(holding(tickets.valid, tickets.expired)) } };
export const SignInExpired: Story = { args: { onSignIn: action('sign in') } };
export const WithMonthlyTicket: Story = { args: { subscription: subscriptionOf() } };
export const MonthlyTicketUnpaid: Story = {
  args: {
    wallet: loaded(holding()),
    subscription: subscriptionOf({
      status: 'payment_failed',
      tickets: [],
      lastPaidMonth: '2026-12-01',
      dueMonth: '2027-01-01',
    }),
  },
};
export const Many: Story = {
  args: {
    wallet: loaded(holding(tickets.upcoming, ...[6, 7, 8, 9].map(serial => ticketOf(serial)))),
  },
};
export const NoneValid: Story = {
  args: {
    wallet: loaded(holding(tickets.failed, tickets.refunded, tickets.expired)),
    older: { ...noOlder, onLoad: action('older') },
  },
};
export const PaidAndWaiting: Story = { args: { wallet: stale(holding()), isWaiting: true } };
export const Guest: Story = { args: { wallet: loading, onSignIn: action('sign in') } };
export const Loading: Story = { args: { wallet: loading } };
export const NeverLoaded: Story = { args: { wallet: offline } };
export const NotOnSale: Story = { args: { wallet: loaded(holding()), isOnSale: false } };
