import type { RentalTimes } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, offline } from '../../../../../dev/storybook/remote';
import { between, carBooking, carDraft, lindauto } from '../../../../../test/fixtures/sharing';
import { ApiError, type Remote } from '../../../api';
import { ChangeCarTimesScreenView, type TimesChange } from './ChangeCarTimesScreen.view';

function changeTo(times: RentalTimes, booking = carBooking()): Remote<TimesChange> {
  const others = { asked: times, busyTimes: carDraft.busyTimes };
  return loaded({ booking, limits: lindauto.limits, times, others });
}

const meta = {
  title: 'Sharing/Change times',
  component: ChangeCarTimesScreenView,
  args: {
    action: 'change',
    change: changeTo(between('15:00', '19:00')),
    saving: { pending: false, error: null },
    onTimes: action('times'),
    onSave: action('save'),
  },
} satisfies Meta<typeof ChangeCarTimesScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const error = new ApiError('refused', {
  code: 'change_refused',
  message: 'Lindauto cannot offer the car for those times.',
});

export const Change: Story = {};
export const Extend: Story = {
  args: { action: 'extend', change: changeTo(between('14:00', '17:30')) },
};
export const NoRoomToExtend: Story = {
  args: {
    action: 'extend',
    change: changeTo(between('14:00', '19:30'), carBooking(between('14:00', '19:30'))),
  },
};
export const Refused: Story = {
  args: { change: changeTo(between('18:00', '21:00')), saving: { pending: false, error } },
};
export const Offline: Story = { args: { change: offline } };
