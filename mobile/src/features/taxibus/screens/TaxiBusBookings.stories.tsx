import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline } from '../../../../../dev/storybook/remote';
import { at } from '../../../../../test/fixtures';
import { taxiBusBooking } from '../../../../../test/fixtures/taxiBus';
import { TaxiBusBookingsScreenView } from './TaxiBusBookingsScreen.view';

const bookings = [
  taxiBusBooking({ pickupAt: at('17:46', '2027-01-08'), dropOffStop: 'Oberried Kirche' }, 4),
  taxiBusBooking({ status: 'confirmed' }, 3),
  taxiBusBooking({ status: 'rejected', pickupAt: at('22:10', '2027-01-06') }, 2),
  taxiBusBooking({ status: 'cancelled', pickupAt: at('09:10', '2027-01-02') }, 1),
];

const meta = {
  title: 'Taxi-bus/Bookings',
  component: TaxiBusBookingsScreenView,
  args: {
    list: loaded({ bookings }),
    onOpen: action('open'),
    onPlan: action('plan'),
  },
} satisfies Meta<typeof TaxiBusBookingsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Bookings: Story = {};
export const Empty: Story = { args: { list: loaded({ bookings: [] }) } };
export const Loading: Story = { args: { list: loading } };
export const Offline: Story = { args: { list: offline } };
