import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { offline } from '../../../../../dev/storybook/remote';
import { at } from '../../../../../test/fixtures';
import { taxiBusBooking, taxiBusRide } from '../../../../../test/fixtures/taxiBus';
import { BookTaxiBusScreenView } from './BookTaxiBusScreen.view';

const meta = {
  title: 'Taxi-bus/Book',
  component: BookTaxiBusScreenView,
  args: {
    ride: taxiBusRide,
    isOffered: true,
    party: { passengers: 2, bike: true },
    request: { pending: false, error: null },
    onChange: action('change'),
    onConfirm: action('confirm'),
    onOpenBooking: action('open booking'),
    onChooseLater: action('choose later'),
  },
} satisfies Meta<typeof BookTaxiBusScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Form: Story = {};
export const Sending: Story = { args: { request: { pending: true, error: null } } };
export const Offline: Story = { args: { request: { pending: false, error: offline.error } } };
export const AlreadyBooked: Story = { args: { existing: taxiBusBooking() } };
export const TurnedDown: Story = { args: { refusal: 'There is no room for a bike.' } };
export const BookedToAnotherStop: Story = {
  args: { overlapping: taxiBusBooking({ dropOffStop: 'Oberried Kirche' }) },
};
export const NotOffered: Story = { args: { isOffered: false } };

export const Closed: Story = {
  args: { ride: { ...taxiBusRide, plannedDep: at('08:20'), plannedArr: at('08:29') } },
};

export const TomorrowWithNoBikes: Story = {
  args: {
    ride: {
      ...taxiBusRide,
      to: { ...taxiBusRide.to, name: 'Oberried Gewerbegebiet Am Alten Wasserturm' },
      plannedDep: at('09:10', '2027-01-08'),
      plannedArr: at('09:19', '2027-01-08'),
      bikeAllowed: false,
    },
  },
};
