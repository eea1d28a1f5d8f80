import type { Subscription } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { payments } from '../../../../../dev/storybook/payment';
import { loaded, loading, offline, stale } from '../../../../../dev/storybook/remote';
import {
  monthTicket,
  paymentMethods,
  subscriptionOf,
  subscriptionOffer,
} from '../../../../../test/fixtures/ticketing';
import { Screen } from '../../../components/ui';
import { MonthlyPanelView } from './MonthlyPanel.view';

const meta = {
  title: 'Tickets/Monthly ticket',
  parameters: { isTab: true },
  component: MonthlyPanelView,
  render: args => (
    <Screen title="Tickets">
      <MonthlyPanelView {...args} />
    </Screen>
  ),
  args: {
    current: loaded({ subscription: null }),
    offer: loaded(subscriptionOffer),
    payment: payments.idle,
    isWaiting: false,
    controls: {
      methods: paymentMethods,
      isChanging: false,
      changeError: null,
      onOpenMethods: action('methods'),
      onCancel: action('cancel'),
      onResume: action('resume'),
    },
    form: { chosenMonth: null, onChooseMonth: action('month'), onSubscribe: action('subscribe') },
    onPayDue: action('pay'),
  },
} satisfies Meta<typeof MonthlyPanelView>;

export default meta;
type Story = StoryObj<typeof meta>;

function having(changes: Partial<Subscription>): Story {
  return { args: { current: loaded({ subscription: subscriptionOf(changes) }) } };
}

export const Offer: Story = {};
export const AfterTheNinth: Story = {
  args: { offer: loaded({ ...subscriptionOffer, startMonths: ['2027-02-01'] }) },
};
export const FirstPaymentFailed = having({
  status: 'payment_failed',
  tickets: [],
  dueMonth: '2027-01-01',
});
export const PaidAndWaiting: Story = { args: { isWaiting: true } };
export const Active = having({});
export const StartsNextMonth = having({
  startMonth: '2027-02-01',
  tickets: [monthTicket('2027-02-01')],
});
export const PriceRises = having({
  priceCents: 7000,
  formerPrice: { cents: 6300, until: '2027-03-01' },
});
export const RenewalRefused = having({ dueMonth: '2027-02-01' });
export const Unpaid = having({
  status: 'payment_failed',
  startMonth: '2026-11-01',
  tickets: [],
  lastPaidMonth: '2026-12-01',
  dueMonth: '2027-01-01',
});
export const RenewalNotFetched = having({
  startMonth: '2026-11-01',
  tickets: [monthTicket('2026-12-01')],
});
export const Cancelled = having({ status: 'cancelling', refundMonth: '2027-02-01' });
export const ActiveOffline: Story = {
  args: { current: stale({ subscription: subscriptionOf() }) },
};
export const Loading: Story = { args: { current: loading } };
export const Offline: Story = { args: { offer: offline } };
export const NotOnSale: Story = { args: { offer: null } };
