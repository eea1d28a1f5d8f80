import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { carBooking, handover } from '../../../../../test/fixtures/sharing';
import { KnownDamageScreenView } from './KnownDamageScreen.view';

const meta = {
  title: 'Sharing/Known damage',
  component: KnownDamageScreenView,
  args: {
    booking: carBooking(handover),
    onReport: action('report'),
  },
} satisfies Meta<typeof KnownDamageScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Listed: Story = {};
export const None: Story = { args: { booking: carBooking({ damages: [] }) } };
