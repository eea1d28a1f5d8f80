import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, stale } from '../../../../../dev/storybook/remote';
import { taxiBusBooking } from '../../../../../test/fixtures/taxiBus';
import { TaxiBusBookingScreenView } from './TaxiBusBookingScreen.view';

const meta = {
  title: 'Taxi-bus/Status',
  component: TaxiBusBookingScreenView,
  args: {
    booking: loaded(taxiBusBooking()),
    cancellation: { pending: false, error: null },
    onCancel: action('cancel'),
  },
} satisfies Meta<typeof TaxiBusBookingScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const reason = 'The vehicle is full. There is still room on the 10:10.';

export const Requested: Story = {};
export const Confirmed: Story = {
  args: { booking: loaded(taxiBusBooking({ status: 'confirmed' })) },
};
export const Rejected: Story = {
  args: { booking: loaded(taxiBusBooking({ status: 'rejected', reason })) },
};
export const Cancelled: Story = {
  args: { booking: loaded(taxiBusBooking({ status: 'cancelled' })) },
};
export const Withdrawn: Story = {
  args: {
    booking: loaded(
      taxiBusBooking({ status: 'cancelled', reason: 'The vehicle has broken down.' }),
    ),
  },
};
export const Offline: Story = { args: { booking: stale(taxiBusBooking()) } };
export const Loading: Story = { args: { booking: loading } };
