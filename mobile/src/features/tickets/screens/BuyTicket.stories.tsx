import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { payments } from '../../../../../dev/storybook/payment';
import { loaded, loading, offline } from '../../../../../dev/storybook/remote';
import { at, journeys } from '../../../../../test/fixtures';
import { ticketOffer } from '../../../../../test/fixtures/ticketing';
import { BuyTicketScreenView } from './BuyTicketScreen.view';

const meta = {
  title: 'Tickets/Buy ticket',
  component: BuyTicketScreenView,
  args: {
    offer: loaded(ticketOffer),
    journey: journeys.tightTransfer,
    coveredBy: null,
    picked: {},
    payment: payments.idle,
    isWaiting: false,
    onChange: action('change'),
    onPay: action('pay'),
  },
} satisfies Meta<typeof BuyTicketScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Single: Story = {};
export const Group: Story = {
  args: { picked: { productCode: 'group.2', passengers: 4, start: 'departure' } },
};
export const EndsBeforeArrival: Story = {
  args: {
    offer: loaded({ ...ticketOffer, departAt: at('09:20'), arriveAt: at('09:44') }),
    picked: { start: 'now' },
  },
};
export const JourneyCancelled: Story = { args: { journey: journeys.cancelled } };
export const AlreadyCovered: Story = { args: { coveredBy: 'Nationwide monthly ticket' } };
export const Paying: Story = { args: { payment: payments.pending } };
export const Refused: Story = { args: { payment: payments.refused } };
export const LostSignal: Story = { args: { payment: payments.offline } };
export const PaidAndWaiting: Story = { args: { isWaiting: true, onPay: undefined } };
export const Loading: Story = { args: { offer: loading } };
export const Offline: Story = { args: { offer: offline } };
export const OutsideTariff: Story = { args: { offer: 'outsideTariff' } };
export const NotOnSale: Story = { args: { offer: 'notOnSale' } };
