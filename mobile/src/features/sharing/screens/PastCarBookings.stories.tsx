import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { pastCarBookings } from '../../../../../test/fixtures/sharing';
import { PastCarBookingsScreenView } from './PastCarBookingsScreen.view';

const meta = {
  title: 'Sharing/Past bookings',
  component: PastCarBookingsScreenView,
  args: { bookings: pastCarBookings, onOpen: action('open') },
} satisfies Meta<typeof PastCarBookingsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Bookings: Story = {};
export const None: Story = { args: { bookings: [] } };
