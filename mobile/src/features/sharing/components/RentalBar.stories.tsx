import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { between, carBooking, driveBack } from '../../../../../test/fixtures/sharing';
import { RentalBarView } from './RentalBar.view';

const meta = {
  title: 'Sharing/Bar',
  component: RentalBarView,
  args: { booking: carBooking(between('08:30', '10:00')), onOpen: action('open') },
} satisfies Meta<typeof RentalBarView>;

export default meta;
type Story = StoryObj<typeof meta>;

function dueAt(time: string): Story {
  return {
    args: {
      booking: carBooking({ ...between('06:00', time), status: 'started' }),
      drive: driveBack,
    },
  };
}

export const BeforePickUp: Story = {};
export const Ready: Story = { args: { booking: carBooking(between('08:00', '10:00')) } };
export const UnderWay = dueAt('11:00');
export const TimeToSetOff = dueAt('08:30');
export const CannotMakeIt = dueAt('08:10');
export const Overdue = dueAt('07:45');
