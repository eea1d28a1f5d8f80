import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, refused } from '../../../../../dev/storybook/remote';
import { rider } from '../../../../../test/fixtures';
import { muchOpen, nothingOpen } from '../../../../../test/fixtures/deletion';
import { between, carBooking } from '../../../../../test/fixtures/sharing';
import { DeleteAccountScreenView } from './DeleteAccountScreen.view';

const meta = {
  title: 'Account/Delete account',
  component: DeleteAccountScreenView,
  args: {
    email: rider.email,
    preview: loaded(nothingOpen),
    isPaymentWaiting: false,
    deleting: { pending: false, error: null },
    onDelete: action('delete'),
  },
} satisfies Meta<typeof DeleteAccountScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const carBookings = [
  carBooking({ status: 'started' }),
  carBooking(between('09:00', '11:00')),
  carBooking({ linked: false }),
];

export const NothingOpen: Story = {};
export const MuchOpen: Story = { args: { preview: loaded(muchOpen) } };
export const CarUnderWay: Story = { args: { preview: loaded({ ...nothingOpen, carBookings }) } };
export const PaymentWaiting: Story = { args: { isPaymentWaiting: true } };
export const Failed: Story = {
  args: {
    deleting: { pending: false, error: refused('The payment service does not answer.').error },
  },
};
export const Loading: Story = { args: { preview: loading } };
export const Offline: Story = { args: { preview: offline } };
