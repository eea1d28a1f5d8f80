import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { tickets } from '../../../../../test/fixtures/ticketing';
import { TicketScreenView } from './TicketScreen.view';

const meta = {
  title: 'Tickets/Ticket',
  component: TicketScreenView,
  args: { ticket: tickets.valid },
} satisfies Meta<typeof TicketScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const JustBought: Story = { args: { onOpenWallet: action('wallet') } };
export const NotYetValid: Story = { args: { ticket: tickets.upcoming } };
export const Expired: Story = { args: { ticket: tickets.expired } };
export const Refunded: Story = { args: { ticket: tickets.refunded } };
export const Failed: Story = { args: { ticket: tickets.failed } };
