import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline } from '../../../../../dev/storybook/remote';
import { between, carBooking, driveBack } from '../../../../../test/fixtures/sharing';
import { WayBackScreenView } from './WayBackScreen.view';

const way = { from: driveBack.from, atStation: false, drive: loaded(driveBack) };

const meta = {
  title: 'Sharing/Way back',
  component: WayBackScreenView,
  args: {
    booking: carBooking({ ...between('07:00', '10:00'), status: 'started' }),
    way,
    onChooseStart: action('choose start'),
    onExtend: action('extend'),
  },
} satisfies Meta<typeof WayBackScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const InGoodTime: Story = {};
export const TooLate: Story = {
  args: { booking: carBooking({ ...between('07:00', '08:10'), status: 'started' }) },
};
export const AtTheStation: Story = { args: { way: { ...way, atStation: true } } };
export const NoPosition: Story = { args: { way: { ...way, from: null } } };
export const Loading: Story = { args: { way: { ...way, drive: loading } } };
export const Offline: Story = { args: { way: { ...way, drive: offline } } };
